import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { drawSignature } from "@/test/support/drawSignature";
import { pressButton } from "@/test/support/pressButton";
import { waitUntilSynced } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectOption } from "@/test/support/selectOption";

test("a cleared pad cannot be saved", async () => {
  await renderAssignmentScreen("/signature");
  await drawSignature();

  await pressButton("Clear");
  await pressButton("Save");

  expect(await screen.findByText("Sign in the box first")).toBeVisible();
});

test("choosing Debtor fills in the debtor's name", async () => {
  await renderAssignmentScreen("/signature");

  await selectOption("Debtor");

  expect(await screen.findByDisplayValue("Dana Whitfield")).toBeVisible();
});

test("choosing a role keeps a typed name", async () => {
  await renderAssignmentScreen("/signature");
  fireEvent.changeText(
    await screen.findByLabelText("Signer’s name"),
    "Luis Carrasco",
  );

  await selectOption("Tow driver");

  expect(screen.getByLabelText("Signer’s name")).toHaveDisplayValue(
    "Luis Carrasco",
  );
});

test("tapping Save twice stores one signature and one image", async () => {
  const { server, assignmentId } = await renderAssignmentScreen("/signature");
  await drawSignature();
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText("Signature saved");
  await waitUntilSynced();

  expect(server.getAssignment(assignmentId)).toMatchObject({
    signatures: [{ signer_name: "Alex Agent", signer_role: "agent" }],
    photos: [{ photo_type: "signature", upload_state: "done" }],
  });
});

test("the next signer gets an empty pad", async () => {
  const { phone, url } = await renderAssignmentScreen("/signature");
  await drawSignature();
  await pressButton("Save");
  await waitFor(() => expect(screen).toHavePathname("/"));

  await phone.openUrl(url);

  expect(await screen.findByLabelText("Signature pad, empty")).toBeVisible();
});
