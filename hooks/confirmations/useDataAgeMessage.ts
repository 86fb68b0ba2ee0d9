import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatTimeAgo } from "@/lib/format/dates";

/** "No connection. Last synced 42 min ago." */
export function useDataAgeMessage(): string {
  const nowMs = useCurrentTimeMs();
  const dataAge = useOfflineState(({ lastSyncedAtMs }) =>
    lastSyncedAtMs === null
      ? "Not fully synced yet"
      : `Last synced ${formatTimeAgo(lastSyncedAtMs, nowMs)}`,
  );
  return `No connection. ${dataAge}.`;
}
