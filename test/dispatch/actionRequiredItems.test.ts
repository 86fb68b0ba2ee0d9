import { subMinutes } from "date-fns";

import { computeBoard } from "@/lib/dispatch/board";
import { createBoardState } from "@/test/dispatch/boardState";
import {
  createAssignmentFixture,
  createHoldAlertFixture,
  createTowEventFixture,
  createUserFixture,
} from "@/test/support/fixtures";

jest.useFakeTimers();

const NOW_MS = Date.now();
const agent = createUserFixture({ display_name: "Tess Rivera" });

function getPastTimestamp(minuteCount: number) {
  return subMinutes(NOW_MS, minuteCount).toISOString();
}

function computeItems(records: Parameters<typeof createBoardState>[0]) {
  return computeBoard(createBoardState({ users: [agent], ...records }), NOW_MS)
    .actionRequiredItems;
}

test("a new assignment with an agent needs no action", () => {
  expect(
    computeItems({
      assignments: [createAssignmentFixture({ agent_id: agent.id })],
    }),
  ).toEqual([]);
});

test("the unassigned item gives the age of the oldest assignment", () => {
  const assignments = [5, 180].map((minuteCount) =>
    createAssignmentFixture({ created_at: getPastTimestamp(minuteCount) }),
  );

  expect(computeItems({ assignments })).toEqual([
    {
      kind: "unassigned",
      title: "2 unassigned",
      subtitle: "Oldest came in 3\u00A0hours ago",
    },
  ]);
});

test("the police item names the earliest deadline", () => {
  const assignments = [10, 42].map((minuteCount) =>
    createAssignmentFixture({
      case_number: `C-${minuteCount}`,
      agent_id: agent.id,
      tow_events: [
        createTowEventFixture({ at: getPastTimestamp(minuteCount) }),
      ],
    }),
  );

  expect(computeItems({ assignments })).toEqual([
    {
      kind: "police_due",
      title: "Police not notified on 2 assignments",
      subtitle: "C-42 · due in 18\u00A0min",
    },
  ]);
});

test("two alerts of one assignment count once, as its list row does", () => {
  const assignment = createAssignmentFixture({ status: "OnHold" });
  const holdAlerts = [1, 2].map(() =>
    createHoldAlertFixture({
      agent_id: agent.id,
      assignment_id: assignment.id,
    }),
  );

  expect(computeItems({ assignments: [assignment], holdAlerts })).toEqual([
    {
      kind: "unacknowledged_hold",
      title: "1 hold not acknowledged",
      subtitle: "Waiting for Tess Rivera",
    },
  ]);
});

test("a reassignment's alert is not called a hold", () => {
  const assignment = createAssignmentFixture({
    agent_id: createUserFixture().id,
  });
  const alert = createHoldAlertFixture({
    agent_id: agent.id,
    assignment_id: assignment.id,
    reason: "reassigned",
  });

  expect(
    computeItems({ assignments: [assignment], holdAlerts: [alert] }),
  ).toContainEqual(
    expect.objectContaining({ title: "1 alert not acknowledged" }),
  );
});

describe("a pending alert whose assignment is absent", () => {
  const alert = createHoldAlertFixture({
    agent_id: agent.id,
    reason: "deleted",
  });
  const state = createBoardState({ users: [agent], holdAlerts: [alert] });

  test("is listed apart from the counts that open a list", () => {
    expect(computeBoard(state, NOW_MS)).toMatchObject({
      actionRequiredItems: [],
      orphanedAlerts: [alert],
    });
  });

  test("is not listed during the first sync", () => {
    expect(
      computeBoard({ ...state, hasCompletedFirstSync: false }, NOW_MS)
        .orphanedAlerts,
    ).toEqual([]);
  });

  test("is not listed for another agent", () => {
    expect(
      computeBoard(state, NOW_MS, createUserFixture().id).orphanedAlerts,
    ).toEqual([]);
  });
});
