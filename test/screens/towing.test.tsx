import { act, fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { fillFields } from "@/test/support/fillFields";
import {
  createTowEventFixture,
  createVinVerificationFixture,
} from "@/test/support/fixtures";
import { buildCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { waitUntilSynced } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

test("one tap confirms the assignment and records the tow event with its position", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("");

  await pressButton("On hook");

  await waitForServerAssignment({
    tow_events: [
      {
        event_type: "hooked",
        confirmation_id: expect.any(String),
        ...DEFAULT_COORDINATES,
      },
    ],
    assignment_confirmations: [{ method: "server", result: "active" }],
  });
});

describe("after Confirm order", () => {
  async function renderConfirmedAssignment() {
    const context = await renderAssignmentScreen("");
    await pressButton("Confirm order");
    await screen.findByText("Order is active");
    return context;
  }

  test("On hook learns of a hold that no pull has delivered", async () => {
    const { server, manager, phone, assignmentId } =
      await renderConfirmedAssignment();
    phone.network.stubResponses("/sync", 503);
    server.updateAssignment(manager, assignmentId, { status: "OnHold" });

    await pressButton("On hook");

    expect(
      await screen.findByText("Do not recover. This order is on hold."),
    ).toBeOnTheScreen();
  });

  test("a tow event without a new answer is unconfirmed", async () => {
    const { phone, waitForServerAssignment } =
      await renderConfirmedAssignment();
    await phone.goOffline();

    await pressButton("On hook");
    await pressButton("Hook without confirmation");
    await phone.goOnline();

    await waitForServerAssignment({ tow_events: [{ confirmation_id: null }] });
  });

  test("a hanging server ends the green banner and Synced together", async () => {
    const { phone } = await renderConfirmedAssignment();
    phone.network.delayResponses("/sync");

    await act(() => jest.advanceTimersByTimeAsync(7_000));

    expect(screen.queryByText("Order is active")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Sync status: Connecting")).toBeOnTheScreen();
  });
});

test("a double tap records one tow event", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("");
  const button = await screen.findByRole("button", {
    name: "On hook",
    disabled: false,
  });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText("Hook recorded");
  await waitUntilSynced();

  await waitForServerAssignment({ tow_events: [{ event_type: "hooked" }] });
});

test("without a GPS fix the tow event is saved with the time of the tap", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("", {
    locationResult: { status: "pending" },
  });

  await pressButton("On hook");
  const tappedAt = new Date().toISOString();

  await waitForServerAssignment({
    tow_events: [{ at: tappedAt, lat: null, lng: null }],
  });
});

test("a negative answer stops the tow event", async () => {
  const { server, manager, assignmentId, phone } =
    await renderAssignmentScreen("");
  phone.network.stubResponses("/sync", 503);
  server.updateAssignment(manager, assignmentId, { status: "OnHold" });

  await pressButton("On hook");

  expect(
    await screen.findByText("Do not recover. This order is on hold."),
  ).toBeOnTheScreen();
  expect(phone.network.getRequests("/sync/ops")).toHaveLength(0);
});

test("leaving before the request fails says that the tow event was not recorded", async () => {
  const { phone, assignmentId } = await renderAssignmentScreen("", {});
  phone.network.interceptRequests(
    `/assignments/${assignmentId}/confirmations`,
    () => new Promise(() => {}),
  );

  await pressButton("On hook");
  await pressButton("Go back");

  expect(await screen.findByText(/^Hook not recorded/)).toBeOnTheScreen();
});

describe("offline and unconfirmed", () => {
  test("a second tap records the tow event as unconfirmed", async () => {
    const { phone, waitForServerAssignment } = await renderAssignmentScreen(
      "",
      { isOffline: true },
    );

    await pressButton("On hook");
    await pressButton("Hook without confirmation");
    await screen.findByText("Hook recorded");
    await phone.goOnline();

    await waitForServerAssignment({ tow_events: [{ confirmation_id: null }] });
  });

  test("the confirmation cannot be skipped as soon as its sheet opens", async () => {
    await renderAssignmentScreen("", { isOffline: true });

    await pressButton("On hook");

    expect(
      await screen.findByRole("button", { name: "Hook without confirmation" }),
    ).toBeDisabled();
  });

  test("a tow event can rely on an earlier call", async () => {
    const { phone, waitForServerAssignment } = await renderAssignmentScreen(
      "",
      { isOffline: true },
    );
    await pressButton("Confirm order");
    await pressButton("Confirm by phone");
    await fillFields({ "Who confirmed by phone?": "Dana" });
    await pressButton("Save confirmation");

    await pressButton("On hook");
    await pressButton("Hook without calling again");
    await phone.goOnline();

    await waitForServerAssignment({
      tow_events: [{ confirmation_id: expect.any(String) }],
      assignment_confirmations: [{ method: "phone" }],
    });
  });

  test("a typed name records the tow event as confirmed by phone", async () => {
    const { phone, waitForServerAssignment } = await renderAssignmentScreen(
      "",
      { isOffline: true },
    );

    await pressButton("On hook");
    fireEvent.changeText(
      await screen.findByLabelText("Who confirmed by phone?"),
      "Dana",
    );
    await pressButton("Confirm and hook");
    await screen.findByText("Hook recorded");
    await phone.goOnline();

    await waitForServerAssignment({
      tow_events: [{ confirmation_id: expect.any(String) }],
      assignment_confirmations: [{ method: "phone", contact_name: "Dana" }],
    });
  });
});

describe("after a VIN mismatch", () => {
  const getOverrides = () => ({
    vin_verifications: [
      createVinVerificationFixture({ observed_vin: "004353", is_match: false }),
    ],
  });

  test("checking again opens the VIN screen and starts no tow event", async () => {
    const { phone, assignmentId } = await renderAssignmentScreen("", {
      getOverrides,
    });

    await pressButton("On hook");
    await pressButton("Check again");
    await screen.findByText("Scan barcode");

    expect(
      phone.network.getRequests(`/assignments/${assignmentId}/confirmations`),
    ).toHaveLength(0);
  });

  test("the agent can still start the tow", async () => {
    await renderAssignmentScreen("", { getOverrides });

    await pressButton("On hook");
    await pressButton("Hook anyway");

    expect(await screen.findByText(/^On hook at/)).toBeOnTheScreen();
  });
});

test("a release needs a reason", async () => {
  await renderAssignmentScreen("", {
    getOverrides: () => ({ tow_events: [createTowEventFixture()] }),
  });

  await pressButton("Release vehicle");
  await pressButton("Record release");

  expect(await screen.findByText("Choose a reason")).toBeOnTheScreen();
});

test("releasing a held vehicle keeps both records", async () => {
  const { waitForServerAssignment } = await renderAssignmentScreen("", {
    getOverrides: () => ({
      status: "OnHold",
      tow_events: [createTowEventFixture()],
    }),
  });

  await pressButton("Release vehicle");
  fireEvent.press(await screen.findByRole("radio", { name: "Debtor paid" }));
  fireEvent.changeText(
    screen.getByLabelText("Details"),
    "Left in the driveway",
  );
  await pressButton("Record release");

  await waitForServerAssignment({
    tow_events: [
      { event_type: "hooked" },
      {
        event_type: "released",
        release_reason: "Debtor paid: Left in the driveway",
      },
    ],
  });
});

test("an open release sheet keeps its input when a hold arrives", async () => {
  const { server, manager, assignmentId } = await renderAssignmentScreen("", {
    getOverrides: () => ({ tow_events: [createTowEventFixture()] }),
  });
  await pressButton("Release vehicle");
  await fillFields({ Details: "Left in the driveway" });

  server.updateAssignment(manager, assignmentId, { status: "OnHold" });
  await screen.findByRole("button", { name: "I understand", disabled: false });
  await pressButton("I understand");

  expect(await screen.findByDisplayValue("Left in the driveway")).toBeVisible();
});

test("a manager sees the tow event arrive, with its agent", async () => {
  const { server, agent, assignmentId } = await renderAssignmentScreen("", {
    role: "manager",
  });

  server.applyOperations(agent, [
    buildCreation("tow_events", {
      assignment_id: assignmentId,
      event_type: "hooked" as const,
      at: new Date().toISOString(),
    }),
  ]);

  expect(
    await screen.findByText("Alex Agent · Order not confirmed · No location"),
  ).toBeOnTheScreen();
});

test("the list card of a towed assignment says On hook", async () => {
  const { phone } = await renderAssignmentScreen("", {
    role: "manager",
    getOverrides: () => ({ tow_events: [createTowEventFixture()] }),
  });

  await phone.openUrl("/assignments");

  expect(await screen.findByText("On hook")).toBeOnTheScreen();
});
