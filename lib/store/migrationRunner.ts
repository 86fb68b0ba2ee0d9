/**
 * A migration writes the work under the keys of the next format, commits with one write,
 * and only then removes the earlier keys. An interruption at any write loses nothing.
 */
import { isJsonObject } from "@/lib/api/jsonShape";
import type { SyncAdapters } from "@/lib/device/adapters";
import { getStorageId, isQueuedOperation } from "@/lib/store/operationQueue";
import type { MigrationContext } from "@/lib/store/types";
import { getPhotoDirectory } from "@/lib/store/uploadQueue";
import {
  type StoredEntry,
  UserStorage,
  WORK_COLLECTIONS,
  type WorkCollection,
} from "@/lib/store/userStorage";
import type { WorkMigration } from "@/lib/store/workMigrations";

/** A migration's entry lists the obsolete keys from its commit until it has this value. */
const COMPLETED = "completed";

type EntryConverter = (entry: StoredEntry) => [id: string, value: unknown][];

function createConverters(
  {
    migrateOperation = (operation) => [operation],
    migrateUpload = (upload) => upload,
    migrateDraft = (key, values) => [[key, values]],
  }: WorkMigration,
  context: MigrationContext,
): Record<WorkCollection, EntryConverter> {
  let lastSequence = 0;
  return {
    operations: ({ value }) => {
      if (!isQueuedOperation(value))
        throw new Error("value is not a QueuedOperation");
      return migrateOperation(value.operation, context).map((operation) => {
        const queued = {
          ...value,
          operation,
          sequence: ++lastSequence,
          has_photo_file:
            operation.id === value.operation.id
              ? value.has_photo_file
              : undefined,
        };
        return [getStorageId(queued), queued];
      });
    },
    // The upload queue rebuilds an unreadable entry from its id.
    uploads: ({ id, value }) => [
      [id, isJsonObject(value) ? migrateUpload(value) : null],
    ],
    drafts: ({ id, value }) => {
      if (value === undefined) throw new Error("value is unreadable");
      return migrateDraft(id, value, context);
    },
  };
}

function getSequence({ value }: StoredEntry): number {
  return isQueuedOperation(value) ? value.sequence : 0;
}

async function loadOrderedEntries(
  storage: UserStorage,
  collection: WorkCollection,
): Promise<StoredEntry[]> {
  const entries = await storage.loadEntries(collection);
  return entries.sort(
    (first, second) => getSequence(first) - getSequence(second),
  );
}

async function loadContext(
  adapters: SyncAdapters,
  userId: string,
  source: UserStorage,
): Promise<MigrationContext> {
  const entries = await loadOrderedEntries(source, "operations");
  return {
    userId,
    generateId: () => adapters.generateId(),
    queue: entries.map(({ value }) => value).filter(isQueuedOperation),
    cachedRunLists: await source.loadEntries("run_lists"),
  };
}

/** Returns the keys in `source` whose entries are now in `target`. */
async function copyWork(
  source: UserStorage,
  target: UserStorage,
  converters: Record<WorkCollection, EntryConverter>,
): Promise<string[]> {
  const copiedKeys: string[] = [];
  for (const collection of WORK_COLLECTIONS) {
    const convertedEntries: ReturnType<EntryConverter> = [];
    for (const entry of await loadOrderedEntries(source, collection)) {
      try {
        convertedEntries.push(...converters[collection](entry));
        copiedKeys.push(entry.key);
      } catch (error) {
        console.warn(`Cannot migrate storage key ${entry.key}`, error);
      }
    }
    // An interrupted run may have left entries with other generated ids.
    await target.removeKeys(target.listKeys(collection));
    await target.saveEntries(collection, convertedEntries);
  }
  return copiedKeys;
}

/** Opens the user's storage in the format that the last of `migrations` produces. */
export async function openMigratedStorage(
  adapters: SyncAdapters,
  userId: string,
  migrations: readonly WorkMigration[],
): Promise<UserStorage> {
  const openFormat = (version: number): Promise<UserStorage> =>
    UserStorage.openStorage(adapters.storage, userId, version);
  const latestVersion = migrations.length + 1;
  let storage = await openFormat(latestVersion);
  const commits = await storage.loadEntries("migrations");

  for (const [index, migration] of migrations.entries()) {
    const targetVersion = index + 2;
    const commitId = String(targetVersion);
    const commit = commits.find(({ id }) => id === commitId);
    if (commit?.value === COMPLETED) continue;

    let obsoleteKeys = Array.isArray(commit?.value) ? commit.value : [];
    if (!commit) {
      await migration.copyPhotoFiles?.(
        adapters.photoFiles,
        getPhotoDirectory(userId),
      );
      const source = await openFormat(targetVersion - 1);
      obsoleteKeys = await copyWork(
        source,
        await openFormat(targetVersion),
        createConverters(
          migration,
          await loadContext(adapters, userId, source),
        ),
      );
      await storage.saveEntries("migrations", [[commitId, obsoleteKeys]]);
    }
    await storage.removeKeys(obsoleteKeys);
    await storage.saveEntries("migrations", [[commitId, COMPLETED]]);
    storage = await openFormat(latestVersion);
  }
  return storage;
}
