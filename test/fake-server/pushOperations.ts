/** POST /sync/ops. Records change through the app's reducers, and nothing is validated. */
import type { Schemas, SyncOperation } from "@/lib/api/types";
import { getAggregateId, getAggregateTable } from "@/lib/store/operationRules";
import { createAssignment } from "@/lib/store/pending/applyAssignmentOperation";
import { applyHoldAlertOperation } from "@/lib/store/pending/holdAlertOperations";
import { applyRunListOperation } from "@/lib/store/pending/runListOperations";
import {
  type PushContext,
  saveAssignmentChange,
} from "@/test/fake-server/assignmentChanges";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";

export interface OperationFilter {
  table: SyncOperation["table"];
  op?: SyncOperation["op"];
}

export interface ScriptedRejection extends OperationFilter {
  error: FakeApiError;
}

function applyOperation(context: PushContext, operation: SyncOperation) {
  const { database, user } = context;
  const { assignments, run_lists } = database.tables;
  const id = getAggregateId(operation);
  if (operation.table === "run_lists") {
    const before = run_lists.get(id);
    const after = applyRunListOperation(
      before,
      operation,
      context,
      assignments,
    );
    if (after) database.saveAggregate("run_lists", after);
    else if (before) database.deleteAggregate("run_lists", before);
  } else if (operation.table === "hold_alerts") {
    const before = database.findVisibleAggregate(user, "hold_alerts", id);
    const after = applyHoldAlertOperation(before, operation);
    requireCondition(after, "not_found");
    database.saveAggregate("hold_alerts", after);
  } else if (operation.table === "assignments" && operation.op === "create") {
    database.saveAggregate(
      "assignments",
      assignments.get(id) ?? createAssignment(id, operation.payload, context),
    );
  } else {
    const before = database.getVisibleAssignment(user, id);
    return saveAssignmentChange(context, before, operation);
  }
  return "ok";
}

function executeOperation(
  context: PushContext,
  operation: SyncOperation,
  rejections: Iterable<ScriptedRejection>,
): Schemas["OperationResult"] {
  const { id } = operation;
  try {
    for (const { table, op = operation.op, error } of rejections) {
      if (table === operation.table && op === operation.op) throw error;
    }
    return { id, result: applyOperation(context, operation), error: null };
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    return { id, result: "rejected", error: error.body };
  }
}

export function pushOperations(
  context: Omit<PushContext, "operationId">,
  operations: SyncOperation[],
  rejections: Iterable<ScriptedRejection>,
): Schemas["PushResponse"] {
  const { database, user } = context;
  const initialSequence = database.sequence;
  const results = operations.map((operation) => {
    const result =
      database.operationResults.get(operation.id) ??
      executeOperation(
        { ...context, operationId: operation.id },
        operation,
        rejections,
      );
    database.operationResults.set(operation.id, result);
    return result;
  });
  const namedKeys = operations.map((operation) => ({
    table: getAggregateTable(operation),
    record_id: getAggregateId(operation),
  }));
  return {
    ...database.loadChangeSet(user, [
      ...namedKeys,
      ...database.listChanges(user, initialSequence),
    ]),
    results,
  };
}
