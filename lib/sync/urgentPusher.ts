import chunk from "lodash/chunk";
import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import times from "lodash/times";
import uniqBy from "lodash/uniqBy";

import { MAX_OPERATIONS_PER_BATCH } from "@/constants/limits";
import { URGENT_RETRY_DELAY_MS } from "@/constants/sync";
import { isTransientFailure } from "@/lib/api/requestFailure";
import type { RequestFailure, SyncOperation } from "@/lib/api/types";
import type { OperationQueue } from "@/lib/store/operationQueue";
import { getAggregateId, isUrgent } from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import type { BatchSender } from "@/lib/sync/batchSender";

/** The failures that an operation may have caused, after which evidence is left out. */
const MAX_BATCH_ERROR_COUNT = 3;
/** The server commits one batch at a time. The others hide the round trip and the save. */
const MAX_PARALLEL_BATCH_COUNT = 3;

/**
 * An urgent operation never overtakes its assignment's operations on these tables. They
 * include every table of `isUrgent`.
 */
const ORDERED_TABLES: readonly SyncOperation["table"][] = [
  "assignments",
  "assignment_confirmations",
  "assignment_restrictions",
  "hold_alerts",
  "reinstated_holds",
  "release_authorizations",
  "tow_events",
  "tow_requests",
  "vin_verifications",
  "voided_recoveries",
];

/** Returns each of `urgent` after the earlier pending operations of its aggregate. */
function addPredecessors(
  urgent: QueuedOperation[],
  pending: QueuedOperation[],
): QueuedOperation[] {
  const groups = groupBy(pending, ({ operation }) => getAggregateId(operation));
  const operations = urgent.flatMap(({ operation, sequence }) => {
    const related = groups[getAggregateId(operation)] ?? [];
    return related.filter((queued) => queued.sequence <= sequence);
  });
  return [...new Set(operations)];
}

/** Whether each operation holds, closes or deletes an assignment that no other names. */
function isOrderIndependent(operations: QueuedOperation[]): boolean {
  return (
    operations.every(({ operation }) => operation.table === "assignments") &&
    uniqBy(operations, ({ operation }) => operation.record_id).length ===
      operations.length
  );
}

function isBatchError(failure: RequestFailure): boolean {
  return failure.code === "internal_error" || !isTransientFailure(failure);
}

/** Sends urgent operations at once, whatever the queue's backoff and the open requests. */
export class UrgentPusher {
  /** By the id of each urgent operation that they carry. */
  private readonly openPushes = new Map<string, Promise<void>>();
  private batchErrorCount = 0;

  constructor(
    private readonly queue: OperationQueue,
    private readonly sender: BatchSender,
    private readonly onSuccess: () => void,
  ) {}

  /** Infinity when no urgent operation is pending. */
  getDelayMs(): number {
    return this.listUrgentOperations().length > 0
      ? URGENT_RETRY_DELAY_MS
      : Infinity;
  }

  /** Starts a push of the urgent operations that no open push carries. */
  startPush(): void {
    const urgent = this.listUrgentOperations().filter(
      ({ operation }) => !this.openPushes.has(operation.id),
    );
    if (urgent.length === 0) return;
    const push = this.sendOperations(urgent)
      .catch((error: unknown) =>
        console.warn(`Cannot push ${urgent.length} urgent operations`, error),
      )
      .finally(() =>
        urgent.forEach(({ operation }) => this.openPushes.delete(operation.id)),
      );
    for (const { operation } of urgent) this.openPushes.set(operation.id, push);
  }

  async waitForOpenPushes(): Promise<void> {
    await Promise.all([...this.openPushes.values()]);
  }

  private listUrgentOperations(): QueuedOperation[] {
    return this.queue
      .getPendingOperations()
      .filter(({ operation }) => isUrgent(operation));
  }

  private async sendOperations(urgent: QueuedOperation[]): Promise<void> {
    const isEvidenceIncluded = this.batchErrorCount < MAX_BATCH_ERROR_COUNT;
    const operations = addPredecessors(
      urgent,
      this.queue.getPendingOperations(),
    ).filter(
      ({ operation }) =>
        isEvidenceIncluded || ORDERED_TABLES.includes(operation.table),
    );
    const batches = chunk(operations, MAX_OPERATIONS_PER_BATCH);
    const senderCount = isOrderIndependent(operations)
      ? MAX_PARALLEL_BATCH_COUNT
      : 1;
    const failures = compact(
      await Promise.all(times(senderCount, () => this.sendBatches(batches))),
    );
    if (failures.length === 0) {
      this.batchErrorCount = 0;
      this.onSuccess();
    } else if (failures.some(isBatchError)) {
      this.batchErrorCount += 1;
    }
  }

  /** Takes batches from `batches` until none remains or one fails. */
  private async sendBatches(
    batches: QueuedOperation[][],
  ): Promise<RequestFailure | null> {
    for (let batch = batches.shift(); batch; batch = batches.shift()) {
      const failure = await this.sender.sendBatch(batch);
      if (failure) return failure;
    }
    return null;
  }
}
