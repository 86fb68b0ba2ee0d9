import { Mutex } from "async-mutex";

import type { KeyValueStorage } from "@/lib/device/adapters";

const READ_BATCH_SIZE = 500;

/** The user's unsent work, which exists nowhere else. */
export const WORK_COLLECTIONS = ["operations", "uploads", "drafts"] as const;

export type WorkCollection = (typeof WORK_COLLECTIONS)[number];

export type Collection =
  | WorkCollection
  | "assignments"
  | "run_lists"
  | "hold_alerts"
  | "users"
  | "companies"
  | "clients"
  | "client_holds"
  | "not_found_assignments"
  | "conflicts"
  | "acknowledged_operations"
  | "known_assignments"
  | "known_users"
  | "unsent_markers"
  | "migrations"
  | "metadata";

/** The work and what sending it needs. Any other entry is erased on a revoked phone. */
const RETAINED_KEY_PREFIXES: `${Collection}:${string}`[] = [
  ...WORK_COLLECTIONS.map((collection) => `${collection}:` as const),
  "unsent_markers:",
  "migrations:",
  "metadata:device_id",
];

export function getUserPrefix(userId: string): string {
  return `user:${userId}:`;
}

export function getKeyUserId(key: string): string {
  return key.split(":")[1] ?? "";
}

export function isCacheKey(key: string): boolean {
  const entryName = /^user:[^:]+:v\d+:(.*)/.exec(key)?.[1];
  return (
    entryName !== undefined &&
    !RETAINED_KEY_PREFIXES.some((prefix) => entryName.startsWith(prefix))
  );
}

export interface StoredEntry {
  key: string;
  id: string;
  /** Undefined when the key cannot be read or parsed. */
  value: unknown;
}

/**
 * One user's JSON values, under `user:<user id>:v<format version>:<collection>:<id>`.
 * Work has its format version there, so no build overwrites work in another format. The
 * other collections always have 1, so that they stay readable after an upgrade.
 */
export class UserStorage {
  private readonly writeMutex = new Mutex();
  private isErased = false;
  private isCacheClosed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly userPrefix: string,
    private readonly workFormatVersion: number,
    private readonly initialKeys: readonly string[],
  ) {}

  static async openStorage(
    storage: KeyValueStorage,
    userId: string,
    workFormatVersion: number,
  ): Promise<UserStorage> {
    const userPrefix = getUserPrefix(userId);
    return new UserStorage(
      storage,
      userPrefix,
      workFormatVersion,
      await findKeys(storage, userPrefix),
    );
  }

  /** The keys that existed when the storage was opened. */
  listKeys(collection: Collection): string[] {
    const prefix = this.getKey(collection, "");
    return this.initialKeys.filter((key) => key.startsWith(prefix));
  }

  listIds(collection: Collection): string[] {
    const prefix = this.getKey(collection, "");
    return this.listKeys(collection).map((key) => key.slice(prefix.length));
  }

  /** By default, reads the entries that existed when the storage was opened. */
  async loadEntries(
    collection: Collection,
    ids = this.listIds(collection),
  ): Promise<StoredEntry[]> {
    const prefix = this.getKey(collection, "");
    const keys = ids.map((id) => prefix + id);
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
    if (this.isCacheClosed && pairs.some(([key]) => isCacheKey(key))) return;
    await this.writeMutex.runExclusive(() => this.storage.multiSet(pairs));
  }

  removeEntries(collection: Collection, ids: string[]): Promise<void> {
    return this.removeKeys(ids.map((id) => this.getKey(collection, id)));
  }

  async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0 || this.isErased) return;
    await this.writeMutex.runExclusive(() => this.storage.multiRemove(keys));
  }

  /** Drops later writes of cached records, and resolves after the earlier ones. */
  closeCache(): Promise<void> {
    this.isCacheClosed = true;
    return this.writeMutex.runExclusive(() => {});
  }

  /** Removes every key of the user, and rejects any later write. */
  eraseAll(): Promise<void> {
    this.isErased = true;
    return this.writeMutex.runExclusive(async () => {
      const keys = await findKeys(this.storage, this.userPrefix);
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  private getKey(collection: Collection, id: string): string {
    const isWork = WORK_COLLECTIONS.some((name) => name === collection);
    const version = isWork ? this.workFormatVersion : 1;
    return `${this.userPrefix}v${version}:${collection}:${id}`;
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

async function findKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
