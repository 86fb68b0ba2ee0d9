import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { createPhotoFixture } from "@/test/support/fixtures";
import { fakeGallery } from "@/test/support/mocks/imagePicker";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { suspendNextSave } from "@/test/support/suspendNextSave";
import { captureWarnings } from "@/test/support/TestPhone";

function getImageUris(size: "thumbnail" | "full") {
  return screen
    .queryAllByTestId(`photo-${size}`)
    .map(({ props }) => props.source[0].uri);
}

describe("Photos", () => {
  async function addGalleryPhoto() {
    fakeGallery.selectPhotos(1);
    await pressButton("Gallery");
  }

  test("shows progress through a large selection, past a failed photo", async () => {
    captureWarnings();
    const { phone } = await renderAssignmentScreen("/photos", {
      isOffline: true,
    });
    jest
      .spyOn(phone.adapters.photoFiles, "saveJpeg")
      .mockRejectedValueOnce(new Error("cannot decode"));
    const resumeSave = suspendNextSave(phone.adapters.photoFiles);
    fakeGallery.selectPhotos(20);

    await pressButton("Gallery");
    await screen.findByText("Saving photo 2 of 20…");
    await resumeSave();

    expect(await screen.findByText("19 photos")).toBeVisible();
    expect(screen.getByText("1 photo not saved")).toBeVisible();
  });

  test("a selection that outlived the process goes to the assignment it was made for", async () => {
    const { server, agent, phone, waitForServerAssignment } =
      await renderAssignmentScreen("/photos");
    const otherAssignment = server.addAssignment(agent);
    jest
      .mocked(launchImageLibraryAsync)
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Gallery");
    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());

    fakeGallery.setPendingPhotos(2);
    await phone.restartApp(`/assignments/${otherAssignment.id}/photos`);

    await waitForServerAssignment({ photos: [{}, {}] });
    expect(server.getAssignment(otherAssignment.id).photos).toEqual([]);
  });

  test("Retry sends a failed upload", async () => {
    const { phone, waitForServerAssignment } =
      await renderAssignmentScreen("/photos");
    const stopStubbing = phone.network.stubResponses("/photos", 422, {
      code: "invalid_image",
      message: "",
      fields: {},
    });
    await addGalleryPhoto();
    await screen.findByLabelText("Photo · Failed");

    stopStubbing();
    await pressButton("Retry upload");

    await waitForServerAssignment({ photos: [{ upload_state: "done" }] });
  });

  test("a tile switches from the local thumbnail to the server's without remounting", async () => {
    const { phone } = await renderAssignmentScreen("/photos", {
      isOffline: true,
    });
    await addGalleryPhoto();
    await screen.findByLabelText("Photo · Queued");
    const image = screen.getByTestId("photo-thumbnail");
    expect(image.props.source[0].uri).toMatch(/^file:.*thumbnail/);

    await phone.goOnline();

    await waitFor(() =>
      expect(image.props.source[0]).toMatchObject({
        uri: expect.stringContaining("size=thumbnail"),
        headers: { Authorization: expect.stringMatching(/^Bearer ./) },
      }),
    );
  });

  test("another user's unsent photo is still to arrive", async () => {
    await renderAssignmentScreen("/photos", {
      getOverrides: () => ({
        photos: [
          createPhotoFixture({ remote_id: null, upload_state: "queued" }),
        ],
      }),
    });

    expect(
      await screen.findByLabelText("Photo · Still to arrive"),
    ).toBeVisible();
  });
});

describe("photo viewer", () => {
  async function openUploadedPhoto() {
    const context = await renderAssignmentScreen("/photos", {
      getOverrides: (agent, assignment_id) => ({
        photos: ["Front", "Rear"].map((caption) =>
          createPhotoFixture({ assignment_id, caption, created_by: agent.id }),
        ),
      }),
    });
    await pressButton("Photo: Front");
    return context;
  }

  test("loads only the visible photo at full size", async () => {
    const { server, assignmentId } = await openUploadedPhoto();
    const rearPhoto = server.getAssignment(assignmentId).photos[1]!;

    await pressButton("Next photo");

    expect(getImageUris("full")).toEqual([
      expect.stringContaining(`/photos/${rearPhoto.id}?size=full`),
    ]);
  });

  test("saves an edited caption", async () => {
    const { waitForServerAssignment } = await openUploadedPhoto();

    await pressButton("Edit caption");
    fireEvent.changeText(
      await screen.findByLabelText("Caption"),
      "Cracked grille",
    );
    await pressButton("Save caption");

    await waitForServerAssignment({
      photos: [{ caption: "Cracked grille" }, { caption: "Rear" }],
    });
  });

  test("does not offer to delete an uploaded photo", async () => {
    await openUploadedPhoto();
    await screen.findByText("1 of 2");

    expect(screen.queryByLabelText("Delete photo")).toBeNull();
  });

  test("withdraws an uploaded photo from the gallery and the count", async () => {
    const { waitForServerAssignment } = await openUploadedPhoto();

    await pressButton("Withdraw photo");
    fireEvent.press(await screen.findByLabelText("Wrong vehicle"));
    await pressButton("Withdraw");

    await waitForServerAssignment({
      photos: [{ withdrawal_reason: "Wrong vehicle" }, { withdrawn_at: null }],
    });
    expect(await screen.findByText(/^1 of 4/)).toBeVisible();
    expect(screen.queryByLabelText("Photo: Front")).toBeNull();
    expect(screen.queryByLabelText("1 withdrawn photo")).toBeNull();
  });

  test("shows a manager a withdrawn photo with its reason", async () => {
    await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: (agent) => ({
        photos: [
          createPhotoFixture({
            withdrawn_at: new Date().toISOString(),
            withdrawn_by: agent.id,
            withdrawal_reason: "Wrong vehicle",
          }),
        ],
      }),
    });

    await pressButton("1 withdrawn photo");

    expect(await screen.findByText("Withdrawn: Wrong vehicle")).toBeVisible();
  });

  test("keeps a photo that uploads while the deletion prompt is open", async () => {
    const { phone } = await renderAssignmentScreen("/photos", {
      isOffline: true,
    });
    fakeGallery.selectPhotos(1);
    await pressButton("Gallery");
    await pressButton("Photo · Queued");
    await pressButton("Delete photo");

    await phone.goOnline();
    await screen.findAllByLabelText("Sync status: Synced", { hidden: true });
    await pressButton("Delete");

    expect(await screen.findByText(/stays in the record/)).toBeVisible();
  });
});
