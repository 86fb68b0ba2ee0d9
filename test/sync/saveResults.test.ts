import times from "lodash/times";

import { MAX_OPERATIONS_PER_BATCH } from "@/constants/limits";
import { buildAssignmentUpdate } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

/** `reassignBoth` gives two assignments to another agent in one save. */
async function createPhoneWithTwoAssignments() {
  const context = await createSyncedPhone("manager");
  const { server, phone, agent, otherAgent, assignment } = context;
  const assignments = [assignment, server.addAssignment(agent)];
  await phone.session.syncNow();

  async function reassignBoth() {
    await phone.session.enqueueOperations(
      assignments.map((target) =>
        buildAssignmentUpdate(target, { agent_id: otherAgent.id }),
      ),
      (acceptedCount) => `${acceptedCount} assigned`,
    );
    await jest.advanceTimersByTimeAsync(0);
  }

  return { ...context, reassignBoth };
}

test("a save counts only the operations that the server accepted", async () => {
  const { server, phone, manager, assignment, reassignBoth } =
    await createPhoneWithTwoAssignments();
  server.updateAssignment(manager, assignment.id, { notes: "Gate code 4411" });

  await reassignBoth();

  expect(phone.events).toMatchObject([
    { type: "conflict" },
    { type: "save_result", acceptedMessage: "1 assigned", unanswered: [] },
  ]);
});

test("a save without a response is reported as unknown after 2 s, and again once answered", async () => {
  const { phone, reassignBoth } = await createPhoneWithTwoAssignments();
  const deliverResponses = phone.network.delayResponses("/sync/ops");

  await reassignBoth();
  await jest.advanceTimersByTimeAsync(2000);
  deliverResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.events).toMatchObject([
    {
      acceptedMessage: null,
      unanswered: [{ is_unsent: false }, { is_unsent: false }],
    },
    { acceptedMessage: "2 assigned", unanswered: [] },
  ]);
});

test("an offline save is reported as unsent at once", async () => {
  const { phone, reassignBoth } = await createPhoneWithTwoAssignments();
  phone.network.isOffline = true;
  await phone.session.syncNow();

  await reassignBoth();

  expect(phone.events).toMatchObject([
    { unanswered: [{ is_unsent: true }, { is_unsent: true }] },
  ]);
});

test("a discarded operation does not count as accepted", async () => {
  const { phone, reassignBoth } = await createPhoneWithTwoAssignments();
  phone.network.isOffline = true;
  await phone.session.syncNow();
  await reassignBoth();

  await phone.session.discardOperation(
    phone.state.queuedOperations[0]!.operation.id,
  );
  phone.network.isOffline = false;
  await phone.session.syncNow();

  expect(phone.events.at(-1)).toMatchObject({ acceptedMessage: "1 assigned" });
});

test("a conflict is kept across restarts until it is dismissed", async () => {
  const { server, phone, manager, assignment, reassignBoth } =
    await createPhoneWithTwoAssignments();
  server.updateAssignment(manager, assignment.id, { notes: "Gate code 4411" });
  await reassignBoth();
  await phone.restartApp();
  expect([...phone.state.conflicts.values()]).toMatchObject([
    { subject_label: assignment.case_number },
  ]);

  await phone.session.dismissConflicts([...phone.state.conflicts.keys()]);
  await phone.restartApp();

  expect(phone.state.conflicts.size).toBe(0);
});

test("a long save whose batches keep being answered is reported only at its end", async () => {
  const { server, phone, agent, otherAgent } =
    await createSyncedPhone("manager");
  const updates = times(3 * MAX_OPERATIONS_PER_BATCH, () =>
    buildAssignmentUpdate(server.addAssignment(agent), {
      agent_id: otherAgent.id,
    }),
  );
  await phone.session.syncNow();
  phone.network.throttleTransfers("/sync/ops", 1);

  await phone.session.enqueueOperations(
    updates,
    (acceptedCount) => `${acceptedCount} assigned`,
  );
  await jest.advanceTimersByTimeAsync(5000);

  expect(phone.events).toMatchObject([
    { acceptedMessage: `${updates.length} assigned`, unanswered: [] },
  ]);
});
