import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subHours } from "date-fns/subHours";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { LocationResult } from "@/lib/device/adapters";
import { LOCATION_TIMEOUT_MS } from "@/lib/location/position";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import {
  createAttemptFixture,
  createPhotoFixture,
} from "@/test/support/fixtures";
import { fakeGallery } from "@/test/support/mocks/imagePicker";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveAttempt() {
  fireEvent.press(await screen.findByRole("radio", { name: "No contact" }));
  await pressButton("Save attempt");
}

async function takeAttemptPhoto() {
  await pressButton("Take photo");
  await screen.findByLabelText("Close camera");
  await pressButton("Take photo");
  await screen.findByLabelText("Remove photo");
}

describe("Log Attempt", () => {
  test("two taps save the result with the position", async () => {
    const { waitForServerAssignment } =
      await renderAssignmentScreen("/attempt");
    await screen.findByText("GPS");

    await saveAttempt();

    await waitForServerAssignment({
      attempts: [{ result: "no_contact", ...DEFAULT_COORDINATES }],
    });
  });

  test("Save tapped twice queues one attempt", async () => {
    const { phone } = await renderAssignmentScreen("/attempt", {
      isOffline: true,
    });
    fireEvent.press(await screen.findByRole("radio", { name: "No contact" }));
    const saveButton = screen.getByRole("button", { name: "Save attempt" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText("Attempt saved");
    expect(phone.adapters.storage.findKeys(":operations:")).toHaveLength(1);
  });

  test("Save does not wait for a location lookup that never returns", async () => {
    const { phone } = await renderAssignmentScreen("/attempt", {
      locationResult: { status: "pending" },
      isOffline: true,
    });
    await screen.findByText("Finding your location…");

    await saveAttempt();
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(phone.adapters.storage.findKeys(":operations:")).toHaveLength(1);
  });

  test("after a restart, a draft does not appear on another assignment", async () => {
    const { server, agent, phone } = await renderAssignmentScreen("/attempt");
    typeText("Note", "Gate locked");

    await phone.restartApp(
      `/assignments/${server.addAssignment(agent).id}/attempt`,
    );

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue("");
    expect(phone.adapters.storage.findKeys(":drafts:attempt")).not.toEqual([]);
  });

  test("a result is required", async () => {
    await renderAssignmentScreen("/attempt");

    await pressButton("Save attempt");

    expect(await screen.findByText("Choose what happened")).toBeVisible();
  });

  test("a form that holds only a GPS fix closes without a prompt", async () => {
    await renderAssignmentScreen("/attempt");
    await screen.findByText("GPS");

    await pressButton("Close");

    expect(screen).toHavePathname("/");
  });

  test("input survives a hold and is saved", async () => {
    const { server, manager, assignmentId, waitForServerAssignment } =
      await renderAssignmentScreen("/attempt");
    typeText("Note", "Gate locked");

    server.updateAssignment(manager, assignmentId, { status: "OnHold" });
    await acknowledgeHoldAlert();
    await screen.findByText("On hold. Do not recover");
    await saveAttempt();

    await waitForServerAssignment({
      status: "OnHold",
      attempts: [{ note: "Gate locked" }],
    });
  });

  test("a restored draft keeps its note and drops its old position", async () => {
    const { phone, url, waitForServerAssignment } =
      await renderAssignmentScreen("/attempt");
    await screen.findByText("GPS");
    typeText("Note", "Gate locked");

    phone.adapters.location.result = { status: "pending" };
    await phone.restartApp(url);
    await saveAttempt();

    await waitForServerAssignment({
      attempts: [{ note: "Gate locked", lat: null }],
    });
  });
});

describe("location field", () => {
  test("takes typed text when location is denied", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen(
      "/attempt",
      { locationResult: { status: "denied" } },
    );
    await screen.findByLabelText("Location");

    typeText("Location", "Alder and 8th");
    await saveAttempt();

    await waitForServerAssignment({
      attempts: [{ location_text: "Alder and 8th", lat: null }],
    });
  });

  test("offers the assignment's address when location is denied", async () => {
    const address = "418 Alder Court, Mesa";
    const { waitForServerAssignment } = await renderAssignmentScreen(
      "/attempt",
      {
        locationResult: { status: "denied" },
        getOverrides: () => ({ address }),
      },
    );

    fireEvent.press(await screen.findByLabelText(address));
    await saveAttempt();

    await waitForServerAssignment({ attempts: [{ location_text: address }] });
  });

  test("becomes a text input when the lookup times out", async () => {
    await renderAssignmentScreen("/attempt", {
      locationResult: { status: "pending" },
    });
    await screen.findByText("Finding your location…");

    await act(() => jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS));

    expect(screen.getByLabelText("Location")).toBeVisible();
  });

  test("keeps typed text when a fix arrives late", async () => {
    const { phone, waitForServerAssignment } = await renderAssignmentScreen(
      "/attempt",
      { locationResult: { status: "unavailable" } },
    );
    let deliverFix = (_result: LocationResult) => {};
    phone.adapters.location.getPosition = () =>
      new Promise((resolve) => (deliverFix = resolve));
    await pressButton("Use GPS");
    await pressButton("Type the location instead");
    typeText("Location", "Alder and 8th");

    await act(async () =>
      deliverFix({ status: "found", coordinates: DEFAULT_COORDINATES }),
    );
    await saveAttempt();

    await waitForServerAssignment({
      attempts: [{ location_text: "Alder and 8th", lat: null }],
    });
  });

  test("keeps typed text when Use GPS finds nothing", async () => {
    await renderAssignmentScreen("/attempt", {
      locationResult: { status: "unavailable" },
    });
    await screen.findByLabelText("Location");
    typeText("Location", "Alder and 8th");

    await pressButton("Use GPS");

    expect(await screen.findByLabelText("Location")).toHaveDisplayValue(
      "Alder and 8th",
    );
  });
});

describe("photo field", () => {
  test("links a new photo", async () => {
    const { server, assignmentId, waitForServerAssignment } =
      await renderAssignmentScreen("/attempt");

    await takeAttemptPhoto();
    await saveAttempt();

    await waitForServerAssignment({ attempts: [{}], photos: [{}] });
    const { attempts, photos } = server.getAssignment(assignmentId);
    expect(attempts[0]!.photo_id).toBe(photos[0]!.id);
  });

  test("links an existing photo", async () => {
    const photo = createPhotoFixture({ caption: "Front" });
    const { waitForServerAssignment } = await renderAssignmentScreen(
      "/attempt",
      { getOverrides: () => ({ photos: [photo] }) },
    );

    await pressButton("Choose photo");
    await pressButton("Photo: Front");
    await saveAttempt();

    await waitForServerAssignment({ attempts: [{ photo_id: photo.id }] });
  });

  test("queues neither a removed photo nor that of a discarded form", async () => {
    const { server, assignmentId, phone } =
      await renderAssignmentScreen("/attempt");
    await takeAttemptPhoto();
    await pressButton("Remove photo");
    await takeAttemptPhoto();

    await pressButton("Close");
    await pressButton("Discard");

    await waitFor(() => expect(phone.adapters.photoFiles.files.size).toBe(0));
    expect(server.getAssignment(assignmentId).photos).toEqual([]);
  });

  test("keeps an unsaved photo through a restart", async () => {
    const { server, assignmentId, phone, url, waitForServerAssignment } =
      await renderAssignmentScreen("/attempt");
    await takeAttemptPhoto();

    await phone.restartApp(url);
    await screen.findByLabelText("Remove photo");
    expect(server.getAssignment(assignmentId).photos).toEqual([]);
    await saveAttempt();

    await waitForServerAssignment({
      attempts: [{ photo_id: expect.any(String) }],
      photos: [{ upload_state: "done" }],
    });
  });

  test("receives a gallery selection that outlived the process", async () => {
    const { server, assignmentId, phone, url } =
      await renderAssignmentScreen("/attempt");
    jest
      .mocked(launchImageLibraryAsync)
      .mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Choose photo");
    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());

    fakeGallery.setPendingPhotos(1);
    await phone.restartApp(url);

    expect(await screen.findByLabelText("Remove photo")).toBeVisible();
    expect(server.getAssignment(assignmentId).photos).toEqual([]);
  });

  test("unlinks a deleted photo", async () => {
    const { waitForServerAssignment } = await renderAssignmentScreen(
      "/attempt",
      {
        getOverrides: (agent, assignment_id) => ({
          photos: [
            createPhotoFixture({
              assignment_id,
              caption: "Front",
              created_by: agent.id,
              remote_id: null,
            }),
          ],
        }),
      },
    );
    await pressButton("Choose photo");
    await pressButton(/^Photo: Front/);
    await screen.findByLabelText("Remove photo");

    await pressButton(/^Photo: Front/);
    await pressButton("Delete photo");
    await pressButton("Delete");
    await screen.findByText("Photo deleted");
    await saveAttempt();

    await waitForServerAssignment({
      attempts: [{ photo_id: null }],
      photos: [],
    });
  });
});

describe("attempts card", () => {
  function renderAttemptOfAge(ageHours: number) {
    const received_at = subHours(new Date(), ageHours).toISOString();
    return renderAssignmentScreen("", {
      getOverrides: (agent, assignment_id) => ({
        attempts: [
          createAttemptFixture({
            assignment_id,
            agent_id: agent.id,
            received_at,
          }),
        ],
      }),
    });
  }

  test("the author deletes an attempt under 24 hours old", async () => {
    const { waitForServerAssignment } = await renderAttemptOfAge(23);

    await pressButton("Delete attempt: No contact");
    await pressButton("Delete");

    await waitForServerAssignment({ attempts: [] });
  });

  test("an older attempt cannot be deleted", async () => {
    await renderAttemptOfAge(25);
    await screen.findByText("Attempts");

    expect(screen.queryByLabelText(/^Delete attempt/)).toBeNull();
  });
});
