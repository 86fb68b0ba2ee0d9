import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import type { Coordinates, LocationResult } from "@/lib/device/adapters";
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
  const [origin, setOrigin] = useState<Coordinates | null>(null);

  const updateOrigin = useCallback<RouteOrigin["updateOrigin"]>(
    ({ canPrompt }) => {
      function storeResult(result: LocationResult): Coordinates | null {
        const coordinates =
          result.status === "found" ? result.coordinates : null;
        setOrigin(coordinates);
        return coordinates;
      }
      return findPosition(location, {
        canPrompt,
        onLateResult: storeResult,
      }).then(storeResult);
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => void updateOrigin({ canPrompt: false }), [updateOrigin]),
  );
  useForegroundListener(() => {
    if (navigation.isFocused()) void updateOrigin({ canPrompt: false });
  });

  return { origin, updateOrigin };
}
