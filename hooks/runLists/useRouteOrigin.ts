import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import type { Coordinates, LocationResult } from "@/lib/device/adapters";
import { openAppSettings } from "@/lib/device/externalLinks";
import { findPosition } from "@/lib/location/position";

export interface RouteOrigin {
  /** Unlike a position for evidence, it stays set during a lookup, so distances do not flicker. */
  origin: Coordinates | null;
  updateOrigin(options: { canPrompt: boolean }): Promise<Coordinates | null>;
}

/** The agent's position, looked up without a permission prompt on each screen focus. */
export function useRouteOrigin(): RouteOrigin {
  const { location } = useAdapters();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [origin, setOrigin] = useState<Coordinates | null>(null);

  const updateOrigin = useCallback<RouteOrigin["updateOrigin"]>(
    async ({ canPrompt }) => {
      function storeResult(result: LocationResult): Coordinates | null {
        const coordinates =
          result.status === "found" ? result.coordinates : null;
        setOrigin(coordinates);
        return coordinates;
      }
      const result = await findPosition(location, {
        canPrompt,
        onLateResult: storeResult,
      });
      if (canPrompt && result.status === "approximate") {
        const isConfirmed = await requestConfirmation({
          title: "Precise location is off",
          message: "Turn it on for Hookline to measure from where you are.",
          confirmLabel: "Open settings",
          cancelLabel: "Not now",
        });
        if (isConfirmed) await openAppSettings();
      }
      return storeResult(result);
    },
    [location, requestConfirmation],
  );

  useFocusEffect(
    useCallback(() => void updateOrigin({ canPrompt: false }), [updateOrigin]),
  );
  useForegroundListener(() => {
    if (navigation.isFocused()) void updateOrigin({ canPrompt: false });
  });

  return { origin, updateOrigin };
}
