import { useState, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { Field } from "@/components/form/Field";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { TextInput } from "@/components/ui/TextInput";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import {
  parseOdometer,
  type ReportFormValues,
} from "@/lib/evidence/reportForm";
import { ODOMETER_UNITS, UNREADABLE_LABEL } from "@/lib/evidence/reportLabels";
import { formatNumber } from "@/lib/format/text";

export function OdometerField({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "odometer" });
  const { hasLargeText } = useLayout();
  const [previousText, setPreviousText] = useState("");
  const unit = useWatch({ control, name: "odometer_unit" });
  const { label: unitLabel, meterLabel } = ODOMETER_UNITS[unit];

  function toggleUnreadable(): void {
    Keyboard.dismiss();
    setPreviousText(value ?? "");
    onChange(value === null ? previousText : null);
  }

  /** Digit grouping makes an extra digit easy to see. */
  function formatReading(): void {
    const odometer = parseOdometer(value ?? "");
    const text = odometer === null ? value : formatNumber(odometer);
    if (text !== value) onChange(text);
  }

  if (unit === "none") return null;
  return (
    <Field label={meterLabel} error={fieldState.error?.message}>
      <Row gap={SPACING.small} wrap>
        <View style={[styles.input, hasLargeText && styles.fullLine]}>
          <TextInput
            ref={ref}
            accessibilityLabel={meterLabel}
            icon="speedometer"
            placeholder={unitLabel}
            keyboardType="number-pad"
            value={value ?? ""}
            hasError={fieldState.invalid}
            onChangeText={onChange}
            onBlur={formatReading}
          />
        </View>
        <Chip
          role="checkbox"
          label={UNREADABLE_LABEL}
          accessibilityLabel={`${UNREADABLE_LABEL} the ${meterLabel.toLowerCase()}`}
          isSelected={value === null}
          onPress={toggleUnreadable}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flexBasis: 140, flexGrow: 1 },
  fullLine: { flexBasis: "100%" },
});
