import { PULL_INTERVAL_MS } from "@/constants/sync";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone, TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function createBackgroundedPhone() {
  const { phone } = await createSyncedPhone();
  phone.adapters.emitAppState(false);
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  phone.network.requests = [];
  return phone;
}

test("the phone pulls every 3 seconds in the foreground", async () => {
  const { phone } = await createSyncedPhone();
  phone.network.requests = [];

  await jest.advanceTimersByTimeAsync(3 * PULL_INTERVAL_MS);

  expect(phone.network.requests).toHaveLength(3);
});

test("the phone does not poll in the background", async () => {
  const phone = await createBackgroundedPhone();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.network.requests).toEqual([]);
});

test("the phone pulls on its return to the foreground", async () => {
  const phone = await createBackgroundedPhone();

  phone.adapters.emitAppState(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.network.requests).toHaveLength(1);
});

test("a live update brings a hold without waiting for the timer", async () => {
  const { server, manager, agent, assignment } = await createSyncedPhone();
  const phone = new TestPhone(server);
  await phone.signIn(server.createLogin(agent));

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.state.holdAlerts.size).toBe(1);
});

test("syncNow during a running cycle waits for a fresh one", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  const deliverResponses = phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });

  const sync = phone.session.syncNow();
  deliverResponses();
  await sync;

  expect(phone.state.holdAlerts.size).toBe(1);
});

test("a hold arrives after the first batch of 500 queued operations", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  let queueLengthAtHold: number | undefined;
  phone.session.store.subscribe(({ holdAlerts, queuedOperations }) => {
    if (holdAlerts.size > 0) queueLengthAtHold ??= queuedOperations.length;
  });

  await phone.session.enqueueOperations(
    Array.from({ length: 500 }, () => buildAttemptCreation(assignment.id)),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(queueLengthAtHold).toBe(450);
  expect(server.getAssignment(assignment.id).attempts).toHaveLength(500);
});

test("a hanging push does not keep a hold from arriving", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  phone.network.delayResponses("/sync/ops");
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(phone.state.holdAlerts.size).toBe(1);
});

test("a page that downloads slowly but steadily does not time out", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  phone.network.throttleTransfers("/sync", 40);
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });

  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS + 40_000);

  expect(phone.state.holdAlerts.size).toBe(1);
});

test("a confirmation's response never replaces a later hold", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await phone.session.syncNow();

  await phone.session.storeNewerAssignment(assignment);

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});

test("a slow pull never replaces the hold that a confirmation's response brought", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  server.updateAssignment(manager, assignment.id, { notes: "Earlier change" });
  const deliverResponses = phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await phone.session.storeNewerAssignment(server.getAssignment(assignment.id));

  deliverResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});

test("a pull reports the phone's unsent count", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.stubResponses("/photos", 503);
  await phone.addPhoto(assignment.id);

  await phone.session.syncNow();

  expect(phone.network.getRequests("/sync").at(-1)?.params).toMatchObject({
    device_id: expect.any(String),
    unsent_count: 1,
  });
});
