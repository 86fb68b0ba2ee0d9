import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and labels default to secondary text. */
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor =
    variant === "caption" || variant === "label" ? "secondaryText" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        {
          color: colors[color ?? defaultColor],
          textAlign: align,
          flexShrink: 1,
        },
        style,
      ]}
      {...props}
    />
  );
}
