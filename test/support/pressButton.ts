import { fireEvent, screen } from "@testing-library/react-native";

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}
