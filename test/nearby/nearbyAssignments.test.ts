import { MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";
import type { Assignment } from "@/lib/api/types";
import {
  listNearbyAssignments,
  rankByDistance,
  selectRings,
} from "@/lib/nearby/nearbyAssignments";
import { selectNearestStops } from "@/lib/nearby/nearestStops";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { PHOENIX } from "@/test/map/viewports";
import {
  createAssignmentFixture,
  createAttemptFixture,
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";

const MILES_PER_DEGREE = 69.09;

function createAssignmentAt(miles: number, fields: Partial<Assignment> = {}) {
  return createAssignmentFixture({
    lat: PHOENIX.lat + miles / MILES_PER_DEGREE,
    lng: PHOENIX.lng,
    ...fields,
  });
}

function rankAssignments(assignments: Assignment[]) {
  return rankByDistance(listNearbyAssignments(assignments, PHOENIX), PHOENIX);
}

function createRunList(assignmentIds: string[]) {
  const server = new FakeServer();
  return server.addRunList(server.createCompany().agent, assignmentIds);
}

function listMiles(items: { miles: number }[]) {
  return items.map(({ miles }) => Math.round(miles));
}

test("the nearest is first, and those that cannot be placed are kept last", () => {
  const ranked = rankAssignments([
    createAssignmentFixture(),
    createAssignmentAt(9),
    createAssignmentFixture(),
    createAssignmentAt(2),
  ]);

  expect(listMiles(ranked)).toEqual([2, 9, Infinity, Infinity]);
});

test("a sighting is measured instead of the address", () => {
  const sighting = createAttemptFixture({
    result: "asset_located",
    ...PHOENIX,
  });

  const ranked = rankAssignments([
    createAssignmentAt(40, { status: "Located", attempts: [sighting] }),
  ]);

  expect(listMiles(ranked)).toEqual([0]);
});

test.each<[string, Partial<Assignment>, number]>([
  ["held", { status: "OnHold" }, 1],
  [
    "held after its recovery",
    { status: "OnHold", recovery: createRecoveryFixture() },
    0,
  ],
  ["on the hook", { tow_events: [createTowEventFixture()] }, 0],
  ["recovered", { status: "Recovered" }, 0],
  ["closed", { status: "Closed" }, 0],
])("whether an assignment that is %s is listed", (_name, fields, count) => {
  expect(rankAssignments([createAssignmentAt(1, fields)])).toHaveLength(count);
});

test.each([
  [Array(20).fill(2), 3],
  [[2, 40], 10],
  [[40], 50],
  [[150], undefined],
])("assignments at %j miles get a ring of %s", (distances, expectedMiles) => {
  const ranked = rankAssignments(
    distances.map((miles) => createAssignmentAt(miles)),
  );

  expect(selectRings(ranked)?.outerMiles).toBe(expectedMiles);
});

describe("the nearest stops", () => {
  const ranked = rankAssignments(
    Array.from({ length: 12 }, (_, miles) =>
      createAssignmentAt(miles, { status: miles === 0 ? "OnHold" : "Open" }),
    ),
  );
  const ids = ranked.map(({ assignment }) => assignment.id);

  test("are ten, without a held assignment", () => {
    const { additions } = selectNearestStops(ranked, undefined)!;

    expect(listMiles(additions)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test("omit those on the list, without reaching farther", () => {
    const stops = selectNearestStops(ranked, createRunList(ids.slice(0, 9)))!;

    expect(listMiles(stops.additions)).toEqual([9, 10]);
    expect(stops.label).toBe("Add 2 of the nearest 10 to tonight");
  });

  test("do not exceed the list's capacity", () => {
    const otherIds = Array.from(
      { length: MAX_STOPS_PER_RUN_LIST - 1 },
      (_, index) => String(index),
    );

    const { additions } = selectNearestStops(ranked, createRunList(otherIds))!;

    expect(listMiles(additions)).toEqual([1]);
  });
});
