import { MAX_PULL_AGE_MS } from "@/constants/sync";
import type { SyncAdapters, Unsubscribe } from "@/lib/device/adapters";
import type { LocalDatabase } from "@/lib/store/localDatabase";

/**
 * Ends the `online` state `MAX_PULL_AGE_MS` after the last complete pull. The new state is
 * `connecting`, since a slow pull has not failed.
 */
export function watchPullTimeout(
  { store, publishState }: LocalDatabase,
  adapters: SyncAdapters,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function endOnlineState(): void {
    if (store.getState().connectionState === "online")
      publishState({ connectionState: "connecting" });
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.lastSyncedAtMs === previousState.lastSyncedAtMs) return;
    clearTimeout(timer);
    timer = setTimeout(endOnlineState, MAX_PULL_AGE_MS);
  });
  // Timers do not run while the app is suspended.
  const unsubscribeFromAppState = adapters.subscribeToAppState(() => {
    const pullAgeMs = Date.now() - (store.getState().lastSyncedAtMs ?? 0);
    if (pullAgeMs >= MAX_PULL_AGE_MS) endOnlineState();
  });

  return () => {
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromAppState();
  };
}
