import { useNavigation } from "expo-router";
import { useState } from "react";

import { usePositionWatch } from "@/hooks/usePositionWatch";
import type { Coordinates, LocationAccess } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";

/** Exceeds the drift of a parked phone, which would reorder rows under the user's thumb. */
const POSITION_STEP_MILES = 0.02;
const MAP_CENTRE_STEP_MILES = 1;

export interface NearbyPosition {
  access: LocationAccess | null;
  position: Coordinates | null;
  /** Follows `position` in longer steps, because each one redraws the map. */
  mapCentre: Coordinates | null;
}

export function useNearbyPosition(): NearbyPosition {
  const navigation = useNavigation();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [mapCentre, setMapCentre] = useState<Coordinates | null>(null);

  const access = usePositionWatch({
    canPrompt: true,
    onPosition(fix) {
      const hasMoved = (from: Coordinates | null, miles: number): boolean =>
        !from || getDistanceMiles(from, fix) >= miles;
      if (!navigation.isFocused()) return;
      if (hasMoved(position, POSITION_STEP_MILES)) setPosition(fix);
      if (hasMoved(mapCentre, MAP_CENTRE_STEP_MILES)) setMapCentre(fix);
    },
  });

  return { access, position, mapCentre };
}
