import round from "lodash/round";
import { memo, useDeferredValue, useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { OfflineMap } from "@/components/map/OfflineMap";
import type { MapCircle, MapPin } from "@/components/map/types";
import { getNearbyAppearance } from "@/components/nearby/NearbyRow";
import { SPACING } from "@/constants/theme";
import type { NearbyArea } from "@/hooks/nearby/useNearbyAssignments";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import type { Coordinates } from "@/lib/device/adapters";
import { getCircleCorners } from "@/lib/map/camera";
import type { NearbyAssignment } from "@/lib/nearby/nearbyAssignments";

/** About 100 m. Each move of the rings rasterizes a bitmap of the map's size on Android. */
const RING_CENTRE_DECIMAL_COUNT = 3;

function createPins(
  items: NearbyAssignment[],
  selectedIds: ReadonlySet<string>,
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
      isSelected: selectedIds.has(assignment.id),
    };
  });
}

interface NearbyMapProps {
  area: NearbyArea;
  selectedIds: ReadonlySet<string>;
  isHidden: boolean;
  onSelect(pins: MapPin[]): void;
}

const PositionedMap = memo(function PositionedMap({
  area: { items, rings, mapCentre },
  position,
  selectedIds,
  isHidden,
  onSelect,
}: NearbyMapProps & { position: Coordinates | null }): ReactNode {
  const pins = useMemo(
    () => createPins(items, selectedIds),
    [items, selectedIds],
  );
  const fittedPoints = useMemo(
    () => mapCentre && rings && getCircleCorners(mapCentre, rings.outerMiles),
    [mapCentre, rings],
  );
  const lat = position && round(position.lat, RING_CENTRE_DECIMAL_COUNT);
  const lng = position && round(position.lng, RING_CENTRE_DECIMAL_COUNT);
  const circles = useMemo(() => {
    if (lat === null || lng === null || !rings) return undefined;
    return [rings.innerMiles, rings.outerMiles].map(
      (radiusMiles): MapCircle => ({
        id: String(radiusMiles),
        centre: { lat, lng },
        radiusMiles,
        label: `${radiusMiles} mi`,
        variant: "ring",
      }),
    );
  }, [lat, lng, rings]);
  return (
    <OfflineMap
      {...(fittedPoints && { fittedPoints, fitPadding: SPACING.large })}
      pins={pins}
      circles={circles}
      position={position}
      onPinsPress={onSelect}
      onPress={selectedIds.size > 0 ? () => onSelect([]) : undefined}
      style={[styles.map, isHidden && styles.hidden]}
    />
  );
});

/** Follows the phone, or fits the pins while there are no rings. */
export function NearbyMap(props: NearbyMapProps): ReactNode {
  // Deferred, so that the list and the map do not share one frame.
  const position = useDeferredValue(useStore(props.area.positionStore));
  return <PositionedMap {...props} position={position} />;
}

const styles = StyleSheet.create({
  map: { flex: 1.2 },
  hidden: { display: "none" },
});
