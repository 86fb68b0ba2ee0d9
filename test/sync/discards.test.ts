import {
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildReportCreation,
} from "@/test/support/operationInputs";
import {
  captureWarnings,
  createSyncedPhone,
  type TestPhone,
} from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function queueReleaseOffline() {
  const { server, phone, agent } = await createSyncedPhone("manager");
  const assignment = server.addAssignment(agent, { status: "OnHold" });
  await phone.session.syncNow();
  phone.network.isOffline = true;
  await phone.session.syncNow();
  await phone.session.enqueueOperations([
    buildAssignmentUpdate(assignment, { status: "Open" }),
  ]);
  await jest.advanceTimersByTimeAsync(60_000);
  const operationId = phone.state.queuedOperations[0]!.operation.id;
  return { server, phone, assignment, operationId };
}

async function restoreNetwork(phone: TestPhone) {
  phone.network.isOffline = false;
  phone.adapters.emitNetworkChange();
  await jest.advanceTimersByTimeAsync(0);
}

test("a release that never left the phone is discarded as unsent, after a restart too", async () => {
  const { server, phone, assignment, operationId } =
    await queueReleaseOffline();
  await phone.restartApp();
  await jest.advanceTimersByTimeAsync(0);

  const result = await phone.session.discardOperation(operationId);
  await restoreNetwork(phone);

  expect(result).toBe("discarded");
  expect(server.getAssignment(assignment.id).status).toBe("OnHold");
});

test("a release whose response was lost stays queued", async () => {
  const { phone, operationId } = await queueReleaseOffline();
  phone.network.loseNextResponse("/sync/ops");
  await restoreNetwork(phone);

  const result = await phone.session.discardOperation(operationId);

  expect(result).toBe("not_discarded");
  expect(phone.state.queuedOperations).toHaveLength(1);
});

test.each([false, true])(
  "a release that was in flight at a kill stays queued (storage full: %s)",
  async (isStorageFull) => {
    captureWarnings();
    const { phone, operationId } = await queueReleaseOffline();
    phone.adapters.storage.isFull = isStorageFull;
    phone.network.delayResponses("/sync/ops");
    await restoreNetwork(phone);
    phone.network.isOffline = true;
    await phone.restartApp();

    const result = await phone.session.discardOperation(operationId);

    expect(result).toBe("not_discarded");
  },
);

test("a release that the server has accepted is not reported as discarded", async () => {
  const { phone, operationId } = await queueReleaseOffline();
  await restoreNetwork(phone);

  const result = await phone.session.discardOperation(operationId);

  expect(result).toBe("not_discarded");
});

test.each(["create", "update"] as const)(
  "a draft report's %s stays queued after a lost response, since it could arrive late",
  async (op) => {
    const { phone, assignment } = await createSyncedPhone();
    const draft = buildReportCreation(assignment.id, { state: "draft" });
    phone.network.loseNextResponse("/sync/ops");
    await phone.session.enqueueOperations([{ ...draft, op }]);
    await jest.advanceTimersByTimeAsync(0);

    const result = await phone.session.discardOperation(
      phone.state.queuedOperations[0]!.operation.id,
    );

    expect(result).toBe("not_discarded");
  },
);

test("a possibly sent attempt stays queued ahead of its deletion", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const attempt = buildAttemptCreation(assignment.id);
  phone.network.loseNextResponse("/sync/ops");
  await phone.session.enqueueOperations([
    attempt,
    { ...attempt, op: "delete" },
  ]);
  await jest.advanceTimersByTimeAsync(0);

  const result = await phone.session.discardOperation(
    phone.state.queuedOperations[0]!.operation.id,
  );

  expect(result).toBe("not_discarded");
});

test("an attempt whose response was lost is discarded as possibly applied", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.loseNextResponse("/sync/ops");
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(0);

  const result = await phone.session.discardOperation(
    phone.state.queuedOperations[0]!.operation.id,
  );

  expect(result).toBe("possibly_applied");
  expect(phone.state.queuedOperations).toEqual([]);
});
