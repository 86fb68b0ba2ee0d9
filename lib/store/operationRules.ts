/** How operations relate to aggregates and to each other. */
import isEqual from "fast-deep-equal";

import type {
  AssignmentStatus,
  OperationInput,
  Schemas,
} from "@/lib/api/types";
import type { QueuedOperation } from "@/lib/store/types";

export type AggregateTable = Schemas["TombstoneRecord"]["table"];

export function getAggregateTable({ table }: OperationInput): AggregateTable {
  return table === "run_lists" || table === "hold_alerts"
    ? table
    : "assignments";
}

/** The id of the assignment, run list or hold alert that the operation changes. */
export function getAggregateId(operation: OperationInput): string {
  return "payload" in operation && "assignment_id" in operation.payload
    ? operation.payload.assignment_id
    : operation.record_id;
}

export function listPendingOperations(
  queuedOperations: readonly QueuedOperation[],
  aggregateId: string,
): QueuedOperation[] {
  return queuedOperations.filter(
    ({ state, operation }) =>
      state === "pending" && getAggregateId(operation) === aggregateId,
  );
}

export function isPhotoCreation({ table, op }: OperationInput): boolean {
  return table === "photos" && op === "create";
}

export function isPhotoDeletion({ table, op }: OperationInput): boolean {
  return table === "photos" && op === "delete";
}

function getRequestedStatus(
  operation: OperationInput,
): AssignmentStatus | undefined {
  return operation.table === "assignments" && operation.op === "update"
    ? operation.payload.status
    : undefined;
}

export function isHoldRelease(operation: OperationInput): boolean {
  return getRequestedStatus(operation) === "Open";
}

function isHold(operation: OperationInput): boolean {
  return (
    getRequestedStatus(operation) === "OnHold" ||
    operation.table === "reinstated_holds" ||
    operation.table === "voided_recoveries" ||
    (operation.table === "assignment_restrictions" && operation.op === "create")
  );
}

/** A hold, close or deletion: until it arrives, the agent may take the wrong vehicle. */
export function isWithdrawal(operation: OperationInput): boolean {
  return (
    isHold(operation) ||
    getRequestedStatus(operation) === "Closed" ||
    (operation.table === "assignments" && operation.op === "delete")
  );
}

/** Whether the operation is sent ahead of the queue. */
export function isUrgent(operation: OperationInput): boolean {
  return (
    isWithdrawal(operation) ||
    (operation.table === "release_authorizations" &&
      operation.op === "update") ||
    operation.table === "tow_events" ||
    operation.table === "tow_requests" ||
    operation.table === "hold_alerts"
  );
}

/** Whether the result of `queued` is unknown. A 500 may follow the server's commit. */
export function isPossiblyApplied({
  state,
  is_unsent,
  last_error,
}: QueuedOperation): boolean {
  return state === "pending"
    ? !is_unsent
    : last_error?.code === "internal_error";
}

/** Whether `queued` is retried automatically, once a record that a restore lost is back. */
export function isAwaitingRecord({
  state,
  last_error,
}: QueuedOperation): boolean {
  return state === "rejected" && last_error?.code === "missing_after_restore";
}

/** Whether the operation, arriving late, could undo a later one. */
function isOrderSensitive(operation: OperationInput): boolean {
  return (
    operation.op !== "create" ||
    operation.table === "assignments" ||
    operation.table === "assignment_restrictions" ||
    isReplaceableWrite(operation)
  );
}

/**
 * A request with an order-sensitive operation may still be on its way. The operation must
 * stay queued, so that it is repeated before any later one, such as a hold.
 */
export function canDiscardOperation(queued: QueuedOperation): boolean {
  return (
    !isOrderSensitive(queued.operation) ||
    queued.state === "rejected" ||
    !isPossiblyApplied(queued)
  );
}

/** Whether `input` only repeats the create that was last queued for its record. */
export function isRepeatedCreation(
  input: OperationInput,
  previous: OperationInput | undefined,
): boolean {
  return (
    input.op === "create" &&
    previous?.op === "create" &&
    isEqual(input.payload, previous.payload)
  );
}

/** A write or deletion that the next write of the same record replaces entirely. */
function isReplaceableWrite(operation: OperationInput): boolean {
  return (
    (operation.table === "photos" && operation.op === "update") ||
    (operation.table === "condition_reports" &&
      (operation.op === "delete" || operation.payload.state !== "submitted"))
  );
}

function isReleaseOfRecovery(
  release: OperationInput,
  recovery: OperationInput,
): boolean {
  return (
    recovery.table === "recoveries" &&
    release.table === "tow_events" &&
    release.payload.event_type === "released" &&
    release.payload.assignment_id === recovery.payload.assignment_id
  );
}

function isReplacedBy(earlier: OperationInput, later: OperationInput): boolean {
  if (isHoldRelease(earlier))
    return isHold(later) && getAggregateId(later) === earlier.record_id;
  if (later.record_id !== earlier.record_id) return false;
  if (earlier.table === "assignments")
    return (
      earlier.op === "create" &&
      later.table === "assignments" &&
      later.op === "create"
    );
  return (
    isReplaceableWrite(earlier) ||
    (earlier.table === "run_lists" && later.op === "delete")
  );
}

/** Whether sending `queued` again would repeat, overwrite or contradict one of `candidates`. */
export function isSuperseded(
  queued: QueuedOperation,
  candidates: readonly QueuedOperation[],
): boolean {
  const { operation } = queued;
  return candidates.some(
    (candidate) =>
      candidate.sequence > queued.sequence &&
      (isReleaseOfRecovery(candidate.operation, operation) ||
        isReplacedBy(operation, candidate.operation)),
  );
}

/** Whether sending `queued` again would bring back evidence that one of `candidates` deletes. */
export function isEvidenceDeleted(
  { operation, sequence }: QueuedOperation,
  candidates: readonly QueuedOperation[],
): boolean {
  return (
    (operation.table === "attempts" || operation.table === "photos") &&
    candidates.some(
      (candidate) =>
        candidate.sequence > sequence &&
        candidate.operation.record_id === operation.record_id &&
        candidate.operation.op === "delete",
    )
  );
}
