import { getUserName } from "@/lib/accounts/users";
import type { TimelineNote } from "@/lib/api/types";
import { formatTimePhrase } from "@/lib/format/dates";
import { describeAddressEdit } from "@/lib/timeline/describeAddresses";
import { describeFields } from "@/lib/timeline/describeFields";
import { getRequestNoteTitle } from "@/lib/timeline/describeTowRequests";
import type { RecordDescription, TimelineContext } from "@/lib/timeline/types";

type NoteText = Pick<RecordDescription, "kind" | "title" | "details">;

export const CONFLICT_MESSAGE =
  "Updated by someone else; your change was saved as a note";

const FLAG_TITLES = {
  rejected_recovery: "Recovery refused; the vehicle may already be towed",
  late_tow_event: "Reported on hook after a hold or close",
  restored_assignment:
    "Deleted, then restored because the agent’s work arrived",
  unseen_recovery: "Stopped too late; the vehicle was already recovered",
  released_recovery: "Marked recovered, but also released",
  disputed_release: "Reported both taken and released; check who has it",
  vin_mismatch: "Taken although the VIN didn’t match",
  vin_change: "VIN changed; the wrong vehicle may have been taken",
  unconfirmed_handover: "Handed over without the server’s check",
  unauthorized_handover: "Handed over without a valid authorization",
  rejected_handover: "Handover not saved; the vehicle may have left the lot",
  duplicate_handover: "Handed over on two phones; check who has it",
  duplicate_disposition: "Property recorded as gone twice; check who has it",
  hold_after_handover: "Stopped too late; the vehicle was already handed over",
  hold_after_close: "Stopped after the close; the vehicle is still in the lot",
} as const;

const REPORTED_WORK_BY_TABLE: Record<string, string> = {
  assignment_addresses: "an address change",
  assignment_confirmations: "a phone confirmation",
  assignment_contacts: "a contact",
  attempts: "an attempt",
  condition_reports: "a condition report",
  photo_withdrawals: "a photo withdrawal",
  photos: "a photo",
  police_notifications: "a police notification",
  recoveries: "a recovery",
  signatures: "a signature",
  tow_events: "a tow update",
  vin_verifications: "a VIN check",
};

function describeReassignment(
  { entries: [entry] }: TimelineNote,
  { users }: TimelineContext,
): NoteText {
  const [agentName, previousAgentName] = [
    entry?.value,
    entry?.previous_value,
  ].map((agentId) =>
    typeof agentId === "string" ? getUserName(users, agentId) : null,
  );
  return {
    kind: "reassignment",
    title: agentName ? `Assigned to ${agentName}` : "Agent removed",
    details: [previousAgentName && `Was with ${previousAgentName}`],
  };
}

function describeFlag(
  { entries, resolved_at, resolved_by }: TimelineNote,
  title: string,
  { users }: TimelineContext,
): NoteText {
  return {
    kind: resolved_at ? "resolved_flag" : "unresolved_flag",
    title,
    details: [
      ...describeFields(entries, users),
      resolved_at &&
        resolved_by &&
        `Resolved by ${getUserName(users, resolved_by)} ${formatTimePhrase(resolved_at)}`,
    ],
  };
}

function describeTowEventFlag(
  note: TimelineNote,
  title: string,
  context: TimelineContext,
): NoteText {
  const entries = note.entries.filter(
    ({ field }) => field !== "event_type" && field !== "expected_vin",
  );
  return describeFlag({ ...note, entries }, title, context);
}

function getLateHookTitle({ entries }: TimelineNote): string {
  const reason = entries.find(({ field }) => field === "withdrawal_reason");
  return reason?.value === "reassigned"
    ? "Reported on hook after a reassignment"
    : FLAG_TITLES.late_tow_event;
}

function getNoteText(note: TimelineNote, context: TimelineContext): NoteText {
  const { kind, entries } = note;
  const { users, viewerId } = context;
  switch (kind) {
    case "conflict":
      return {
        kind,
        title:
          note.by === viewerId
            ? CONFLICT_MESSAGE
            : `Updated by someone else; ${getUserName(users, note.by)}’s change was saved as a note`,
        details: describeFields(entries, users),
      };
    case "field_edit":
      if (note.source_table === "assignment_addresses")
        return describeAddressEdit(note, users);
      if (note.source_table === "assignment_contacts")
        return {
          kind: "contact",
          title: "Contact edited",
          details: describeFields(entries, users),
        };
      return {
        kind,
        title: entries.every(({ field }) => field === "notes")
          ? "Notes edited"
          : "Details edited",
        details: describeFields(entries, users),
      };
    case "deleted_attempt":
      return {
        kind,
        title: "Attempt removed",
        details: describeFields(entries, users),
      };
    case "property_edit":
      return {
        kind: "property",
        title: "Property item edited",
        details: describeFields(entries, users),
      };
    case "tow_request":
      return { kind, title: getRequestNoteTitle(note), details: [] };
    case "reassignment":
      return describeReassignment(note, context);
    case "former_agent_operation":
      return describeFlag(
        note,
        `The previous agent sent ${REPORTED_WORK_BY_TABLE[note.source_table] ?? "a change"}`,
        context,
      );
    case "late_tow_event":
      return describeTowEventFlag(note, getLateHookTitle(note), context);
    case "released_recovery":
      return describeTowEventFlag(note, FLAG_TITLES[kind], context);
    default:
      return describeFlag(note, FLAG_TITLES[kind], context);
  }
}

export function describeNote(
  note: TimelineNote,
  context: TimelineContext,
): RecordDescription {
  return {
    ...getNoteText(note, context),
    id: note.id,
    authorId: note.by,
    serverTime: note.at,
  };
}
