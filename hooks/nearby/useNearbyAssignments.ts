import takeWhile from "lodash/takeWhile";
import { useMemo } from "react";
import { useStore } from "zustand";

import {
  useNearbyPosition,
  type NearbyPosition,
} from "@/hooks/nearby/useNearbyPosition";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Coordinates } from "@/lib/device/adapters";
import {
  listNearbyAssignments,
  rankByDistance,
  selectRings,
  type RankedAssignment,
  type Rings,
} from "@/lib/nearby/nearbyAssignments";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

/** Changes with `mapCentre`, and not with each position. */
export interface NearbyArea extends NearbyPosition {
  items: RankedAssignment[];
  rings: Rings | null;
}

export function useNearbyArea(): NearbyArea {
  const position = useNearbyPosition();
  const { mapCentre, isLoading } = position;
  const assignments = useOfflineState((state) => state.assignments);
  const items = useMemo(
    () =>
      rankByDistance(
        isLoading ? [] : listNearbyAssignments(assignments.values(), mapCentre),
        mapCentre,
      ),
    [assignments, isLoading, mapCentre],
  );
  return { ...position, items, rings: selectRings(items) };
}

/** The list and the footer share one ranking per position. */
const getMemoizedRanking = memoizeByRecord((items: RankedAssignment[]) =>
  memoizeByRecord((position: Coordinates) => rankByDistance(items, position)),
);

/** Follows each position. `itemsInRange` are within the outer ring. */
export function useRankedAssignments({
  items,
  rings,
  positionStore,
}: NearbyArea): Record<"rankedItems" | "itemsInRange", RankedAssignment[]> {
  const position = useStore(positionStore);
  return useMemo(() => {
    const rankedItems = position ? getMemoizedRanking(items)(position) : items;
    const itemsInRange = rings
      ? takeWhile(rankedItems, ({ miles }) => miles <= rings.outerMiles)
      : [];
    return { rankedItems, itemsInRange };
  }, [items, position, rings]);
}
