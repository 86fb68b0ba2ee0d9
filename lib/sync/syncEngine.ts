import type { AxiosInstance } from "axios";

import { BUSY_PULL_INTERVAL_MS, PULL_INTERVAL_MS } from "@/constants/sync";
import { isJsonObject } from "@/lib/api/jsonShape";
import type { HoldAlert } from "@/lib/api/types";
import type { SyncAdapters, Unsubscribe } from "@/lib/device/adapters";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { AlertReceiptSender } from "@/lib/sync/alertReceiptSender";
import { BatchSender } from "@/lib/sync/batchSender";
import { ChangePuller, type PullResult } from "@/lib/sync/changePuller";
import { addNativeTimeouts } from "@/lib/sync/nativeTimeout";
import { OperationPusher } from "@/lib/sync/operationPusher";
import { PhotoUploader } from "@/lib/sync/photoUploader";
import { watchPullTimeout } from "@/lib/sync/pullTimeout";
import { ResponseGuard } from "@/lib/sync/responseGuard";
import { RestoreReconciler } from "@/lib/sync/restoreReconciler";
import { SaveTracker } from "@/lib/sync/saveTracker";
import { createTaskLoop } from "@/lib/sync/taskLoop";
import type { SyncEvent } from "@/lib/sync/types";
import { UrgentPusher } from "@/lib/sync/urgentPusher";

interface SyncEngineOptions {
  adapters: SyncAdapters;
  database: LocalDatabase;
  api: AxiosInstance;
  token: string;
  /** Stops the engine's timers, subscriptions and requests. */
  signal: AbortSignal;
}

interface SyncEngine {
  /** Starts a push soon. The queue's backoff still applies, except to urgent operations. */
  requestPush(): void;
  requestPull(): void;
  trackSave: SaveTracker["trackSave"];
  syncNow(): Promise<void>;
  syncInBackground(): Promise<void>;
  retryPhotoUpload(photoId: string): void;
  subscribeToSyncEvents(listener: (event: SyncEvent) => void): Unsubscribe;
}

function isHoldAlert(record: unknown): record is HoldAlert {
  return isJsonObject(record) && typeof record.assignment_id === "string";
}

/** Runs pulls, receipts, urgent pushes, the queue's pushes and photo uploads, each in its own loop. */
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
  const responseGuard = new ResponseGuard(database);
  const saveTracker = new SaveTracker(database, signal, emitEvent);
  const sender = new BatchSender(
    database,
    api,
    responseGuard,
    saveTracker,
    emitEvent,
  );
  const pusher = new OperationPusher(database, sender, signal);
  const urgentPusher = new UrgentPusher(database.queue, sender, requestRetry);
  const reconciler = new RestoreReconciler(
    database,
    () => adapters.generateId(),
    requestRetry,
  );
  const puller = new ChangePuller(
    database,
    api,
    signal,
    responseGuard,
    reconciler,
  );
  const receiptSender = new AlertReceiptSender(database, api);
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
  const pullLoop = createTaskLoop({
    signal,
    runTask: pullChanges,
    getDelayMs: getPullDelayMs,
  });
  const receiptLoop = createTaskLoop({
    signal,
    runTask: () => receiptSender.sendReceipts(),
    getDelayMs: () => Infinity,
  });
  const urgentPushLoop = createTaskLoop({
    signal,
    runTask: async () => urgentPusher.startPush(),
    getDelayMs: () => urgentPusher.getDelayMs(),
  });
  const pushLoop = createTaskLoop({
    signal,
    runTask: pushQueue,
    getDelayMs: () => pusher.getDelayMs(),
  });

  function getPullDelayMs(): number {
    if (!isForeground) return Infinity;
    const { user, pullFailureCode } = database.store.getState();
    // An agent keeps the interval, because the server admits a pull that brings a hold.
    return pullFailureCode === "server_busy" && user.role === "manager"
      ? BUSY_PULL_INTERVAL_MS
      : PULL_INTERVAL_MS;
  }

  async function pullChanges(): Promise<void> {
    let pullResult: PullResult;
    do {
      const wasOffline =
        database.store.getState().connectionState === "offline";
      pullResult = await puller.pullPage();
      void receiptLoop.requestRun();
      if (wasOffline && pullResult !== "failed") void requestRetry();
    } while (pullResult === "has_more");
    void uploadLoop.requestRun();
  }

  async function pushQueue(): Promise<void> {
    await urgentPusher.waitForOpenPushes();
    // Ending the backoff here also ends one that the previous run has just started.
    if (isRetryRequested) {
      pusher.endBackoff();
      uploader.endBackoff();
    }
    isRetryRequested = false;
    const isPushDue = pusher.getDelayMs() === 0;
    await pusher.pushOperations();
    if (isPushDue) requestPull();
    void uploadLoop.requestRun();
  }

  function requestPull(): void {
    void pullLoop.requestRun();
  }

  function handleLiveUpdate(records?: unknown[]): void {
    if (!records) return requestPull();
    const alerts = records.filter(isHoldAlert);
    database.confirmed.markAssignmentsHeld(alerts);
    void database.storeHoldAlerts(alerts);
  }

  function requestPush(): Promise<void> {
    void urgentPushLoop.requestRun();
    return pushLoop.requestRun();
  }

  /** Ends the backoff, and pushes. */
  function requestRetry(): Promise<void> {
    isRetryRequested = true;
    return requestPush();
  }

  function requestSync(): void {
    void requestPush();
    requestPull();
  }

  async function syncInBackground(): Promise<void> {
    await pullLoop.requestRun();
    await Promise.all([receiptLoop.requestRun(), requestPush()]);
    for (let count = database.uploadQueue.uploads.size; count > 0; count--)
      await uploadLoop.requestRun();
  }

  addNativeTimeouts(api, () => isForeground);
  const subscriptions = [
    watchPullTimeout(database, adapters),
    adapters.subscribeToNetworkChanges(requestSync),
    adapters.subscribeToLiveUpdates(token, handleLiveUpdate),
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
    requestPush,
    requestPull,
    trackSave: (saved, formatResult) =>
      saveTracker.trackSave(saved, formatResult),
    syncNow: async () => {
      await requestRetry();
      await pullLoop.requestRun();
    },
    syncInBackground,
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
