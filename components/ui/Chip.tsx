import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "radio",
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.tiny,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
