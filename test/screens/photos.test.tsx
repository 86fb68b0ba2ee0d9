import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { createPhotoFixture } from "@/test/support/fixtures";
import type { InMemoryPhotoFileStore } from "@/test/support/InMemoryPhotoFileStore";
import { fakeCamera } from "@/test/support/mocks/camera";
import { fakeGallery } from "@/test/support/mocks/imagePicker";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";
import { captureWarnings } from "@/test/support/TestPhone";

/** Suspends the next photo's processing until the returned function is called. */
function suspendNextSave(photoFiles: InMemoryPhotoFileStore) {
  let resumeSave = () => {};
  jest
    .spyOn(photoFiles, "saveJpeg")
    .mockReturnValueOnce(new Promise((resolve) => (resumeSave = resolve)));
  return () => act(async () => resumeSave());
}

function getImageUris(size: "thumbnail" | "full") {
  return screen
    .queryAllByTestId(`photo-${size}`)
    .map(({ props }) => props.source[0].uri);
}

describe("Camera", () => {
  test("captions photos in turn, without the skipped view", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen("/camera");

    await takeGuidedPhotos(["Front"]);
    await pressButton("Skip");
    await takeGuidedPhotos(["Left side"]);

    await waitForServerAssignment({
      photos: [
        { caption: "Front" },
        {
          caption: "Left side",
          capture_source: "camera",
          ...DEFAULT_COORDINATES,
        },
      ],
    });
  });

  test("continues after the views already taken", async () => {
    await renderAssignmentScreen("/camera", {
      getOverrides: () => ({
        photos: [createPhotoFixture({ caption: "Front" })],
      }),
    });

    expect(await screen.findByRole("heading", { name: "Rear" })).toBeVisible();
  });

  test("shots that are still being processed survive leaving", async () => {
    const { phone, waitForServerAssignment } =
      await renderAssignmentScreen("/camera");
    const resumeSave = suspendNextSave(phone.adapters.photoFiles);
    await takeGuidedPhotos(["Front", "Rear"]);
    await screen.findByText("Saving photo 1 of 2…");

    await pressButton("Done");
    await waitFor(() => expect(screen).toHavePathname("/"));
    await resumeSave();

    await waitForServerAssignment({
      photos: [{ caption: "Front" }, { caption: "Rear" }],
    });
  });

  test("a shot is counted only once it is stored", async () => {
    const { phone } = await renderAssignmentScreen("/camera");
    const resumeSave = suspendNextSave(phone.adapters.photoFiles);
    await takeGuidedPhotos(["Front"]);
    await screen.findByText("Saving photo…");
    expect(screen.getByText("0 of 4 photos")).toBeOnTheScreen();

    await resumeSave();

    expect(await screen.findByText("1 of 4 photos")).toBeOnTheScreen();
  });

  test("shots that are still being processed survive a restart", async () => {
    const { phone, waitForServerAssignment } =
      await renderAssignmentScreen("/camera");
    suspendNextSave(phone.adapters.photoFiles);
    await takeGuidedPhotos(["Front", "Rear"]);
    await screen.findByText("Saving photo 1 of 2…");

    await phone.restartApp();

    await waitForServerAssignment({
      photos: [{ caption: "Front" }, { caption: "Rear" }],
    });
  });

  test("stays mounted until a running capture ends", async () => {
    await renderAssignmentScreen("/camera");
    jest
      .spyOn(CameraView.prototype, "takePictureAsync")
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Take photo");

    await pressButton("Done");
    await act(async () => {});

    expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
  });

  test("a shot that full storage refused is saved by Retry", async () => {
    captureWarnings();
    const { phone, waitForServerAssignment } =
      await renderAssignmentScreen("/camera");
    phone.adapters.storage.isFull = true;
    await pressButton("Take photo");
    await screen.findByText("1 photo not saved");

    phone.adapters.storage.isFull = false;
    await pressButton("Retry saving");

    await waitForServerAssignment({
      photos: [{ caption: "Front", upload_state: "done" }],
    });
  });

  test("a failed capture is reported and its view is offered again", async () => {
    captureWarnings();
    await renderAssignmentScreen("/camera");
    fakeCamera.failNextCapture();

    await pressButton("Take photo");

    await screen.findByText(/That photo wasn’t taken/);
    expect(screen.getByRole("heading", { name: "Front" })).toBeVisible();
  });

  test("keeps saving photos after a hold arrives", async () => {
    const { server, manager, assignmentId, waitForServerAssignment } =
      await renderAssignmentScreen("/camera");

    server.updateAssignment(manager, assignmentId, { status: "OnHold" });
    await acknowledgeHoldAlert();
    await takeGuidedPhotos(["Front"]);

    await waitForServerAssignment({
      status: "OnHold",
      photos: [{ caption: "Front" }],
    });
  });
});

describe("Camera without permission", () => {
  beforeEach(() => fakeCamera.setPermission("denied"));

  test("the shutter is disabled until access is granted in Settings", async () => {
    const { phone } = await renderAssignmentScreen("/camera");
    await pressButton("Open settings");
    expect(fakeLinking.getSettingsOpenCount()).toBe(1);
    expect(screen.getByLabelText("Take photo")).toBeDisabled();

    fakeCamera.setPermission("granted");
    phone.adapters.emitAppState(false);
    phone.adapters.emitAppState(true);

    await waitFor(() =>
      expect(screen.getByLabelText("Take photo")).toBeEnabled(),
    );
  });

  test("the gallery stays available", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen("/camera");
    fakeGallery.selectPhotos(1);

    await pressButton("Gallery");

    await waitForServerAssignment({
      photos: [{ capture_source: "gallery", lat: null }],
    });
  });
});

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
