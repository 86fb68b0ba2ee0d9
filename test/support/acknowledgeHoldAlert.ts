import { fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Waits until the hold alert accepts input, then closes it. */
export async function acknowledgeHoldAlert() {
  fireEvent.press(
    await screen.findByRole("button", {
      name: "I understand",
      disabled: false,
    }),
  );
  await waitFor(() =>
    expect(screen.queryAllByLabelText("Hold alert").length).toBe(0),
  );
}
