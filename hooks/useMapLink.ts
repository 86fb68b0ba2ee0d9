import { useOverlayStore } from "@/context/OverlayContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useToast } from "@/hooks/useToast";
import { openInMaps, type MapDestination } from "@/lib/device/externalLinks";

/**
 * Returns `openMap`, which first offers a shift to an agent who has none, and shows an error
 * when no installed app handles the address.
 */
export function useMapLink(): (destination: MapDestination) => void {
  const showToast = useToast();
  const { shiftManager } = useRuntime();
  const overlayStore = useOverlayStore();

  function openMapApp(destination: MapDestination): void {
    openInMaps(destination).catch((error: unknown) => {
      console.info("openInMaps failed", error);
      showToast({
        message: "No map app could open this address.",
        tone: "warning",
      });
    });
  }

  return function openMap(destination) {
    if (shiftManager.consumeShiftOffer()) {
      overlayStore.setState({
        shiftPrompt: { openMap: () => openMapApp(destination) },
      });
    } else {
      openMapApp(destination);
    }
  };
}
