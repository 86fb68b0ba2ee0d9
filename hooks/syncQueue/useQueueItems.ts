import { useMemo } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import { listQueueItems, type QueueItem } from "@/lib/syncQueue/queueItems";

export function useQueueItems(): QueueItem[] {
  const queuedOperations = useOfflineState((state) => state.queuedOperations);
  const photoUploads = useOfflineState((state) => state.photoUploads);
  const unreadableOperationKeys = useOfflineState(
    (state) => state.unreadableOperationKeys,
  );
  return useMemo(
    () =>
      listQueueItems({
        queuedOperations,
        photoUploads,
        unreadableOperationKeys,
      }),
    [photoUploads, queuedOperations, unreadableOperationKeys],
  );
}
