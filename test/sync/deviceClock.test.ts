import { millisecondsInDay } from "date-fns/constants";

import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";
import { createNoteFixture } from "@/test/timeline/timelineFixtures";

beforeEach(() => jest.useFakeTimers());

test("a clock set back by a day changes neither the order nor the retry", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const restoreServer = phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations([
    buildAttemptCreation(assignment.id, { note: "first" }),
  ]);
  await jest.advanceTimersByTimeAsync(0);
  restoreServer();

  jest.setSystemTime(Date.now() - millisecondsInDay);
  server.clockOffsetMs = millisecondsInDay;
  await phone.session.enqueueOperations([
    buildAttemptCreation(assignment.id, { note: "second" }),
  ]);
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getAssignment(assignment.id).attempts).toMatchObject([
    { note: "first" },
    { note: "second" },
  ]);
  expect(phone.state.serverClockOffsetMs).toBe(millisecondsInDay);
});

test.each([
  [29, 1],
  [31, 0],
])(
  "%i days after closing by server time, the phone keeps %i assignments",
  async (ageDays, expectedCount) => {
    const { server, phone, manager, assignment } = await createSyncedPhone();
    server.updateAssignment(manager, assignment.id, {
      status: "Closed",
      close_reason: "paid",
    });
    await phone.session.syncNow();

    server.clockOffsetMs = ageDays * millisecondsInDay;
    await phone.session.syncNow();

    expect(phone.state.assignments.size).toBe(expectedCount);
    expect(phone.adapters.storage.findKeys(":assignments:")).toHaveLength(
      expectedCount,
    );
  },
);

test("a closed assignment with an unresolved flag does not expire", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  server.addAssignment(agent, {
    id: assignment.id,
    status: "Closed",
    closed_at: new Date().toISOString(),
    timeline_notes: [createNoteFixture({ is_flagged: true })],
  });
  await phone.session.syncNow();

  server.clockOffsetMs = 31 * millisecondsInDay;
  await phone.session.syncNow();

  expect([...phone.state.assignments.keys()]).toEqual([assignment.id]);
});

test("a past run list expires", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  server.addRunList(agent, [assignment.id]);

  server.clockOffsetMs = 31 * millisecondsInDay;
  await phone.session.syncNow();

  expect(phone.state.runLists.size).toBe(0);
});

test("only an acknowledged alert expires", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  server.addHoldAlert(agent, { acknowledged_at: new Date().toISOString() });
  const unacknowledgedAlert = server.addHoldAlert(agent);

  server.clockOffsetMs = 31 * millisecondsInDay;
  await phone.session.syncNow();

  expect([...phone.state.holdAlerts.values()]).toEqual([unacknowledgedAlert]);
});
