import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import {
  createRestrictionFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";

async function renderHoldAlert(
  options?: Parameters<typeof renderAssignmentScreen>[1],
) {
  const context = await renderAssignmentScreen("", options);
  context.server.updateAssignment(context.manager, context.assignmentId, {
    status: "OnHold",
  });
  await screen.findByLabelText("Hold alert");
  return context;
}

test("a hold covers the screen, names the vehicle and sounds the alarm", async () => {
  const { phone } = await renderHoldAlert();

  expect(screen.getByText("Do not recover")).toBeOnTheScreen();
  expect(screen.getByText("2003 Honda Accord")).toBeOnTheScreen();
  expect(phone.adapters.deviceState.isAlarmOn).toBe(true);
});

test("the alert covers an open sheet and keeps its typed text", async () => {
  const { server, agent } = await renderAssignmentScreen("", {
    getOverrides: () => ({ tow_events: [createTowEventFixture()] }),
  });
  await pressButton("Release vehicle");
  fireEvent.changeText(
    await screen.findByLabelText("Details"),
    "Left at the curb",
  );

  server.addHoldAlert(agent);
  await screen.findByLabelText("Hold alert");
  expect(screen.queryByLabelText("Details")).not.toBeOnTheScreen();
  await acknowledgeHoldAlert();

  expect(screen.getByLabelText("Details")).toHaveDisplayValue(
    "Left at the curb",
  );
});

test("the alert covers the camera", async () => {
  const { server, agent } = await renderAssignmentScreen("/camera");
  await screen.findByLabelText("Take photo");

  server.addHoldAlert(agent);

  expect(await screen.findByLabelText("Hold alert")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Take photo")).not.toBeOnTheScreen();
});

test("one tap acknowledges a whole batch", async () => {
  const { server, agent } = await renderAssignmentScreen("");
  for (const reason of ["on_hold", "closed", "deleted"] as const)
    server.addHoldAlert(agent, { reason });
  await screen.findByText("The office stopped 3 of your orders.");

  await acknowledgeHoldAlert();

  await waitFor(() =>
    expect(
      [...server.getDatabase(agent).tables.hold_alerts.values()].filter(
        ({ acknowledged_at }) => acknowledged_at,
      ),
    ).toHaveLength(3),
  );
});

test("a tap that lands as the alert opens is ignored", async () => {
  await renderHoldAlert();

  fireEvent.press(screen.getByText("I understand"));

  expect(screen.getByLabelText("Hold alert")).toBeOnTheScreen();
});

test("an alert that joins the batch disables the button again", async () => {
  const { server, agent } = await renderHoldAlert();
  await screen.findByRole("button", { name: "I understand", disabled: false });

  server.addHoldAlert(agent);
  await screen.findByText("The office stopped 2 of your orders.");

  expect(screen.getByRole("button", { name: "I understand" })).toBeDisabled();
});

test("the back button is consumed and leaves the alert open", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderHoldAlert();
  // React Native calls the latest listener first.
  const [, handleBackPress] = addListener.mock.lastCall!;

  const isConsumed = await act(async () =>
    handleBackPress({ type: "hardwareBackPress", timeStamp: 0 }),
  );

  expect(isConsumed).toBe(true);
  expect(screen.getByLabelText("Hold alert")).toBeOnTheScreen();
});

test("the alert of a reassigned assignment is acknowledged offline, across a restart", async () => {
  const { server, manager, agent, otherAgent, assignmentId, phone } =
    await renderAssignmentScreen("");
  server.updateAssignment(manager, assignmentId, { agent_id: otherAgent.id });
  await screen.findByText(/The office took you off this order/);
  await phone.goOffline();

  await acknowledgeHoldAlert();
  await phone.restartApp();
  expect(screen.queryByLabelText("Hold alert")).not.toBeOnTheScreen();
  await phone.goOnline();

  await waitFor(() =>
    expect([
      ...server.getDatabase(agent).tables.hold_alerts.values(),
    ]).toMatchObject([{ acknowledged_at: expect.any(String) }]),
  );
});

test("with full storage the alert still closes, and says that the office was not told", async () => {
  const logWarning = jest.spyOn(console, "warn").mockImplementation();
  const { phone } = await renderHoldAlert();
  phone.adapters.storage.isFull = true;

  await acknowledgeHoldAlert();

  expect(await screen.findByText(/The office wasn’t told/)).toBeOnTheScreen();
  logWarning.mockRestore();
});

test("a rejected acknowledgement does not bring the alert back", async () => {
  const { phone } = await renderHoldAlert();
  phone.network.stubResponses("/sync/ops", 403, {
    code: "forbidden",
    message: "",
    fields: {},
  });
  await acknowledgeHoldAlert();
  await waitFor(() =>
    expect([...phone.adapters.storage.values.values()].join()).toContain(
      '"state":"rejected"',
    ),
  );

  await phone.restartApp();

  expect(await screen.findByLabelText(/^Sync status/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Hold alert")).not.toBeOnTheScreen();
});

test("an agent with an active tow event is told to call the office", async () => {
  await renderHoldAlert({
    getOverrides: (agent) => ({
      tow_events: [createTowEventFixture({ created_by: agent.id })],
    }),
  });

  expect(
    screen.getByText("You have it on hook. Call the office now."),
  ).toBeOnTheScreen();
});

describe("a manager", () => {
  test("gets no alert, and can call the agent who has not acknowledged a text", async () => {
    const { server, agent, assignmentId } = await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({ status: "OnHold" }),
    });
    server.addHoldAlert(agent, {
      assignment_id: assignmentId,
      sms_sent_at: new Date().toISOString(),
    });

    await pressButton("Call Alex Agent");

    expect(screen.getByText(/Text sent at/)).toBeOnTheScreen();
    expect(fakeLinking.getOpenedUrls()).toEqual([`tel:${agent.phone}`]);
  });

  test("sees that the agent has acknowledged", async () => {
    const { server, agent, assignmentId } = await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({ status: "OnHold" }),
    });

    server.addHoldAlert(agent, {
      assignment_id: assignmentId,
      acknowledged_at: new Date().toISOString(),
    });

    expect(
      await screen.findByText("Alex Agent saw the alert"),
    ).toBeOnTheScreen();
  });

  test("sees a restriction above the agent's acknowledgement", async () => {
    const { server, agent, assignmentId } = await renderAssignmentScreen("", {
      role: "manager",
      getOverrides: () => ({
        status: "OnHold",
        assignment_restrictions: [createRestrictionFixture()],
      }),
    });

    server.addHoldAlert(agent, {
      assignment_id: assignmentId,
      acknowledged_at: new Date().toISOString(),
    });
    await screen.findByText("Alex Agent saw the alert");

    const [firstTitle] = screen.getAllByText(/^Bankruptcy|saw the alert$/);
    expect(firstTitle).toHaveTextContent(/^Bankruptcy/);
  });
});
