import { fireEvent, screen } from "@testing-library/react-native";

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("radio", { name }));
}
