import type { Assignment } from "@/lib/api/types";
import { findCurrentRunList } from "@/lib/runLists/progress";
import {
  createAttemptAt,
  createDatedRunList,
  formatTimestamp,
  indexById,
  SHIFT_TIME,
} from "@/test/runLists/runListFixtures";
import {
  createAssignmentFixture,
  createRecoveryFixture,
} from "@/test/support/fixtures";

const pending = createAssignmentFixture();
const attempted = createAssignmentFixture({
  attempts: [createAttemptAt(SHIFT_TIME)],
});
const attemptedToday = createAssignmentFixture({
  attempts: [createAttemptAt("2027-01-09T01:00")],
});
const closed = createAssignmentFixture({ status: "Closed" });
const recovered = createAssignmentFixture({
  status: "Recovered",
  recovery: createRecoveryFixture({
    recovered_at: formatTimestamp(SHIFT_TIME),
    received_at: formatTimestamp(SHIFT_TIME),
  }),
});

/** The list named "yesterday" is dated January 8, and every other January 9. */
function findCurrentName(
  lists: Record<string, Assignment[]>,
  time = "02:00",
  agentId = "agent",
) {
  const runLists = Object.entries(lists).map(([name, assignments]) =>
    createDatedRunList(assignments, {
      name,
      date: name === "yesterday" ? "2027-01-08" : "2027-01-09",
    }),
  );
  const state = {
    runLists: indexById(runLists),
    assignments: indexById(Object.values(lists).flat()),
  };
  return findCurrentRunList(agentId, state, Date.parse(`2027-01-09T${time}`))
    ?.runList.name;
}

test.each([
  ["11:59", "yesterday"],
  ["12:00", "today"],
])(
  "at %s, with yesterday's list under way, the current list is %s's",
  (time, expectedName) => {
    expect(
      findCurrentName(
        { yesterday: [attempted, pending], today: [pending] },
        time,
      ),
    ).toBe(expectedName);
  },
);

test("a recovery starts a list", () => {
  expect(findCurrentName({ yesterday: [recovered, pending] })).toBe(
    "yesterday",
  );
});

test.each([
  ["was never started", [pending]],
  ["has no stops left", [attempted]],
  ["only had a stop closed by the office", [closed, pending]],
])("yesterday's list is not current when it %s", (_, yesterday) => {
  expect(findCurrentName({ yesterday })).toBeUndefined();
});

test("work on today's list does not start yesterday's through a shared stop", () => {
  const stops = [attemptedToday, pending];

  expect(findCurrentName({ yesterday: stops, today: stops })).toBe("today");
});

test("among today's lists, the one under way comes first", () => {
  expect(
    findCurrentName({
      finished: [attemptedToday],
      unstarted: [pending],
      started: [attemptedToday, pending],
    }),
  ).toBe("started");
});

test("today's finished list stays current", () => {
  expect(findCurrentName({ finished: [attemptedToday] })).toBe("finished");
});

test("another agent's list is never current", () => {
  expect(
    findCurrentName({ today: [pending] }, "02:00", "manager"),
  ).toBeUndefined();
});
