import type { ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { RefreshControl as GestureRefreshControl } from "react-native-gesture-handler";

import { useTheme } from "@/context/ThemeContext";

function useColorProps(): Partial<RefreshControlProps> {
  const { colors } = useTheme();
  return {
    tintColor: colors.secondaryText,
    colors: [colors.text],
    progressBackgroundColor: colors.surface,
  };
}

/** Passes every prop on, because Android wraps the scroll view in this element. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactNode {
  return <RefreshControl {...useColorProps()} {...props} />;
}

/** For the lists of react-native-gesture-handler, which wait for this control's gesture. */
export function ThemedGestureRefreshControl(
  props: RefreshControlProps,
): ReactNode {
  return <GestureRefreshControl {...useColorProps()} {...props} />;
}
