import type { ReactNode } from "react";
import { View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { FONTS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

const MAX_BAR_HEIGHT = 58;
const MIN_BAR_HEIGHT = 3;
/** The columns share one line, so their labels cannot grow to 200%. */
const MAX_LABEL_FONT_SCALE = 1.25;
const MIN_DENSE_BAR_COUNT = 10;

interface Bar {
  label: string;
  accessibilityLabel: string;
  count: number;
  isHighlighted: boolean;
}

/** "452", "1.3k" or "12k". Hermes has no compact notation on iOS. */
function formatCompactCount(count: number): string {
  return count < 1000
    ? `${count}`
    : `${Number((count / 1000).toPrecision(2))}k`;
}

export function BarChart({ bars }: { bars: Bar[] }): ReactNode {
  const styles = useStyles();
  const unitHeight =
    MAX_BAR_HEIGHT / Math.max(1, ...bars.map(({ count }) => count));
  const isDense = bars.length >= MIN_DENSE_BAR_COUNT;
  const textProps = {
    variant: "badge",
    align: "center",
    maxFontSizeMultiplier: isDense ? 1 : MAX_LABEL_FONT_SCALE,
  } as const;
  return (
    <Row gap={0} align="flex-end" style={styles.columns}>
      {bars.map(({ label, accessibilityLabel, count, isHighlighted }) => (
        <Column
          key={label}
          gap={SPACING.tiny}
          fill
          accessible
          role="img"
          aria-label={accessibilityLabel}
        >
          <Text
            {...textProps}
            color={count > 0 ? "text" : "secondaryText"}
            style={isDense && styles.denseText}
          >
            {formatCompactCount(count)}
          </Text>
          <View
            style={[
              styles.bar,
              isDense && styles.denseBar,
              isHighlighted && styles.highlightedBar,
              { height: Math.max(MIN_BAR_HEIGHT, count * unitHeight) },
            ]}
          />
          <Text
            {...textProps}
            color={isHighlighted ? "text" : "secondaryText"}
            style={[styles.label, isDense && styles.denseText]}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { marginHorizontal: -5 },
  bar: { marginHorizontal: 5, borderRadius: 6, backgroundColor: colors.border },
  denseBar: { marginHorizontal: 3 },
  highlightedBar: { backgroundColor: colors.primary },
  label: { fontFamily: FONTS.semibold },
  denseText: { fontSize: 11 },
}));
