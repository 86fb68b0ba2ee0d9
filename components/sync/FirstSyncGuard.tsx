import type { PropsWithChildren, ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { useOfflineState } from "@/hooks/useOfflineState";

/** Wraps an empty state, which a later page of the first sync may disprove. */
export function FirstSyncGuard({ children }: PropsWithChildren): ReactNode {
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  if (hasCompletedFirstSync) return children;
  return (
    <EmptyState
      icon="cloud-download"
      title="Still downloading"
      message="Some assignments aren’t on this phone yet."
    />
  );
}
