import type { Assignment } from "@/lib/api/types";
import { findLatestTimeMs } from "@/lib/assignments/timestamps";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
import type { OfflineState } from "@/lib/store/types";
import { buildTimeline, getUnsentIds } from "@/lib/timeline/buildTimeline";
import type { TimelineEntry } from "@/lib/timeline/types";

export const RECENT_ACTIVITY_COUNT = 8;

export interface ActivityItem {
  assignment: Assignment;
  entry: TimelineEntry;
}

/** The `receivedAtMs` of the newest timeline entry, without building the timeline. */
const getLastActivityMs = memoizeByRecord((assignment: Assignment) => {
  const timestamps = [
    assignment.created_at,
    assignment.status_events.at(-1)?.at,
    assignment.timeline_notes.at(-1)?.at,
    assignment.attempts.at(-1)?.received_at,
    assignment.vin_verifications.at(-1)?.received_at,
    assignment.assignment_confirmations.at(-1)?.received_at,
    assignment.tow_events.at(-1)?.received_at,
    assignment.police_notifications.at(-1)?.received_at,
    assignment.recovery?.received_at,
    assignment.custody_events.at(-1)?.received_at,
    assignment.property_inventories.at(-1)?.received_at,
    assignment.property_items.at(-1)?.received_at,
    assignment.property_dispositions.at(-1)?.received_at,
  ];
  for (const { state, received_at } of assignment.condition_reports) {
    if (state === "submitted") timestamps.push(received_at);
  }
  return findLatestTimeMs(timestamps) ?? 0;
});

/** Only these can own the newest entries. On equal times, the later record comes first. */
function selectRecentAssignments(assignments: Assignment[]): Assignment[] {
  return assignments
    .map((assignment) => ({
      assignment,
      timeMs: getLastActivityMs(assignment),
    }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(-RECENT_ACTIVITY_COUNT)
    .reverse()
    .map(({ assignment }) => assignment);
}

/** The newest timeline entries of all `assignments`, in the order that the server received them. */
export function listRecentActivity(
  assignments: Assignment[],
  {
    user,
    users,
    company,
    queuedOperations,
  }: Pick<OfflineState, "user" | "users" | "company" | "queuedOperations">,
): ActivityItem[] {
  return selectRecentAssignments(assignments)
    .flatMap((assignment) =>
      buildTimeline(assignment, {
        users,
        viewerId: user.id,
        lots: company?.lots,
        unsentIds: getUnsentIds(queuedOperations, assignment.id),
      }).map((entry) => ({ assignment, entry })),
    )
    .sort(
      (first, second) => second.entry.receivedAtMs - first.entry.receivedAtMs,
    )
    .slice(0, RECENT_ACTIVITY_COUNT);
}
