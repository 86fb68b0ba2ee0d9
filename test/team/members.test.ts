import {
  buildReassignmentTarget,
  groupUnfinishedAssignmentsByAgent,
  isLastActiveManager,
  searchMembers,
} from "@/lib/team/members";
import {
  createAssignmentFixture,
  createRecoveryFixture,
  createUserFixture,
} from "@/test/support/fixtures";

const agent = createUserFixture({
  display_name: "José O’Neil",
  email: "nights@example.com",
});

test.each([
  ["jose oneil", true],
  ["NIGHTS@", true],
  ["Oneal", true],
  ["", true],
  ["rivera", false],
])("a search for %j matches: %s", (searchText, expectedResult) => {
  expect(searchMembers([agent], searchText).has(agent)).toBe(expectedResult);
});

test.each([
  ["Open", false, true],
  ["Located", false, true],
  ["OnHold", false, true],
  ["OnHold", true, false],
  ["Recovered", true, false],
  ["Closed", false, false],
] as const)(
  "status %s with recovery %s is unfinished: %s",
  (status, hasRecovery, expectedResult) => {
    const assignment = createAssignmentFixture({
      agent_id: agent.id,
      status,
      recovery: hasRecovery ? createRecoveryFixture() : null,
    });

    expect(groupUnfinishedAssignmentsByAgent([assignment]).has(agent.id)).toBe(
      expectedResult,
    );
  },
);

test.each([true, false])(
  "only an active second manager permits a deactivation (active: %s)",
  (active) => {
    const manager = createUserFixture({ role: "manager" });
    const users = [
      manager,
      agent,
      createUserFixture({ role: "manager", active }),
    ];

    expect(isLastActiveManager(manager, users)).toBe(!active);
  },
);

test("leaving assignments with the member requests no reassignment", () => {
  expect(buildReassignmentTarget(agent, agent.id)).toBeNull();
});

test("choosing nobody requests a reassignment to null", () => {
  expect(buildReassignmentTarget(agent, null)).toEqual({ agent_id: null });
});
