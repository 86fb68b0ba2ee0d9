import { PULL_INTERVAL_MS } from "@/constants/sync";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
  buildAttemptCreation,
} from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

/** Going offline keeps a later pull from repairing what the response did. */
async function deliverLastResponse(
  phone: TestPhone,
  deliverResponses: () => void,
) {
  phone.network.isOffline = true;
  deliverResponses();
  await jest.advanceTimersByTimeAsync(0);
}

test("a late push response does not bring back a reassigned assignment", async () => {
  const { server, phone, manager, otherAgent, assignment } =
    await createSyncedPhone();
  const deliverResponses = phone.network.delayResponses("/sync/ops");
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(0);
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  await deliverLastResponse(phone, deliverResponses);

  expect(phone.state.assignments.size).toBe(0);
});

test("a late push response does not remove an assignment that was given back", async () => {
  const { server, phone, manager, agent, otherAgent, assignment } =
    await createSyncedPhone();
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });
  const deliverResponses = phone.network.delayResponses("/sync/ops");
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(0);
  server.updateAssignment(manager, assignment.id, { agent_id: agent.id });
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  await deliverLastResponse(phone, deliverResponses);

  expect(phone.state.assignments.has(assignment.id)).toBe(true);
});

test("a late pull response does not bring back a reassigned assignment", async () => {
  const { server, phone, manager, otherAgent, assignment } =
    await createSyncedPhone();
  server.updateAssignment(manager, assignment.id, { notes: "Earlier change" });
  const deliverResponses = phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(0);

  await deliverLastResponse(phone, deliverResponses);

  expect(phone.state.assignments.size).toBe(0);
});

test("a late full sync does not remove an assignment that the phone has created since", async () => {
  const { server, phone, manager } = await createSyncedPhone("manager");
  const creation = buildAssignmentCreation();
  const deliverResponses = phone.network.delayResponses("/sync");
  await phone.sessionManager.startSession(server.createLogin(manager));
  await jest.advanceTimersByTimeAsync(0);
  await phone.session.enqueueOperations([creation]);
  await jest.advanceTimersByTimeAsync(0);

  await deliverLastResponse(phone, deliverResponses);

  expect(phone.state.queuedOperations).toEqual([]);
  expect(phone.state.assignments.has(creation.record_id)).toBe(true);
});

test("a rejection that arrives in two responses is announced once", async () => {
  const { server, phone, assignment } = await createSyncedPhone("manager");
  server.rejectOperations({ table: "attempts" }, "limit_exceeded");
  const deliverResponses = phone.network.delayResponses("/sync/ops");
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(0);
  await phone.session.enqueueOperations([
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  ]);
  await jest.advanceTimersByTimeAsync(0);

  await deliverLastResponse(phone, deliverResponses);

  expect(phone.getBatchSizes()).toEqual([1, 2]);
  expect(phone.events).toMatchObject([{ type: "rejection" }]);
});
