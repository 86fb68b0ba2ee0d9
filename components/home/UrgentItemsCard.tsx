import { useRouter } from "expo-router";
import { useMemo, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { OwnRequestRow } from "@/components/towRequests/TowRequestRows";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { usePoliceCountdown } from "@/hooks/police/usePoliceCountdown";
import { useOwnTowRequests } from "@/hooks/towing/useTowRequests";
import { useOfflineState } from "@/hooks/useOfflineState";
import { ACTION_REQUIRED_LABELS } from "@/lib/assignments/actionRequired";
import { describeAsset } from "@/lib/assignments/labels";
import { describePoliceCountdown } from "@/lib/assignments/towState";
import { formatCount, joinDetails } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";
import { findUrgentItems } from "@/lib/towing/towEvents";

const MAX_POLICE_ROW_COUNT = 2;

function PoliceRow({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const countdown = usePoliceCountdown(assignment);
  return (
    <ListRow
      title={ACTION_REQUIRED_LABELS.police_due}
      subtitle={joinDetails(
        describeAsset(assignment),
        countdown && describePoliceCountdown(countdown.remainingMs),
      )}
      leading={<IconTile icon="alarm" tone={countdown?.tone ?? "warning"} />}
      onPress={() => router.navigate(`/assignments/${assignment.id}/police`)}
    />
  );
}

function TowRow({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const isActive = isRecoverable(assignment);
  return (
    <ListRow
      title={
        isActive
          ? "On hook, not marked recovered"
          : "On hook, but the order is stopped"
      }
      titleColor={isActive ? undefined : "danger"}
      subtitle={joinDetails(describeAsset(assignment), assignment.case_number)}
      leading={<IconTile icon="link" tone={isActive ? "info" : "danger"} />}
      onPress={() => router.navigate(`/assignments/${assignment.id}`)}
    />
  );
}

/** Renders nothing when there are no urgent items. */
export function UrgentItemsCard(): ReactNode {
  const router = useRouter();
  const assignments = useOfflineState((state) => state.assignments);
  const { towedAssignments, unreportedAssignments } = useMemo(
    () => findUrgentItems([...assignments.values()]),
    [assignments],
  );
  const towRequests = useOwnTowRequests();
  const hiddenCount = unreportedAssignments.length - MAX_POLICE_ROW_COUNT;
  if (
    towRequests.length +
      towedAssignments.length +
      unreportedAssignments.length ===
    0
  )
    return null;
  return (
    <ListCard>
      {towRequests.map((item) => (
        <OwnRequestRow key={item.request.id} {...item} />
      ))}
      {unreportedAssignments
        .slice(0, MAX_POLICE_ROW_COUNT)
        .map((assignment) => (
          <PoliceRow key={assignment.id} assignment={assignment} />
        ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`${formatCount(hiddenCount, "more police call")} to make`}
          leading={<IconTile icon="alarm" tone="danger" />}
          onPress={() =>
            router.navigate("/assignments?actionRequired=police_due")
          }
        />
      )}
      {towedAssignments.map((assignment) => (
        <TowRow key={assignment.id} assignment={assignment} />
      ))}
    </ListCard>
  );
}
