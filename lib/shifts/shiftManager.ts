import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { TimedPosition } from "@/lib/device/backgroundAdapters";
import type {
  SessionManager,
  SessionState,
  UserSession,
} from "@/lib/session/types";
import {
  type RecordNotifier,
  startRecordNotifier,
} from "@/lib/shifts/recordNotifier";
import {
  EXPIRY_NOTIFICATION,
  postponeWatchdog,
  REPLACEMENT_NOTIFICATION,
  SESSION_END_NOTIFICATION,
  WATCHDOG_NOTIFICATION,
} from "@/lib/shifts/shiftNotifications";
import { sendShiftReport } from "@/lib/shifts/shiftReports";
import { type ShiftRunner, startShiftRunner } from "@/lib/shifts/shiftRunner";
import { loadShift, saveShift } from "@/lib/shifts/storedShift";
import type {
  ShiftAdapters,
  ShiftManager,
  ShiftState,
  StoredShift,
} from "@/lib/shifts/types";
import { createTaskLoop } from "@/lib/sync/taskLoop";

const OFFER_INTERVAL_MS = 12 * 60 * 60 * 1000;
const END_NOTIFICATIONS = {
  requested: null,
  session_end: SESSION_END_NOTIFICATION,
  replaced: REPLACEMENT_NOTIFICATION,
};

/** What runs for as long as a user is signed in, on shift or not. */
interface SessionServices {
  session: UserSession;
  notifier: RecordNotifier;
  reportEnd(): Promise<void>;
  abortController: AbortController;
}

/** Starts, resumes and ends shifts. It needs no React tree, so it can start headless. */
export function createShiftManager(
  adapters: ShiftAdapters,
  sessionManager: SessionManager,
): ShiftManager {
  const { locationTask, notifications, storage } = adapters;
  const store = createStore<ShiftState>(() => ({
    isForeground: true,
    activeShift: null,
    hasPreviousShift: false,
    wasInterrupted: false,
  }));
  const mutex = new Mutex();
  let shift: StoredShift | null = null;
  let services: SessionServices | null = null;
  let runner: ShiftRunner | null = null;
  let lastOfferAtMs = -Infinity;

  function storeShift(newShift: StoredShift): Promise<void> {
    shift = newShift;
    return saveShift(storage, newShift);
  }

  function startServices(session: UserSession): SessionServices {
    const abortController = new AbortController();
    const { signal } = abortController;
    const { requestRun: reportEnd } = createTaskLoop({
      signal,
      runTask: () => sendPendingEnd(session),
      getDelayMs: () => Infinity,
    });
    signal.addEventListener(
      "abort",
      session.store.subscribe(({ lastSyncedAtMs }, previousState) => {
        if (lastSyncedAtMs !== previousState.lastSyncedAtMs) void reportEnd();
      }),
    );
    const notifier = startRecordNotifier({
      notifications,
      offlineStore: session.store,
      shiftStore: store,
      signal,
    });
    return { session, notifier, reportEnd, abortController };
  }

  function findOwnShift(session: UserSession): StoredShift | null {
    return shift?.user_id === session.store.getState().user.id ? shift : null;
  }

  async function sendPendingEnd(session: UserSession): Promise<void> {
    const ownShift = findOwnShift(session);
    if (ownShift?.status !== "ending") return;
    const result = await sendShiftReport(session.api, ownShift);
    if (result === "ended" && shift === ownShift)
      await storeShift({ ...ownShift, status: "ended" });
  }

  function runShift(
    { session, notifier }: SessionServices,
    activeShift: StoredShift,
    shouldStartUpdates: boolean,
  ): Promise<void> {
    runner = startShiftRunner({
      adapters,
      sessionManager,
      session,
      shift: activeShift,
      store,
      onCycle: notifier.repeatAlarms,
      onServerEnd: () => void mutex.runExclusive(() => endShift("replaced")),
    });
    return runner.refreshShift({ shouldStartUpdates });
  }

  function stopRunner(): void {
    runner?.stopRunner();
    runner = null;
  }

  function stopServices(): void {
    stopRunner();
    services?.abortController.abort();
    services = null;
  }

  function stopLocationUpdates(): Promise<void> {
    return locationTask
      .stopUpdates()
      .catch((error: unknown) =>
        console.warn("Cannot stop the location updates", error),
      );
  }

  async function requestPermissions(): Promise<void> {
    try {
      await locationTask.requestPermission();
      await notifications.requestPermission();
    } catch (error) {
      // The shift starts even so, and shows the missing permission as its limitation.
      console.warn("Cannot request the permissions of a shift", error);
    }
  }

  async function startShift(): Promise<void> {
    const initialServices = services;
    if (!initialServices || runner) return;
    await requestPermissions();
    const newShift: StoredShift = {
      id: adapters.generateId(),
      user_id: initialServices.session.store.getState().user.id,
      started_at_ms: Date.now(),
      status: "active",
    };
    await storeShift(newShift);
    if (services !== initialServices) return;
    store.setState({ hasPreviousShift: true, wasInterrupted: false });
    void notifications.removeNotification(SESSION_END_NOTIFICATION.id);
    void postponeWatchdog(notifications);
    await runShift(initialServices, newShift, true);
  }

  async function endShift(
    cause: keyof typeof END_NOTIFICATIONS,
  ): Promise<void> {
    if (shift?.status !== "active") return;
    const notification = END_NOTIFICATIONS[cause];
    stopRunner();
    store.setState({ wasInterrupted: notification !== null });
    await Promise.all([
      storeShift({ ...shift, status: "ending" }),
      notifications.removeNotification(WATCHDOG_NOTIFICATION.id),
      notifications.removeNotification(EXPIRY_NOTIFICATION.id),
      notification && notifications.showNotification(notification),
    ]);
    void services?.reportEnd();
    // Last, because the system may suspend the app as soon as the updates stop.
    await stopLocationUpdates();
  }

  /** Resumes the stored shift, or ends it if its session is over. */
  async function reconcileShift(sessionState: SessionState): Promise<void> {
    shift ??= await loadShift(storage);
    if (sessionState.status === "signed_out") {
      await endShift(
        sessionState.expiredUsername ? "session_end" : "requested",
      );
    }
    if (!services || sessionState !== sessionManager.store.getState()) return;
    const ownShift = findOwnShift(services.session);
    store.setState({ hasPreviousShift: ownShift !== null });
    if (ownShift?.status === "active") {
      await runShift(services, ownShift, store.getState().isForeground);
    } else if (!ownShift) {
      await endShift("requested");
      store.setState({ wasInterrupted: false });
    }
  }

  async function runLocationTask(
    position: TimedPosition | null,
  ): Promise<void> {
    if (sessionManager.store.getState().status === "loading")
      await sessionManager.restoreSession();
    await mutex.runExclusive(async () => {
      if (!runner) await stopLocationUpdates();
    });
    await runner?.handleLocationUpdate(position);
    // The cycle may have ended the shift.
    await mutex.waitForUnlock();
  }

  const subscriptions = [
    adapters.subscribeToAppState((isForeground) =>
      store.setState({ isForeground }),
    ),
    sessionManager.store.subscribe((sessionState) => {
      stopServices();
      lastOfferAtMs = -Infinity;
      if (sessionState.status === "signed_in")
        services = startServices(sessionState.session);
      void mutex.runExclusive(() => reconcileShift(sessionState));
    }),
  ];
  locationTask.defineTask(runLocationTask);

  return {
    store,
    startShift: () => mutex.runExclusive(startShift),
    endShift: () => mutex.runExclusive(() => endShift("requested")),
    refreshShift: () =>
      void runner?.refreshShift({ shouldStartUpdates: false }),
    consumeShiftOffer: () => {
      const isOfferDue =
        !runner &&
        services?.session.store.getState().user.role === "agent" &&
        Date.now() - lastOfferAtMs >= OFFER_INTERVAL_MS;
      if (isOfferDue) lastOfferAtMs = Date.now();
      return isOfferDue;
    },
    muteRecords: (recordIds) => services?.notifier.muteRecords(recordIds),
    dispose: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopServices();
    },
  };
}
