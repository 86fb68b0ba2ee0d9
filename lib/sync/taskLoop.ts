import { PULL_INTERVAL_MS } from "@/constants/sync";

interface TaskLoopOptions {
  signal: AbortSignal;
  runTask(): Promise<void>;
  /** Called after each run. With Infinity, the loop waits for `requestRun`. */
  getDelayMs(): number;
}

interface TaskLoop {
  /** Resolves after a run that started after this call. It never rejects. */
  requestRun(): Promise<void>;
}

/** Repeats a task without overlapping runs. Requests during a run share the next run. */
export function createTaskLoop({
  signal,
  runTask,
  getDelayMs,
}: TaskLoopOptions): TaskLoop {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener("abort", () => clearTimeout(timer));

  function scheduleRun(delayMs: number): void {
    if (signal.aborted || delayMs === Infinity) return;
    if (delayMs === 0) void requestRun();
    else timer = setTimeout(requestRun, delayMs);
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    clearTimeout(timer);
    if (signal.aborted) return;
    try {
      await runTask();
      scheduleRun(getDelayMs());
    } catch (error) {
      console.warn(
        `Sync task failed; it runs again in ${PULL_INTERVAL_MS} ms`,
        error,
      );
      scheduleRun(PULL_INTERVAL_MS);
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  return { requestRun };
}
