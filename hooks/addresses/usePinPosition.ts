import { useAdapters } from "@/context/AdaptersContext";
import { useToast } from "@/hooks/useToast";
import type { Coordinates } from "@/lib/device/adapters";
import { openAppSettings } from "@/lib/device/externalLinks";
import { findPosition } from "@/lib/location/position";

const FAILURE_MESSAGES = {
  denied: "Location is off for Hookline, so it can’t set a pin.",
  approximate: "Precise location is off, so Hookline can’t set a pin.",
  unavailable: "No GPS signal for the pin. Try again in a moment.",
};

/** Returns `findPinPosition`, which explains a failure in a toast and resolves to null. */
export function usePinPosition(): () => Promise<Coordinates | null> {
  const { location } = useAdapters();
  const showToast = useToast();
  return async function findPinPosition() {
    const result = await findPosition(location, { canPrompt: true });
    if (result.status === "found") return result.coordinates;
    showToast({
      message: FAILURE_MESSAGES[result.status],
      tone: "warning",
      ...(result.status !== "unavailable" && {
        action: { label: "Settings", onPress: () => void openAppSettings() },
      }),
    });
    return null;
  };
}
