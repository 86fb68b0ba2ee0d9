import type { Assignment, Schemas } from "@/lib/api/types";
import type { OperationInput } from "@/lib/sync/types";

/** `version` is the one that the user saw when the form opened. */
export function buildAssignmentUpdate(
  { id, version }: Pick<Assignment, "id" | "version">,
  payload: Schemas["AssignmentChanges"],
): OperationInput {
  return {
    table: "assignments",
    op: "update",
    record_id: id,
    version,
    payload,
  };
}

export function buildAssignmentDeletion(assignmentId: string): OperationInput {
  return { table: "assignments", op: "delete", record_id: assignmentId };
}
