import type { ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/context/ThemeContext";

/** Passes every prop on, because Android wraps the scroll view in this element. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.secondaryText}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
