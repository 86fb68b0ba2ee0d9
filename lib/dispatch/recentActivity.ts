import type { Assignment } from "@/lib/api/types";
import { findLatestTimeMs } from "@/lib/assignments/timestamps";
import { findSurrenderSignature } from "@/lib/evidence/surrenderForm";
import { isPrimaryAddress } from "@/lib/rules/addresses";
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
  const latestRecords = [
    assignment.assignment_confirmations,
    assignment.assignment_contacts,
    assignment.assignment_restrictions,
    assignment.attempts,
    assignment.custody_events,
    assignment.incidents,
    assignment.notice_events,
    assignment.police_notifications,
    assignment.property_dispositions,
    assignment.property_inventories,
    assignment.property_items,
    assignment.release_authorizations,
    assignment.tow_events,
    assignment.tow_jurisdictions,
    assignment.tow_requests,
    assignment.vin_verifications,
  ].map((records) => records.at(-1));
  const receiptTimes = [
    ...latestRecords,
    ...assignment.condition_reports.filter(
      ({ state }) => state === "submitted",
    ),
    assignment.recovery,
    findSurrenderSignature(assignment),
  ].map((record) => record?.received_at);
  return (
    findLatestTimeMs([
      ...receiptTimes,
      assignment.created_at,
      assignment.status_events.at(-1)?.at,
      assignment.timeline_notes.at(-1)?.at,
      assignment.assignment_addresses.findLast((row) => !isPrimaryAddress(row))
        ?.created_at,
      ...assignment.assignment_attachments.map(
        (row) => row.removed_at ?? row.created_at,
      ),
      ...assignment.assignment_contacts.map((row) => row.removed_at),
      ...assignment.assignment_restrictions.map((row) => row.cleared_at),
      ...assignment.incidents.map((row) => row.resolved_at),
      ...assignment.photos.map((row) => row.withdrawn_at),
      ...assignment.release_authorizations.map((row) => row.revoked_at),
      ...assignment.voided_recoveries.map((row) => row.voided_at),
    ]) ?? 0
  );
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
