/** Finds the updates whose effect is in an assignment's history, or has other field names. */
import type { Assignment } from "@/lib/api/types";
import type { Change } from "@/test/simulation/ChangeLog";
import { listOpenTowRequests } from "@/test/simulation/oracle/stateExpectations";
import type { Effect } from "@/test/simulation/oracle/types";

const EFFECTS_BY_NOTE_KIND: Record<string, Effect> = {
  field_edit: "applied",
  property_edit: "applied",
  conflict: "conflict_note",
  hold_after_close: "conflict_note",
};

/** Each update carries a marker, which every application of it leaves in the history. */
export function findMarkerEffects(
  marker: unknown,
  { status_events, timeline_notes }: Assignment,
): Effect[] {
  const notes = timeline_notes.filter(({ entries }) =>
    entries.some(({ value }) => value === marker),
  );
  const effects = [
    ...status_events
      .filter(({ note }) => note === marker)
      .map((): Effect => "applied"),
    ...notes.flatMap(({ kind }) => EFFECTS_BY_NOTE_KIND[kind] ?? []),
  ];
  // This flag accompanies a hold's status event, and replaces it on a Closed assignment.
  const isFlagged = notes.some(({ kind }) => kind === "hold_after_handover");
  return effects.length === 0 && isFlagged ? ["conflict_note"] : effects;
}

/** Only the first clearance, resolution or revocation of a record is stored in it. */
function findFirstWriteEffects(
  storedText: string | undefined,
  marker: unknown,
  assignment: Assignment,
): Effect[] {
  if (storedText === marker) return ["applied"];
  const effects = findMarkerEffects(marker, assignment);
  return effects.length === 0 && storedText ? ["overwritten"] : effects;
}

/** An action is late if the request has ended, or if its driver was replaced. */
function findTowRequestEffects(
  { input, userId }: Change,
  action: string,
  assignment: Assignment,
): Effect[] {
  const { timeline_notes, tow_requests } = assignment;
  const notes = timeline_notes.filter(
    ({ kind, source_record_id, entries }) =>
      kind === "tow_request" &&
      source_record_id === input.record_id &&
      entries.some(({ value }) => value === action),
  );
  const request = tow_requests.find(({ id }) => id === input.record_id);
  if (notes.length > 0 || !request) return notes.map(() => "applied");
  const wasDriverReplaced = timeline_notes.some(
    ({ kind, at, entries }) =>
      kind === "reassignment" &&
      Date.parse(at) > Date.parse(request.received_at) &&
      entries[0]?.previous_value === userId,
  );
  const isLate =
    !listOpenTowRequests(assignment).includes(request) ||
    (action !== "cancel" && wasDriverReplaced);
  return isLate ? ["overwritten"] : [];
}

/** Undefined for a change whose payload can be compared with its record. */
export function findChildUpdateEffects(
  change: Change,
  assignment: Assignment,
): Effect[] | undefined {
  const { input } = change;
  const isTarget = ({ id }: { id: string }) => id === input.record_id;
  if (input.table === "assignment_contacts" && input.op === "delete")
    return assignment.assignment_contacts.find(isTarget)?.removed_at
      ? ["overwritten"]
      : [];
  if (input.table === "voided_recoveries")
    return assignment.voided_recoveries.find(isTarget)?.void_reason ===
      input.payload.void_reason
      ? ["applied"]
      : findMarkerEffects(input.payload.void_reason, assignment);
  if (input.op !== "update") return undefined;
  switch (input.table) {
    case "assignment_addresses":
      return findMarkerEffects(input.payload.notes, assignment);
    case "assignment_contacts":
      return findMarkerEffects(input.payload.note, assignment);
    case "property_items":
      return findMarkerEffects(input.payload.bin, assignment);
    case "assignment_restrictions":
      return findFirstWriteEffects(
        assignment.assignment_restrictions.find(isTarget)?.authority,
        input.payload.authority,
        assignment,
      );
    case "incidents":
      return findFirstWriteEffects(
        assignment.incidents.find(isTarget)?.resolution_note,
        input.payload.resolution_note,
        assignment,
      );
    case "release_authorizations":
      return findFirstWriteEffects(
        assignment.release_authorizations.find(isTarget)?.revocation_reason,
        input.payload.reason,
        assignment,
      );
    case "tow_requests":
      return findTowRequestEffects(change, input.payload.action, assignment);
    default:
      return undefined;
  }
}
