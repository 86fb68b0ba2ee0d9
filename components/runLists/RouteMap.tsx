import compact from "lodash/compact";
import partition from "lodash/partition";
import { memo, useMemo, type ComponentProps, type ReactNode } from "react";
import { shallow } from "zustand/shallow";

import { OfflineMap } from "@/components/map/OfflineMap";
import type { MapContent, MapPin } from "@/components/map/types";
import { STOP_APPEARANCE } from "@/components/runLists/stopAppearance";
import type { Coordinates } from "@/lib/device/adapters";
import { createWaypoints, type Waypoint } from "@/lib/routing/waypoints";
import { getStopTitle } from "@/lib/runLists/labels";
import {
  isRemaining,
  isVisited,
  type ResolvedStop,
} from "@/lib/runLists/progress";

/** A static map of more stops pins only the next few, or pins would hide the route. */
const MAX_FULLY_PINNED_COUNT = 20;
const UPCOMING_PIN_COUNT = 3;

function createStopPin({ stop, lat, lng, isApproximate }: Waypoint): MapPin {
  return {
    id: stop.assignmentId,
    lat,
    lng,
    isApproximate,
    accessibilityLabel: `Stop ${stop.position}, ${getStopTitle(stop.assignment)}`,
    text: String(stop.position),
    tone: STOP_APPEARANCE[stop.state].pinTone,
    isSelected: stop.state === "next",
  };
}

function createEndPin({ lat, lng }: Coordinates): MapPin {
  return {
    id: "end",
    lat,
    lng,
    accessibilityLabel: "End of the route",
    icon: "flag",
    tone: "neutral",
    isStandalone: true,
  };
}

function createPins(
  waypoints: Waypoint[],
  endPoint: Coordinates | null,
  isStatic = false,
): MapPin[] {
  const [remaining, others] = partition(waypoints, ({ stop }) =>
    isRemaining(stop),
  );
  // A cluster shows its first pin's number, which should be a remaining stop's.
  const pinned =
    isStatic && waypoints.length > MAX_FULLY_PINNED_COUNT
      ? remaining.slice(0, UPCOMING_PIN_COUNT)
      : [...remaining, ...others];
  return [
    ...pinned.map(createStopPin),
    ...(endPoint ? [createEndPin(endPoint)] : []),
  ];
}

function createLines(
  waypoints: Waypoint[],
  origin: Coordinates | null,
  endPoint: Coordinates | null,
): MapContent["lines"] {
  const [remaining, others] = partition(waypoints, ({ stop }) =>
    isRemaining(stop),
  );
  const visited = others.filter(({ stop }) => isVisited(stop));
  return [
    { id: "visited", points: visited, isMuted: true },
    { id: "remaining", points: compact([origin, ...remaining, endPoint]) },
  ];
}

interface RouteMapProps extends Pick<
  ComponentProps<typeof OfflineMap>,
  "isStatic" | "fitPadding" | "onPinsPress" | "onPress" | "style"
> {
  stops: ResolvedStop[];
  origin: Coordinates | null;
  endPoint?: Coordinates | null;
}

/** `stops` is a new array after any assignment changes, and when a drag starts. */
function arePropsEqual(
  { stops: previousStops, ...previous }: RouteMapProps,
  { stops: nextStops, ...next }: RouteMapProps,
): boolean {
  return (
    shallow(previous, next) &&
    previousStops.length === nextStops.length &&
    previousStops.every((stop, index) => shallow(stop, nextStops[index]))
  );
}

export const RouteMap = memo(function RouteMap({
  stops,
  origin,
  endPoint = null,
  ...mapProps
}: RouteMapProps): ReactNode {
  const waypoints = useMemo(() => createWaypoints(stops), [stops]);
  // Independent of `origin`, whose arrival would otherwise render every marker again.
  const content = useMemo(
    () => ({
      fittedPoints: compact([...waypoints, endPoint]),
      pins: createPins(waypoints, endPoint, mapProps.isStatic),
    }),
    [endPoint, mapProps.isStatic, waypoints],
  );
  return (
    <OfflineMap
      {...content}
      {...mapProps}
      lines={createLines(waypoints, origin, endPoint)}
      position={origin}
    />
  );
}, arePropsEqual);
