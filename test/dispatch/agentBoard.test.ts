/** An agent's page after one of their assignments went to another agent. */
import { EMPTY_FILTERS, filterAssignments } from "@/lib/assignments/filters";
import { computeBoard } from "@/lib/dispatch/board";
import { createBoardState } from "@/test/dispatch/boardState";
import {
  createAssignmentFixture,
  createHoldAlertFixture,
  createRecoveryFixture,
  createUserFixture,
} from "@/test/support/fixtures";

jest.useFakeTimers();

const users = ["former", "current"].map((id) =>
  createUserFixture({ id, display_name: id }),
);

describe.each([
  ["former", 1],
  ["current", 0],
])("the %s agent", (agentId, expectedCount) => {
  describe("with the former agent's alert unacknowledged", () => {
    const assignment = createAssignmentFixture({ agent_id: "current" });
    const state = createBoardState({
      users,
      assignments: [assignment],
      holdAlerts: [
        createHoldAlertFixture({
          agent_id: "former",
          assignment_id: assignment.id,
        }),
      ],
    });

    test(`has ${expectedCount} action-required items`, () => {
      const { actionRequiredItems } = computeBoard(state, Date.now(), agentId);

      expect(actionRequiredItems).toHaveLength(expectedCount);
    });

    test(`has ${expectedCount} rows in the list that the item opens`, () => {
      const matches = filterAssignments(
        [assignment],
        { ...EMPTY_FILTERS, agentId, actionRequired: "unacknowledged_hold" },
        { ...state, serverNowMs: Date.now() },
      );

      expect(matches).toHaveLength(expectedCount);
    });
  });

  describe("with a recovery by the former agent", () => {
    const assignment = createAssignmentFixture({
      agent_id: "current",
      status: "Recovered",
      recovery: createRecoveryFixture({ created_by: "former" }),
    });
    const state = createBoardState({ users, assignments: [assignment] });

    test(`has ${expectedCount} recoveries on their page`, () => {
      const board = computeBoard(state, Date.now(), agentId);

      expect(board.statusCounts.Recovered).toBe(expectedCount);
      expect(board.dailyRecoveries.at(-1)?.recoveryCount).toBe(expectedCount);
    });

    test(`has ${expectedCount} recoveries in their workload`, () => {
      const workload = computeBoard(state, Date.now()).agentWorkloads.find(
        ({ agent }) => agent.id === agentId,
      );

      expect(workload?.statusCounts.Recovered).toBe(expectedCount);
    });

    test(`has ${expectedCount} rows under the agent filter`, () => {
      const matches = filterAssignments(
        [assignment],
        { ...EMPTY_FILTERS, agentId },
        { ...state, serverNowMs: Date.now() },
      );

      expect(matches).toHaveLength(expectedCount);
    });
  });
});
