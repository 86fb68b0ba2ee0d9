import { millisecondsInMinute } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";

import { getUserName } from "@/lib/accounts/users";
import type { Assignment, SyncOperation } from "@/lib/api/types";
import {
  formatDateTime,
  formatTime,
  formatTimePhrase,
} from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { joinDetails } from "@/lib/format/text";
import { listPendingOperations } from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import { describeAddedAddresses } from "@/lib/timeline/describeAddresses";
import {
  describeEvidence,
  getVoidEntryId,
} from "@/lib/timeline/describeEvidence";
import {
  describeIncidents,
  getResolutionEntryId,
} from "@/lib/timeline/describeIncidents";
import {
  describeCreation,
  describeStatusEvents,
} from "@/lib/timeline/describeLifecycle";
import { describeLotRecords } from "@/lib/timeline/describeLotRecords";
import { describeNote } from "@/lib/timeline/describeNote";
import { describeNotices } from "@/lib/timeline/describeNotices";
import {
  describePaperwork,
  getRemovalEntryId,
} from "@/lib/timeline/describePaperwork";
import { getRevocationEntryId } from "@/lib/timeline/describeReleases";
import {
  describeRestrictions,
  getClearanceEntryId,
} from "@/lib/timeline/describeRestrictions";
import { describeTowRequests } from "@/lib/timeline/describeTowRequests";
import type {
  RecordDescription,
  TimelineContext,
  TimelineEntry,
} from "@/lib/timeline/types";

/** The id of the entry that a pending operation adds. A status event has the operation's id. */
function getEntryId({ table, op, id, record_id }: SyncOperation): string {
  if (table === "voided_recoveries") return getVoidEntryId(record_id);
  if (op === "create" && table !== "reinstated_holds") return record_id;
  switch (table) {
    case "assignment_contacts":
      return op === "delete" ? getRemovalEntryId(record_id) : id;
    case "assignment_restrictions":
      return getClearanceEntryId(record_id);
    case "condition_reports":
    case "timeline_notes":
      return record_id;
    case "incidents":
      return getResolutionEntryId(record_id);
    case "release_authorizations":
      return getRevocationEntryId(record_id);
    default:
      return id;
  }
}

export function getUnsentIds(
  queuedOperations: readonly QueuedOperation[],
  assignmentId: string,
): string[] {
  return listPendingOperations(queuedOperations, assignmentId).map(
    ({ operation }) => getEntryId(operation),
  );
}

export function createTimelineEntry(
  {
    id,
    kind,
    title,
    details,
    authorId,
    position,
    deviceTime,
    clockOffsetMs = null,
    serverTime,
  }: RecordDescription,
  { users, unsentIds = [] }: TimelineContext,
): TimelineEntry {
  const receivedAtMs = Date.parse(serverTime);
  const deviceTimeSource = clockOffsetMs === null ? "device" : "corrected";
  return {
    id,
    kind,
    title,
    details: details.flatMap((detail) => detail || []),
    authorId,
    authorName: authorId && getUserName(users, authorId),
    occurredAtMs: deviceTime
      ? Math.min(Date.parse(deviceTime) + (clockOffsetMs ?? 0), receivedAtMs)
      : receivedAtMs,
    timeSource: deviceTime ? deviceTimeSource : "server",
    receivedAtMs,
    position,
    isUnsent: unsentIds.includes(id),
  };
}

/** Device time only orders what the server received in the same millisecond. */
function compareEntries(first: TimelineEntry, second: TimelineEntry): number {
  return (
    Number(first.isUnsent) - Number(second.isUnsent) ||
    first.receivedAtMs - second.receivedAtMs ||
    (first.position && second.position
      ? first.position - second.position
      : first.occurredAtMs - second.occurredAtMs)
  );
}

/**
 * Moves a delayed entry whose clock offset is known back to when it happened. Its author's
 * earlier evidence moves with it, since a phone sends in order. Both lists are newest first.
 */
function sortByOccurrence(entries: TimelineEntry[]): TimelineEntry[] {
  const timesByAuthorId = new Map<string | null, number>();
  return entries
    .map((entry) => {
      if (entry.isUnsent) return { entry, timeMs: Number.MAX_SAFE_INTEGER };
      if (entry.timeSource === "server")
        return { entry, timeMs: entry.receivedAtMs };
      const timeMs = Math.min(
        entry.timeSource === "corrected"
          ? entry.occurredAtMs
          : entry.receivedAtMs,
        timesByAuthorId.get(entry.authorId) ?? Infinity,
      );
      timesByAuthorId.set(entry.authorId, timeMs);
      return { entry, timeMs };
    })
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ entry }) => entry);
}

/** The assignment's history, newest first, with unsent entries on top. */
export function buildTimeline(
  assignment: Assignment,
  context: TimelineContext,
): TimelineEntry[] {
  const entries = [
    ...describeAddedAddresses(assignment),
    ...describeEvidence(assignment),
    ...describeIncidents(assignment),
    ...describeLotRecords(assignment, context),
    ...describeNotices(assignment),
    ...describePaperwork(assignment),
    ...describeRestrictions(assignment),
    ...describeStatusEvents(assignment),
    ...describeTowRequests(assignment),
    ...assignment.timeline_notes.map((note) => describeNote(note, context)),
  ].map((description) => createTimelineEntry(description, context));
  const creation = createTimelineEntry(
    describeCreation(assignment, context),
    context,
  );
  return [
    ...sortByOccurrence(entries.sort(compareEntries).reverse()),
    creation,
  ];
}

const MIN_REPORTED_DELAY_MS = 10 * millisecondsInMinute;

function describeDelay({
  occurredAtMs,
  receivedAtMs,
}: TimelineEntry): string | null {
  if (receivedAtMs - occurredAtMs < MIN_REPORTED_DELAY_MS) return null;
  return isSameDay(toDisplayDate(occurredAtMs), toDisplayDate(receivedAtMs))
    ? `received ${formatTime(receivedAtMs)}`
    : `received ${formatTimePhrase(receivedAtMs)}`;
}

/** The author and time. A delayed entry also shows the server time, by which it is sorted. */
export function describeAttribution(entry: TimelineEntry): string {
  return joinDetails(
    entry.authorName,
    formatDateTime(entry.occurredAtMs),
    !entry.isUnsent && describeDelay(entry),
  );
}
