import { useRouter } from "expo-router";
import partition from "lodash/partition";
import { useMemo, useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { OwnRequestRow } from "@/components/towRequests/TowRequestRows";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useLotBoard } from "@/hooks/lots/useLotBoard";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { usePoliceCountdown } from "@/hooks/police/usePoliceCountdown";
import { useOwnTowRequests } from "@/hooks/towing/useTowRequests";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { listActiveLots } from "@/lib/accounts/storageLots";
import type { Assignment } from "@/lib/api/types";
import { ACTION_REQUIRED_LABELS } from "@/lib/assignments/actionRequired";
import { describeAsset } from "@/lib/assignments/labels";
import { describePoliceCountdown } from "@/lib/assignments/towState";
import { formatNumber, joinDetails, summarizeNames } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";
import { findUrgentItems } from "@/lib/towing/towEvents";

/** Keeps the next stop in view on a phone. */
const MAX_COLLAPSED_ROW_COUNT = 4;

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

function CheckInRow({ assignments }: { assignments: Assignment[] }): ReactNode {
  const router = useRouter();
  const onlyId = assignments.length === 1 && assignments[0]?.id;
  return (
    <ListRow
      title="Check in at the lot"
      subtitle={summarizeNames(
        assignments.map((assignment) => describeAsset(assignment)),
      )}
      leading={<IconTile icon="key" tone="info" />}
      onPress={() =>
        router.navigate(onlyId ? `/assignments/${onlyId}/lot` : "/lot")
      }
    />
  );
}

/** The recovered vehicles that await a check-in. A company without lots has none. */
function useArrivingAssignments(): Assignment[] {
  const hasLots = listActiveLots(useStorageLots()).length > 0;
  const { arriving } = useLotBoard(useServerTimeMs());
  return hasLots
    ? arriving
        .map(({ assignment }) => assignment)
        .filter(({ recovery }) => recovery)
    : [];
}

/** Renders nothing when there are no urgent items. */
export function UrgentItemsCard(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const assignments = useOfflineState((state) => state.assignments);
  const { towedAssignments, unreportedAssignments } = useMemo(
    () => findUrgentItems([...assignments.values()]),
    [assignments],
  );
  const towRequests = useOwnTowRequests();
  const arrivingAssignments = useArrivingAssignments();
  const [activeTows, stoppedTows] = partition(towedAssignments, (assignment) =>
    isRecoverable(assignment),
  );
  const renderTowRow = (assignment: Assignment): ReactNode => (
    <TowRow key={`tow-${assignment.id}`} assignment={assignment} />
  );
  const policeRows = unreportedAssignments.map((assignment) => (
    <PoliceRow key={`police-${assignment.id}`} assignment={assignment} />
  ));

  // Ordered by the harm of a delay, except that older police calls do not hide current work.
  const rows = [
    ...stoppedTows.map(renderTowRow),
    ...policeRows.slice(0, 1),
    ...towRequests.map((item) => (
      <OwnRequestRow key={item.request.id} {...item} />
    )),
    ...activeTows.map(renderTowRow),
    ...policeRows.slice(1),
  ];
  if (arrivingAssignments.length > 0)
    rows.push(<CheckInRow key="lot" assignments={arrivingAssignments} />);
  if (rows.length === 0) return null;
  if (isExpanded || rows.length <= MAX_COLLAPSED_ROW_COUNT)
    return <ListCard>{rows}</ListCard>;

  const visibleRows = rows.slice(0, MAX_COLLAPSED_ROW_COUNT - 1);
  return (
    <ListCard>
      {visibleRows}
      <ListRow
        title={`${formatNumber(rows.length - visibleRows.length)} more to do`}
        trailing={<Icon name="chevron-down" size={16} color="secondaryText" />}
        onPress={() => setIsExpanded(true)}
      />
    </ListCard>
  );
}
