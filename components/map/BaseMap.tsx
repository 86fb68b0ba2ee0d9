import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, type PathProps } from "react-native-svg";

import { MAP_COLORS, type MapColors } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import type { Viewport } from "@/lib/map/camera";
import { buildLayerPath } from "@/lib/map/paths";
import { loadTiles, type LayerName } from "@/lib/map/tiles";

/** The zoom at which a minor road is one point wide. */
const UNIT_ROAD_ZOOM = 10;
const ROAD_GROWTH_PER_ZOOM = 1.28;

/** From bottom to top. */
function getLayerStyles(
  colors: MapColors,
  zoom: number,
): [LayerName, PathProps][] {
  const roadWidth = ROAD_GROWTH_PER_ZOOM ** (zoom - UNIT_ROAD_ZOOM);
  return [
    ["foreignLand", { fill: colors.foreignLand }],
    ["land", { fill: colors.land }],
    ["urbanAreas", { fill: colors.urbanArea }],
    ["rivers", { stroke: colors.water, strokeWidth: 1.75 }],
    ["lakes", { fill: colors.water }],
    [
      "countyLines",
      { stroke: colors.countyLine, strokeWidth: 0.8, strokeDasharray: "4 4" },
    ],
    ["roads", { stroke: colors.road, strokeWidth: roadWidth }],
    ["highways", { stroke: colors.road, strokeWidth: roadWidth * 1.6 }],
    ["freeways", { stroke: colors.freeway, strokeWidth: roadWidth * 2.8 }],
    ["stateLines", { stroke: colors.stateLine, strokeWidth: 0.9 }],
  ];
}

/** Android draws an Svg into one bitmap of its size, so its size never depends on the zoom. */
export const BaseMap = memo(function BaseMap({
  viewport,
}: {
  viewport: Viewport;
}): ReactNode {
  const colors = MAP_COLORS[useTheme().scheme];
  const tiles = loadTiles(viewport);
  return (
    <Svg
      width={viewport.width}
      height={viewport.height}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.water }]}
    >
      {getLayerStyles(colors, viewport.zoom).map(([layerName, style]) => {
        const path = buildLayerPath(tiles, layerName, viewport);
        return path ? (
          <Path
            key={layerName}
            d={path}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...style}
          />
        ) : null;
      })}
    </Svg>
  );
});
