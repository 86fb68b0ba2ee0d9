import { useState } from "react";

import { useSession } from "@/context/SessionContext";

export interface RefreshState {
  refreshing: boolean;
  onRefresh(): void;
}

/** Spread the result onto `ThemedRefreshControl`. */
export function useRefresh(refreshData: () => Promise<unknown>): RefreshState {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refreshData().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}

/** Pull to refresh that syncs. */
export function useSyncRefresh(): RefreshState {
  const session = useSession();
  return useRefresh(() => session.syncNow());
}
