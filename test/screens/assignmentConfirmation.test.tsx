import { act, fireEvent, screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { CONFIRMATION_TIMEOUT_MS } from "@/lib/towing/confirmAssignment";
import { CONFIRMATION_VALIDITY_MS } from "@/lib/towing/confirmationState";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { fakeLinking } from "@/test/support/mocks/linking";
import { buildRecoveryWithEvidence } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { waitUntilSynced } from "@/test/support/renderApp";
import {
  OFFICE_PHONE,
  renderAssignmentScreen,
} from "@/test/support/renderAssignmentScreen";

test("one tap confirms the assignment for 15 minutes on a phone whose clock is a day off", async () => {
  await renderAssignmentScreen("", { serverClockOffsetMs: -millisecondsInDay });

  await pressButton("Confirm order");

  expect(await screen.findByText(/good for 15 more min/)).toBeOnTheScreen();
});

test("a confirmation expires while the screen is open", async () => {
  await renderAssignmentScreen("");
  await pressButton("Confirm order");
  await screen.findByText("Order is active");

  jest.setSystemTime(Date.now() + CONFIRMATION_VALIDITY_MS);

  expect(await screen.findByText("Confirm order")).toBeOnTheScreen();
});

test("a hold that arrives after the confirmation voids it, even once released", async () => {
  const { server, manager, assignmentId } = await renderAssignmentScreen("");
  await pressButton("Confirm order");
  await screen.findByText("Order is active");

  server.updateAssignment(manager, assignmentId, { status: "OnHold" });
  server.updateAssignment(manager, assignmentId, { status: "Open" });
  await acknowledgeHoldAlert();

  expect(await screen.findByText("Confirm order")).toBeOnTheScreen();
  expect(screen.queryByText("Order is active")).not.toBeOnTheScreen();
});

test("a hold that arrives before a slow active answer overrides it", async () => {
  const { server, manager, assignmentId, phone, waitForServerAssignment } =
    await renderAssignmentScreen("");
  const deliverAnswer = phone.network.delayResponses(
    `/assignments/${assignmentId}/confirmations`,
  );
  await pressButton("Confirm order");
  await waitForServerAssignment({
    assignment_confirmations: [{ result: "active" }],
  });
  server.updateAssignment(manager, assignmentId, { status: "OnHold" });
  await screen.findByLabelText("Hold alert");

  deliverAnswer();
  await acknowledgeHoldAlert();

  expect(
    await screen.findByText("Do not recover. This order is on hold."),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Order is active")).not.toBeOnTheScreen();
});

describe("when only the confirmation gets through", () => {
  async function renderWithoutPulls() {
    const context = await renderAssignmentScreen("");
    await waitUntilSynced();
    context.phone.network.stubResponses("/sync", 503);
    return context;
  }

  test.each([
    [{ status: "OnHold" }, /The office put this order on hold/],
    [
      { status: "Closed", close_reason: "paid" },
      /The office closed this order/,
    ],
    [{ agent_id: null }, /^This order is no longer yours/],
  ] as const)(
    "the answer after %j says not to recover",
    async (changes, expectedMessage) => {
      const { server, manager, assignmentId } = await renderWithoutPulls();
      server.updateAssignment(manager, assignmentId, changes);
      await screen.findByText("Not confirmed");

      await pressButton("Confirm order");

      expect(await screen.findByText("Do not recover")).toBeOnTheScreen();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.queryByText("On hook")).not.toBeOnTheScreen();
    },
  );

  test("the answer after another user's recovery says not to recover", async () => {
    const { server, manager, assignmentId } = await renderWithoutPulls();
    const { evidence, recovery } = buildRecoveryWithEvidence(assignmentId);
    server.applyOperations(manager, [...evidence, recovery]);
    await screen.findByText("Not confirmed");

    await pressButton("Confirm order");

    expect(await screen.findByText("Do not recover")).toBeOnTheScreen();
  });
});

test("a request that gets no response shows Not confirmed after the short timeout", async () => {
  const { phone, assignmentId } = await renderAssignmentScreen("", {});
  phone.network.interceptRequests(
    `/assignments/${assignmentId}/confirmations`,
    () => new Promise(() => {}),
  );
  await pressButton("Confirm order");

  await act(() => jest.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS + 100));

  expect(screen.getByText("Not confirmed")).toBeOnTheScreen();
});

test("a Wi-Fi login page confirms nothing", async () => {
  const { phone, assignmentId } = await renderAssignmentScreen("");
  phone.network.stubResponses(
    `/assignments/${assignmentId}/confirmations`,
    200,
    "<html>Sign in</html>",
  );

  await pressButton("Confirm order");

  expect(await screen.findByText("Not confirmed")).toBeOnTheScreen();
});

describe("offline", () => {
  test("the banner shows the age of the data", async () => {
    await renderAssignmentScreen("", { isOffline: true });

    expect(await screen.findByText("Last synced just now")).toBeOnTheScreen();
  });

  test("a failed request offers to call the office", async () => {
    await renderAssignmentScreen("", { isOffline: true });
    await pressButton("Confirm order");

    await pressButton("Call office");

    expect(fakeLinking.getOpenedUrls()).toEqual([`tel:${OFFICE_PHONE}`]);
  });

  test("a failed request is not sent later", async () => {
    const { phone, server, assignmentId } = await renderAssignmentScreen("", {
      isOffline: true,
    });
    await screen.findByText("Not confirmed");
    await pressButton("Confirm order");
    await screen.findByText("Not confirmed. Try again, or call the office.");

    await phone.goOnline();
    await waitUntilSynced();

    expect(server.getAssignment(assignmentId).assignment_confirmations).toEqual(
      [],
    );
  });

  test("the agent records who confirmed by phone", async () => {
    await renderAssignmentScreen("", { isOffline: true });
    await pressButton("Confirm order");
    await pressButton("Confirm by phone");

    fireEvent.changeText(
      await screen.findByLabelText("Who confirmed by phone?"),
      "Dana",
    );
    await pressButton("Save confirmation");

    expect(
      await screen.findByText(/^Dana confirmed by phone at/),
    ).toBeOnTheScreen();
  });
});
