/** Applies operations to an assignment and its evidence, conflicts included. */
import type { Assignment, Schemas, SyncOperation } from "@/lib/api/types";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";
import { getAggregateId } from "@/lib/store/operationRules";
import { applyAssignmentOperation } from "@/lib/store/pending/applyAssignmentOperation";
import { createAssignment } from "@/lib/store/pending/assignmentOperations";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";
import {
  checkAssignmentFields,
  checkAssignmentOperation,
} from "@/test/fake-server/operationChecks";
import {
  addHoldAlertIfWithdrawn,
  addTimelineNote,
  listNoteEntries,
  type PushContext,
  updateRunStops,
} from "@/test/fake-server/sideEffects";

function getTargetAssignment(context: PushContext, operation: SyncOperation) {
  const { database, user } = context;
  const assignmentId = getAggregateId(operation);
  const assignment = database.findVisibleAggregate(
    user,
    "assignments",
    assignmentId,
  );
  if (assignment) return assignment;
  const isFormerAgent = database.tables.assignments
    .get(assignmentId)
    ?.timeline_notes.some(
      ({ kind, entries }) =>
        kind === "reassignment" && entries[0]?.previous_value === user.id,
    );
  if (isFormerAgent)
    addTimelineNote(context, operation, "former_agent_operation");
  throw new FakeApiError("not_found");
}

function saveAssignmentChange(
  context: PushContext,
  before: Assignment,
  operation: SyncOperation,
) {
  const { database, user, deviceId, timestamp } = context;
  checkAssignmentOperation(user, before, operation, Date.parse(timestamp));
  const after = applyAssignmentOperation(before, operation, context);
  if (!after) {
    database.deleteAggregate("assignments", before);
  } else if (
    operation.table === "assignments" ||
    after.status !== before.status
  ) {
    const version = before.version + 1;
    const revision = {
      version,
      deviceId,
      isRecovery: operation.table === "recoveries",
    };
    database.revisions.set(before.id, [
      ...(database.revisions.get(before.id) ?? []),
      revision,
    ]);
    database.saveAggregate("assignments", {
      ...after,
      version,
      updated_at: timestamp,
      updated_by: user.id,
    });
  } else {
    database.saveAggregate("assignments", after);
  }
  addHoldAlertIfWithdrawn(context, before, after);
  updateRunStops(context);
}

export function applyAssignmentUpdate(
  context: PushContext,
  operation: Schemas["UpdateAssignmentOperation"],
) {
  const { database, user, deviceId } = context;
  const before = getTargetAssignment(context, operation);
  const { status, status_note, close_reason, ...fields } = operation.payload;
  requireCondition(before.status !== "Closed", "assignment_closed");
  requireCondition(
    user.role === "manager" ||
      Object.keys(operation.payload).every((name) => name === "notes"),
    "forbidden",
  );

  const unseenRevisions = (database.revisions.get(before.id) ?? []).filter(
    (revision) =>
      revision.version > operation.version && revision.deviceId !== deviceId,
  );
  if (unseenRevisions.length > 0) {
    const overridesConflict =
      status === "OnHold" ||
      (status === "Closed" &&
        !unseenRevisions.some(({ isRecovery }) => isRecovery));
    if (overridesConflict) {
      saveAssignmentChange(context, before, {
        ...operation,
        version: before.version,
        payload: { status, status_note, close_reason },
      });
      if (Object.keys(fields).length === 0) return "ok";
    }
    addTimelineNote(
      context,
      operation,
      "conflict",
      listNoteEntries(overridesConflict ? fields : operation.payload),
    );
    return "conflict";
  }

  checkAssignmentFields(database, before.id, fields);
  saveAssignmentChange(context, before, {
    ...operation,
    version: before.version,
  });
  const entries = Object.entries(fields)
    .map(([field, value]) => ({
      field,
      value,
      previous_value: Reflect.get(before, field),
    }))
    .filter(({ value, previous_value }) => value !== previous_value);
  const edits = entries.filter(({ field }) => field !== "agent_id");
  const reassignments = entries.filter(({ field }) => field === "agent_id");
  if (edits.length > 0)
    addTimelineNote(context, operation, "field_edit", edits);
  if (reassignments.length > 0)
    addTimelineNote(context, operation, "reassignment", reassignments);
  return "ok";
}

export function applyEvidenceOperation(
  context: PushContext,
  operation: SyncOperation,
) {
  const before = getTargetAssignment(context, operation);
  try {
    saveAssignmentChange(context, before, operation);
  } catch (error) {
    if (
      operation.table === "recoveries" &&
      before.recovery?.created_by !== context.user.id
    ) {
      addTimelineNote(context, operation, "rejected_recovery");
    }
    throw error;
  }
  if (
    operation.table === "tow_events" &&
    operation.payload.event_type === "hooked" &&
    !isFieldWorkAllowed(before)
  ) {
    addTimelineNote(context, operation, "late_tow_event");
  }
  const deletedAttempt =
    operation.op === "delete" &&
    before.attempts.find(({ id }) => id === operation.record_id);
  if (deletedAttempt)
    addTimelineNote(
      context,
      operation,
      "deleted_attempt",
      listNoteEntries(deletedAttempt),
    );
}

export function createOrDeleteAssignment(
  context: PushContext,
  operation: Schemas["CreateAssignmentOperation" | "DeleteAssignmentOperation"],
) {
  const { database, user } = context;
  requireCondition(user.role === "manager", "forbidden");
  if (operation.op === "delete") {
    saveAssignmentChange(
      context,
      getTargetAssignment(context, operation),
      operation,
    );
  } else if (!database.tables.assignments.has(operation.record_id)) {
    checkAssignmentFields(database, operation.record_id, operation.payload);
    database.saveAggregate(
      "assignments",
      createAssignment(operation.record_id, operation.payload, context),
    );
  }
}
