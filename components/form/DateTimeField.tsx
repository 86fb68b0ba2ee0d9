import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import {
  Field,
  useBoundField,
  type BoundFieldProps,
} from "@/components/form/Field";
import { PickerButton } from "@/components/form/PickerButton";
import { useAdapters } from "@/context/AdaptersContext";
import type { DateTimePickerProps } from "@/lib/device/adapters";
import { formatDateTime, formatDay } from "@/lib/format/dates";
import { fromDisplayDate, toDisplayDate } from "@/lib/format/displayTimeZone";

type DateTimeFieldProps<Values extends FieldValues, Output> = BoundFieldProps<
  Values,
  Output
> &
  Pick<DateTimePickerProps, "mode" | "maximumDate"> & { nullText?: string };

/**
 * Its value is "2027-01-08" in `date` mode and an ISO timestamp in `datetime` mode.
 * Null shows `nullText`: by default "Now", for a form that takes the time when it is saved.
 */
export function DateTimeField<Values extends FieldValues, Output>({
  mode,
  maximumDate,
  nullText = "Now",
  ...props
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { value, onChange, hasError, fieldProps } = useBoundField(props);
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const date = value === null ? null : parseISO(value);
  const isDateOnly = mode === "date";
  const formatDate = isDateOnly ? formatDay : formatDateTime;

  /** Pickers work in the device's time zone. */
  function toPickerDate(fieldDate: Date): Date {
    return isDateOnly ? fieldDate : toDisplayDate(fieldDate);
  }

  function confirmDate(newDate: Date): void {
    setPickerDate(null);
    onChange(
      isDateOnly
        ? formatISO(newDate, { representation: "date" })
        : fromDisplayDate(newDate).toISOString(),
    );
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={props.label}
        icon={isDateOnly ? "calendar" : "time"}
        valueText={date ? formatDate(date) : nullText}
        hasError={hasError}
        onPress={() => setPickerDate(date ?? new Date())}
      />
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={toPickerDate(pickerDate)}
          maximumDate={maximumDate && toPickerDate(maximumDate)}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </Field>
  );
}
