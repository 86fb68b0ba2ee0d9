import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useRef, type ReactNode } from "react";

import { DateTimePickerSheet } from "@/components/device/DateTimePickerSheet";
import { FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import type { DateTimePickerProps } from "@/lib/device/adapters";

const INPUT_FORMATS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, pattern } = INPUT_FORMATS[mode];

  function confirmValue(): void {
    const input = inputRef.current;
    if (input?.reportValidity()) onConfirm(parseISO(input.value));
  }

  return (
    <DateTimePickerSheet
      title={title}
      onConfirm={confirmValue}
      onCancel={onCancel}
    >
      <input
        ref={inputRef}
        aria-label="Selected date"
        type={type}
        required
        defaultValue={format(value, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={{
          height: SIZES.control,
          paddingInline: SPACING.card,
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.control,
          backgroundColor: colors.inset,
          color: colors.text,
          fontFamily: FONTS.regular,
          fontSize: TYPOGRAPHY.body.fontSize,
        }}
      />
    </DateTimePickerSheet>
  );
}
