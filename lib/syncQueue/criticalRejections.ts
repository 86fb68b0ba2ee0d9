import type { QueuedOperation } from "@/lib/sync/types";

/** A refused recovery or tow event: the user may be towing a vehicle that they must not take. */
export function isCriticalRejection({
  state,
  operation,
}: QueuedOperation): boolean {
  return (
    state === "rejected" &&
    (operation.table === "recoveries" ||
      (operation.table === "tow_events" &&
        operation.payload.event_type === "hooked"))
  );
}
