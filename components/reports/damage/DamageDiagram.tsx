import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";

import { AreaMarkers } from "@/components/reports/damage/AreaMarkers";
import {
  HORIZONTAL,
  LABEL_POSITIONS,
  type DiagramOrientation,
} from "@/components/reports/damage/diagramGeometry";
import {
  GLASS_AREAS,
  MIRRORS_PATH,
  VEHICLE_SHAPES,
  WHEELS_PATH,
} from "@/components/reports/damage/vehicleShapes";
import { FONTS, RADII, type ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import {
  DIAGRAM_AREAS,
  type DamageEntry,
  type DiagramArea,
  type DiagramAssetType,
} from "@/lib/evidence/damage";

function getFillColor(area: DiagramArea, items: DamageEntry[]): ColorName {
  const severities = items
    .filter((item) => item.area === area)
    .map(({ severity }) => severity);
  if (severities.includes("severe")) return "dangerSurface";
  if (severities.includes("moderate")) return "warningSurface";
  return GLASS_AREAS.includes(area) ? "border" : "surface";
}

interface DamageDiagramProps extends PropsWithChildren {
  assetType: DiagramAssetType;
  items: DamageEntry[];
  orientation?: DiagramOrientation;
}

/** A top view of the vehicle with numbered damage markers. `children` overlay the drawing. */
export function DamageDiagram({
  assetType,
  items,
  orientation = HORIZONTAL,
  children,
}: DamageDiagramProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, svgTransform, transformPoint } = orientation;
  const { areaPaths, trimPath } = VEHICLE_SHAPES[assetType];
  return (
    <View style={[styles.diagram, { aspectRatio: width / height }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G
            transform={svgTransform}
            stroke={colors.secondaryText}
            strokeWidth={1.2}
            strokeLinejoin="round"
          >
            <Path d={WHEELS_PATH} strokeWidth={10} strokeLinecap="round" />
            <Path d={MIRRORS_PATH} fill={colors.surface} />
            {DIAGRAM_AREAS.map((area) => (
              <Path
                key={area}
                d={areaPaths[area]}
                fill={colors[getFillColor(area, items)]}
              />
            ))}
            <Path d={trimPath} fill={colors.border} stroke="none" />
          </G>
          {Object.entries(LABEL_POSITIONS).map(([label, position]) => {
            const [x, y] = transformPoint(position);
            return (
              <SvgText
                key={label}
                x={x}
                y={y + 4}
                textAnchor="middle"
                fill={colors.secondaryText}
                fontFamily={FONTS.bold}
                fontSize={11}
                letterSpacing={0.7}
              >
                {label}
              </SvgText>
            );
          })}
          {DIAGRAM_AREAS.map((area) => (
            <AreaMarkers
              key={area}
              area={area}
              items={items}
              orientation={orientation}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  diagram: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 1.25 * HORIZONTAL.width,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
}));
