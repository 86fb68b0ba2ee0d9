import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";

import type { DateTimePickerProps } from "@/lib/device/adapters";

const TEST_ID = "date-time-picker";

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID={TEST_ID} {...props} />;
}

export async function confirmDatePicker(value: Date) {
  fireEvent(await screen.findByTestId(TEST_ID), "confirm", value);
}

export async function cancelDatePicker() {
  fireEvent(await screen.findByTestId(TEST_ID), "cancel");
}
