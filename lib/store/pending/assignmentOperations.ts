/** Operations on an assignment's own fields and status. */
import type {
  Assignment,
  AssignmentStatus,
  Schemas,
  User,
} from "@/lib/api/types";
import { countHolds } from "@/lib/rules/releaseState";
import { getRestrictedVin } from "@/lib/rules/restrictions";
import {
  canEditAssignment,
  canEditNotes,
  canRequestStatus,
  getReleasedStatus,
  isCloseReasonRequired,
  isStopped,
} from "@/lib/rules/statusRules";
import { editPrimaryAddress } from "@/lib/store/pending/addressOperations";
import { getEvidenceFields } from "@/lib/store/pending/childRecords";
import { filterApplicableChanges } from "@/lib/store/pending/conflicts";
import type {
  DeviceOperationContext,
  OperationContext,
} from "@/lib/store/pending/types";

/** Whether an authorization has no later hold or restore to invalidate it. */
function hasUnheldAuthorization(assignment: Assignment): boolean {
  return assignment.release_authorizations.some(
    ({ is_from_other_epoch, known_hold_count }) =>
      !is_from_other_epoch && known_hold_count === countHolds(assignment),
  );
}

export function changeStatus(
  assignment: Assignment,
  status: AssignmentStatus,
  { user, operationId, timestamp }: OperationContext,
  note = "",
  attemptId: string | null = null,
): Assignment {
  // A second hold moves nothing, so it is recorded only to keep a new note, or to
  // invalidate a release authorization that followed the first.
  const hasNewNote =
    note !== "" && note !== assignment.status_events.at(-1)?.note;
  if (
    status === assignment.status &&
    !hasNewNote &&
    !hasUnheldAuthorization(assignment)
  )
    return assignment;
  const statusEvent = {
    id: operationId,
    assignment_id: assignment.id,
    from_status: assignment.status,
    to_status: status,
    at: timestamp,
    by: user.id,
    note,
    attempt_id: attemptId,
    is_automatic: false,
    clerk_name: null,
  };
  return {
    ...assignment,
    status,
    status_events: [...assignment.status_events, statusEvent],
  };
}

export function voidConfirmations(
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

export function addRestriction(
  assignment: Assignment,
  {
    id,
    kind,
    note,
  }: Pick<Schemas["RestrictionRecord"], "id" | "kind" | "note">,
  context: OperationContext,
): Assignment {
  const restriction = {
    ...getEvidenceFields(id, context),
    assignment_id: assignment.id,
    kind,
    vin: getRestrictedVin(kind, assignment),
    is_inherited: false,
    note,
    cleared_at: null,
    cleared_by: null,
    authority: "",
  };
  return {
    ...assignment,
    assignment_restrictions: [
      ...assignment.assignment_restrictions,
      restriction,
    ],
  };
}

export function applyRequestedStatus(
  assignment: Assignment,
  { status, status_note, close_reason }: Schemas["AssignmentChanges"],
  context: OperationContext,
): Assignment {
  if (!status) return assignment;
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
  if (status !== "Closed") return stopped;
  const closed = {
    ...stopped,
    closed_at: context.timestamp,
    close_reason: close_reason ?? null,
  };
  return close_reason === "bankruptcy"
    ? addRestriction(
        closed,
        { id: context.operationId, kind: "bankruptcy", note: "" },
        context,
      )
    : closed;
}

function applyFieldChanges(
  assignment: Assignment,
  changes: Schemas["AssignmentChanges"],
  context: OperationContext,
): Assignment {
  const { status, status_note, close_reason, address, lat, lng, ...fields } =
    changes;
  const updated = {
    ...editPrimaryAddress(assignment, changes, context),
    ...fields,
    ...(fields.client_name !== undefined && { client_id: "" }),
    ...(fields.client_reference === "" && {
      client_reference: fields.case_number ?? assignment.case_number,
    }),
    updated_at: context.timestamp,
  };
  return updated.agent_id === assignment.agent_id
    ? updated
    : voidConfirmations(updated, context);
}

/** The server rejects a whole update for one change that is not allowed. */
function canApplyChanges(
  user: User,
  assignment: Assignment,
  changes: Schemas["AssignmentChanges"],
): boolean {
  const { status, close_reason } = changes;
  if (status === "Closed" && !close_reason && isCloseReasonRequired(assignment))
    return false;
  if (status) return canRequestStatus(user, assignment, status);
  return Object.keys(changes).every((name) => name === "notes")
    ? canEditNotes(assignment)
    : canEditAssignment(user, assignment);
}

/**
 * `version` and the fields that name its author stay as confirmed: screens send that
 * version, and the conflict prediction compares it with the server's.
 */
export function updateAssignment(
  assignment: Assignment,
  operation: Schemas["UpdateAssignmentOperation"],
  context: DeviceOperationContext,
): Assignment {
  const changes = filterApplicableChanges(assignment, operation, context);
  if (
    Object.keys(changes).length === 0 ||
    !canApplyChanges(context.user, assignment, changes)
  )
    return assignment;
  return applyRequestedStatus(
    applyFieldChanges(assignment, changes, context),
    changes,
    context,
  );
}

/** Its restrictions show once the server has placed them. */
export function reinstateHold(
  assignment: Assignment,
  { payload }: Schemas["ReinstateHoldOperation"],
  context: OperationContext,
): Assignment {
  if (isStopped(assignment)) return assignment;
  return applyRequestedStatus(
    assignment,
    { status: "OnHold", status_note: payload.note },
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
      note.id === noteId && note.is_flagged && note.resolved_at === null
        ? { ...note, resolved_at: timestamp, resolved_by: user.id }
        : note,
    ),
  };
}
