import { memo, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Polyline, Text as SvgText } from "react-native-svg";
import { shallow } from "zustand/shallow";

import { STOP_APPEARANCE } from "@/components/runLists/stopAppearance";
import { FONTS, RADII } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import type { Coordinates } from "@/lib/device/adapters";
import { formatCount } from "@/lib/format/text";
import {
  getSketchHeight,
  layOutSketch,
  type Point,
  type SketchLayout,
  type StopMarker,
} from "@/lib/routing/sketchLayout";
import { createWaypoints } from "@/lib/routing/waypoints";
import {
  isRemaining,
  isVisited,
  type ResolvedStop,
} from "@/lib/runLists/progress";

/** Half the cap height of Outfit, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(" ");
}

function Marker({
  x,
  y,
  radius,
  isNumbered,
  waypoint: { stop, isApproximate },
}: StopMarker): ReactNode {
  const { colors } = useTheme();
  const isPending = stop.state === "pending";
  const stateColor = colors[STOP_APPEARANCE[stop.state].markerColor];
  if (!isNumbered) {
    const color = isPending ? colors.secondaryText : stateColor;
    return (
      <Circle
        cx={x}
        cy={y}
        r={radius - 0.5}
        fill={isApproximate ? colors.inset : color}
        stroke={color}
        strokeWidth={1.25}
      />
    );
  }
  const fontSize = stop.position < 100 ? 12 : 9.5;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={stateColor}
        stroke={isApproximate ? colors.neutralFill : "none"}
        strokeWidth={1.25}
        strokeDasharray="3 2.75"
      />
      <SvgText
        x={x}
        y={y + fontSize * BASELINE_OFFSET}
        fill={isPending ? colors.text : colors.onPrimary}
        fontFamily={FONTS.bold}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {stop.position}
      </SvgText>
    </G>
  );
}

function Drawing({ stopMarkers, originMarker }: SketchLayout): ReactNode {
  const { colors } = useTheme();
  const visitedPath = stopMarkers.filter(({ waypoint }) =>
    isVisited(waypoint.stop),
  );
  const remainingMarkers = stopMarkers.filter(({ waypoint }) =>
    isRemaining(waypoint.stop),
  );
  const remainingPath = originMarker
    ? [originMarker, ...remainingMarkers]
    : remainingMarkers;
  // Dashes would be mistaken for the dots of a long list.
  const isDashed = stopMarkers.every(({ isNumbered }) => isNumbered);
  return (
    <>
      {visitedPath.length > 1 && (
        <Polyline
          points={formatPoints(visitedPath)}
          fill="none"
          stroke={colors.neutralFill}
          strokeOpacity={0.4}
          strokeWidth={1.5}
        />
      )}
      {remainingPath.length > 1 && (
        <Polyline
          points={formatPoints(remainingPath)}
          fill="none"
          stroke={isDashed ? colors.secondaryText : colors.neutralFill}
          strokeWidth={isDashed ? 1.75 : 1.25}
          strokeDasharray={isDashed ? "3 4" : undefined}
          strokeLinejoin="round"
        />
      )}
      {stopMarkers.map((marker) => (
        <Marker key={marker.waypoint.stop.assignmentId} {...marker} />
      ))}
      {originMarker && (
        <G fill={colors.infoFill}>
          <Circle
            cx={originMarker.x}
            cy={originMarker.y}
            r={originMarker.radius}
            opacity={0.25}
          />
          <Circle
            cx={originMarker.x}
            cy={originMarker.y}
            r={originMarker.radius / 2}
          />
        </G>
      )}
    </>
  );
}

interface RouteSketchProps {
  stops: ResolvedStop[];
  origin: Coordinates | null;
}

/** `stops` is a new array after any assignment changes, and when a drag starts. */
function areSketchesEqual(
  previous: RouteSketchProps,
  next: RouteSketchProps,
): boolean {
  return (
    previous.origin === next.origin &&
    previous.stops.length === next.stops.length &&
    previous.stops.every((stop, index) => shallow(stop, next.stops[index]))
  );
}

export const RouteSketch = memo(function RouteSketch({
  stops,
  origin,
}: RouteSketchProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const waypoints = useMemo(() => createWaypoints(stops), [stops]);
  const height = getSketchHeight(waypoints.length);
  const layout = useMemo(
    () =>
      width > 0 && waypoints.length > 0
        ? layOutSketch(waypoints, origin, { width, height })
        : null,
    [height, origin, waypoints, width],
  );
  if (waypoints.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Route sketch of ${formatCount(waypoints.length, "stop")}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{
        height,
        borderRadius: RADII.cell,
        backgroundColor: colors.inset,
      }}
    >
      {layout && (
        <Svg width={width} height={height}>
          <Drawing {...layout} />
        </Svg>
      )}
    </View>
  );
}, areSketchesEqual);
