import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { SEVERITY_TONES } from "@/components/reports/damage/DamageNumber";
import {
  AREA_GEOMETRY,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  MIRRORS_PATH,
  SIDE_WINDOWS_PATH,
  WHEELS_PATH,
} from "@/components/reports/damage/diagramGeometry";
import { FONTS, type ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { DIAGRAM_AREAS, type DiagramArea } from "@/lib/reports/damageAreas";
import type { DamageEntry } from "@/lib/reports/damageForm";

const MARKER_RADIUS = 14;
const MARKER_PITCH = 21;
/** More markers would cover the next area; the list still has every item. */
const MAX_MARKERS_PER_AREA = 3;

function getFillColor(area: DiagramArea, items: DamageEntry[]): ColorName {
  const severities = items
    .filter((item) => item.area === area)
    .map(({ severity }) => severity);
  if (severities.includes("severe")) return "dangerSurface";
  if (severities.includes("moderate")) return "warningSurface";
  return AREA_GEOMETRY[area].isGlass ? "border" : "surface";
}

export function VehicleDrawing({ items }: { items: DamageEntry[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}
    >
      <G
        fill={colors.secondaryText}
        fontFamily={FONTS.bold}
        fontSize={11}
        letterSpacing={0.7}
      >
        <SvgText x={12} y={19}>
          FRONT
        </SvgText>
        <SvgText x={DIAGRAM_WIDTH / 2} y={19} textAnchor="middle">
          RIGHT
        </SvgText>
        <SvgText
          x={DIAGRAM_WIDTH / 2}
          y={DIAGRAM_HEIGHT - 11}
          textAnchor="middle"
        >
          LEFT
        </SvgText>
      </G>
      <Path
        d={WHEELS_PATH}
        stroke={colors.secondaryText}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <G stroke={colors.secondaryText} strokeWidth={1.2} strokeLinejoin="round">
        <Path d={MIRRORS_PATH} fill={colors.surface} />
        {DIAGRAM_AREAS.map((area) => (
          <Path
            key={area}
            d={AREA_GEOMETRY[area].path}
            fill={colors[getFillColor(area, items)]}
          />
        ))}
      </G>
      <Path d={SIDE_WINDOWS_PATH} fill={colors.border} />
      {DIAGRAM_AREAS.map((area) => (
        <AreaMarkers key={area} area={area} items={items} />
      ))}
    </Svg>
  );
}

function AreaMarkers({
  area,
  items,
}: {
  area: DiagramArea;
  items: DamageEntry[];
}): ReactNode {
  const { colors } = useTheme();
  const [centerX, centerY] = AREA_GEOMETRY[area].marker;
  const isStackVertical = centerY === DIAGRAM_HEIGHT / 2;
  const areaItems = items
    .filter((item) => item.area === area)
    .slice(0, MAX_MARKERS_PER_AREA);

  return areaItems.map((item, index) => {
    const offset = (index - (areaItems.length - 1) / 2) * MARKER_PITCH;
    const x = isStackVertical ? centerX : centerX + offset;
    const y = isStackVertical ? centerY + offset : centerY;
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
