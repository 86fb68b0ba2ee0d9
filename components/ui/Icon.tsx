import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Hidden from screen readers: the adjacent text or control provides the label.
 * It draws the glyph itself: `RootNavigator` has loaded the font, and `Ionicons` would add
 * two class components to every icon.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = "text",
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: {
    fontFamily: Ionicons.getFontFamily(),
    fontWeight: "normal",
    fontStyle: "normal",
  },
});
