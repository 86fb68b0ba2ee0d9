import { StyleSheet } from "react-native";

import { COLORS, type Colors } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

/** Builds a style sheet once per colour scheme, and returns the hook that picks one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
