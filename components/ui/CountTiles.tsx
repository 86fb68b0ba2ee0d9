import type { ReactNode } from "react";

import { TouchableCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING, type Tone } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { formatNumber } from "@/lib/format/text";

const MIN_COMPACT_COUNT = 1_000;

interface CountTile<Value> {
  value: Value;
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
}

interface CountTilesProps<Value> {
  tiles: CountTile<Value>[];
  /** Makes the tiles a radio group. */
  selectedValue?: Value;
  onSelect(value: Value): void;
}

/** A row of equal counts; two to a line with large text. */
export function CountTiles<Value>({
  tiles,
  selectedValue,
  onSelect,
}: CountTilesProps<Value>): ReactNode {
  const styles = useStyles();
  const { hasLargeText, hasCompactWidth } = useLayout();
  const isRadioGroup = selectedValue !== undefined;
  const hasLongCount = tiles.some(({ count }) => count >= MIN_COMPACT_COUNT);
  return (
    <Row
      gap={SPACING.small}
      align="stretch"
      wrap
      role={isRadioGroup ? "radiogroup" : undefined}
    >
      {tiles.map(({ value, label, count, icon, tone }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? "onPrimary" : undefined;
        return (
          <TouchableCard
            key={label}
            role={isRadioGroup ? "radio" : "button"}
            aria-checked={isRadioGroup ? isSelected : undefined}
            accessibilityLabel={`${formatNumber(count)} ${label}`}
            onPress={() => onSelect(value)}
            style={[
              styles.tile,
              hasLargeText && styles.wideTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon name={icon} size={18} color={color ?? tone} />
            <Text
              variant="heading"
              color={color}
              style={[styles.count, hasLongCount && styles.longCount]}
            >
              {formatNumber(count)}
            </Text>
            <Text
              variant="caption"
              color={color}
              align="center"
              style={hasCompactWidth ? styles.narrowLabel : styles.label}
            >
              {label}
            </Text>
          </TouchableCard>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 9,
  },
  wideTile: { flexBasis: "45%" },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  count: { marginTop: 3 },
  longCount: { fontSize: 19 },
  label: { fontSize: 13, lineHeight: 16 },
  narrowLabel: { fontSize: 12, lineHeight: 16 },
}));
