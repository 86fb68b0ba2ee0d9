import { PULL_INTERVAL_MS } from "@/constants/sync";
import type { LiveUpdateListener } from "@/lib/device/adapters";
import { describeWithdrawnStatus } from "@/lib/towing/holdAlerts";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { buildAssignmentUpdate } from "@/test/support/operationInputs";
import { TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function createUndeliveredAlert() {
  const server = new FakeServer();
  const { agent, manager } = server.createCompany();
  const assignment = server.addAssignment(agent);
  let notifyPhone: LiveUpdateListener = () => {};
  const phone = new TestPhone({
    httpAdapter: server.httpAdapter,
    subscribeToLiveUpdates: (_token, listener) => {
      notifyPhone = listener;
      return () => {};
    },
  });
  await phone.signIn(server.createLogin(agent));
  const alert = server.addHoldAlert(agent, {
    assignment_id: assignment.id,
    reason: "on_hold",
    note: "Paid",
  });
  return {
    phone,
    alert,
    getAssignment: () => phone.state.assignments.get(assignment.id)!,
    deliverAlert: () => {
      notifyPhone([alert]);
      return jest.advanceTimersByTimeAsync(0);
    },
    pullNewerVersion: () => {
      server.applyOperations(manager, [
        buildAssignmentUpdate(assignment, { notes: "Active again" }),
      ]);
      return jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
    },
  };
}

test("a socket's alert and its hold are stored without a pull", async () => {
  const { phone, alert, getAssignment, deliverAlert } =
    await createUndeliveredAlert();
  phone.network.stubResponses("/sync", 503);

  await deliverAlert();
  await phone.restartApp();

  expect(phone.state.holdAlerts.has(alert.id)).toBe(true);
  expect(getAssignment().status).toBe("OnHold");
  expect(describeWithdrawnStatus(getAssignment())).toContain("Paid");
});

test("the next pull replaces the provisional hold", async () => {
  const { getAssignment, deliverAlert, pullNewerVersion } =
    await createUndeliveredAlert();
  await deliverAlert();

  await pullNewerVersion();

  expect(getAssignment()).toMatchObject({ status: "Open", status_events: [] });
});

test("a late alert does not hold a newer version of its assignment", async () => {
  const { getAssignment, deliverAlert, pullNewerVersion } =
    await createUndeliveredAlert();
  await pullNewerVersion();

  await deliverAlert();

  expect(getAssignment().status).toBe("Open");
});

test("an alert adds no hold to an assignment that is already held", async () => {
  const { getAssignment, deliverAlert } = await createUndeliveredAlert();
  await deliverAlert();

  await deliverAlert();

  expect(getAssignment().status_events).toHaveLength(1);
});
