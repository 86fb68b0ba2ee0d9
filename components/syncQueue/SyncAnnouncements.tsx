import type { ReactNode } from "react";

import { RejectionAlert } from "@/components/syncQueue/RejectionAlert";
import { useCriticalRejections } from "@/hooks/syncQueue/useCriticalRejections";
import { useRetryAnnouncement } from "@/hooks/syncQueue/useRetryAnnouncement";
import { useSyncAnnouncements } from "@/hooks/syncQueue/useSyncAnnouncements";

/** Reports the server's results on any screen. */
export function SyncAnnouncements(): ReactNode {
  useSyncAnnouncements();
  useRetryAnnouncement();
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
