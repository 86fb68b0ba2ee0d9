import type { ReactNode } from "react";
import {
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule names.
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { acceptPress } from "@/components/ui/doubleTapFilter";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  accessibilityLabel: string;
  /**
   * Accepts quick taps in a row, on this control or among others that set it.
   * Defaults to true for a checkbox.
   */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every pressable control. It ignores the second half of a double tap. */
export function Touchable({
  accessibilityLabel,
  role = "button",
  isRepeatable = role === "checkbox",
  disabled,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={(event) => {
        if (acceptPress(event, isRepeatable)) onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
