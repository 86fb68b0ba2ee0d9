import { useState } from "react";

import { useSession } from "@/context/SessionContext";

export interface RefreshState {
  refreshing: boolean;
  onRefresh(): void;
}

/** Pull to refresh that syncs. Spread the result onto `ThemedRefreshControl`. */
export function useSyncRefresh(): RefreshState {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void session.syncNow().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
