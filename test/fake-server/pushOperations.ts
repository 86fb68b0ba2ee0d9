/** POST /sync/ops. The records change through the app's own pure functions. */
import type { Schemas, SyncOperation } from "@/lib/api/types";
import { getAggregateId, getAggregateTable } from "@/lib/store/operationRules";
import { applyHoldAlertOperation } from "@/lib/store/pending/holdAlertOperations";
import { applyRunListOperation } from "@/lib/store/pending/runListOperations";
import {
  applyAssignmentUpdate,
  applyEvidenceOperation,
  createOrDeleteAssignment,
} from "@/test/fake-server/assignmentHandlers";
import {
  FakeApiError,
  requireCondition,
} from "@/test/fake-server/FakeApiError";
import { parseOperation } from "@/test/fake-server/requestSchemas";
import type { PushContext } from "@/test/fake-server/sideEffects";

function saveRunListChange(context: PushContext, operation: SyncOperation) {
  const { database, user } = context;
  const before = database.tables.run_lists.get(operation.record_id);
  requireCondition(user.role === "agent", "forbidden");
  requireCondition(!before || before.agent_id === user.id, "not_found");
  const after = applyRunListOperation(
    before,
    operation,
    context,
    database.tables.assignments,
  );
  if (after) database.saveAggregate("run_lists", after);
  else if (before) database.deleteAggregate("run_lists", before);
}

function acknowledgeHoldAlert(
  { database, user }: PushContext,
  operation: SyncOperation,
) {
  const holdAlert = database.findVisibleAggregate(
    user,
    "hold_alerts",
    operation.record_id,
  );
  requireCondition(holdAlert, "not_found");
  requireCondition(holdAlert.agent_id === user.id, "forbidden");
  database.saveAggregate(
    "hold_alerts",
    applyHoldAlertOperation(holdAlert, operation)!,
  );
}

function applyOperation(
  context: PushContext,
  envelope: SyncOperation,
): Schemas["OperationResult"] {
  try {
    const operation = parseOperation(envelope);
    if (operation.table === "run_lists") saveRunListChange(context, operation);
    else if (operation.table === "hold_alerts")
      acknowledgeHoldAlert(context, operation);
    else if (operation.table !== "assignments")
      applyEvidenceOperation(context, operation);
    else if (operation.op !== "update")
      createOrDeleteAssignment(context, operation);
    else
      return {
        id: envelope.id,
        result: applyAssignmentUpdate(context, operation),
        error: null,
      };
    return { id: envelope.id, result: "ok", error: null };
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    return { id: envelope.id, result: "rejected", error: error.body };
  }
}

export function pushOperations(
  context: Omit<PushContext, "operationId">,
  operations: SyncOperation[],
): Schemas["PushResponse"] {
  const { database, user } = context;
  const initialSequence = database.sequence;
  const results = operations.map((operation) => {
    const result =
      database.operationResults.get(operation.id) ??
      applyOperation({ ...context, operationId: operation.id }, operation);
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
