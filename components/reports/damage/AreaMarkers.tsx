import type { ReactNode } from "react";
import { Circle, G, Text as SvgText } from "react-native-svg";

import { SEVERITY_TONES } from "@/components/reports/damage/DamageNumber";
import {
  AREA_GEOMETRY,
  HORIZONTAL,
  type DiagramOrientation,
} from "@/components/reports/damage/diagramGeometry";
import { FONTS } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import type { DamageEntry, DiagramArea } from "@/lib/evidence/damage";

const MARKER_RADIUS = 14;
const MARKER_PITCH = 21;
/** More markers would cover the next area; the list still has every item. */
const MAX_MARKERS_PER_AREA = 3;

interface AreaMarkersProps {
  area: DiagramArea;
  /** All of the report's items, whose order gives the numbers. */
  items: DamageEntry[];
  orientation: DiagramOrientation;
}

export function AreaMarkers({
  area,
  items,
  orientation,
}: AreaMarkersProps): ReactNode {
  const { colors } = useTheme();
  const [centerX, centerY] = AREA_GEOMETRY[area].marker;
  const isOnCenterLine = centerY === HORIZONTAL.height / 2;
  const areaItems = items
    .filter((item) => item.area === area)
    .slice(0, MAX_MARKERS_PER_AREA);

  return areaItems.map((item, index) => {
    const offset = (index - (areaItems.length - 1) / 2) * MARKER_PITCH;
    const [x, y] = orientation.transformPoint(
      isOnCenterLine
        ? [centerX, centerY + offset]
        : [centerX + offset, centerY],
    );
    return (
      <G key={item.id}>
        <Circle
          cx={x}
          cy={y}
          r={MARKER_RADIUS}
          fill={colors[SEVERITY_TONES[item.severity]]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
        <SvgText
          x={x}
          y={y + 5}
          textAnchor="middle"
          fill={colors.onPrimary}
          fontFamily={FONTS.bold}
          fontSize={14}
        >
          {items.indexOf(item) + 1}
        </SvgText>
      </G>
    );
  });
}
