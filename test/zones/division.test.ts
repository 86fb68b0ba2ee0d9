import times from "lodash/times";

import { splitPoints } from "@/lib/zones/bisection";
import {
  divideByArea,
  divideByZone,
  getDivisionSkipReason,
} from "@/lib/zones/division";
import {
  createAssignmentFixture,
  createRecoveryFixture,
  createTowEventFixture,
  createUserFixture,
} from "@/test/support/fixtures";
import { createZoneFixture, GLENDALE, MESA } from "@/test/zones/zoneFixtures";

function getGroupSizes(
  mesaCount: number,
  glendaleCount: number,
  groupCount: number,
) {
  const points = [
    ...times(mesaCount, () => MESA),
    ...times(glendaleCount, () => GLENDALE),
  ];
  return splitPoints(points, groupCount).map((group) => group.length);
}

test("a grid is split into its quadrants", () => {
  const points = times(16, (index) => ({
    lat: Math.floor(index / 4),
    lng: index % 4,
    quadrant: `${index < 8},${index % 4 < 2}`,
  }));

  const groups = splitPoints(points, 4);

  expect(
    groups.map((group) => new Set(group.map(({ quadrant }) => quadrant)).size),
  ).toEqual([1, 1, 1, 1]);
});

test("a ZIP code stays whole when the shares are nearly equal", () => {
  expect(getGroupSizes(105, 95, 2)).toEqual([95, 105]);
});

test("150 assignments on one ZIP code's centre are shared", () => {
  expect(getGroupSizes(150, 0, 3)).toEqual([50, 50, 50]);
});

test("fewer points than groups give no empty group", () => {
  expect(getGroupSizes(1, 1, 12)).toEqual([1, 1]);
});

test("an agent gets the area of their current assignments", () => {
  const assignments = [MESA, GLENDALE].map(createAssignmentFixture);
  const current = createAssignmentFixture({ ...GLENDALE, agent_id: "second" });

  const division = divideByArea(assignments, ["first", "second"], [current]);

  expect(assignments.map(({ id }) => division.get(id))).toEqual([
    "first",
    "second",
  ]);
});

test.each([
  [{}, 1],
  [{ active: false }, 0],
  [{ role: "manager" }, 0],
] as const)(
  "a default agent with %j gets %i assignments",
  (fields, expectedCount) => {
    const agent = createUserFixture(fields);

    const division = divideByZone(
      [MESA, GLENDALE].map(createAssignmentFixture),
      [createZoneFixture({ agent_id: agent.id })],
      new Map([[agent.id, agent]]),
    );

    expect(division.size).toBe(expectedCount);
  },
);

test.each([
  ["on hook", { tow_events: [createTowEventFixture()] }],
  ["recovered", { recovery: createRecoveryFixture() }],
  ["located", { status: "Located" as const, agent_id: "agent" }],
  ["not on the map", { lat: null, lng: null }],
  [null, { status: "OnHold" as const }],
])("a division's skip reason is %j", (expectedReason, fields) => {
  const assignment = createAssignmentFixture({ ...MESA, ...fields });

  expect(getDivisionSkipReason(assignment)).toBe(expectedReason);
});
