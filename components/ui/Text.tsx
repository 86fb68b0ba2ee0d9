import { createContext, useContext, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

/** A bar that cannot grow, such as the header, provides a lower limit. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface TextProps extends Omit<NativeTextProps, "onPress"> {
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
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize,
  );
  const defaultColor =
    variant === "caption" || variant === "label" ? "secondaryText" : "text";
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TYPOGRAPHY[variant],
        {
          color: colors[color ?? defaultColor],
          textAlign: align,
          flexShrink: 1,
          minWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
