import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";

import { createPhotoFile, parsePhotoFiles } from "@/lib/store/photoFileNames";
import { createTowEventFixture } from "@/test/support/fixtures";
import { buildPhotoCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

const UPLOADED_PHOTO = { upload_state: "done" };

test("the badge leads to the orphaned photos, and one tap sends them", async () => {
  const { phone, agent, assignmentId, waitForServerAssignment } =
    await renderAssignmentScreen("");
  const { payload } = buildPhotoCreation(assignmentId);
  for (const id of [randomUUID(), randomUUID()]) {
    const { local_uri } = createPhotoFile(`photos/${agent.id}`, id, payload);
    await phone.adapters.photoFiles.saveJpeg("shot.jpg", local_uri, 2048);
  }
  await phone.restartApp();

  await pressButton("Sync status: 2 to review");
  await pressButton("Send 2");

  await waitForServerAssignment({ photos: [UPLOADED_PHOTO, UPLOADED_PHOTO] });
});

test("a file that names no assignment is sent to the one that the user chooses", async () => {
  const { phone, agent, waitForServerAssignment } =
    await renderAssignmentScreen("");
  const path = `photos/${agent.id}/${randomUUID()}.jpg`;
  await phone.adapters.photoFiles.saveJpeg("shot.jpg", path, 2048);
  await phone.restartApp("/sync-queue");

  await pressButton("Choose assignment");
  fireEvent.press(await screen.findByRole("radio"));
  await pressButton(/^Send to/);

  await waitForServerAssignment({ photos: [UPLOADED_PHOTO] });
});

test.each([
  ["incident", "/incident", []],
  ["property", "/inventory", ["Add an item"]],
])(
  "the file of a form's photo names its type %s, so that no client gets its orphan",
  async (expectedType, subpath, buttonNames) => {
    const { phone, agent } = await renderAssignmentScreen(subpath, {
      getOverrides: ({ id }) => ({
        tow_events: [createTowEventFixture({ created_by: id })],
      }),
    });
    for (const name of buttonNames) await pressButton(name);

    await pressButton("Take photo");
    await screen.findByLabelText("Close camera");
    await pressButton("Take photo");
    await screen.findByLabelText("Remove photo");

    const directory = `photos/${agent.id}`;
    const paths = await phone.adapters.photoFiles.listFiles(directory);
    expect(parsePhotoFiles(directory, paths)).toMatchObject([
      { payload: { photo_type: expectedType } },
    ]);
  },
);
