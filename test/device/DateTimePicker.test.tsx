import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "@/components/device/DateTimePicker";
import { OverlayHost } from "@/components/root/OverlayHost";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date("2027-01-07T21:30:00Z");
const props = {
  mode: "datetime" as const,
  title: "Recovery time",
  value: new Date("2027-01-08T10:00:00Z"),
  maximumDate: new Date("2027-01-08T12:00:00Z"),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

if (Platform.OS === "ios") {
  test("Done confirms the selected value", () => {
    render(<DateTimePicker {...props} />, { wrapper: OverlayHost });
    fireEvent(
      screen.UNSAFE_getByType(NativePicker),
      "valueChange",
      {},
      SELECTED_DATE,
    );

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test("closing the sheet cancels", () => {
    render(<DateTimePicker {...props} />, { wrapper: OverlayHost });

    fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));

    expect(props.onCancel).toHaveBeenCalled();
  });
}

if (Platform.OS === "android") {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;
  const getOpenDialog = () => openDialog.mock.lastCall[0];
  const selectDate = (date: Date) =>
    act(() => getOpenDialog().onValueChange({}, date));

  test("the time dialog opens on the selected day", () => {
    render(<DateTimePicker {...props} />);

    selectDate(SELECTED_DATE);

    expect(getOpenDialog()).toMatchObject({
      mode: "time",
      value: SELECTED_DATE,
    });
  });

  test("date mode confirms after one dialog", () => {
    render(<DateTimePicker {...props} mode="date" />);

    selectDate(SELECTED_DATE);

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test("a time after maximumDate is clamped", () => {
    render(<DateTimePicker {...props} />);
    selectDate(props.value);

    selectDate(new Date("2027-01-08T23:00:00Z"));

    expect(props.onConfirm.mock.calls).toEqual([[props.maximumDate]]);
  });

  test("a render with new props leaves the open dialog alone", () => {
    render(<DateTimePicker {...props} />);

    screen.rerender(<DateTimePicker {...props} maximumDate={new Date()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test("dismissing the dialog cancels", () => {
    render(<DateTimePicker {...props} />);

    getOpenDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalled();
  });
}
