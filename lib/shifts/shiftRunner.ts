import type { StoreApi } from "zustand";
import { shallow } from "zustand/vanilla/shallow";

import {
  MIN_SHIFT_REPORT_INTERVAL_MS,
  SHIFT_CYCLE_INTERVAL_MS,
  SHIFT_EXPIRY_WARNING_MINUTES,
} from "@/constants/shifts";
import type { TimedPosition } from "@/lib/device/backgroundAdapters";
import { findPosition } from "@/lib/location/position";
import type { SessionManager, UserSession } from "@/lib/session/types";
import { BackgroundMonitor } from "@/lib/shifts/backgroundMonitor";
import {
  EXPIRY_NOTIFICATION,
  postponeWatchdog,
} from "@/lib/shifts/shiftNotifications";
import { sendShiftReport } from "@/lib/shifts/shiftReports";
import type {
  ActiveShift,
  ShiftAdapters,
  ShiftState,
  StoredShift,
} from "@/lib/shifts/types";
import { createTaskLoop } from "@/lib/sync/taskLoop";

/** A location update this soon after the timer's cycle shares that cycle. */
const MIN_CYCLE_INTERVAL_MS = 3000;
const MIN_WATCHDOG_UPDATE_INTERVAL_MS = 10_000;

interface ShiftRunnerOptions {
  adapters: ShiftAdapters;
  sessionManager: SessionManager;
  session: UserSession;
  shift: StoredShift;
  store: StoreApi<ShiftState>;
  onCycle(): void;
  /** Called when the server answers that the shift is over. */
  onServerEnd(): void;
}

export interface ShiftRunner {
  /** Starts a cycle, and resolves once it has published the limitation. */
  refreshShift(options: { shouldStartUpdates: boolean }): Promise<void>;
  /** Resolves when the work that is due has finished. It needs no timer. */
  handleLocationUpdate(position: TimedPosition | null): Promise<void>;
  stopRunner(): void;
}

/** The absolute value keeps a clock that is set back from suspending the work. */
function hasElapsed(sinceMs: number, durationMs: number): boolean {
  return Math.abs(Date.now() - sinceMs) >= durationMs;
}

/**
 * Runs the cycles of one shift. Location updates and a timer both start them: Android
 * pauses timers in the background, and a parked iPhone may get few updates.
 */
export function startShiftRunner({
  adapters,
  sessionManager,
  session,
  shift,
  store,
  onCycle,
  onServerEnd,
}: ShiftRunnerOptions): ShiftRunner {
  const { notifications } = adapters;
  const abortController = new AbortController();
  const { signal } = abortController;
  const monitor = new BackgroundMonitor(adapters, signal);
  const reportLoop = createTaskLoop({
    signal,
    runTask: sendDueReport,
    getDelayMs: () => Infinity,
  });
  let activeShift: ActiveShift = {
    isChecking: true,
    limitation: null,
    isExpiring: false,
  };
  let position: TimedPosition | null = null;
  let lastReport = { atMs: -Infinity, canAlert: false, hasPosition: false };
  let lastCycle = { atMs: -Infinity, completion: Promise.resolve() };
  let watchdogUpdatedAtMs = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishShift(changes: Partial<ActiveShift>): void {
    activeShift = { ...activeShift, ...changes };
    if (!signal.aborted && !shallow(activeShift, store.getState().activeShift))
      store.setState({ activeShift });
  }

  async function sendDueReport(): Promise<void> {
    const canAlert = store.getState().isForeground || !activeShift.limitation;
    const report = { atMs: Date.now(), canAlert, hasPosition: !!position };
    const isDue =
      canAlert !== lastReport.canAlert ||
      report.hasPosition !== lastReport.hasPosition ||
      hasElapsed(lastReport.atMs, MIN_SHIFT_REPORT_INTERVAL_MS);
    if (!isDue) return;
    const result = await sendShiftReport(session.api, shift, {
      remainingMs: sessionManager.checkIdleTimeout(),
      canAlert,
      position,
    });
    if (result === "active") lastReport = report;
    else if (result === "ended" && !signal.aborted) onServerEnd();
  }

  function updateExpiryWarning(remainingMs: number): void {
    const isExpiring = remainingMs <= SHIFT_EXPIRY_WARNING_MINUTES * 60_000;
    if (isExpiring === activeShift.isExpiring) return;
    publishShift({ isExpiring });
    if (isExpiring) void notifications.showNotification(EXPIRY_NOTIFICATION);
    else void notifications.removeNotification(EXPIRY_NOTIFICATION.id);
  }

  /** Without location updates, as in Expo Go, the open app asks for each position. */
  async function requestPosition(): Promise<void> {
    const result = await findPosition(adapters.location, {
      canPrompt: false,
      timeoutMs: SHIFT_CYCLE_INTERVAL_MS,
    });
    if (result.status !== "found") return;
    position = { ...result.coordinates, locatedAtMs: Date.now() };
    await reportLoop.requestRun();
  }

  async function updateLimitation(shouldStartUpdates: boolean): Promise<void> {
    const { isForeground } = store.getState();
    const limitation = await monitor.findLimitation(
      shouldStartUpdates || (isForeground && !monitor.areUpdatesRunning),
    );
    publishShift({ isChecking: false, limitation });
    if (isForeground && !monitor.areUpdatesRunning && !signal.aborted)
      void requestPosition();
  }

  async function syncAndReport(limitationUpdate: Promise<void>): Promise<void> {
    await Promise.all([
      store.getState().isForeground ? null : session.syncInBackground(),
      limitationUpdate.then(reportLoop.requestRun),
    ]);
  }

  async function startCycle(shouldStartUpdates = false): Promise<void> {
    const remainingMs = sessionManager.checkIdleTimeout();
    if (signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(() => void startCycle(), SHIFT_CYCLE_INTERVAL_MS);
    updateExpiryWarning(remainingMs);
    onCycle();
    const limitationUpdate = updateLimitation(shouldStartUpdates);
    lastCycle = {
      atMs: Date.now(),
      completion: syncAndReport(limitationUpdate),
    };
    await limitationUpdate;
  }

  const subscriptions = [
    store.subscribe(({ isForeground }, previousState) => {
      if (isForeground !== previousState.isForeground)
        void startCycle(isForeground);
    }),
    session.store.subscribe(({ lastSyncedAtMs }, previousState) => {
      if (
        lastSyncedAtMs === previousState.lastSyncedAtMs ||
        !hasElapsed(watchdogUpdatedAtMs, MIN_WATCHDOG_UPDATE_INTERVAL_MS)
      )
        return;
      watchdogUpdatedAtMs = Date.now();
      void postponeWatchdog(notifications);
    }),
  ];
  publishShift({});

  return {
    refreshShift: ({ shouldStartUpdates }) => startCycle(shouldStartUpdates),
    handleLocationUpdate: async (newPosition) => {
      if (newPosition) {
        position = newPosition;
        monitor.recordUpdate();
      }
      // In the foreground timers run, and iOS sends an update every second.
      const isCycleDue =
        !store.getState().isForeground &&
        hasElapsed(lastCycle.atMs, MIN_CYCLE_INTERVAL_MS);
      const hasRecovered =
        newPosition && activeShift.limitation === "no_location_updates";
      if (isCycleDue || hasRecovered) await startCycle();
      else if (newPosition && !lastReport.hasPosition)
        await reportLoop.requestRun();
      await lastCycle.completion;
    },
    stopRunner: () => {
      abortController.abort();
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      store.setState({ activeShift: null });
    },
  };
}
