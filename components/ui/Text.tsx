import mapValues from "lodash/mapValues";
import { createContext, useContext, type ReactNode } from "react";
import {
  StyleSheet,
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
import { createStylesHook } from "@/hooks/createStylesHook";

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
  const colorStyles = useColorStyles();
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
        variantStyles[variant],
        colorStyles[color ?? defaultColor],
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

// Constant objects, which React Native skips when it compares a style with the previous one.
const variantStyles = StyleSheet.create(
  mapValues(TYPOGRAPHY, (font) => ({ ...font, flexShrink: 1, minWidth: 0 })),
);
const useColorStyles = createStylesHook((colors) =>
  mapValues(colors, (color) => ({ color })),
);
