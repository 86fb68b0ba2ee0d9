import { countPendingItems, countUnsentItems } from "@/lib/sync/queueCounts";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildRecoveryWithEvidence,
} from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("a recovery made offline survives a restart and syncs when the network returns", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const { evidence, recovery } = buildRecoveryWithEvidence(assignment.id);
  phone.network.isOffline = true;
  await phone.session.enqueueOperations([...evidence, recovery]);
  await phone.restartApp();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.state.assignments.get(assignment.id)?.status).toBe("Recovered");

  phone.network.isOffline = false;
  phone.adapters.emitNetworkChange();
  await jest.advanceTimersByTimeAsync(0);

  expect(countUnsentItems(phone.state)).toBe(0);
  expect(server.getAssignment(assignment.id).status).toBe("Recovered");
  expect(phone.state.assignments.get(assignment.id)).toEqual(
    server.getAssignment(assignment.id),
  );
});

test("pending work never hides a hold", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  const { evidence, recovery } = buildRecoveryWithEvidence(assignment.id);
  phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations([
    buildAttemptCreation(assignment.id, { result: "asset_located" }),
    ...evidence,
    recovery,
  ]);

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await phone.session.syncNow();

  expect(phone.state.assignments.get(assignment.id)).toMatchObject({
    status: "OnHold",
    recovery: null,
    attempts: [{ result: "asset_located" }],
  });
});

test("pending operations do not raise the version", async () => {
  const { phone } = await createSyncedPhone("manager");
  const creation = buildAssignmentCreation();
  phone.network.isOffline = true;

  await phone.session.enqueueOperations([
    creation,
    buildAssignmentUpdate(
      { id: creation.record_id, version: 1 },
      { status: "OnHold" },
    ),
  ]);

  expect(phone.state.assignments.get(creation.record_id)).toMatchObject({
    status: "OnHold",
    version: 1,
  });
});

test("Save tapped twice queues one attempt", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const attempt = buildAttemptCreation(assignment.id);
  phone.network.isOffline = true;

  await Promise.all([
    phone.session.enqueueOperations([attempt]),
    phone.session.enqueueOperations([attempt]),
  ]);

  expect(countPendingItems(phone.state)).toBe(1);
});

test("a lost response gives one attempt and one status event, before and after the retry", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const expectedChildren = {
    attempts: [{ result: "asset_located" }],
    status_events: [{ to_status: "Located" }],
  };
  phone.network.loseNextResponse("/sync/ops");
  await phone.session.enqueueOperations([
    buildAttemptCreation(assignment.id, { result: "asset_located" }),
  ]);
  await jest.advanceTimersByTimeAsync(0);
  expect(countPendingItems(phone.state)).toBe(1);
  expect(phone.state.assignments.get(assignment.id)).toMatchObject(
    expectedChildren,
  );

  await jest.advanceTimersByTimeAsync(5000);

  expect(countPendingItems(phone.state)).toBe(0);
  expect(server.getAssignment(assignment.id)).toMatchObject(expectedChildren);
});

test("a conflict is announced and leaves the queue", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });

  await phone.session.enqueueOperations([
    buildAssignmentUpdate(assignment, { notes: "Gate code 4411" }),
  ]);
  await phone.session.syncNow();

  expect(phone.events).toMatchObject([
    {
      type: "conflict",
      queuedOperation: { subject_label: assignment.case_number },
    },
  ]);
  expect(phone.state.queuedOperations).toEqual([]);
});

test("a draft survives a restart", async () => {
  const { phone } = await createSyncedPhone();
  await phone.session.drafts.saveDraft("attempt:1", { note: "Blue tarp" });

  await phone.restartApp();

  expect(phone.session.drafts.getDraft("attempt:1")).toEqual({
    note: "Blue tarp",
  });
});

test("a deleted draft is absent after a restart", async () => {
  const { phone } = await createSyncedPhone();
  await phone.session.drafts.saveDraft("attempt:1", { note: "Blue tarp" });
  await phone.session.drafts.deleteDraft("attempt:1");

  await phone.restartApp();

  expect(phone.session.drafts.getDraft("attempt:1")).toBeUndefined();
});
