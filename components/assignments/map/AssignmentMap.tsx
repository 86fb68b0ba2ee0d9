import { Stack, useIsFocused, useRouter } from "expo-router";
import compact from "lodash/compact";
import countBy from "lodash/countBy";
import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AreaBar } from "@/components/assignments/map/AreaBar";
import {
  createAgentPin,
  createCircles,
  getAssignmentPin,
} from "@/components/assignments/map/mapContent";
import { ShiftsSheet } from "@/components/assignments/map/ShiftsSheet";
import {
  MAP_SCREEN_OPTIONS,
  OfflineMap,
  type MapHandle,
} from "@/components/map/OfflineMap";
import type { MapPin } from "@/components/map/types";
import { Chip } from "@/components/ui/Chip";
import { ZonesSheet } from "@/components/zones/ZonesSheet";
import { SPACING } from "@/constants/theme";
import { useAgentShifts } from "@/hooks/shifts/useAgentShifts";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useZones } from "@/hooks/zones/useZones";
import type { Assignment } from "@/lib/api/types";
import type { AreaFilter, Circle } from "@/lib/assignments/filters";
import type { Coordinates } from "@/lib/device/adapters";
import { formatNumber } from "@/lib/format/text";
import { getDistanceMiles } from "@/lib/location/distance";
import { getCircleCorners, type MapRegion } from "@/lib/map/camera";
import {
  getEnclosingCircle,
  removeOutliers,
  roundUpRadius,
} from "@/lib/zones/circles";
import { filterByArea, findZone, isOutstanding } from "@/lib/zones/matching";

/** A new circle's radius, as a fraction of the map's diagonal. */
const INITIAL_RADIUS_FRACTION = 0.07;
const AGENT_RADIUS_MILES = 5;
const FIT_PADDING = 32;

interface AssignmentMapProps {
  /** The matches of the search and of every filter but the area. */
  matches: Assignment[];
  selectedIds: ReadonlySet<string> | null;
  area: AreaFilter | null;
  onChangeArea(area: AreaFilter | null): void;
}

/** The manager's map: assignments, zones and the agents on shift. A tap selects an area. */
export const AssignmentMap = memo(function AssignmentMap({
  matches,
  selectedIds: currentSelectedIds,
  area,
  onChangeArea,
}: AssignmentMapProps): ReactNode {
  const router = useRouter();
  const users = useOfflineState((state) => state.users);
  const shiftsByAgentId = useAgentShifts();
  const { zones } = useZones({ isPolled: useIsFocused() });
  const mapRef = useRef<MapHandle>(null);
  const initialRadiusRef = useRef(AGENT_RADIUS_MILES);
  const [sheetName, setSheetName] = useState<"zones" | "shifts" | null>(null);

  // A checkbox responds before the pins are clustered again.
  const selectedIds = useDeferredValue(currentSelectedIds);
  const assignments = useMemo(() => matches.filter(isOutstanding), [matches]);
  const shifts = useMemo(
    () => [...(shiftsByAgentId?.values() ?? [])],
    [shiftsByAgentId],
  );
  const assignmentPins = useMemo(
    () => compact(assignments.map(getAssignmentPin)),
    [assignments],
  );
  const areaAssignments = useMemo(
    () => filterByArea(assignments, area, zones),
    [area, assignments, zones],
  );
  const pins = useMemo(() => {
    const highlightedIds = new Set(
      areaAssignments
        .filter(({ id, status }) =>
          selectedIds ? selectedIds.has(id) : area && status === "Open",
        )
        .map(({ id }) => id),
    );
    return [
      ...assignmentPins.map((pin) =>
        highlightedIds.has(pin.id) ? { ...pin, isSelected: true } : pin,
      ),
      ...compact(shifts.map((shift) => createAgentPin(shift, users))),
    ];
  }, [area, areaAssignments, assignmentPins, selectedIds, shifts, users]);
  const fittedPoints = useMemo(
    () => removeOutliers(assignmentPins),
    [assignmentPins],
  );
  const countsByZoneId = useMemo(
    () => countBy(assignments, (assignment) => findZone(zones, assignment)?.id),
    [assignments, zones],
  );
  const circles = useMemo(
    () => createCircles(zones, countsByZoneId, area),
    [area, countsByZoneId, zones],
  );
  // The view stays put while an area is selected, and when nothing is left to fit.
  const [lastFittedPoints, setLastFittedPoints] = useState(fittedPoints);
  if (!area && fittedPoints.length > 0 && fittedPoints !== lastFittedPoints)
    setLastFittedPoints(fittedPoints);
  const unlocatedCount = assignments.length - assignmentPins.length;

  const moveCircle = useCallback(
    ({ lat, lng }: Coordinates) => {
      const current = area?.kind === "circle" ? area : null;
      const radius_miles =
        current?.circle.radius_miles || initialRadiusRef.current;
      onChangeArea({
        ...current,
        kind: "circle",
        circle: { lat, lng, radius_miles },
      });
    },
    [area, onChangeArea],
  );

  const handlePinsPress = useCallback(
    (pressedPins: MapPin[]) => {
      const agentPin = pressedPins.find(({ isStandalone }) => isStandalone);
      const circle = getEnclosingCircle(pressedPins);
      if (area?.kind === "circle" && area.zoneId) moveCircle(circle);
      else if (agentPin) router.navigate(`/agents/${agentPin.id}`);
      else onChangeArea({ kind: "circle", circle });
    },
    [area, moveCircle, onChangeArea, router],
  );

  function updateInitialRadius({ northWest, southEast }: MapRegion): void {
    initialRadiusRef.current = roundUpRadius(
      getDistanceMiles(northWest, southEast) * INITIAL_RADIUS_FRACTION,
    );
  }

  function showArea(newArea: AreaFilter, circle: Circle): void {
    setSheetName(null);
    onChangeArea(newArea);
    mapRef.current?.showPoints(getCircleCorners(circle, circle.radius_miles));
  }

  function showAgentArea({ lat, lng }: Coordinates): void {
    const circle = { lat, lng, radius_miles: AGENT_RADIUS_MILES };
    showArea({ kind: "circle", circle }, circle);
  }

  return (
    <>
      <Stack.Screen options={MAP_SCREEN_OPTIONS} />
      <OfflineMap
        ref={mapRef}
        pins={pins}
        circles={circles}
        fittedPoints={lastFittedPoints.length > 0 ? lastFittedPoints : pins}
        fitPadding={FIT_PADDING}
        onPress={moveCircle}
        onPinsPress={handlePinsPress}
        onClusterPress={handlePinsPress}
        onRegionChange={updateInitialRadius}
        style={styles.map}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="button"
          label="Zones"
          onPress={() => setSheetName("zones")}
        />
        {shifts.length > 0 && (
          <Chip
            role="button"
            label={`${shifts.length} on shift`}
            onPress={() => setSheetName("shifts")}
          />
        )}
        {unlocatedCount > 0 && (
          <Chip
            role="button"
            label={`${formatNumber(unlocatedCount)} not on the map`}
            isSelected={area?.kind === "unlocated"}
            onPress={() => onChangeArea({ kind: "unlocated" })}
          />
        )}
      </ScrollView>
      <AreaBar
        area={area}
        zones={zones}
        assignments={areaAssignments}
        onChangeArea={onChangeArea}
      />
      {sheetName === "zones" && (
        <ZonesSheet
          countsByZoneId={countsByZoneId}
          onSelect={(zone) => showArea({ kind: "zone", zoneId: zone.id }, zone)}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === "shifts" && (
        <ShiftsSheet
          shifts={shifts}
          onSelectPosition={showAgentArea}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1 },
  chipBar: { position: "absolute", top: 0, left: 0, maxWidth: "100%" },
  chips: { gap: 6, paddingHorizontal: SPACING.small },
});
