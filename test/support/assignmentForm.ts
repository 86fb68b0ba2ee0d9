import { fireEvent, screen } from "@testing-library/react-native";

const REQUIRED_VALUES = {
  "Case number": "27-01139",
  "Client name": "Example Auto Finance",
  "Debtor name": "Dana Whitfield",
  Address: "100 Example Street, Columbus, OH 43215",
};

/** Types into the required fields and those of `valuesByLabel`. */
export async function fillAssignmentForm(
  valuesByLabel: Record<string, string> = {},
) {
  for (const [label, value] of Object.entries({
    ...REQUIRED_VALUES,
    ...valuesByLabel,
  })) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
