import { useMemo, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { QueuedOperation } from "@/lib/store/types";
import { isCriticalRejection } from "@/lib/syncQueue/queueItems";

const ACKNOWLEDGED_IDS_KEY = "acknowledged_rejections";

interface CriticalRejections {
  rejections: QueuedOperation[];
  acknowledgeRejections(): void;
}

/** Derived from the queue instead of events, so that unacknowledged rejections survive a restart. */
export function useCriticalRejections(): CriticalRejections {
  const { drafts } = useSession();
  const queuedOperations = useOfflineState((state) => state.queuedOperations);
  const allRejections = useMemo(
    () => queuedOperations.filter(isCriticalRejection),
    [queuedOperations],
  );
  const [acknowledgedIds, setAcknowledgedIds] = useState(
    () => drafts.getDraft<string[]>(ACKNOWLEDGED_IDS_KEY) ?? [],
  );

  function acknowledgeRejections(): void {
    const operationIds = allRejections.map(({ operation }) => operation.id);
    setAcknowledgedIds(operationIds);
    // If the write fails, the only effect is that the alert reappears after a restart.
    drafts
      .saveDraft(ACKNOWLEDGED_IDS_KEY, operationIds)
      .catch((error: unknown) =>
        console.warn(`${ACKNOWLEDGED_IDS_KEY} could not be stored`, error),
      );
  }

  return {
    rejections: allRejections.filter(
      ({ operation }) => !acknowledgedIds.includes(operation.id),
    ),
    acknowledgeRejections,
  };
}
