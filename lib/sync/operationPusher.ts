import { MAX_OPERATIONS_PER_BATCH } from "@/constants/limits";
import { MAX_INTERNAL_ERROR_COUNT } from "@/constants/sync";
import { isTransientFailure } from "@/lib/api/requestFailure";
import type { RequestFailure } from "@/lib/api/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import type { QueuedOperation } from "@/lib/store/types";
import { getRemainingDelayMs, getRetryDelayMs } from "@/lib/sync/backoff";
import type { BatchSender } from "@/lib/sync/batchSender";

/** Sends the queue in order, and decides when to try again after a failure. */
export class OperationPusher {
  private failureCount = 0;
  /** After a failure, the batch size is 1 until a push succeeds. */
  private batchSize = MAX_OPERATIONS_PER_BATCH;
  private readonly internalErrorCounts = new Map<string, number>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly sender: BatchSender,
    private readonly signal: AbortSignal,
  ) {}

  /** Zero when a push is due, and Infinity when nothing is pending. */
  getDelayMs(): number {
    const { queue, store } = this.database;
    if (!queue.operations.some(({ state }) => state === "pending"))
      return Infinity;
    const { nextRetryAtMs } = store.getState();
    return nextRetryAtMs === null
      ? 0
      : getRemainingDelayMs(nextRetryAtMs, this.failureCount);
  }

  /** The schedule restarts, or one lost request after an outage would cost 10 min. */
  endBackoff(): void {
    this.failureCount = 0;
    this.database.publishState({ nextRetryAtMs: null });
  }

  /** Sends at most one full batch. */
  async pushOperations(): Promise<void> {
    // The operations that were failing may have been discarded, or sent as urgent.
    if (this.getDelayMs() === Infinity && this.batchSize === 1) {
      this.resetFailures();
    }
    if (this.getDelayMs() === 0) await this.probeConnection();
    if (this.getDelayMs() === 0 && this.batchSize === 1) await this.pushBatch();
    if (this.getDelayMs() === 0) await this.pushBatch();
  }

  private getNextBatch(): QueuedOperation[] {
    return this.database.queue.getPendingOperations().slice(0, this.batchSize);
  }

  /**
   * A failed request may have arrived. Unless the phone is online, an empty push therefore
   * goes first, so that work saved without signal stays known to be unsent.
   */
  private async probeConnection(): Promise<void> {
    const batch = this.getNextBatch();
    if (this.isOnline || !batch.some(({ is_unsent }) => is_unsent)) return;
    const failure = await this.sender.sendBatch([]);
    if (failure && !this.signal.aborted) this.startBackoff(batch, failure);
  }

  private async pushBatch(): Promise<void> {
    const batch = this.getNextBatch();
    const failure = await this.sender.sendBatch(batch);
    if (!failure) this.resetFailures();
    else if (!this.signal.aborted) await this.handleFailure(batch, failure);
  }

  private async handleFailure(
    batch: QueuedOperation[],
    failure: RequestFailure,
  ): Promise<void> {
    this.batchSize = 1;
    const soleId = batch.length === 1 ? batch[0]?.operation.id : undefined;
    if (soleId && this.recordSoleFailure(soleId, failure) === "permanent") {
      await this.sender.storeResults([
        { id: soleId, result: "rejected", error: failure },
      ]);
      this.resetFailures();
      return;
    }
    // A rejected batch does not identify the invalid operation, so each is sent alone
    // without a backoff.
    if (isTransientFailure(failure)) this.startBackoff(batch, failure);
  }

  private get isOnline(): boolean {
    return this.database.store.getState().connectionState === "online";
  }

  /** A 500 counts against an operation only while pulls show that the server works. */
  private recordSoleFailure(
    operationId: string,
    failure: RequestFailure,
  ): "permanent" | "transient" {
    if (!isTransientFailure(failure)) return "permanent";
    if (failure.code !== "internal_error" || !this.isOnline) return "transient";
    const errorCount = (this.internalErrorCounts.get(operationId) ?? 0) + 1;
    this.internalErrorCounts.set(operationId, errorCount);
    return errorCount < MAX_INTERNAL_ERROR_COUNT ? "transient" : "permanent";
  }

  private startBackoff(
    batch: QueuedOperation[],
    failure: RequestFailure,
  ): void {
    this.database.queue.recordFailedAttempt(
      new Set(batch.map(({ operation }) => operation.id)),
      failure,
    );
    this.batchSize = 1;
    this.failureCount += 1;
    this.database.publishState({
      nextRetryAtMs: Date.now() + getRetryDelayMs(this.failureCount),
    });
  }

  private resetFailures(): void {
    this.batchSize = MAX_OPERATIONS_PER_BATCH;
    this.internalErrorCounts.clear();
    this.endBackoff();
  }
}
