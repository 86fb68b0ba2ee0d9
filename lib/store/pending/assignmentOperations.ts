/** Operations on an assignment's own fields and status. */
import type { Assignment, AssignmentStatus, Schemas } from "@/lib/api/types";
import { canRequestStatus, getReleasedStatus } from "@/lib/rules/statusRules";
import type { OperationContext } from "@/lib/store/pending/types";

export function createAssignment(
  assignmentId: string,
  payload: Schemas["AssignmentPayload"],
  { user, timestamp }: OperationContext,
): Assignment {
  return {
    lat: null,
    lng: null,
    make: "",
    model: "",
    year: null,
    vin: null,
    serial_number: null,
    plate: null,
    colour: null,
    notes: "",
    agent_id: null,
    ...payload,
    id: assignmentId,
    company_id: user.company_id,
    zip_lat: null,
    zip_lng: null,
    status: "Open",
    close_reason: null,
    version: 1,
    created_at: timestamp,
    updated_at: timestamp,
    updated_by: user.id,
    closed_at: null,
    change_sequence: 0,
    status_events: [],
    timeline_notes: [],
    attempts: [],
    photos: [],
    condition_reports: [],
    signatures: [],
    recovery: null,
    assignment_confirmations: [],
    tow_events: [],
    vin_verifications: [],
    police_notifications: [],
  };
}

export function changeStatus(
  assignment: Assignment,
  status: AssignmentStatus,
  { user, operationId, timestamp }: OperationContext,
  note = "",
): Assignment {
  // A second hold moves nothing, so it is recorded only to keep a new note.
  const hasNewNote =
    note !== "" && note !== assignment.status_events.at(-1)?.note;
  if (status === assignment.status && !hasNewNote) return assignment;
  const statusEvent = {
    id: operationId,
    assignment_id: assignment.id,
    from_status: assignment.status,
    to_status: status,
    at: timestamp,
    by: user.id,
    note,
  };
  return {
    ...assignment,
    status,
    status_events: [...assignment.status_events, statusEvent],
  };
}

function voidConfirmations(
  assignment: Assignment,
  { timestamp }: OperationContext,
): Assignment {
  return {
    ...assignment,
    assignment_confirmations: assignment.assignment_confirmations.map(
      (confirmation) =>
        confirmation.result === "active" && confirmation.voided_at === null
          ? { ...confirmation, voided_at: timestamp }
          : confirmation,
    ),
  };
}

function applyRequestedStatus(
  assignment: Assignment,
  { status, status_note, close_reason }: Schemas["AssignmentChanges"],
  context: OperationContext,
): Assignment {
  if (!status || !canRequestStatus(context.user, assignment, status))
    return assignment;
  if (status === "Open")
    return changeStatus(
      assignment,
      getReleasedStatus(assignment),
      context,
      status_note,
    );

  const stopped = voidConfirmations(
    changeStatus(assignment, status, context, status_note),
    context,
  );
  return status === "Closed"
    ? {
        ...stopped,
        closed_at: context.timestamp,
        close_reason: close_reason ?? null,
      }
    : stopped;
}

function applyFieldChanges(
  assignment: Assignment,
  changes: Schemas["AssignmentChanges"],
  context: OperationContext,
): Assignment {
  const { status, status_note, close_reason, ...fields } = changes;
  const updated = { ...assignment, ...fields, updated_at: context.timestamp };
  return updated.agent_id === assignment.agent_id
    ? updated
    : voidConfirmations(updated, context);
}

/**
 * `version` and `updated_by` stay as confirmed: screens send that version, and the two
 * together show that another user's change will make this update conflict.
 */
export function updateAssignment(
  assignment: Assignment,
  { version, payload }: Schemas["UpdateAssignmentOperation"],
  context: OperationContext,
): Assignment {
  if (assignment.status === "Closed") return assignment;
  const isStale =
    version < assignment.version && assignment.updated_by !== context.user.id;
  if (isStale) {
    const overridesConflict =
      payload.status === "OnHold" ||
      (payload.status === "Closed" && assignment.recovery === null);
    return overridesConflict
      ? applyRequestedStatus(assignment, payload, context)
      : assignment;
  }
  return applyRequestedStatus(
    applyFieldChanges(assignment, payload, context),
    payload,
    context,
  );
}

export function resolveFlag(
  assignment: Assignment,
  noteId: string,
  { user, timestamp }: OperationContext,
): Assignment {
  return {
    ...assignment,
    timeline_notes: assignment.timeline_notes.map((note) =>
      note.id === noteId && note.resolved_at === null
        ? { ...note, resolved_at: timestamp, resolved_by: user.id }
        : note,
    ),
  };
}
