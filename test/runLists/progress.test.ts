import { hasUnsuccessfulAttempt } from "@/lib/runLists/progress";
import {
  createAttemptAt,
  createProgress,
  formatTimestamp,
  SHIFT_TIME,
} from "@/test/runLists/runListFixtures";
import { createTowEventFixture } from "@/test/support/fixtures";

test("the next stop is the first that is not done, on hold, attempted or towed", () => {
  const { stops, nextAssignment } = createProgress({
    recovered: { status: "Recovered" },
    held: { status: "OnHold" },
    attempted: { attempts: [createAttemptAt(SHIFT_TIME)] },
    towed: { tow_events: [createTowEventFixture()] },
    first: {},
    second: {},
  });

  expect(stops.map(({ state }) => state)).toEqual([
    "done",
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

test.each([
  ["2027-01-07T23:59", "next"],
  ["2027-01-08T00:00", "attempted"],
  ["2027-01-09T11:59", "attempted"],
  ["2027-01-09T12:00", "next"],
])(
  "an attempt at %s leaves a stop of January 8 %s",
  (attemptTime, expectedState) => {
    const { stops } = createProgress({
      stop: { attempts: [createAttemptAt(attemptTime)] },
    });

    expect(stops[0]?.state).toBe(expectedState);
  },
);

test("an attempt from before the list was made does not count", () => {
  const { stops } = createProgress(
    { stop: { attempts: [createAttemptAt("2027-01-08T02:00")] } },
    { created_at: formatTimestamp("2027-01-08T04:00") },
  );

  expect(stops[0]?.state).toBe("next");
});

test("an attempt still counts after a list made offline reaches the server", () => {
  const { stops } = createProgress(
    {
      stop: {
        attempts: [createAttemptAt("2027-01-08T20:00", "2027-01-08T21:30:01")],
      },
    },
    { created_at: formatTimestamp("2027-01-08T21:30:00") },
  );

  expect(stops[0]?.state).toBe("attempted");
});

test("a list whose shift has ended has no next stop", () => {
  const { nextAssignment } = createProgress(
    { stop: {} },
    {},
    "2027-01-09T12:00",
  );

  expect(nextAssignment).toBeUndefined();
});
