import type { Assignment } from "@/lib/api/types";
import { listPendingAlerts } from "@/lib/assignments/actionRequired";
import { buildAlertBatch, listAssignmentAlerts } from "@/lib/towing/holdAlerts";
import {
  createAssignmentFixture,
  createHoldAlertFixture,
  createTowEventFixture,
  createUserFixture,
} from "@/test/support/fixtures";

test("a batch shows only the latest alert of an assignment", () => {
  const hold = createHoldAlertFixture({ created_at: "2027-01-08T10:00:00Z" });
  const close = createHoldAlertFixture({
    assignment_id: hold.assignment_id,
    created_at: "2027-01-08T10:00:00.500000Z",
  });

  expect(buildAlertBatch([close, hold], new Map())).toEqual([close]);
});

test("a batch starts with the asset that is being towed", () => {
  const assignment = createAssignmentFixture({
    tow_events: [createTowEventFixture({ created_by: "agent" })],
  });
  const alert = createHoldAlertFixture({
    assignment_id: assignment.id,
    agent_id: "agent",
  });

  const batch = buildAlertBatch(
    [createHoldAlertFixture(), alert],
    new Map([[assignment.id, assignment]]),
  );

  expect(batch[0]).toBe(alert);
});

test("a superseded alert is neither counted nor shown to managers", () => {
  const agent = createUserFixture();
  const assignment = createAssignmentFixture({ agent_id: agent.id });
  const alert = createHoldAlertFixture({
    assignment_id: assignment.id,
    agent_id: agent.id,
    superseded_at: assignment.updated_at,
  });
  const holdAlerts = new Map([[alert.id, alert]]);

  expect(listAssignmentAlerts(holdAlerts, assignment)).toEqual([]);
  expect(
    listPendingAlerts({ holdAlerts, users: new Map([[agent.id, agent]]) }),
  ).toEqual([]);
});

test.each<[string, Partial<Assignment>, number]>([
  ["stays during the hold", { status: "OnHold", agent_id: "agent" }, 1],
  ["stays after a reassignment", { status: "Open", agent_id: "other" }, 1],
  ["goes once the hold is released", { status: "Open", agent_id: "agent" }, 0],
])("for a manager, an acknowledged alert %s", (_, overrides, expectedCount) => {
  const assignment = createAssignmentFixture(overrides);
  const alert = createHoldAlertFixture({
    assignment_id: assignment.id,
    agent_id: "agent",
    acknowledged_at: assignment.updated_at,
  });

  expect(
    listAssignmentAlerts(new Map([[alert.id, alert]]), assignment),
  ).toHaveLength(expectedCount);
});
