import isEqual from "fast-deep-equal";

import { getJsonObjects, isJsonObject } from "@/lib/api/jsonShape";
import type { Collection, UserStorage } from "@/lib/store/userStorage";

const SAVE_BATCH_SIZE = 250;

export interface SyncedRecord {
  id: string;
  change_sequence?: number;
}

/** Two versions of a record differ, so their child records need no comparison. */
export function isSameRecord(
  first: SyncedRecord | undefined,
  second: SyncedRecord | undefined,
): boolean {
  return (
    first?.change_sequence === second?.change_sequence && isEqual(first, second)
  );
}

/**
 * The server's records of one table. A change takes effect in memory and is saved
 * afterwards, so that a hold reaches the screen even when storage is full.
 */
export class RecordTable<Row extends SyncedRecord> {
  private readonly rows = new Map<string, Row>();
  private readonly unsavedIds = new Set<string>();
  private changedIds = new Set<string>();
  /** The records from before a full sync that the server has not sent again yet. */
  private staleIds = new Set<string>();
  /** The records whose `change_sequence` may predate a restored backup, which lowers it. */
  private unorderedIds = new Set<string>();

  constructor(
    private readonly storage: UserStorage,
    readonly collection: Collection,
    private readonly normalizeRecord: (record: Row) => Row = (record) => record,
    private readonly requiredTextFields: readonly (keyof Row & string)[] = [],
  ) {}

  get records(): ReadonlyMap<string, Row> {
    return this.rows;
  }

  get hasStaleRecords(): boolean {
    return this.staleIds.size > 0;
  }

  get hasUnsavedChanges(): boolean {
    return this.unsavedIds.size > 0;
  }

  /** An unreadable record counts as stale, so a full sync replaces or removes it. */
  async loadRecords(): Promise<void> {
    for (const { id, value } of await this.storage.loadEntries(
      this.collection,
    )) {
      if (this.isRow(value) && value.id === id) this.rows.set(id, value);
      else this.staleIds.add(id);
      this.changedIds.add(id);
    }
  }

  /** Brings loaded records to this build's format, in which the next save stores them. */
  normalizeRecords(): void {
    for (const record of this.rows.values())
      this.replaceRecord(this.normalizeRecord(record));
  }

  /** An unreadable version removes the record, whose stored status may be outdated. */
  upsertRecord(receivedRecord: Row): void {
    const { id } = receivedRecord;
    if (!this.isRow(receivedRecord)) {
      console.warn(`Cannot read record ${id} of ${this.collection}`);
      this.removeRecord(id);
      return;
    }
    const record = this.normalizeRecord(receivedRecord);
    const current = this.rows.get(id);
    this.staleIds.delete(id);
    const wasUnordered = this.unorderedIds.delete(id);
    const isOutdated =
      !wasUnordered &&
      (record.change_sequence ?? 0) < (current?.change_sequence ?? 0);
    if (isOutdated || isSameRecord(current, record)) return;
    this.replaceRecord(record);
  }

  upsertRecords(records: readonly Row[]): void {
    for (const record of getJsonObjects(records)) this.upsertRecord(record);
  }

  replaceRecord(record: Row): void {
    this.rows.set(record.id, record);
    this.markChanged(record.id);
  }

  removeRecord(id: string): void {
    const wasStale = this.staleIds.delete(id);
    if (this.rows.delete(id) || wasStale) this.markChanged(id);
  }

  removeMatchingRecords(predicate: (record: Row) => boolean): void {
    for (const record of this.rows.values()) {
      if (predicate(record)) this.removeRecord(record.id);
    }
  }

  markAllStale(): void {
    this.staleIds = new Set([...this.staleIds, ...this.rows.keys()]);
  }

  /** The next version of each record replaces it, whatever its `change_sequence`. */
  markAllUnordered(): void {
    this.unorderedIds = new Set(this.rows.keys());
  }

  removeStaleRecords(): void {
    for (const id of [...this.staleIds]) this.removeRecord(id);
  }

  /** Returns the ids that were loaded or changed since the previous call. */
  takeChangedIds(): Set<string> {
    const ids = this.changedIds;
    this.changedIds = new Set();
    return ids;
  }

  /** In batches, so that a full storage fails before every record is serialized. */
  async saveChanges(): Promise<void> {
    const ids = [...this.unsavedIds];
    for (let start = 0; start < ids.length; start += SAVE_BATCH_SIZE)
      await this.saveRecords(ids.slice(start, start + SAVE_BATCH_SIZE));
  }

  private async saveRecords(ids: string[]): Promise<void> {
    const entries = ids.map((id): [string, Row | undefined] => [
      id,
      this.rows.get(id),
    ]);
    const removedIds = entries.filter(([, row]) => !row).map(([id]) => id);
    await this.storage.removeEntries(this.collection, removedIds);
    await this.storage.saveEntries(
      this.collection,
      entries.filter(([, row]) => row),
    );
    for (const [id, savedRow] of entries) {
      if (this.rows.get(id) === savedRow) this.unsavedIds.delete(id);
    }
  }

  private markChanged(id: string): void {
    this.changedIds.add(id);
    this.unsavedIds.add(id);
  }

  private isRow(value: unknown): value is Row {
    return (
      isJsonObject(value) &&
      ["id", ...this.requiredTextFields].every(
        (name) => typeof value[name] === "string",
      )
    );
  }
}
