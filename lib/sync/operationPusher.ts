import type { AxiosInstance } from "axios";

import { MAX_OPERATIONS_PER_BATCH } from "@/constants/limits";
import { MAX_INTERNAL_ERROR_COUNT } from "@/constants/sync";
import {
  getRequestFailure,
  isTransientFailure,
} from "@/lib/api/requestFailure";
import {
  InvalidSyncResponseError,
  postOperations,
} from "@/lib/api/syncRequests";
import type { RequestFailure, SyncOperation } from "@/lib/api/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { getRemainingDelayMs, getRetryDelayMs } from "@/lib/sync/backoff";
import {
  storeOperationResults,
  type OperationResult,
} from "@/lib/sync/operationResults";
import type { SyncEvent } from "@/lib/sync/types";

/** Sends the queue in order, and decides when to try again after a failure. */
export class OperationPusher {
  private failureCount = 0;
  /** After a failure, the batch size is 1 until a push succeeds. */
  private batchSize = MAX_OPERATIONS_PER_BATCH;
  private readonly internalErrorCounts = new Map<string, number>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: AxiosInstance,
    private readonly signal: AbortSignal,
    private readonly emitEvent: (event: SyncEvent) => void,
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

  /** Sends at most one full batch, so that a long queue never delays a pull. */
  async pushOperations(): Promise<void> {
    // The user may have discarded the operations that were failing.
    if (this.getDelayMs() === Infinity && this.batchSize === 1) {
      this.resetFailures();
    }
    if (this.getDelayMs() === 0 && this.batchSize === 1) await this.pushBatch();
    if (this.getDelayMs() === 0) await this.pushBatch();
  }

  private async pushBatch(): Promise<void> {
    const operations = this.database.queue
      .getPendingOperations()
      .slice(0, this.batchSize)
      .map(({ operation }) => operation);
    await postOperations(this.api, {
      device_id: this.database.deviceId,
      operations,
    }).then(
      (response) => {
        this.database.confirmed.applyChangeSet(response);
        return this.handleResults(response.results);
      },
      async (error: unknown) => {
        if (error instanceof InvalidSyncResponseError)
          await this.database.storeHoldAlerts(error.holdAlerts);
        await this.handleFailure(operations, getRequestFailure(error));
      },
    );
  }

  private async handleResults(results: OperationResult[]): Promise<void> {
    const events = await this.database.updateQueue(() =>
      storeOperationResults(this.database, results),
    );
    this.resetFailures();
    events.forEach((event) => this.emitEvent(event));
  }

  private async handleFailure(
    operations: SyncOperation[],
    failure: RequestFailure,
  ): Promise<void> {
    if (this.signal.aborted) return;
    this.batchSize = 1;
    const soleOperation = operations.length === 1 ? operations[0] : undefined;
    if (
      soleOperation &&
      this.recordSoleFailure(soleOperation.id, failure) === "permanent"
    ) {
      await this.handleResults([
        { id: soleOperation.id, result: "rejected", error: failure },
      ]);
      return;
    }
    // A rejected batch does not identify the invalid operation, so each is sent alone
    // without a backoff.
    if (!isTransientFailure(failure)) return;
    this.database.queue.recordFailedAttempt(
      new Set(operations.map(({ id }) => id)),
      failure,
    );
    this.startBackoff();
  }

  /** A 500 counts against an operation only while pulls show that the server works. */
  private recordSoleFailure(
    operationId: string,
    failure: RequestFailure,
  ): "permanent" | "transient" {
    if (!isTransientFailure(failure)) return "permanent";
    const isOnline =
      this.database.store.getState().connectionState === "online";
    if (failure.code !== "internal_error" || !isOnline) return "transient";
    const errorCount = (this.internalErrorCounts.get(operationId) ?? 0) + 1;
    this.internalErrorCounts.set(operationId, errorCount);
    return errorCount < MAX_INTERNAL_ERROR_COUNT ? "transient" : "permanent";
  }

  private startBackoff(): void {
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
