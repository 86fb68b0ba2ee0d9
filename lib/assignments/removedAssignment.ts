import type { Assignment, User } from "@/lib/api/types";
import { getAggregateId } from "@/lib/store/operationRules";
import { applyChildOperation } from "@/lib/store/pending/childOperations";
import type { QueuedOperation } from "@/lib/store/types";

/** The last state of a reassigned or deleted assignment, kept for a screen that is open. */
export type RemovedAssignment = Assignment & { is_removed: true };

/**
 * Includes the queued evidence, rejected or not, so that a form can show and link a photo
 * taken since. An edit or a recovery is left out, since it would look accepted.
 */
export function buildRemovedAssignment(
  lastStoredAssignment: Assignment,
  queuedOperations: readonly QueuedOperation[],
  user: User,
): RemovedAssignment {
  let assignment = lastStoredAssignment;
  for (const { operation, enqueued_at } of queuedOperations) {
    if (
      getAggregateId(operation) !== assignment.id ||
      operation.table === "recoveries"
    )
      continue;
    const context = { user, operationId: operation.id, timestamp: enqueued_at };
    assignment = applyChildOperation(assignment, operation, context);
  }
  return {
    ...assignment,
    status: lastStoredAssignment.status,
    is_removed: true,
  };
}
