import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { InputFrame, type InputFrameProps } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";

interface PickerButtonProps extends Pick<InputFrameProps, "icon" | "hasError"> {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** A button styled as an input, which shows a value and opens its picker. */
export function PickerButton({
  label,
  valueText,
  placeholder = "Choose",
  onPress,
  ...frameProps
}: PickerButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={`${label}: ${valueText ?? placeholder}`}
      onPress={() => onPress()}
    >
      <InputFrame {...frameProps}>
        <Text color={valueText ? "text" : "secondaryText"} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} color="secondaryText" />
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.gap },
});
