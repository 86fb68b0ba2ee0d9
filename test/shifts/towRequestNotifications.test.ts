import type { User } from "@/lib/api/types";
import type { TowRequest } from "@/lib/rules/towRequests";
import { createBackgroundShift } from "@/test/shifts/shiftPhone";
import { createTowRequestFixture } from "@/test/support/towRequestFixture";

test.each<[string, (agent: User, otherAgent: User) => Partial<TowRequest>]>([
  [
    "Truck needed",
    (agent, otherAgent) => ({
      state: "dispatched",
      created_by: otherAgent.id,
      driver_id: agent.id,
    }),
  ],
  [
    "is coming",
    (agent, otherAgent) => ({
      state: "accepted",
      created_by: agent.id,
      driver_id: otherAgent.id,
    }),
  ],
])("the notice '%s' sounds once", async (expectedTitle, getFields) => {
  const { server, agent, otherAgent, notifications, runTaskAfter } =
    await createBackgroundShift();
  const request = createTowRequestFixture(getFields(agent, otherAgent));
  server.addAssignment(agent, { tow_requests: [request] });

  await runTaskAfter();
  await runTaskAfter();

  expect(notifications.soundedIds).toHaveLength(1);
  expect([...notifications.visible.values()]).toMatchObject([
    { kind: "notice", title: expect.stringContaining(expectedTitle) },
  ]);
});
