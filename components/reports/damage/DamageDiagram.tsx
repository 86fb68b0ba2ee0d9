import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";

import {
  AREA_GEOMETRY,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
} from "@/components/reports/damage/diagramGeometry";
import { VehicleDrawing } from "@/components/reports/damage/VehicleDrawing";
import { RADII } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { DIAGRAM_AREAS, type DiagramArea } from "@/lib/reports/damageAreas";
import type { DamageEntry } from "@/lib/reports/damageForm";
import { DAMAGE_SEVERITY_LABELS } from "@/lib/reports/labels";

interface DamageDiagramProps {
  items: DamageEntry[];
  /** Undefined in a read-only diagram. */
  onSelectArea?(area: DiagramArea): void;
}

function getTargetStyle(area: DiagramArea): ViewStyle {
  const [left, top, right, bottom] = AREA_GEOMETRY[area].target;
  return {
    position: "absolute",
    left: `${(100 * left) / DIAGRAM_WIDTH}%`,
    top: `${(100 * top) / DIAGRAM_HEIGHT}%`,
    width: `${(100 * (right - left)) / DIAGRAM_WIDTH}%`,
    height: `${(100 * (bottom - top)) / DIAGRAM_HEIGHT}%`,
  };
}

/** "Hood" or "Hood, Severe damage" */
function describeArea(area: DiagramArea, items: DamageEntry[]): string {
  const damageTexts = items
    .filter((item) => item.area === area)
    .map(({ severity }) => `${DAMAGE_SEVERITY_LABELS[severity]} damage`);
  return [area, ...damageTexts].join(", ");
}

/** The touch targets are native views above the drawing, so that screen readers reach them. */
export function DamageDiagram({
  items,
  onSelectArea,
}: DamageDiagramProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.diagram}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <VehicleDrawing items={items} />
      </View>
      {onSelectArea &&
        DIAGRAM_AREAS.map((area) => (
          <Pressable
            key={area}
            role="button"
            aria-label={describeArea(area, items)}
            onPress={() => onSelectArea(area)}
            style={({ pressed }) => [
              getTargetStyle(area),
              pressed && styles.pressedTarget,
            ]}
          />
        ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  diagram: {
    width: "100%",
    aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  pressedTarget: {
    borderRadius: RADII.cell,
    backgroundColor: colors.text,
    opacity: 0.15,
  },
}));
