import type { ReactNode } from "react";

import { RejectionAlert } from "@/components/syncQueue/RejectionAlert";
import { useCriticalRejections } from "@/hooks/syncQueue/useCriticalRejections";
import { useSyncAnnouncements } from "@/hooks/syncQueue/useSyncAnnouncements";

/** Reports sync conflicts and rejections on any screen. */
export function SyncAnnouncements(): ReactNode {
  useSyncAnnouncements();
  const { rejections, acknowledgeRejections } = useCriticalRejections();
  return (
    rejections.length > 0 && (
      <RejectionAlert
        rejections={rejections}
        onAcknowledge={acknowledgeRejections}
      />
    )
  );
}
