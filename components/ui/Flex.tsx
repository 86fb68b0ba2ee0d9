import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING } from "@/constants/theme";

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Grows to fill the remaining space. */
  fill?: boolean;
}

function renderFlexView(
  { gap = SPACING.gap, align, justify, fill, style, ...props }: FlexProps,
  directionStyle?: ViewStyle,
): ReactNode {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && styles.fill,
        directionStyle,
        style,
      ]}
      {...props}
    />
  );
}

export function Column(props: FlexProps): ReactNode {
  return renderFlexView(props);
}

export function Row({
  align = "center",
  wrap,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  return renderFlexView(
    { align, ...props },
    wrap ? styles.wrappingRow : styles.row,
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap" },
});
