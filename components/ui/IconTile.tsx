import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { ColorName, Tone } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: "tile" | "circle";
  /** Override the colours of `tone`. */
  color?: ColorName;
  backgroundColor?: ColorName;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = "neutral",
  size = 38,
  shape = "tile",
  color,
  backgroundColor,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: shape === "circle" ? size / 2 : size * 0.3,
        backgroundColor: colors[backgroundColor ?? `${tone}Surface`],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={color ?? (tone === "neutral" ? "text" : tone)}
      />
    </View>
  );
});
