import { screen, within } from "@testing-library/react-native";

/** Finds `text`, such as an error, inside the field with `label`. */
export function findFieldText(label: string, text: string | RegExp) {
  return within(screen.getByTestId(`field:${label}`)).findByText(text);
}
