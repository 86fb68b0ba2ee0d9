import { DefaultTheme, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useTheme, useThemeSetting } from "@/context/ThemeContext";

/**
 * Applies the theme to what the app does not draw: the status bar, system dialogs,
 * and the window and navigator backgrounds that show during a rotation or transition.
 */
export function SystemTheme({ children }: PropsWithChildren): ReactNode {
  const { setColorScheme } = useAdapters();
  const { preference } = useThemeSetting();
  const { scheme, colors } = useTheme();

  useEffect(() => {
    setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference, setColorScheme]);
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.border,
    },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
