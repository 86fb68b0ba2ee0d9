import Slider from "@react-native-community/slider";
import * as Haptics from "expo-haptics";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { Keyboard } from "react-native";

import { Field } from "@/components/form/Field";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { FUEL_STEP_PERCENT } from "@/constants/limits";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import {
  describeFuelLevel,
  FUEL_LEVELS,
  UNREADABLE_LABEL,
} from "@/lib/evidence/reportLabels";

const THUMB_SIZE = 28;
/** The five levels share one line under the slider. */
const MAX_LEVEL_FONT_SCALE = 1.4;

export function FuelField({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "fuel_pct" });
  const hasReading = typeof value === "number";
  const emptyText = value === null ? "No reading" : "Not set";

  function changeLevel(newValue: ReportFormValues["fuel_pct"]): void {
    if (newValue === value) return;
    Keyboard.dismiss();
    void Haptics.selectionAsync();
    onChange(newValue);
  }

  return (
    <Field label="Fuel level" error={fieldState.error?.message} focusRef={ref}>
      <Column gap={0}>
        <Row gap={SPACING.small} justify="space-between" wrap>
          <Text
            variant={hasReading ? "heading" : "body"}
            color={hasReading ? "text" : "secondaryText"}
          >
            {hasReading ? describeFuelLevel(value) : emptyText}
          </Text>
          <Chip
            role="checkbox"
            label={UNREADABLE_LABEL}
            accessibilityLabel={`${UNREADABLE_LABEL} the fuel level`}
            isSelected={value === null}
            onPress={() => changeLevel(value === null ? "" : null)}
          />
        </Row>
        <Slider
          accessibilityLabel="Fuel level"
          minimumValue={0}
          maximumValue={100}
          step={FUEL_STEP_PERCENT}
          value={hasReading ? value : 0}
          tapToSeek
          onValueChange={changeLevel}
          // An unset slider has the value 0, so selecting Empty fires no onValueChange.
          onSlidingComplete={changeLevel}
          thumbSize={THUMB_SIZE}
          thumbTintColor={hasReading ? colors.primary : colors.neutralFill}
          minimumTrackTintColor={hasReading ? colors.primary : colors.border}
          maximumTrackTintColor={colors.neutralFill}
          style={styles.slider}
        />
        <Row
          role="radiogroup"
          aria-label="Fuel level in quarters"
          gap={0}
          justify="space-between"
        >
          {FUEL_LEVELS.map(({ percent, symbol, label }) => (
            <Touchable
              key={percent}
              role="radio"
              aria-checked={percent === value}
              accessibilityLabel={label}
              onPress={() => changeLevel(percent)}
              style={[styles.level, percent === value && styles.selectedLevel]}
            >
              <Text
                variant="title"
                maxFontSizeMultiplier={MAX_LEVEL_FONT_SCALE}
                color={percent === value ? "text" : "secondaryText"}
              >
                {symbol}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: {
    height: SIZES.touchTarget,
    marginHorizontal: (SIZES.touchTarget - THUMB_SIZE) / 2,
  },
  level: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  selectedLevel: { backgroundColor: colors.inset },
}));
