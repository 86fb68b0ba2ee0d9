import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import type { Coordinates, LocationResult } from "@/lib/device/adapters";
import { findPosition } from "@/lib/location/findPosition";

export interface DeviceLocation {
  /** `unavailable` after 5 seconds without a fix. A later fix still makes it `found`. */
  status: LocationResult["status"] | "locating";
  /** Set only while `status` is `found`, so that an outdated position is never recorded. */
  coordinates: Coordinates | null;
  refreshLocation(): void;
}

/**
 * Looks up the position on mount and on each return to the foreground.
 * With `canPrompt` false, it shows no system dialog.
 */
export function useDeviceLocation({
  canPrompt,
}: {
  canPrompt: boolean;
}): DeviceLocation {
  const { location, subscribeToAppState } = useAdapters();
  const [result, setResult] = useState<LocationResult | null>(null);
  // Each new object starts one lookup.
  const [request, setRequest] = useState({ canPrompt });

  useEffect(() => {
    let isCurrent = true;
    function storeResult(newResult: LocationResult): void {
      if (isCurrent) setResult(newResult);
    }
    void findPosition(location, { ...request, onLateResult: storeResult }).then(
      storeResult,
    );
    return () => {
      isCurrent = false;
    };
  }, [location, request]);

  useEffect(
    () =>
      subscribeToAppState((isForeground) => {
        if (!isForeground) return;
        setResult(null);
        // Closing a system dialog also foregrounds the app, so a prompt here would loop.
        setRequest({ canPrompt: false });
      }),
    [subscribeToAppState],
  );

  const refreshLocation = useCallback(() => {
    setResult(null);
    setRequest({ canPrompt });
  }, [canPrompt]);

  return {
    status: result?.status ?? "locating",
    coordinates: result?.status === "found" ? result.coordinates : null,
    refreshLocation,
  };
}
