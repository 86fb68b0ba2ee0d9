import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInHour } from "date-fns/constants";

import type { User } from "@/lib/api/types";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { confirmDatePicker } from "@/test/support/FakeDateTimePicker";
import {
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { buildHookCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectOption } from "@/test/support/selectOption";

function getRecoveredFields({ id }: User) {
  return {
    status: "Recovered" as const,
    recovery: createRecoveryFixture({ created_by: id }),
  };
}

async function releaseVehicle() {
  await pressButton("Release vehicle");
  await selectOption("Debtor paid");
  await pressButton("Record release");
}

test("a hook carries the clock offset and the VIN on the phone", async () => {
  const { phone, server, assignmentId, waitForServerAssignment } =
    await renderAssignmentScreen("", {
      serverClockOffsetMs: millisecondsInHour,
    });

  await pressButton("On hook");

  await waitForServerAssignment({
    tow_events: [{ clock_offset_ms: expect.closeTo(millisecondsInHour, -3) }],
  });
  expect(phone.network.getRequests("/sync/ops")[0]?.data).toContain(
    `"expected_vin":"${server.getAssignment(assignmentId).vin}"`,
  );
});

test("the author of a recovery can release its vehicle offline", async () => {
  await renderAssignmentScreen("", {
    getOverrides: getRecoveredFields,
    isOffline: true,
  });

  await releaseVehicle();

  expect(
    await screen.findByText("It’s marked recovered, but it isn’t in the lot."),
  ).toBeOnTheScreen();
});

test("a released vehicle cannot be marked recovered before a new hook", async () => {
  await renderAssignmentScreen("", {
    getOverrides: () => ({
      tow_events: [
        createTowEventFixture(),
        createTowEventFixture({ event_type: "released" }),
      ],
    }),
  });

  await screen.findByText(/Tap On hook again/);
  expect(screen.getByRole("button", { name: "Mark Recovered" })).toBeDisabled();
});

test("a former agent who has the vehicle can only release it, notify the police and report an incident", async () => {
  const { server, manager, agent, otherAgent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await agent.pushOperations([buildHookCreation(id)]);
  await renderApp({ server, user: agent, initialUrl: `/assignments/${id}` });

  await manager.updateAssignment(id, { agent_id: otherAgent.id });
  await acknowledgeHoldAlert();

  expect(screen.getByText("No longer yours")).toBeOnTheScreen();
  expect(screen.getByText("Notify police")).toBeOnTheScreen();
  expect(screen.getByText("Report an incident")).toBeOnTheScreen();
  expect(
    screen.queryAllByRole("button", {
      name: /Attempt|Photos|Condition|Recovered|On hook|Confirm|notes/,
    }),
  ).toHaveLength(0);
  await releaseVehicle();
  await waitFor(async () =>
    expect((await manager.getAssignment(id)).tow_events).toHaveLength(2),
  );
});

test("a police call dated before the hook is rejected", async () => {
  await renderAssignmentScreen("/police", {
    getOverrides: () => ({ tow_events: [createTowEventFixture()] }),
  });
  fireEvent.changeText(await screen.findByLabelText("Agency"), "Mesa Police");
  await pressButton(/^Notified at/);
  await confirmDatePicker(new Date(Date.now() - millisecondsInHour));

  await pressButton("Save notification");

  expect(
    await screen.findByText(/^Choose a time after the vehicle was taken/),
  ).toBeOnTheScreen();
});

describe("a hold alert", () => {
  test("tells the author of the recovery to call the office", async () => {
    const { server, agent, assignmentId } = await renderAssignmentScreen("", {
      getOverrides: getRecoveredFields,
    });

    server.addHoldAlert(agent, { assignment_id: assignmentId });

    expect(
      await screen.findByText("You have this vehicle. Call the office now."),
    ).toBeOnTheScreen();
  });

  test("closes once it is superseded", async () => {
    const { server, agent } = await renderAssignmentScreen("");
    const alert = server.addHoldAlert(agent);
    await screen.findByLabelText("Hold alert");

    server.addHoldAlert(agent, { ...alert, superseded_at: alert.created_at });

    await waitFor(() =>
      expect(screen.queryAllByLabelText("Hold alert").length).toBe(0),
    );
  });

  test("shows a manager that its text failed", async () => {
    const { server, agent, assignmentId } = await renderAssignmentScreen("", {
      role: "manager",
    });

    server.addHoldAlert(agent, {
      assignment_id: assignmentId,
      sms_failed_at: new Date().toISOString(),
    });

    expect(await screen.findByText(/Text failed at/)).toBeOnTheScreen();
  });
});
