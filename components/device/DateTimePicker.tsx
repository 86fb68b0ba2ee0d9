import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { min } from "date-fns/min";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { DateTimePickerSheet } from "@/components/device/DateTimePickerSheet";
import { useTheme } from "@/context/ThemeContext";
import type { DateTimePickerProps } from "@/lib/device/adapters";

function IosDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <DateTimePickerSheet
      title={title}
      onConfirm={() => onConfirm(selectedValue)}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedValue}
        maximumDate={maximumDate}
        themeVariant={scheme}
        accentColor={colors.infoFill}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </DateTimePickerSheet>
  );
}

interface AndroidDialog {
  mode: "date" | "time";
  value: Date;
}

/** Android has no combined picker, so `datetime` opens a date and then a time dialog. */
function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [dialog, setDialog] = useState<AndroidDialog>({ mode: "date", value });

  const handleCancel = useEffectEvent(() => onCancel());
  const handleSelection = useEffectEvent((date: Date) => {
    if (mode === "datetime" && dialog.mode === "date") {
      setDialog({ mode: "time", value: date });
    } else {
      // The time dialog ignores `maximumDate`.
      onConfirm(min([date, maximumDate ?? date]));
    }
  });
  // Not an effect dependency: opening a dialog again would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...dialog,
      maximumDate,
      onValueChange: (_event, date) => handleSelection(date),
      onDismiss: () => handleCancel(),
      onError: (error) => {
        console.error(`cannot open the ${dialog.mode} dialog`, error);
        handleCancel();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(dialog.mode);
  }, [dialog.mode]);

  return null;
}

export const DateTimePicker =
  Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
