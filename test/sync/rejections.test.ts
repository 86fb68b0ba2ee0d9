import { describeFailure } from "@/lib/api/failureMessages";
import {
  countPendingItems,
  countRejectedItems,
  countUnsentItems,
} from "@/lib/sync/queueCounts";
import {
  buildAssignmentCreation,
  buildAttemptCreation,
  buildRecoveryCreation,
  buildReportCreation,
} from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

/** A photo and two states of one draft, all rejected after a reassignment. */
async function createRejectedWork() {
  const context = await createSyncedPhone();
  const { server, phone, manager, otherAgent, assignment } = context;
  const draft = buildReportCreation(assignment.id, {
    state: "draft",
    notes: "older",
  });
  phone.network.isOffline = true;
  await phone.addPhoto(assignment.id);
  await phone.session.enqueueOperations([
    draft,
    { ...draft, op: "update", payload: { ...draft.payload, notes: "newer" } },
  ]);
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });
  phone.network.isOffline = false;
  await phone.session.syncNow();
  return {
    ...context,
    photoOperationId: phone.state.queuedOperations[0]!.operation.id,
  };
}

test("an assignment reassigned while offline leaves the phone, and its work is kept and shown", async () => {
  const { phone, assignment } = await createRejectedWork();

  await phone.restartApp();

  expect(phone.state.assignments.size).toBe(0);
  expect(phone.state.queuedOperations[0]).toMatchObject({
    subject_label: assignment.case_number,
    last_error: { code: "not_found" },
  });
  expect([
    countRejectedItems(phone.state),
    countPendingItems(phone.state),
  ]).toEqual([3, 0]);
  expect(phone.adapters.photoFiles.files.size).toBe(2);
});

test("a rejected operation does not block the queue", async () => {
  const { server, phone, agent } = await createRejectedWork();
  const { id } = server.addAssignment(agent);

  await phone.session.enqueueOperations([buildAttemptCreation(id)]);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getAssignment(id).attempts).toHaveLength(1);
});

test("Retry sends the assignment's rejected work again, except a replaced draft", async () => {
  const { server, phone, manager, agent, assignment, photoOperationId } =
    await createRejectedWork();
  server.updateAssignment(manager, assignment.id, { agent_id: agent.id });
  phone.network.requests = [];

  await phone.session.retryOperation(photoOperationId);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getBatchSizes()).toEqual([2]);
  expect(countUnsentItems(phone.state)).toBe(0);
  expect(server.getAssignment(assignment.id)).toMatchObject({
    photos: [{ upload_state: "done" }],
    condition_reports: [{ notes: "newer" }],
  });
});

test("discarding a rejected photo record removes its files", async () => {
  const { phone, photoOperationId } = await createRejectedWork();

  await phone.session.discardOperation(photoOperationId);

  expect(countUnsentItems(phone.state)).toBe(2);
  expect(phone.adapters.photoFiles.files.size).toBe(0);
});

test("a duplicate case number keeps its payload until a corrected create is accepted", async () => {
  const { server, phone } = await createSyncedPhone("manager");
  const creation = buildAssignmentCreation();
  const stopRejecting = server.rejectOperations(
    { table: "assignments" },
    "duplicate_case_number",
  );
  await phone.session.enqueueOperations([creation]);
  await phone.session.syncNow();
  expect(phone.state.queuedOperations).toMatchObject([
    { operation: creation, last_error: { code: "duplicate_case_number" } },
  ]);
  stopRejecting();

  await phone.session.enqueueOperations([
    { ...creation, payload: { ...creation.payload, case_number: "NEW-1" } },
  ]);
  await phone.session.syncNow();

  expect(phone.state.queuedOperations).toEqual([]);
  expect(phone.state.assignments.get(creation.record_id)?.case_number).toBe(
    "NEW-1",
  );
});

test("a rejected recovery is announced with what it lacks", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  server.rejectOperations(
    { table: "recoveries" },
    "recovery_requirements_missing",
    ["photos", "report_id", "agent_signature_id"],
  );

  await phone.session.enqueueOperations([buildRecoveryCreation(assignment.id)]);
  await phone.session.syncNow();

  expect(phone.events).toMatchObject([{ type: "rejection" }]);
  expect(describeFailure(phone.state.queuedOperations[0]!.last_error!)).toBe(
    "This recovery still needs: at least 4 photos, a submitted condition report, the agent’s signature.",
  );
});
