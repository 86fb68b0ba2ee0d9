import { fireEvent, screen } from "@testing-library/react-native";

import { drawSignature } from "@/test/support/drawSignature";
import { pressButton } from "@/test/support/pressButton";
import { selectOption } from "@/test/support/selectOption";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";

async function submitReport() {
  fireEvent.changeText(await screen.findByLabelText("Odometer"), "84,210");
  await selectOption("1/2 tank");
  await selectOption("Yes");
  await pressButton("Next: Damage");
  await pressButton("Next: Property");
  await selectOption("No");
  await pressButton("Next: Review");
  await pressButton("Submit report");
  await pressButton("Submit");
}

/** From the assignment screen: 4 photos, a report, a signature, then the recovery to "Main lot". */
export async function completeRecovery() {
  await pressButton("Mark Recovered");
  await pressButton("Add 4 photos");
  await takeGuidedPhotos(["Front", "Rear", "Left side", "Right side"]);
  await pressButton("Done");
  await pressButton("Start the condition report");
  await submitReport();
  await pressButton("Sign");
  await drawSignature();
  await pressButton("Save");
  fireEvent.changeText(
    await screen.findByLabelText("Storage destination"),
    "Main lot",
  );
  await pressButton("Confirm recovery");
}
