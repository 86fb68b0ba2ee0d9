import type { AxiosInstance } from "axios";

import { getRequestFailure } from "@/lib/api/requestFailure";
import {
  InvalidSyncResponseError,
  postOperations,
} from "@/lib/api/syncRequests";
import type { RequestFailure, Schemas } from "@/lib/api/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import type { QueuedOperation } from "@/lib/store/types";
import {
  storeOperationResults,
  type OperationResult,
} from "@/lib/sync/operationResults";
import type { ResponseGuard } from "@/lib/sync/responseGuard";
import type { SaveTracker } from "@/lib/sync/saveTracker";
import type { SyncEvent } from "@/lib/sync/types";

/** Sends one push and stores its results. Calls may overlap, and share operations. */
export class BatchSender {
  constructor(
    private readonly database: LocalDatabase,
    private readonly api: AxiosInstance,
    private readonly responseGuard: ResponseGuard,
    private readonly saveTracker: SaveTracker,
    private readonly emitEvent: (event: SyncEvent) => void,
  ) {}

  /** Resolves to null when the server has answered with results. */
  async sendBatch(batch: QueuedOperation[]): Promise<RequestFailure | null> {
    const { confirmed, deviceId, queue, updateQueue } = this.database;
    // Read now, so that a batch chosen before a restore cannot overtake the resent ones.
    const epoch = this.database.epochs.cursor_epoch;
    const operations = await updateQueue(() => queue.markAsSent(batch));
    let response: Schemas["PushResponse"];
    try {
      response = await this.responseGuard.sendRequest(() =>
        postOperations(this.api, { device_id: deviceId, epoch, operations }),
      );
    } catch (error) {
      if (error instanceof InvalidSyncResponseError)
        await this.database.storeHoldAlerts(error.holdAlerts);
      return getRequestFailure(error);
    }
    confirmed.applyChangeSet(response);
    await this.storeResults(response.results);
    return null;
  }

  async storeResults(results: OperationResult[]): Promise<void> {
    const events = await this.database.updateQueue(() =>
      storeOperationResults(this.database, results),
    );
    events.forEach((event) => this.emitEvent(event));
    this.saveTracker.recordResults(results);
  }
}
