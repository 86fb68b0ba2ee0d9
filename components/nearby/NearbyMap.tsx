import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { OfflineMap } from "@/components/map/OfflineMap";
import type { MapCircle, MapPin } from "@/components/map/types";
import { getNearbyAppearance } from "@/components/nearby/NearbyRow";
import { SPACING } from "@/constants/theme";
import type { NearbyPosition } from "@/hooks/nearby/useNearbyPosition";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import { getCircleCorners } from "@/lib/map/camera";
import type { NearbyAssignment, Rings } from "@/lib/nearby/nearbyAssignments";

function createPins(
  items: NearbyAssignment[],
  selectedIds: ReadonlySet<string> | null,
): MapPin[] {
  return items.flatMap((item) => {
    const { assignment, destination } = item;
    if (!destination?.location) return [];
    const { lat, lng, isApproximate } = destination.location;
    const { icon, tone } = getNearbyAppearance(item);
    return {
      id: assignment.id,
      lat,
      lng,
      isApproximate,
      icon,
      tone,
      accessibilityLabel: `${describeAsset(assignment)}, ${STATUS_LABELS[assignment.status]}`,
      isSelected: selectedIds?.has(assignment.id),
    };
  });
}

interface NearbyMapProps extends Omit<NearbyPosition, "access"> {
  items: NearbyAssignment[];
  /** Without rings, the map fits the pins instead of following the phone. */
  rings: Rings | null;
  selectedIds: ReadonlySet<string> | null;
  isHidden: boolean;
  onPinsPress(pins: MapPin[]): void;
  onPress(): void;
}

export function NearbyMap({
  items,
  rings,
  selectedIds,
  mapCentre,
  isHidden,
  ...mapProps
}: NearbyMapProps): ReactNode {
  const { position } = mapProps;
  const pins = useMemo(
    () => createPins(items, selectedIds),
    [items, selectedIds],
  );
  const fittedPoints = useMemo(
    () => mapCentre && rings && getCircleCorners(mapCentre, rings.outerMiles),
    [mapCentre, rings],
  );
  const circles = useMemo(() => {
    if (!position || !rings) return undefined;
    return [rings.innerMiles, rings.outerMiles].map(
      (radiusMiles): MapCircle => ({
        id: String(radiusMiles),
        centre: position,
        radiusMiles,
        label: `${radiusMiles} mi`,
        variant: "ring",
      }),
    );
  }, [position, rings]);
  return (
    <OfflineMap
      {...mapProps}
      {...(fittedPoints && { fittedPoints, fitPadding: SPACING.large })}
      pins={pins}
      circles={circles}
      style={[styles.map, isHidden && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1.2 },
  hidden: { display: "none" },
});
