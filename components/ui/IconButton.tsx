import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { SIZES, type ColorName } from "@/constants/theme";

interface IconButtonProps extends Pick<TouchableProps, "isRepeatable"> {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: "plain" | "secondary" | "primary";
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = "plain",
  color,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable style={styles.target} onPress={() => onPress()} {...props}>
      {variant === "plain" && <Icon name={icon} size={22} color={color} />}
      {variant === "secondary" && (
        <IconTile icon={icon} size={40} color={color} />
      )}
      {variant === "primary" && (
        <IconTile
          icon={icon}
          size={SIZES.touchTarget}
          color="onPrimary"
          backgroundColor="primary"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
