import { screen } from "@testing-library/react-native";

import { fillFields } from "@/test/support/fillFields";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectOption } from "@/test/support/selectOption";

async function saveAttempt(): Promise<void> {
  await selectOption("No contact");
  await pressButton("Save attempt");
}

async function saveIncident(): Promise<void> {
  await selectOption("Threat");
  await fillFields({ "What happened?": "He had a bat" });
  await pressButton("Save incident");
}

describe.each([
  { path: "/attempt", table: "attempts", saveForm: saveAttempt },
  { path: "/incident", table: "incidents", saveForm: saveIncident },
])("the form at $path", ({ path, table, saveForm }) => {
  test("names the only address by default", async () => {
    const { assignmentId, waitForServerAssignment } =
      await renderAssignmentScreen(path);
    await screen.findByRole("button", { name: /^Address/ });

    await saveForm();

    await waitForServerAssignment({ [table]: [{ address_id: assignmentId }] });
  });

  test("names no address after Somewhere else", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen(path);
    await pressButton(/^Address/);
    await selectOption("Somewhere else");

    await saveForm();

    await waitForServerAssignment({ [table]: [{ address_id: null }] });
  });
});
