import { useToast } from "@/hooks/useToast";
import { openInMaps, type MapDestination } from "@/lib/device/externalLinks";

/** Returns `openMap`, which shows an error when no installed app handles the address. */
export function useMapLink(): (destination: MapDestination) => void {
  const showToast = useToast();
  return function openMap(destination) {
    openInMaps(destination).catch((error: unknown) => {
      console.info("openInMaps failed", error);
      showToast({
        message: "No map app could open this address.",
        tone: "warning",
      });
    });
  };
}
