import type { AxiosInstance } from "axios";

import { PULL_INTERVAL_MS } from "@/constants/sync";
import type { SyncAdapters, Unsubscribe } from "@/lib/device/adapters";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { ChangePuller, type PullResult } from "@/lib/sync/changePuller";
import { OperationPusher } from "@/lib/sync/operationPusher";
import { PhotoUploader } from "@/lib/sync/photoUploader";
import { createTaskLoop } from "@/lib/sync/taskLoop";
import type { SyncEvent } from "@/lib/sync/types";

interface SyncEngineOptions {
  adapters: SyncAdapters;
  database: LocalDatabase;
  api: AxiosInstance;
  token: string;
  /** Stops the engine's timers, subscriptions and requests. */
  signal: AbortSignal;
}

interface SyncEngine {
  /** Starts a push and pull soon. The queue's backoff still applies. */
  requestSync(): void;
  syncNow(): Promise<void>;
  retryPhotoUpload(photoId: string): void;
  subscribeToSyncEvents(listener: (event: SyncEvent) => void): Unsubscribe;
}

/** Runs two loops: one pushes and then pulls, the other uploads photo files. */
export function startSyncEngine({
  adapters,
  database,
  api,
  token,
  signal,
}: SyncEngineOptions): SyncEngine {
  const eventListeners = new Set<(event: SyncEvent) => void>();
  const emitEvent = (event: SyncEvent): void => {
    if (!signal.aborted) eventListeners.forEach((listener) => listener(event));
  };
  const pusher = new OperationPusher(database, api, signal, emitEvent);
  const puller = new ChangePuller(database, api, signal);
  const uploader = new PhotoUploader(
    database,
    api,
    signal,
    emitEvent,
    adapters.photoFiles,
  );
  let isForeground = true;
  let isRetryRequested = false;

  const uploadLoop = createTaskLoop({
    signal,
    runTask: () => uploader.uploadNextPhoto(),
    getDelayMs: () => uploader.getDelayMs(),
  });
  const syncLoop = createTaskLoop({
    signal,
    runTask: runSyncCycle,
    getDelayMs: () =>
      Math.min(pusher.getDelayMs(), isForeground ? PULL_INTERVAL_MS : Infinity),
  });

  function endBackoff(): void {
    pusher.endBackoff();
    uploader.endBackoff();
  }

  async function runSyncCycle(): Promise<void> {
    // Ending the backoff here also ends one that the previous cycle has just started.
    if (isRetryRequested) endBackoff();
    isRetryRequested = false;
    await pusher.pushOperations();

    // A long pull yields between pages to an operation that is due.
    let pullResult: PullResult;
    do {
      const wasOffline =
        database.store.getState().connectionState === "offline";
      pullResult = await puller.pullPage();
      if (wasOffline && pullResult !== "failed") endBackoff();
    } while (pullResult === "has_more" && pusher.getDelayMs() > 0);

    void uploadLoop.requestRun();
  }

  function requestSync(): void {
    void syncLoop.requestRun();
  }

  const subscriptions = [
    adapters.subscribeToNetworkChanges(requestSync),
    adapters.subscribeToLiveUpdates(token, requestSync),
    adapters.subscribeToAppState((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) requestSync();
      else void database.saveLastSyncTime();
    }),
  ];
  signal.addEventListener("abort", () =>
    subscriptions.forEach((unsubscribe) => unsubscribe()),
  );
  database.publishState({ connectionState: "connecting", nextRetryAtMs: null });
  requestSync();

  return {
    requestSync,
    syncNow: () => {
      isRetryRequested = true;
      return syncLoop.requestRun();
    },
    retryPhotoUpload: (photoId) => {
      uploader.requeueUpload(photoId);
      void uploadLoop.requestRun();
      requestSync();
    },
    subscribeToSyncEvents: (listener) => {
      eventListeners.add(listener);
      return () => {
        eventListeners.delete(listener);
      };
    },
  };
}
