import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING, type ColorName } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";

const CONTENT_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  /** A secondary button on a tinted or solid banner. */
  surface: "text",
  destructive: "onAlert",
  destructiveSecondary: "danger",
  dashed: "text",
  plain: "text",
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  size?: "regular" | "small";
  isLoading?: boolean;
  disabled?: boolean;
  /** Takes the free width of its row. */
  fill?: boolean;
  /** Defaults to `label`; set it where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  size = "regular",
  isLoading = false,
  disabled = false,
  fill = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const variantStyles = useVariantStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variantStyles[variant],
        fill && styles.fill,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === "small" ? "captionStrong" : "button"}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    maxWidth: "100%",
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
  },
  regular: { minHeight: SIZES.control, paddingHorizontal: SPACING.screen },
  small: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.card },
  fill: { flexGrow: 1 },
});

const useVariantStyles = createStylesHook((colors) => ({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset },
  surface: { backgroundColor: colors.surface },
  destructive: { backgroundColor: colors.alert },
  destructiveSecondary: { backgroundColor: colors.dangerSurface },
  dashed: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.secondaryText,
  },
  plain: {},
}));
