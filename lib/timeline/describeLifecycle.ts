/** The creation of an assignment and its status events. */
import { getUserName } from "@/lib/accounts/users";
import type { Assignment, StatusEvent } from "@/lib/api/types";
import { CLOSE_REASON_LABELS, STATUS_LABELS } from "@/lib/assignments/labels";
import { quoteText } from "@/lib/format/text";
import type { RecordDescription, TimelineContext } from "@/lib/timeline/types";

export function describeCreation(
  {
    id,
    agent_id,
    created_at,
    timeline_notes,
    previous_assignment_id,
  }: Assignment,
  { users }: TimelineContext,
): RecordDescription {
  const firstReassignment = timeline_notes.find(
    ({ kind }) => kind === "reassignment",
  );
  const initialAgentId = firstReassignment
    ? firstReassignment.entries[0]?.previous_value
    : agent_id;
  const verb = previous_assignment_id ? "Reopened" : "Created";
  return {
    id,
    kind: "creation",
    title:
      typeof initialAgentId === "string"
        ? `${verb} and assigned to ${getUserName(users, initialAgentId)}`
        : verb,
    details: [],
    authorId: null,
    serverTime: created_at,
  };
}

/** Whether `event` is already represented by the entry of the attempt or recovery that caused it. */
function hasEvidenceEntry(
  event: StatusEvent,
  { attempts, recovery, voided_recoveries }: Assignment,
): boolean {
  if (event.to_status === "Recovered")
    return (
      event.from_status !== "OnHold" &&
      (recovery !== null || voided_recoveries.length > 0)
    );
  return attempts.some(({ id }) => id === event.attempt_id);
}

function getStatusEventTitle(
  { from_status, to_status, is_automatic, clerk_name }: StatusEvent,
  { close_reason }: Assignment,
): string {
  if (to_status === "Closed")
    return close_reason
      ? `Closed: ${CLOSE_REASON_LABELS[close_reason]}`
      : "Assignment closed";
  if (clerk_name) return "Put on hold by the client";
  if (to_status === "OnHold" && is_automatic)
    return "Put on hold automatically";
  if (to_status === "OnHold")
    return from_status === "OnHold" ? "Hold updated" : "Put on hold";
  if (from_status === "OnHold")
    return `Hold released, back to ${STATUS_LABELS[to_status]}`;
  return `Status changed to ${STATUS_LABELS[to_status]}`;
}

export function describeStatusEvents(
  assignment: Assignment,
): RecordDescription[] {
  return assignment.status_events
    .filter((event) => !hasEvidenceEntry(event, assignment))
    .map((event) => ({
      id: event.id,
      kind: event.to_status,
      title: getStatusEventTitle(event, assignment),
      details: [
        event.note && quoteText(event.note),
        event.clerk_name && `${event.clerk_name}, through the hold link`,
      ],
      authorId: event.is_automatic ? null : event.by,
      serverTime: event.at,
    }));
}
