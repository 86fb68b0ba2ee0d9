import type { Assignment } from "@/lib/api/types";
import { describeVisitedStops } from "@/lib/runLists/labels";
import { hasUnsuccessfulAttempt } from "@/lib/runLists/progress";
import {
  createAttemptAt,
  createProgress,
  LIST_ID,
  SHIFT_TIME,
} from "@/test/runLists/runListFixtures";
import {
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";

test("the next stop is the first that is not done, on hold, attempted or towed", () => {
  const { stops, nextAssignment } = createProgress({
    recovered: { status: "Recovered", recovery: createRecoveryFixture() },
    closed: { status: "Closed" },
    held: { status: "OnHold" },
    attempted: { attempts: [createAttemptAt(SHIFT_TIME)] },
    towed: { tow_events: [createTowEventFixture()] },
    first: {},
    second: {},
  });

  expect(stops.map(({ state }) => state)).toEqual([
    "recovered",
    "closed",
    "on_hold",
    "attempted",
    "on_hook",
    "next",
    "pending",
  ]);
  expect(nextAssignment?.id).toBe("first");
});

test.each([
  ["no_contact", true],
  ["asset_located", false],
] as const)(
  "an attempt with result %s is unsuccessful: %s",
  (result, expectedResult) => {
    const { stops } = createProgress({
      stop: { attempts: [{ ...createAttemptAt(SHIFT_TIME), result }] },
    });

    expect(hasUnsuccessfulAttempt(stops[0]!)).toBe(expectedResult);
  },
);

test("a hold shows on a stop that was already attempted", () => {
  const { stops } = createProgress({
    held: { status: "OnHold", attempts: [createAttemptAt(SHIFT_TIME)] },
  });

  expect(stops[0]?.state).toBe("on_hold");
});

describe.each<[string, (run_list_id: string) => Partial<Assignment>]>([
  ["an attempt", (id) => ({ attempts: [createAttemptAt(SHIFT_TIME, id)] })],
  [
    "a tow event",
    (run_list_id) => ({ tow_events: [createTowEventFixture({ run_list_id })] }),
  ],
  [
    "a recovery",
    (run_list_id) => ({ recovery: createRecoveryFixture({ run_list_id }) }),
  ],
])("%s", (_, createFields) => {
  test("is a visit on the list that it names", () => {
    const { stops } = createProgress({ stop: createFields(LIST_ID) });

    expect(describeVisitedStops(stops)).toBe("1 of 1 visited");
  });

  test("is no visit on another list with the same stop", () => {
    const { stops } = createProgress({ stop: createFields("other-list") });

    expect(describeVisitedStops(stops)).toBe("0 of 1 visited");
  });
});

test("an attempt is a visit whatever its device time", () => {
  const { stops } = createProgress({
    stop: { attempts: [createAttemptAt("2001-01-01T00:00")] },
  });

  expect(stops[0]?.state).toBe("attempted");
});

test.each(["Closed", "OnHold"] as const)(
  "a stop that became %s is visited only if it was before",
  (status) => {
    const { stops } = createProgress({
      visited: { status, attempts: [createAttemptAt(SHIFT_TIME)] },
      unvisited: { status },
    });

    expect(describeVisitedStops(stops)).toBe("1 of 2 visited");
  },
);

test("a list whose shift has ended has no next stop", () => {
  const { nextAssignment } = createProgress(
    { stop: {} },
    {},
    "2027-01-09T12:00",
  );

  expect(nextAssignment).toBeUndefined();
});
