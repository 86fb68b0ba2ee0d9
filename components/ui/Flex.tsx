import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { SPACING } from "@/constants/theme";

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Grows to fill the remaining space. */
  fill?: boolean;
}

export function Column({
  gap = SPACING.gap,
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps): ReactNode {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = "center",
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[
        { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" },
        style,
      ]}
      {...props}
    />
  );
}
