import type { HoldAlert, SyncOperation } from "@/lib/api/types";

export function applyHoldAlertOperation(
  holdAlert: HoldAlert | undefined,
  operation: SyncOperation,
): HoldAlert | undefined {
  if (operation.table !== "hold_alerts" || holdAlert?.acknowledged_at !== null)
    return holdAlert;
  return { ...holdAlert, acknowledged_at: operation.payload.acknowledged_at };
}
