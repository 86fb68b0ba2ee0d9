import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { DamageDiagram } from "@/components/reports/damage/DamageDiagram";
import {
  AREA_GEOMETRY,
  HORIZONTAL,
  MIN_TARGET_SIZE,
  VERTICAL,
  type DiagramOrientation,
} from "@/components/reports/damage/diagramGeometry";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import type { AssetType } from "@/lib/api/types";
import {
  AREAS_BY_ASSET_TYPE,
  DIAGRAM_AREAS,
  hasDamageDiagram,
  type DamageEntry,
  type DiagramArea,
} from "@/lib/evidence/damage";
import { DAMAGE_SEVERITY_LABELS } from "@/lib/evidence/reportLabels";

const PROMPT = "Tap the damaged area";
/** The screen's padding and the card's border, on both sides. */
const HORIZONTAL_INSETS = 2 * (SPACING.screen + 1);
/** A narrower screen gets the vertical diagram, which keeps every touch target full size. */
const MIN_HORIZONTAL_CONTENT_WIDTH =
  (HORIZONTAL.width * SIZES.touchTarget) / MIN_TARGET_SIZE + HORIZONTAL_INSETS;

function getTargetStyle(
  area: DiagramArea,
  { width, height, transformRectangle }: DiagramOrientation,
): ViewStyle {
  const [left, top, right, bottom] = transformRectangle(
    AREA_GEOMETRY[area].target,
  );
  return {
    position: "absolute",
    left: `${(100 * left) / width}%`,
    top: `${(100 * top) / height}%`,
    width: `${(100 * (right - left)) / width}%`,
    height: `${(100 * (bottom - top)) / height}%`,
  };
}

/** "Hood" or "Hood, Severe damage" */
function describeArea(area: DiagramArea, items: DamageEntry[]): string {
  const damageTexts = items
    .filter((item) => item.area === area)
    .map(({ severity }) => `${DAMAGE_SEVERITY_LABELS[severity]} damage`);
  return [area, ...damageTexts].join(", ");
}

interface DamageAreaPickerProps {
  assetType: AssetType;
  items: DamageEntry[];
  onSelectArea(area: string): void;
}

/** The diagram for a car or truck, and a list of areas for other assets. */
export function DamageAreaPicker({
  assetType,
  items,
  onSelectArea,
}: DamageAreaPickerProps): ReactNode {
  const styles = useStyles();
  const isVertical = useLayout().contentWidth < MIN_HORIZONTAL_CONTENT_WIDTH;
  const orientation = isVertical ? VERTICAL : HORIZONTAL;

  if (!hasDamageDiagram(assetType)) {
    return (
      <Card title={PROMPT}>
        <ChipGroup
          labels={AREAS_BY_ASSET_TYPE[assetType]}
          selectedLabels={items.map(({ area }) => area)}
          onSelect={onSelectArea}
        />
      </Card>
    );
  }
  return (
    <Card style={[styles.card, isVertical && styles.promptFirst]}>
      <View style={styles.panel}>
        <View style={isVertical ? styles.vertical : styles.horizontal}>
          <DamageDiagram
            assetType={assetType}
            items={items}
            orientation={orientation}
          >
            {/* Native views, because screen readers cannot focus SVG paths. */}
            {DIAGRAM_AREAS.map((area) => (
              <Touchable
                key={area}
                accessibilityLabel={describeArea(area, items)}
                onPress={() => onSelectArea(area)}
                style={getTargetStyle(area, orientation)}
                pressedStyle={styles.pressedTarget}
              />
            ))}
          </DamageDiagram>
        </View>
      </View>
      <Text variant="caption" align="center" style={styles.prompt}>
        {PROMPT}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  promptFirst: { flexDirection: "column-reverse" },
  prompt: { padding: 10 },
  panel: { alignItems: "center", backgroundColor: colors.inset },
  horizontal: { width: "100%" },
  vertical: { width: VERTICAL.width },
  pressedTarget: {
    borderRadius: RADII.cell,
    backgroundColor: colors.text,
    opacity: 0.15,
  },
}));
