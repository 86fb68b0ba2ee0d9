import takeWhile from "lodash/takeWhile";
import { useMemo } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import {
  listNearbyAssignments,
  rankByDistance,
  selectRings,
  type NearbyAssignment,
  type RankedAssignment,
  type Rings,
} from "@/lib/nearby/nearbyAssignments";

interface NearbyAssignments {
  /** These three change with `mapCentre`, and not with each position. */
  items: NearbyAssignment[];
  unplacedAssignments: Assignment[];
  rings: Rings | null;
  rankedItems: RankedAssignment[];
  /** Within the outer ring. */
  itemsInRange: RankedAssignment[];
}

export function useNearbyAssignments(
  position: Coordinates | null,
  mapCentre: Coordinates | null,
): NearbyAssignments {
  const assignments = useOfflineState((state) => state.assignments);
  const area = useMemo(() => {
    const items = rankByDistance(
      listNearbyAssignments(assignments.values(), mapCentre),
      mapCentre,
    );
    return {
      items,
      rings: selectRings(items),
      unplacedAssignments: items
        .filter(({ destination }) => !destination?.location)
        .map(({ assignment }) => assignment),
    };
  }, [assignments, mapCentre]);

  return useMemo(() => {
    const { items, rings } = area;
    const rankedItems = rankByDistance(items, position);
    const itemsInRange = rings
      ? takeWhile(rankedItems, ({ miles }) => miles <= rings.outerMiles)
      : [];
    return { ...area, rankedItems, itemsInRange };
  }, [area, position]);
}
