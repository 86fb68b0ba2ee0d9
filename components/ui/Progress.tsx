import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/ui/Flex";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";

/** Above this count, gaps would be wider than the segments. */
const MAX_SEPARATED_SEGMENT_COUNT = 30;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = "primary",
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

/** One segment per step or stop. Decorative: state the progress in text beside it. */
export function SegmentedProgress({
  segmentColors,
}: {
  segmentColors: ColorName[];
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row
      gap={segmentColors.length > MAX_SEPARATED_SEGMENT_COUNT ? 0 : 4}
      aria-hidden
    >
      {segmentColors.map((color, index) => (
        <View
          key={index}
          style={[styles.bar, { flex: 1, backgroundColor: colors[color] }]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: 6, borderRadius: 3 },
  track: { alignSelf: "stretch", backgroundColor: colors.border },
}));
