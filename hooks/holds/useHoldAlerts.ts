import { useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { useRuntime } from "@/context/RuntimeContext";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import type { HoldAlert } from "@/lib/api/types";
import {
  buildAcknowledgement,
  listUnacknowledgedAlerts,
} from "@/lib/towing/holdAlerts";

/** The signed-in user's unacknowledged alerts. */
export function useHoldAlerts(): {
  alerts: HoldAlert[];
  acknowledgeAlerts(): Promise<void>;
} {
  const session = useSession();
  const { shiftManager } = useRuntime();
  const showToast = useToast();
  // Held in memory, so that the alert closes even when storage is full.
  const [dismissedIds, setDismissedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const alerts = useOfflineState(useShallow(listUnacknowledgedAlerts)).filter(
    ({ id }) => !dismissedIds.has(id),
  );

  async function acknowledgeAlerts(): Promise<void> {
    const alertIds = alerts.map(({ id }) => id);
    setDismissedIds((ids) => new Set([...ids, ...alertIds]));
    shiftManager.muteRecords(alertIds);
    try {
      await session.enqueueOperations(alerts.map(buildAcknowledgement));
    } catch (error) {
      console.warn("hold alert acknowledgements could not be stored", error);
      showToast({
        message:
          "The office wasn’t told that you saw this. Your phone may be out of space.",
        tone: "danger",
      });
    }
  }

  return { alerts, acknowledgeAlerts };
}
