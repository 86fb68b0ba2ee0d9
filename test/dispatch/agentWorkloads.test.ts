import { computeBoard } from "@/lib/dispatch/board";
import { createBoardState } from "@/test/dispatch/boardState";
import {
  createAssignmentFixture,
  createUserFixture,
} from "@/test/support/fixtures";

jest.useFakeTimers();

function computeWorkloads(records: Parameters<typeof createBoardState>[0]) {
  return computeBoard(createBoardState(records), Date.now()).agentWorkloads;
}

test("agents are listed by name, each with their own counts", () => {
  const users = ["Tess", "jon"].map((display_name) =>
    createUserFixture({ display_name }),
  );
  const assignments = [
    createAssignmentFixture({ agent_id: users[0]!.id }),
    createAssignmentFixture(),
  ];

  expect(computeWorkloads({ users, assignments })).toMatchObject([
    { agent: { display_name: "jon" }, statusCounts: { Open: 0 } },
    { agent: { display_name: "Tess" }, statusCounts: { Open: 1 } },
  ]);
});

test.each([
  ["Located", 1],
  ["Recovered", 0],
] as const)(
  "a deactivated agent with a %s assignment has %i rows",
  (status, expectedRowCount) => {
    const agent = createUserFixture({ active: false });
    const assignments = [
      createAssignmentFixture({ agent_id: agent.id, status }),
    ];

    expect(computeWorkloads({ users: [agent], assignments })).toHaveLength(
      expectedRowCount,
    );
  },
);
