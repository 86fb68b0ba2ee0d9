import { useNavigation } from "expo-router";
import { startTransition, useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";

import { usePositionWatch } from "@/hooks/usePositionWatch";
import type { Coordinates, LocationAccess } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";

/** Exceeds the drift of a parked phone, which would reorder rows under the user's thumb. */
const POSITION_STEP_MILES = 0.02;
const MAP_CENTRE_STEP_MILES = 1;
const FIRST_FIX_TIMEOUT_MS = 1_200;

export interface NearbyPosition {
  access: LocationAccess | null;
  /** The first fix may be about to arrive, and would rearrange the whole screen. */
  isLoading: boolean;
  /** A store, so that a fix renders only the parts that subscribe to it. */
  positionStore: StoreApi<Coordinates | null>;
  /** Follows the position in longer steps, because each one redraws the map. */
  mapCentre: Coordinates | null;
}

export function useNearbyPosition(): NearbyPosition {
  const navigation = useNavigation();
  const [positionStore] = useState(() =>
    createStore<Coordinates | null>(() => null),
  );
  const [mapCentre, setMapCentre] = useState<Coordinates | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const access = usePositionWatch({
    canPrompt: true,
    onPosition(fix) {
      const hasMoved = (from: Coordinates | null, miles: number): boolean =>
        !from || getDistanceMiles(from, fix) >= miles;
      if (!navigation.isFocused()) return;
      if (hasMoved(positionStore.getState(), POSITION_STEP_MILES)) {
        positionStore.setState(fix, true);
      }
      if (hasMoved(mapCentre, MAP_CENTRE_STEP_MILES)) {
        startTransition(() => setMapCentre(fix));
      }
    },
  });

  const isLoading =
    !mapCentre && !hasTimedOut && (access ?? "precise") === "precise";
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return { access, isLoading, positionStore, mapCentre };
}
