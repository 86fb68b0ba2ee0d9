import { useEffect, useState } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";

const DEFAULT_REFRESH_INTERVAL_MS = 30_000;

/** The device time in milliseconds, refreshed every `intervalMs`. */
export function useCurrentTimeMs(
  intervalMs = DEFAULT_REFRESH_INTERVAL_MS,
): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}

/** The server's time, for comparison with server timestamps on a wrong phone clock. */
export function useServerTimeMs(intervalMs?: number): number {
  return (
    useCurrentTimeMs(intervalMs) +
    useOfflineState((state) => state.serverClockOffsetMs)
  );
}
