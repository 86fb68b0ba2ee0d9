import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@/test/support/pressButton";

/** Three taps, from the assignment's screen. */
export async function logAttempt(resultLabel: string) {
  await pressButton("Log Attempt");
  fireEvent.press(await screen.findByRole("radio", { name: resultLabel }));
  await pressButton("Save attempt");
}
