import times from "lodash/times";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { createRecoveryFixture } from "@/test/support/fixtures";
import { settleRequest } from "@/test/support/httpResponses";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import {
  captureWarnings,
  createSyncedPhone,
  TestPhone,
} from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function failPagesAfterFirst(phone: TestPhone) {
  return phone.network.interceptRequests("/sync", (config, forwardRequest) =>
    config.params.since === 0
      ? forwardRequest()
      : settleRequest(config, 503, ""),
  );
}

test("the first sync shows a page before the next one arrives", async () => {
  const server = new FakeServer();
  const { agent } = server.createCompany();
  const [first] = [server.addAssignment(agent), server.addAssignment(agent)];
  server.pullPageSize = 1;
  const phone = new TestPhone(server);
  failPagesAfterFirst(phone);

  await phone.signIn(server.createLogin(agent));

  expect([...phone.state.assignments.values()]).toEqual([first]);
  expect(phone.state.hasCompletedFirstSync).toBe(false);
});

/** Signs in to three pages of one assignment each, and calls `onBeforeWrite` for each key. */
async function syncThreePages(
  onBeforeWrite: (phone: TestPhone, key: string) => void,
) {
  const server = new FakeServer();
  const { agent } = server.createCompany();
  times(3, () => server.addAssignment(agent));
  server.pullPageSize = 1;
  const phone = new TestPhone(server);
  phone.adapters.storage.onBeforeWrite = (key) => onBeforeWrite(phone, key);
  await phone.signIn(server.createLogin(agent));
  return phone;
}

test("the next page is requested before a page is saved", async () => {
  const requestCounts: number[] = [];

  await syncThreePages(({ network }, key) => {
    if (key.includes(":assignments:"))
      requestCounts.push(network.getRequests("/sync").length);
  });

  expect(requestCounts[0]).toBeGreaterThan(1);
});

test("no cursor is saved past a page whose save failed", async () => {
  captureWarnings();

  const phone = await syncThreePages(({ adapters }, key) => {
    const savedCount = adapters.storage.findKeys(":assignments:").length;
    if (key.includes(":assignments:") && savedCount === 1)
      throw new Error("database or disk is full");
  });
  phone.adapters.storage.onBeforeWrite = () => {};
  await phone.restartApp();
  await phone.session.syncNow();

  expect(phone.state.assignments.size).toBe(3);
});

test("an interrupted full sync keeps the old records, and replaces them after a restart", async () => {
  const { server, phone, manager, agent, otherAgent, assignment } =
    await createSyncedPhone();
  const newAssignments = [
    server.addAssignment(agent),
    server.addAssignment(agent),
  ];
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });
  server.pullPageSize = 1;
  const restoreServer = failPagesAfterFirst(phone);
  await phone.signIn(server.createLogin(agent));
  expect(phone.state.assignments.has(assignment.id)).toBe(true);

  restoreServer();
  server.pullPageSize = 100;
  await phone.restartApp();
  await phone.session.syncNow();

  expect([...phone.state.assignments.values()]).toEqual(newAssignments);
  expect(phone.adapters.storage.findKeys(assignment.id)).toEqual([]);
});

test("after a backup is restored, the phone takes its older records and keeps the queue", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  const database = server.getDatabase(agent);
  database.sequence = 0;
  database.saveAggregate("assignments", {
    ...assignment,
    notes: "From the backup",
  });

  await phone.session.syncNow();

  expect(phone.state.assignments.get(assignment.id)?.notes).toBe(
    "From the backup",
  );
  expect(phone.state.queuedOperations).toHaveLength(1);
});

test("a stop is no longer done once its held assignment has lost its recovery", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  const assignment = server.addAssignment(agent);
  const runList = server.addRunList(agent, [assignment.id]);
  const database = server.getDatabase(agent);
  const held = { ...assignment, status: "OnHold" } as const;
  database.saveAggregate("assignments", {
    ...held,
    recovery: createRecoveryFixture(),
  });
  await phone.session.syncNow();
  database.saveAggregate("assignments", held);

  await phone.session.syncNow();

  expect(phone.state.runLists.get(runList.id)?.stops).toMatchObject([
    { done: false },
  ]);
});

test("a restart continues from the stored cursor", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.requests = [];

  await phone.restartApp();
  await phone.session.syncNow();

  expect(phone.network.requests[0]?.params).toMatchObject({
    since: assignment.change_sequence,
  });
});

test("a full sync removes an assignment that was reassigned after a push returned it", async () => {
  const { server, phone, manager, agent, otherAgent, assignment } =
    await createSyncedPhone();
  const restorePulls = phone.network.stubResponses("/sync", 503);
  await phone.signIn(server.createLogin(agent));
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await phone.session.syncNow();
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });

  restorePulls();
  await phone.session.syncNow();

  expect(phone.state.assignments.size).toBe(0);
});

test("a slow full sync never replaces the hold that a confirmation's response brought", async () => {
  const { server, phone, manager, agent, assignment } =
    await createSyncedPhone();
  const deliverResponses = phone.network.delayResponses("/sync");
  await phone.sessionManager.startSession(server.createLogin(agent));
  await jest.advanceTimersByTimeAsync(0);
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await phone.session.storeNewerAssignment(server.getAssignment(assignment.id));

  deliverResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});
