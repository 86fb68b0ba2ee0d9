import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import {
  useIsOffline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";

function OfflineBanner(): ReactNode {
  const { endCondition } = useOfflineWording();
  const lastSyncMessage = useLastSyncMessage();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      title="You’re offline"
      message={`${lastSyncMessage}. Your agents’ new work won’t show until ${endCondition}.`}
    />
  );
}

/** Warns that the board's counts may be stale or incomplete. */
export function IncompleteDataBanner(): ReactNode {
  const isOffline = useIsOffline();
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  if (isOffline) return <OfflineBanner />;
  if (hasCompletedFirstSync) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-download"
      title="Still downloading. These numbers will grow."
    />
  );
}
