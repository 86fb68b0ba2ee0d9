import * as Haptics from "expo-haptics";
import { useContext, type ReactNode } from "react";

import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IsOnSurfaceContext } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { Option } from "@/lib/forms/options";

/** Just under an equal share, which leaves room for the gaps in a card on a 320-point screen. */
const MIN_WIDTH_BY_COLUMN_COUNT = {
  1: "100%",
  2: "48.2%",
  3: "31.1%",
  4: "22.5%",
} as const;

export type ChoiceOption<Value> = Option<Value> & { icon?: IconName };

export interface ChoiceGroupProps<Value> {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  columnCount?: keyof typeof MIN_WIDTH_BY_COLUMN_COUNT;
}

/** A radio group that shows all of its options. */
export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = 2,
}: ChoiceGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const isOnSurface = useContext(IsOnSurfaceContext);

  function selectOption(optionValue: Value): void {
    void Haptics.selectionAsync();
    onChange(optionValue);
  }

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={SPACING.small}
      align="stretch"
      wrap
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "text";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => selectOption(option.value)}
            style={[
              styles.option,
              { minWidth: MIN_WIDTH_BY_COLUMN_COUNT[columnCount] },
              isOnSurface && styles.inset,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="bodyStrong" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: "row",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    minHeight: SIZES.control,
    maxWidth: "100%",
    padding: SPACING.small,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.inset },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
