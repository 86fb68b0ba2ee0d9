import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";

const SHUTTER_SIZE = 78;

interface CameraControlProps
  extends
    PropsWithChildren,
    Pick<TouchableProps, "role" | "aria-checked" | "disabled">,
    Partial<Pick<TouchableProps, "accessibilityLabel">> {
  label: string;
  /** Shown unless there are children. */
  icon: IconName;
  isHighlighted?: boolean;
  onPress(): void;
}

/** A labelled round button beside the shutter. */
export function CameraControl({
  label,
  icon,
  isHighlighted,
  onPress,
  children,
  ...props
}: CameraControlProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.control}
      {...props}
    >
      {children ?? (
        <IconTile
          icon={icon}
          shape="circle"
          size={SIZES.touchTarget}
          color={isHighlighted ? "onPrimary" : "text"}
          backgroundColor={isHighlighted ? "primary" : "inset"}
        />
      )}
      <Text variant="badge" color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

export function ShutterButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel="Take photo"
      isRepeatable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.shutterRing}
    >
      <View style={styles.shutter} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: { alignItems: "center", gap: SPACING.tiny },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.tiny,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutter: {
    flex: 1,
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
