import type { NativeStackNavigationOptions } from "expo-router";

import { useTheme } from "@/context/ThemeContext";

/** Options for every stack. Screens draw their own header with `Screen`. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
  };
}
