import { act, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { createPhotoFixture } from "@/test/support/fixtures";
import { fakeCamera } from "@/test/support/mocks/camera";
import { fakeGallery } from "@/test/support/mocks/imagePicker";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { suspendNextSave } from "@/test/support/suspendNextSave";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";
import { captureWarnings } from "@/test/support/TestPhone";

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

  test("photos that are still being processed survive leaving", async () => {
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

  test("the count is marked as saving until the photo is stored", async () => {
    const { phone } = await renderAssignmentScreen("/camera");
    const resumeSave = suspendNextSave(phone.adapters.photoFiles);
    await takeGuidedPhotos(["Front"]);
    await screen.findByText("Saving photo…");
    expect(screen.getByText("1 of 4 photos · saving…")).toBeOnTheScreen();

    await resumeSave();

    expect(await screen.findByText("1 of 4 photos")).toBeOnTheScreen();
  });

  test("photos that are still being processed survive a restart", async () => {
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

  test("a photo that full storage rejected is saved by Retry", async () => {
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
