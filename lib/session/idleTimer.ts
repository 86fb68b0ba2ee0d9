import {
  ACTIVITY_SAVE_INTERVAL_MS,
  SESSION_IDLE_TIMEOUT_MS,
} from "@/constants/sync";
import type { SyncAdapters } from "@/lib/device/adapters";

interface IdleTimerOptions {
  adapters: Pick<SyncAdapters, "subscribeToAppState">;
  signal: AbortSignal;
  initialActivityAtMs: number;
  saveActivityTime(lastActivityAtMs: number): void;
  onTimeout(): void;
}

export interface IdleTimer {
  recordActivity(): void;
  /** Calls `onTimeout` if it is due, and returns the remaining milliseconds. */
  checkTimeout(): number;
}

export function getRemainingIdleMs(lastActivityAtMs: number): number {
  return lastActivityAtMs + SESSION_IDLE_TIMEOUT_MS - Date.now();
}

/** Timers stop in the background, so the clock is also read on return and on a touch. */
export function startIdleTimer({
  adapters,
  signal,
  initialActivityAtMs,
  saveActivityTime,
  onTimeout,
}: IdleTimerOptions): IdleTimer {
  let lastActivityAtMs = initialActivityAtMs;
  let savedActivityAtMs = initialActivityAtMs;
  let timer = scheduleCheck();

  function scheduleCheck(): ReturnType<typeof setTimeout> {
    return setTimeout(
      checkTimeout,
      Math.min(getRemainingIdleMs(lastActivityAtMs), SESSION_IDLE_TIMEOUT_MS),
    );
  }

  function checkTimeout(): number {
    clearTimeout(timer);
    const remainingMs = getRemainingIdleMs(lastActivityAtMs);
    if (remainingMs <= 0) onTimeout();
    else timer = scheduleCheck();
    return remainingMs;
  }

  function saveActivity(): void {
    savedActivityAtMs = lastActivityAtMs;
    saveActivityTime(lastActivityAtMs);
  }

  const unsubscribe = adapters.subscribeToAppState((isForeground) => {
    if (isForeground) checkTimeout();
    else if (lastActivityAtMs !== savedActivityAtMs) saveActivity();
  });
  signal.addEventListener("abort", () => {
    clearTimeout(timer);
    unsubscribe();
  });

  return {
    checkTimeout,
    recordActivity: () => {
      if (getRemainingIdleMs(lastActivityAtMs) <= 0) {
        onTimeout();
        return;
      }
      lastActivityAtMs = Date.now();
      if (
        Math.abs(lastActivityAtMs - savedActivityAtMs) >=
        ACTIVITY_SAVE_INTERVAL_MS
      )
        saveActivity();
    },
  };
}
