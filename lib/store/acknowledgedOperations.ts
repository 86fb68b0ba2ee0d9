import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { RESEND_RETENTION_MS } from "@/constants/sync";
import { isQueuedOperation } from "@/lib/store/operationQueue";
import type { QueuedOperation } from "@/lib/store/types";
import type { UserStorage } from "@/lib/store/userStorage";

const COLLECTION = "acknowledged_operations";

function parseBatchId(id: string): { index: number; serverTimeMs: number } {
  const [index, serverTimeMs] = id.split("_");
  return { index: Number(index), serverTimeMs: Number(serverTimeMs) };
}

/**
 * The operations that a restored server may have lost, in the order of their results. Each
 * push is one key, whose id holds its index and time, so only a restore reads a value.
 */
export class AcknowledgedOperations {
  private batchIds: string[];

  constructor(private readonly storage: UserStorage) {
    this.batchIds = sortBy(
      storage.listIds(COLLECTION),
      (id) => parseBatchId(id).index,
    );
  }

  /** A full storage must not keep the operations in the queue. */
  async appendOperations(
    operations: QueuedOperation[],
    serverTimeMs: number,
  ): Promise<void> {
    if (operations.length === 0) return;
    const { index } = parseBatchId(this.batchIds.at(-1) ?? "0");
    const id = `${index + 1}_${serverTimeMs}`;
    try {
      await this.storage.saveEntries(COLLECTION, [[id, operations]]);
      this.batchIds.push(id);
    } catch (error) {
      console.warn(
        `Cannot keep ${operations.length} acknowledged operations`,
        error,
      );
    }
  }

  async loadOperations(): Promise<QueuedOperation[]> {
    const entries = await this.storage.loadEntries(COLLECTION, this.batchIds);
    const operations = entries.flatMap(({ value }) => value);
    // After a kill, an operation can be acknowledged twice.
    return uniqBy(
      operations.filter(isQueuedOperation),
      ({ operation }) => operation.id,
    );
  }

  removeExpiredOperations(serverNowMs: number): Promise<void> {
    return this.removeBatches(
      this.batchIds.filter(
        (id) =>
          parseBatchId(id).serverTimeMs < serverNowMs - RESEND_RETENTION_MS,
      ),
    );
  }

  removeAllOperations(): Promise<void> {
    return this.removeBatches(this.batchIds);
  }

  private removeBatches(ids: string[]): Promise<void> {
    this.batchIds = difference(this.batchIds, ids);
    return this.storage.removeEntries(COLLECTION, ids);
  }
}
