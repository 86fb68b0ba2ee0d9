import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, type CircleProps } from "react-native-svg";

import type { MapCircle, MapContent } from "@/components/map/types";
import { useTheme } from "@/context/ThemeContext";
import {
  getPointsPerMile,
  getScreenPoint,
  type Point,
  type Viewport,
} from "@/lib/map/camera";
import { buildPath } from "@/lib/map/paths";

const CIRCLE_STYLES: Record<MapCircle["variant"], CircleProps> = {
  ring: { fillOpacity: 0, strokeOpacity: 0.28, strokeWidth: 1 },
  area: { fillOpacity: 0.04, strokeOpacity: 0.5, strokeWidth: 1.25 },
  selectedArea: { fillOpacity: 0.08, strokeWidth: 2 },
};

export function projectCircle(
  { centre, radiusMiles }: MapCircle,
  viewport: Viewport,
): Point & { radius: number } {
  return {
    ...getScreenPoint(centre, viewport),
    radius: radiusMiles * getPointsPerMile(centre.lat, viewport.zoom),
  };
}

interface MapShapesProps extends Pick<MapContent, "circles" | "lines"> {
  viewport: Viewport;
}

/** Separate from the base map, which a moving circle would otherwise rasterize again. */
export const MapShapes = memo(function MapShapes({
  circles = [],
  lines = [],
  viewport,
}: MapShapesProps): ReactNode {
  const { colors } = useTheme();
  if (circles.length + lines.length === 0) return null;
  return (
    <Svg
      width={viewport.width}
      height={viewport.height}
      style={StyleSheet.absoluteFill}
    >
      {circles.map((circle) => {
        const { x, y, radius } = projectCircle(circle, viewport);
        return (
          <Circle
            key={circle.id}
            cx={x}
            cy={y}
            r={radius}
            fill={colors.text}
            stroke={colors.text}
            {...CIRCLE_STYLES[circle.variant]}
          />
        );
      })}
      {lines.map(({ id, points, isMuted }) => (
        <Path
          key={id}
          d={buildPath(
            points.map((point) => getScreenPoint(point, viewport)),
            viewport,
          )}
          fill="none"
          stroke={colors.info}
          strokeOpacity={isMuted ? 0.25 : 1}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
