import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable control, with an accessibility label and pressed feedback. */
export function Touchable({
  accessibilityLabel,
  role = "button",
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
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
