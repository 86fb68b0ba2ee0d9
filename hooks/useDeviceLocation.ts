import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import type { Coordinates, LocationResult } from "@/lib/device/adapters";
import { findPosition } from "@/lib/location/position";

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
  const { location } = useAdapters();
  const [result, setResult] = useState<LocationResult | null>(null);
  // Each new object starts one lookup.
  const [request, setRequest] = useState({ isSilent: false });

  useEffect(() => {
    let isCurrent = true;
    function storeResult(newResult: LocationResult): void {
      if (isCurrent) setResult(newResult);
    }
    void findPosition(location, {
      canPrompt: canPrompt && !request.isSilent,
      onLateResult: storeResult,
    }).then(storeResult);
    return () => {
      isCurrent = false;
    };
  }, [canPrompt, location, request]);

  useForegroundListener(() => {
    setResult(null);
    // On Android, closing a system dialog also foregrounds the app, so a prompt would loop.
    setRequest({ isSilent: true });
  });

  const refreshLocation = useCallback(() => {
    setResult(null);
    setRequest({ isSilent: false });
  }, []);

  return {
    status: result?.status ?? "locating",
    coordinates: result?.status === "found" ? result.coordinates : null,
    refreshLocation,
  };
}
