import type { Schemas } from "@/lib/api/types";
import type { AssignmentFormOutput } from "@/lib/assignmentForm/formSchema";
import {
  getSubmittedFields,
  pickChanges,
} from "@/lib/assignmentForm/formValues";
import { buildAssignmentUpdate } from "@/lib/assignments/assignmentOperations";
import type { OperationInput, QueuedOperation } from "@/lib/sync/types";

type FormOperation = Schemas[
  "CreateAssignmentOperation" | "UpdateAssignmentOperation"];

/** A create, an update with the changed fields, or nothing when no field changed. */
export function buildFormOperations(
  values: AssignmentFormOutput,
): OperationInput[] {
  const { id, baseline } = values;
  const fields = getSubmittedFields(values);
  if (!baseline)
    return [
      { table: "assignments", op: "create", record_id: id, payload: fields },
    ];
  const changes = pickChanges(baseline.fields, fields);
  return Object.keys(changes).length > 0
    ? [buildAssignmentUpdate({ id, version: baseline.version }, changes)]
    : [];
}

/** The rejected update of `assignmentId`, or the rejected create when it is undefined. */
export function findRejectedOperation(
  queuedOperations: readonly QueuedOperation[],
  operationId: string | undefined,
  assignmentId: string | undefined,
): FormOperation | undefined {
  const operation = queuedOperations.find(
    (queued) =>
      queued.state === "rejected" && queued.operation.id === operationId,
  )?.operation;
  if (operation?.table !== "assignments" || operation.op === "delete")
    return undefined;
  const editedId = operation.op === "update" ? operation.record_id : undefined;
  return editedId === assignmentId ? operation : undefined;
}
