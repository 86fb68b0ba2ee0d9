/** How operations relate to aggregates and to each other. */
import isEqual from "fast-deep-equal";

import type { OperationInput, Schemas } from "@/lib/api/types";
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

export function isPhotoCreation({ table, op }: OperationInput): boolean {
  return table === "photos" && op === "create";
}

export function isPhotoDeletion({ table, op }: OperationInput): boolean {
  return table === "photos" && op === "delete";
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
        (candidate.operation.record_id === operation.record_id &&
          (isReplaceableWrite(operation) ||
            (operation.table === "run_lists" &&
              candidate.operation.op === "delete") ||
            (operation.table === "assignments" &&
              operation.op === "create" &&
              candidate.operation.op === "create")))),
  );
}

/** Whether sending `queued` again would bring back evidence that one of `accepted` deleted. */
export function isEvidenceDeleted(
  { operation, sequence }: QueuedOperation,
  accepted: readonly QueuedOperation[],
): boolean {
  return (
    (operation.table === "attempts" || operation.table === "photos") &&
    accepted.some(
      (candidate) =>
        candidate.sequence > sequence &&
        candidate.operation.record_id === operation.record_id &&
        candidate.operation.op === "delete",
    )
  );
}
