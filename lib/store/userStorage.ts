import { STORAGE_FORMAT_VERSION } from "@/constants/sync";
import type { KeyValueStorage } from "@/lib/device/adapters";
import { createSerialExecutor } from "@/lib/store/serialExecutor";

const READ_BATCH_SIZE = 500;

export type Collection =
  | "assignments"
  | "run_lists"
  | "hold_alerts"
  | "users"
  | "companies"
  | "not_found_assignments"
  | "operations"
  | "uploads"
  | "drafts"
  | "metadata";

interface StoredEntry {
  key: string;
  id: string;
  /** Undefined when the key cannot be read or parsed. */
  value: unknown;
}

/**
 * One user's JSON values, under `user:<user id>:v<format version>:<collection>:<id>`.
 * The version is in the key, so no build overwrites the data of another format.
 */
export class UserStorage {
  private readonly runExclusively = createSerialExecutor();
  private isErased = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly userPrefix: string,
    private readonly initialKeys: readonly string[],
  ) {}

  static async openStorage(
    storage: KeyValueStorage,
    userId: string,
  ): Promise<UserStorage> {
    const userPrefix = `user:${userId}:`;
    return new UserStorage(
      storage,
      userPrefix,
      await listKeys(storage, userPrefix),
    );
  }

  /** Reads the entries that existed when the storage was opened. */
  async loadEntries(collection: Collection): Promise<StoredEntry[]> {
    const prefix = this.getKey(collection, "");
    const keys = this.initialKeys.filter((key) => key.startsWith(prefix));
    const entries: StoredEntry[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const values = await this.readValues(
        keys.slice(start, start + READ_BATCH_SIZE),
      );
      for (const [key, value] of values) {
        entries.push({ key, id: key.slice(prefix.length), value });
      }
    }
    return entries;
  }

  listOtherFormatKeys(collection: Collection): string[] {
    const prefix = this.getKey(collection, "");
    const segment = `:${collection}:`;
    return this.initialKeys.filter(
      (key) =>
        key.startsWith(segment, key.indexOf(":", this.userPrefix.length)) &&
        !key.startsWith(prefix),
    );
  }

  async saveEntries(
    collection: Collection,
    entries: [id: string, value: unknown][],
  ): Promise<void> {
    if (entries.length === 0) return;
    if (this.isErased) {
      throw new Error(`cannot save ${collection}: the user has signed out`);
    }
    const pairs = entries.map(([id, value]): [string, string] => [
      this.getKey(collection, id),
      JSON.stringify(value),
    ]);
    await this.runExclusively(() => this.storage.multiSet(pairs));
  }

  removeEntries(collection: Collection, ids: string[]): Promise<void> {
    return this.removeKeys(ids.map((id) => this.getKey(collection, id)));
  }

  async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0 || this.isErased) return;
    await this.runExclusively(() => this.storage.multiRemove(keys));
  }

  /** Removes every key of the user, and rejects any later write. */
  eraseAll(): Promise<void> {
    this.isErased = true;
    return this.runExclusively(async () => {
      const keys = await listKeys(this.storage, this.userPrefix);
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  private getKey(collection: Collection, id: string): string {
    return `${this.userPrefix}v${STORAGE_FORMAT_VERSION}:${collection}:${id}`;
  }

  /** One bad key fails a whole multiGet on Android, so a failed batch is bisected. */
  private async readValues(
    keys: string[],
  ): Promise<[key: string, value: unknown][]> {
    try {
      const pairs = await this.storage.multiGet(keys);
      return pairs.map(([key, text]) => [key, JSON.parse(text ?? "")]);
    } catch (error) {
      if (keys.length === 1) {
        console.warn(`Cannot read storage key ${keys[0]}`, error);
        return keys.map((key) => [key, undefined]);
      }
      const middleIndex = Math.floor(keys.length / 2);
      return [
        ...(await this.readValues(keys.slice(0, middleIndex))),
        ...(await this.readValues(keys.slice(middleIndex))),
      ];
    }
  }
}

async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
