import { isJsonObject } from "@/lib/api/jsonShape";
import type { RequestFailure, SyncOperation } from "@/lib/api/types";
import type { QueuedOperation } from "@/lib/store/types";
import type { UserStorage } from "@/lib/store/userStorage";

/** A retry changes the operation's id but not this one, so it is one atomic write. */
export function getStorageId({
  sequence,
  operation,
}: {
  sequence: number;
  operation: { record_id: string };
}): string {
  return `${sequence}-${operation.record_id}`;
}

export function isQueuedOperation(value: unknown): value is QueuedOperation {
  if (!isJsonObject(value) || !isJsonObject(value.operation)) return false;
  const { id, record_id, op, payload } = value.operation;
  return (
    typeof value.sequence === "number" &&
    (value.state === "pending" || value.state === "rejected") &&
    typeof id === "string" &&
    typeof record_id === "string" &&
    (op === "delete" || isJsonObject(payload))
  );
}

/**
 * The operations in replay order. An async method takes effect once it has saved.
 *
 * `is_unsent` is stored as a marker key of its own, because a key can be removed even when
 * storage is full. An operation without a marker counts as possibly sent.
 */
export class OperationQueue {
  operations: readonly QueuedOperation[] = [];
  unreadableKeys: readonly string[] = [];
  private changedOperations: SyncOperation[] = [];
  private readonly deferredRemovals: QueuedOperation[] = [];
  private lastSequence = 0;

  constructor(private readonly storage: UserStorage) {}

  async loadOperations(): Promise<void> {
    const operations: QueuedOperation[] = [];
    const unreadableKeys = [
      ...this.storage.listOtherFormatKeys("operations"),
      ...this.storage.listOtherFormatKeys("uploads"),
    ];
    const markers = await this.storage.loadEntries("unsent_markers");
    const unsentIds = new Set(markers.map(({ id }) => id));
    for (const { key, value } of await this.storage.loadEntries("operations")) {
      if (isQueuedOperation(value))
        operations.push({
          ...value,
          is_unsent: unsentIds.has(value.operation.id),
        });
      else unreadableKeys.push(key);
    }
    operations.sort((first, second) => first.sequence - second.sequence);
    this.unreadableKeys = unreadableKeys;
    this.lastSequence = operations.at(-1)?.sequence ?? 0;
    this.setOperations(operations, operations);
  }

  findOperation(operationId: string): QueuedOperation | undefined {
    return this.operations.find(
      ({ operation }) => operation.id === operationId,
    );
  }

  getPendingOperations(): QueuedOperation[] {
    return this.operations.filter(({ state }) => state === "pending");
  }

  async appendOperations(
    entries: Omit<QueuedOperation, "sequence">[],
  ): Promise<QueuedOperation[]> {
    const appended = entries.map((entry) => ({
      ...entry,
      sequence: ++this.lastSequence,
      is_unsent: true,
    }));
    try {
      await this.saveOperations(appended);
    } catch (error) {
      // multiSet is not atomic on iOS, and no part of a failed save may be sent later.
      await this.storage.removeEntries(
        "operations",
        appended.map(getStorageId),
      );
      throw error;
    }
    await this.storage
      .saveEntries(
        "unsent_markers",
        appended.map(({ operation }) => [operation.id, true]),
      )
      .catch((error: unknown) =>
        console.warn(
          `Cannot mark ${appended.length} operations as unsent`,
          error,
        ),
      );
    this.setOperations([...this.operations, ...appended], appended);
    return appended;
  }

  /**
   * Puts the entries that are not queued yet before all others, in memory. Returns them last
   * first: saved in that order, an interrupted call can be repeated without reordering them.
   */
  prependOperations(entries: QueuedOperation[]): QueuedOperation[] {
    const queuedIds = new Set(
      this.operations.map(({ operation }) => operation.id),
    );
    const firstSequence = Math.min(this.operations[0]?.sequence ?? 0, 0);
    const prepended = entries
      .filter(({ operation }) => !queuedIds.has(operation.id))
      .map((entry, index, { length }) => ({
        ...entry,
        sequence: firstSequence - length + index,
      }));
    this.setOperations([...prepended, ...this.operations], prepended);
    return prepended.reverse();
  }

  /** Call before a request leaves. Returns the operations of `batch` that are still pending. */
  async markAsSent(batch: QueuedOperation[]): Promise<SyncOperation[]> {
    const batchIds = new Set(batch.map(({ operation }) => operation.id));
    const pending = this.getPendingOperations().filter(({ operation }) =>
      batchIds.has(operation.id),
    );
    const unsent = pending.filter(({ is_unsent }) => is_unsent);
    // A phone whose storage has failed must still send its holds.
    await this.removeUnsentMarkers(unsent).catch((error: unknown) =>
      console.warn(`Cannot mark ${unsent.length} operations as sent`, error),
    );
    this.replaceInMemory(
      unsent.map((queued) => ({ ...queued, is_unsent: false })),
    );
    return pending.map(({ operation }) => operation);
  }

  /** Replaces the operations that have the same `sequence`. */
  async replaceOperations(replacements: QueuedOperation[]): Promise<void> {
    await this.saveOperations(replacements);
    this.replaceInMemory(replacements);
  }

  replaceInMemory(replacements: QueuedOperation[]): void {
    const replacementsBySequence = new Map(
      replacements.map((queued) => [queued.sequence, queued]),
    );
    this.setOperations(
      this.operations.map(
        (queued) => replacementsBySequence.get(queued.sequence) ?? queued,
      ),
      replacements,
    );
  }

  async removeOperations(removed: QueuedOperation[]): Promise<void> {
    await this.removeUnsentMarkers(
      removed.filter(({ is_unsent }) => is_unsent),
    );
    await this.storage.removeEntries("operations", removed.map(getStorageId));
    this.removeFromMemory(removed);
  }

  /** Takes the operations off the queue, and leaves their stored copies. */
  deferRemoval(removed: QueuedOperation[]): void {
    this.deferredRemovals.push(...removed);
    this.removeFromMemory(removed);
  }

  completeDeferredRemoval(recordId: string): Promise<void> {
    return this.removeOperations(
      this.deferredRemovals.filter(
        ({ operation }) => operation.record_id === recordId,
      ),
    );
  }

  private removeFromMemory(removed: QueuedOperation[]): void {
    const removedSequences = new Set(removed.map(({ sequence }) => sequence));
    this.setOperations(
      this.operations.filter(({ sequence }) => !removedSequences.has(sequence)),
      removed,
    );
  }

  /** Kept in memory only: the backoff starts again when the app does. */
  recordFailedAttempt(
    operationIds: ReadonlySet<string>,
    failure: RequestFailure,
  ): void {
    this.operations = this.operations.map((queued) =>
      operationIds.has(queued.operation.id) && queued.state === "pending"
        ? { ...queued, attempts: queued.attempts + 1, last_error: failure }
        : queued,
    );
  }

  async removeUnreadableKey(storageKey: string): Promise<void> {
    if (!this.unreadableKeys.includes(storageKey)) return;
    await this.storage.removeKeys([storageKey]);
    this.unreadableKeys = this.unreadableKeys.filter(
      (key) => key !== storageKey,
    );
  }

  /** Returns the operations added, replaced or removed since the previous call. */
  takeChangedOperations(): SyncOperation[] {
    return this.changedOperations.splice(0);
  }

  private saveOperations(operations: QueuedOperation[]): Promise<void> {
    return this.storage.saveEntries(
      "operations",
      operations.map(({ is_unsent, ...stored }) => [
        getStorageId(stored),
        stored,
      ]),
    );
  }

  private removeUnsentMarkers(operations: QueuedOperation[]): Promise<void> {
    return this.storage.removeEntries(
      "unsent_markers",
      operations.map(({ operation }) => operation.id),
    );
  }

  private setOperations(
    operations: QueuedOperation[],
    changed: QueuedOperation[],
  ): void {
    if (changed.length === 0) return;
    this.operations = operations;
    for (const { operation } of changed) this.changedOperations.push(operation);
  }
}
