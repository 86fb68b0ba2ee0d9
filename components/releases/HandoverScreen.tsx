import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { HandoverForm } from "@/components/releases/HandoverForm";
import { HandoverSummary } from "@/components/releases/HandoverSummary";
import { ReleaseUnavailableScreen } from "@/components/releases/ReleaseUnavailableScreen";
import type { Assignment } from "@/lib/api/types";
import type { HandoverTarget } from "@/lib/releases/handoverForm";
import { findLotPlacement } from "@/lib/rules/lotState";
import { findCurrentAuthorization } from "@/lib/rules/releaseState";
import { findRecord } from "@/lib/store/pending/childRecords";

function findTarget(assignment: Assignment): HandoverTarget | undefined {
  const authorization = findCurrentAuthorization(assignment);
  const placementEvent = findLotPlacement(assignment)?.event;
  return authorization && placementEvent && { authorization, placementEvent };
}

/** The form, and then its result. The `handoverId` route parameter opens an earlier result. */
export function HandoverScreen({ assignment }: AssignmentProps): ReactNode {
  const { handoverId } = useLocalSearchParams<{ handoverId?: string }>();
  const [savedId, setSavedId] = useState<string>();
  // Keeps the form and its input when another phone's handover is pulled.
  const [initialTarget] = useState(() => findTarget(assignment));
  const target = findTarget(assignment) ?? initialTarget;
  const handover =
    findRecord(assignment.handovers, savedId ?? handoverId) ??
    (target || findLotPlacement(assignment)
      ? undefined
      : assignment.handovers.at(-1));

  if (handover)
    return (
      <HandoverSummary
        assignment={assignment}
        handover={handover}
        isNew={handover.id === savedId}
      />
    );
  if (target)
    return (
      <HandoverForm
        key={target.authorization.id}
        assignment={assignment}
        {...target}
        onSaved={setSavedId}
      />
    );
  return (
    <ReleaseUnavailableScreen
      title="Hand over"
      state={findLotPlacement(assignment) ? "missing" : "not_stored"}
    />
  );
}
