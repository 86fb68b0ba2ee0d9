import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getDestination } from "@/lib/addresses/destination";
import {
  describeAssignmentType,
  listUpcomingAppointments,
} from "@/lib/assignments/assignmentTypes";
import { describeAsset } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";

/** Includes the appointments that are on no run list. */
export function AppointmentsCard(): ReactNode {
  const router = useRouter();
  const nowMs = useCurrentTimeMs();
  const assignments = useOfflineState(
    useShallow((state) =>
      listUpcomingAppointments(state.assignments.values(), nowMs),
    ),
  );
  if (assignments.length === 0) return null;
  return (
    <ListCard title="Appointments">
      {assignments.map((assignment) => (
        <ListRow
          key={assignment.id}
          title={describeAssignmentType(assignment) ?? ""}
          subtitle={joinDetails(
            describeAsset(assignment),
            getDestination(assignment)?.title,
          )}
          leading={<IconTile icon="calendar" />}
          onPress={() => router.navigate(`/assignments/${assignment.id}`)}
        />
      ))}
    </ListCard>
  );
}
