import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the adjacent text or control provides the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = "text",
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
