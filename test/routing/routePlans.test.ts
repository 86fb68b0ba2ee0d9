import { millisecondsInMinute } from "date-fns/constants";

import {
  describeLeg,
  describeOptimization,
  measureRemainingRoute,
  optimizeStops,
} from "@/lib/routing/remainingRoute";
import { createProgress, SHIFT_TIME } from "@/test/runLists/runListFixtures";

const nowMs = Date.parse(SHIFT_TIME);
const ORIGIN = { lat: 33, lng: -112 };
/** Each is about 21 minutes from the one before it. */
const NEAR = { lat: 33.1, lng: -112 };
const MIDDLE = { lat: 33.2, lng: -112 };
const FAR = { lat: 33.3, lng: -112 };

function createStops(appointmentMinutes: number, location: object = FAR) {
  const appointment_at = new Date(
    nowMs + appointmentMinutes * millisecondsInMinute,
  ).toISOString();
  return createProgress({
    near: NEAR,
    middle: MIDDLE,
    appointment: { ...location, appointment_at },
  }).stops;
}

test.each([
  ["65 minutes away", 65, 0],
  ["75 minutes away", 75, 1],
  ["tomorrow", 24 * 60, 2],
  ["10 minutes overdue", -10, 0],
  ["missed yesterday", -24 * 60, 2],
])("an appointment that is %s", (_, appointmentMinutes, expectedIndex) => {
  const { assignmentIds } = optimizeStops(
    createStops(appointmentMinutes),
    ORIGIN,
    { nowMs },
  );

  expect(assignmentIds.indexOf("appointment")).toBe(expectedIndex);
});

test("an appointment without a location keeps its time", () => {
  expect(optimizeStops(createStops(5, {}), ORIGIN, { nowMs })).toMatchObject({
    assignmentIds: ["appointment", "near", "middle"],
    unlocatedCount: 0,
  });
});

test.each([
  [65, "6.9 mi · you may be late"],
  [90, "6.9 mi"],
])(
  "the leg to an appointment in %i minutes reads %s",
  (minutes, expectedText) => {
    const stops = createStops(minutes);

    const route = measureRemainingRoute(stops, ORIGIN, { nowMs });

    expect(describeLeg(stops[2]!, route)).toBe(expectedText);
  },
);

test("the result says when an appointment cannot be kept", () => {
  const result = optimizeStops(createStops(5), ORIGIN, { nowMs });

  expect(describeOptimization({ ...result, hasOrigin: true })).toContain(
    "You may be late for 1 appointment.",
  );
});

test("the remaining distance includes the leg to the end point", () => {
  const { stops } = createProgress({ near: NEAR });

  expect(
    measureRemainingRoute(stops, ORIGIN, { endPoint: FAR }).totalMiles,
  ).toBeCloseTo(20.7, 1);
});

test("the miles saved include the leg to the end point", () => {
  const { stops } = createProgress({ middle: MIDDLE, south: ORIGIN });

  const result = optimizeStops(stops, NEAR, { endPoint: FAR });

  expect(result.assignmentIds).toEqual(["south", "middle"]);
  expect(result.savedMiles).toBeCloseTo(13.8, 1);
});
