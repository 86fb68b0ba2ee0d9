import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import {
  CustodyEventForm,
  EVENT_TEXTS,
} from "@/components/lots/CustodyEventForm";
import { LotWorkUnavailableState } from "@/components/lots/LotWorkUnavailableState";
import { NoLotsState } from "@/components/lots/NoLotsState";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useCurrentUser } from "@/hooks/useOfflineState";
import {
  listTargetLots,
  placementEventTypeSchema,
} from "@/lib/lots/custodyEventForm";
import {
  canRecordLotWork,
  findLotPlacement,
  findLotTowId,
} from "@/lib/rules/lotState";

export function CustodyEventScreen({ assignment }: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const lots = useStorageLots();
  const { event } = useLocalSearchParams();
  // Evaluated once, so that a pulled event does not replace a form with unsaved input.
  const [towId] = useState(() => findLotTowId(assignment));
  const [eventType] = useState(() =>
    user.role === "manager" && findLotPlacement(assignment)
      ? placementEventTypeSchema.parse(event)
      : "check_in",
  );
  const { title } = EVENT_TEXTS[eventType];

  if (!towId || !canRecordLotWork(user, assignment))
    return (
      <Screen title={title}>
        <LotWorkUnavailableState hasVehicle={towId !== null} />
      </Screen>
    );
  if (listTargetLots(eventType, assignment, lots).length === 0)
    return (
      <Screen title={title}>
        <NoLotsState />
      </Screen>
    );
  return (
    <CustodyEventForm
      assignment={assignment}
      eventType={eventType}
      towId={towId}
    />
  );
}
