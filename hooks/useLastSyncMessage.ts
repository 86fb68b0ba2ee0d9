import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatTimeAgo } from "@/lib/format/dates";

/** "Last synced 42 min ago" */
export function useLastSyncMessage(): string {
  const nowMs = useCurrentTimeMs();
  return useOfflineState(({ lastSyncedAtMs }) =>
    lastSyncedAtMs === null
      ? "Not fully synced yet"
      : `Last synced ${formatTimeAgo(lastSyncedAtMs, nowMs)}`,
  );
}
