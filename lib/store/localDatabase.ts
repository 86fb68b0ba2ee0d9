import { Mutex } from "async-mutex";
import isEqual from "fast-deep-equal";
import { shallow } from "zustand/vanilla/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { HoldAlert, User } from "@/lib/api/types";
import type { SyncAdapters } from "@/lib/device/adapters";
import { AcknowledgedOperations } from "@/lib/store/acknowledgedOperations";
import { ConfirmedRecords } from "@/lib/store/confirmedRecords";
import { DraftPhotos } from "@/lib/store/draftPhotos";
import { loadDraftStore } from "@/lib/store/draftStore";
import { type Epochs, parseEpochs } from "@/lib/store/epochs";
import { getCachedFileDirectory } from "@/lib/store/erasure";
import { openMigratedStorage } from "@/lib/store/migrationRunner";
import { OperationQueue } from "@/lib/store/operationQueue";
import { deleteOrphansOnceUploaded } from "@/lib/store/orphanedPhotos";
import { CACHE_FORMAT } from "@/lib/store/recordNormalization";
import { computeRecordViews } from "@/lib/store/recordViews";
import type { DraftStore, OfflineState } from "@/lib/store/types";
import { UploadedPhotos } from "@/lib/store/uploadedPhotos";
import { UploadQueue } from "@/lib/store/uploadQueue";
import type { UserStorage } from "@/lib/store/userStorage";
import { WORK_MIGRATIONS } from "@/lib/store/workMigrations";

/** Everything that the phone stores for one user, and the state derived from it. */
export interface LocalDatabase {
  deviceId: string;
  store: StoreApi<OfflineState>;
  confirmed: ConfirmedRecords;
  queue: OperationQueue;
  uploadQueue: UploadQueue;
  acknowledged: AcknowledgedOperations;
  uploadedPhotos: UploadedPhotos;
  epochs: Epochs;
  drafts: DraftStore;
  draftPhotos: DraftPhotos;
  /** Brings the store up to date with the records and queues, in one update. */
  publishState(changes?: Partial<OfflineState>): void;
  /** Runs `task` under the queue mutex, then publishes the state. */
  updateQueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Does nothing once the photo has been queued. */
  deleteOrphanedPhoto(photoId: string): Promise<void>;
  /** Publishes and saves the alerts of a response that is otherwise invalid. */
  storeHoldAlerts(alerts: HoldAlert[]): Promise<void>;
  saveLastSyncTime(): Promise<void>;
  saveEpoch(name: keyof Epochs): Promise<void>;
  getServerTimeMs(): number;
  /** From then on, only unsent work is saved. */
  closeCache(): Promise<void>;
  eraseAll(): Promise<void>;
}

function parseNumber(value: unknown): number | null {
  return typeof value === "number" ? value : null;
}

/** These values only refine behaviour, so a full storage must not stop the app. */
async function saveMetadata(
  storage: UserStorage,
  values: Record<string, unknown>,
): Promise<void> {
  try {
    await storage.saveEntries("metadata", Object.entries(values));
  } catch (error) {
    console.warn(`Cannot save ${Object.keys(values).join(", ")}`, error);
  }
}

export async function openLocalDatabase(
  adapters: SyncAdapters,
  user: User,
  migrations = WORK_MIGRATIONS,
): Promise<LocalDatabase> {
  const storage = await openMigratedStorage(adapters, user.id, migrations);
  const metadataEntries = await storage.loadEntries("metadata");
  const metadata = new Map(metadataEntries.map(({ id, value }) => [id, value]));

  const storedDeviceId = metadata.get("device_id");
  const deviceId =
    typeof storedDeviceId === "string" ? storedDeviceId : adapters.generateId();
  if (deviceId !== storedDeviceId)
    await saveMetadata(storage, { device_id: deviceId });

  const epochs = parseEpochs(metadata);
  const confirmed = new ConfirmedRecords(storage);
  const queue = new OperationQueue(storage);
  const uploadQueue = new UploadQueue(storage, adapters.photoFiles, user.id);
  const uploadedPhotos = new UploadedPhotos(adapters.photoFiles, user.id);
  const isCacheCurrent = isEqual(metadata.get("cache_format"), CACHE_FORMAT);
  const [drafts] = await Promise.all([
    loadDraftStore(storage),
    confirmed.loadRecords(
      isCacheCurrent ? parseNumber(metadata.get("cursor")) : null,
    ),
    queue.loadOperations(),
    uploadQueue.loadUploads(),
  ]);
  // `loadRecords` has removed the cursor, so a restart also begins with a full sync.
  if (!isCacheCurrent)
    await saveMetadata(storage, { cache_format: CACHE_FORMAT });
  uploadQueue.addUploads(queue.operations);
  const draftPhotos = new DraftPhotos(drafts, uploadQueue);
  uploadQueue.collectOrphans(draftPhotos.listPhotoIds());

  const lastSyncedAtMs = parseNumber(metadata.get("last_synced_at_ms"));
  const store = createStore<OfflineState>(() => ({
    // The cached user has the role under which the other records were pulled.
    user: confirmed.users.records.get(user.id) ?? user,
    company: null,
    users: new Map(confirmed.users.records),
    clients: new Map(confirmed.clients.records),
    clientHolds: new Map(confirmed.client_holds.records),
    assignments: new Map(confirmed.assignments.records),
    runLists: new Map(confirmed.run_lists.records),
    holdAlerts: new Map(confirmed.hold_alerts.records),
    queuedOperations: queue.operations,
    nextRetryAtMs: null,
    unreadableOperationKeys: queue.unreadableKeys,
    photoUploads: uploadQueue.uploads,
    orphanedPhotos: uploadQueue.orphans,
    conflicts: new Map(),
    knownAssignments: new Map(),
    knownUsers: new Map(),
    ...drafts.summaryStore.getState(),
    connectionState: "connecting",
    pullFailureCode: null,
    hasCompletedFirstSync: lastSyncedAtMs !== null,
    lastSyncedAtMs,
    serverClockOffsetMs:
      parseNumber(metadata.get("server_clock_offset_ms")) ?? 0,
  }));

  /** A full sync follows a role change, but a demotion must not wait for its last page. */
  function applyRoleChange(state: OfflineState): OfflineState {
    const { role } = confirmed.users.records.get(user.id) ?? state.user;
    if (role === state.user.role) return state;
    if (role === "agent") confirmed.removeRecordsOfOtherAgents(user.id);
    return { ...state, hasCompletedFirstSync: false };
  }

  function publishState(changes: Partial<OfflineState> = {}): void {
    const state = { ...applyRoleChange(store.getState()), ...changes };
    const activeUploads = uploadQueue.getActiveUploads(queue.operations);
    const nextState: OfflineState = {
      ...state,
      ...computeRecordViews(state, confirmed, queue, deviceId, epochs),
      queuedOperations: queue.operations,
      unreadableOperationKeys: queue.unreadableKeys,
      photoUploads: shallow(state.photoUploads, activeUploads)
        ? state.photoUploads
        : activeUploads,
      orphanedPhotos: uploadQueue.orphans,
    };
    if (!shallow(store.getState(), nextState)) store.setState(nextState);
  }
  publishState();
  drafts.summaryStore.subscribe((summary) => store.setState(summary));

  const queueMutex = new Mutex();
  function updateQueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return queueMutex.runExclusive(() => task().finally(() => publishState()));
  }

  function deleteOrphanedPhoto(photoId: string): Promise<void> {
    return updateQueue(async () => {
      if (uploadQueue.isOrphan(photoId)) await uploadQueue.deleteFiles(photoId);
    });
  }
  deleteOrphansOnceUploaded(store, deleteOrphanedPhoto);

  return {
    deviceId,
    store,
    confirmed,
    queue,
    uploadQueue,
    acknowledged: new AcknowledgedOperations(storage),
    uploadedPhotos,
    epochs,
    drafts,
    draftPhotos,
    publishState,
    updateQueue,
    deleteOrphanedPhoto,
    storeHoldAlerts: async (alerts) => {
      confirmed.hold_alerts.upsertRecords(alerts);
      publishState();
      await confirmed
        .saveChanges()
        .catch((error: unknown) =>
          console.warn(`Cannot save ${alerts.length} hold alerts`, error),
        );
    },
    saveLastSyncTime: () =>
      saveMetadata(storage, {
        last_synced_at_ms: store.getState().lastSyncedAtMs,
        server_clock_offset_ms: store.getState().serverClockOffsetMs,
      }),
    saveEpoch: (name) => saveMetadata(storage, { [name]: epochs[name] }),
    getServerTimeMs: () => Date.now() + store.getState().serverClockOffsetMs,
    closeCache: () => storage.closeCache(),
    eraseAll: async () => {
      await storage.eraseAll();
      await uploadQueue.deleteAllFiles();
      await adapters.photoFiles.deleteDirectory(
        getCachedFileDirectory(user.id),
      );
    },
  };
}
