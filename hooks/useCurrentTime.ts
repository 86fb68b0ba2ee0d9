import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";

const DEFAULT_REFRESH_INTERVAL_MS = 30_000;

/** The device time in milliseconds, refreshed every `intervalMs` while the screen has focus. */
export function useCurrentTimeMs(
  intervalMs = DEFAULT_REFRESH_INTERVAL_MS,
): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  const navigation = useNavigation();
  useEffect(() => {
    let hasSkippedTick = false;
    function updateTime(): void {
      hasSkippedTick = !navigation.isFocused();
      if (!hasSkippedTick) setTimeMs(Date.now());
    }
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = navigation.addListener("focus", () => {
      if (hasSkippedTick) updateTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, navigation]);
  return timeMs;
}

/** The device time plus the server clock offset, for comparison with server timestamps. */
export function useServerTimeMs(intervalMs?: number): number {
  return (
    useCurrentTimeMs(intervalMs) +
    useOfflineState((state) => state.serverClockOffsetMs)
  );
}
