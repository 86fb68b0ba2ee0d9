import { INITIAL_RETRY_DELAYS_MS, MAX_RETRY_DELAY_MS } from "@/constants/sync";

export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

/** A wait longer than its delay means that the clock was set back, and ends at once. */
export function getRemainingDelayMs(
  retryAtMs: number,
  failureCount: number,
): number {
  const remainingMs = retryAtMs - Date.now();
  return remainingMs > getRetryDelayMs(failureCount)
    ? 0
    : Math.max(remainingMs, 0);
}
