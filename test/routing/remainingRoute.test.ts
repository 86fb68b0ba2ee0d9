import {
  describeLeg,
  describeOptimization,
  measureRemainingRoute,
  optimizeStops,
} from "@/lib/routing/remainingRoute";
import { createWaypoints } from "@/lib/routing/waypoints";
import { createProgress } from "@/test/runLists/runListFixtures";
import { createAttemptFixture } from "@/test/support/fixtures";

const ORIGIN = { lat: 33, lng: -112 };
const NEAR = { lat: 33.1, lng: -112 };
const MIDDLE = { lat: 33.2, lng: -112 };
const FAR = { lat: 33.3, lng: -112 };
const ZIP_CENTRE = { zip_lat: FAR.lat, zip_lng: FAR.lng };
const locatedAttempts = [NEAR, MIDDLE, {}].map((position) =>
  createAttemptFixture({ result: "asset_located", ...position }),
);

test.each([
  ["the form's coordinates", NEAR, { ...NEAR, isApproximate: false }],
  [
    "the latest located attempt with a position",
    { ...NEAR, attempts: locatedAttempts },
    { ...MIDDLE, isApproximate: false },
  ],
  [
    "the ZIP centre",
    { attempts: [createAttemptFixture(NEAR)] },
    { ...FAR, isApproximate: true },
  ],
])("a stop's location comes from %s", (_, fields, expectedLocation) => {
  const { stops } = createProgress({ stop: { ...ZIP_CENTRE, ...fields } });

  expect(createWaypoints(stops)).toMatchObject([expectedLocation]);
});

test("visited stops go first, and held and unlocated ones last", () => {
  const { stops } = createProgress({
    unlocated: {},
    far: FAR,
    held: { ...MIDDLE, status: "OnHold" },
    near: NEAR,
    recovered: { ...FAR, status: "Recovered" },
  });

  expect(optimizeStops(stops, ORIGIN).assignmentIds).toEqual([
    "recovered",
    "near",
    "far",
    "held",
    "unlocated",
  ]);
});

test("the miles saved count from the origin", () => {
  const { stops } = createProgress({ far: FAR, near: NEAR });

  expect(optimizeStops(stops, ORIGIN).savedMiles).toBeCloseTo(13.8, 1);
});

test.each([
  [60.4, 40.6, "Saved 19 mi in a straight line."],
  [60.6, 40.4, "Saved 21 mi in a straight line."],
  [8.44, 6.16, "Saved 2.2 mi in a straight line."],
  [40.4, 39.6, "Stops reordered."],
  [40.6, 60.4, "Ordered around your appointments, which adds 19 mi."],
])(
  "a change from %d to %d miles states the difference of the rounded totals",
  (previousMiles, totalMiles, expectedText) => {
    const text = describeOptimization({
      assignmentIds: [],
      savedMiles: previousMiles - totalMiles,
      unlocatedCount: 0,
      route: { ...measureRemainingRoute([], ORIGIN), totalMiles },
      hasOrigin: true,
    });

    expect(text).toBe(expectedText);
  },
);

test("without an origin, the first remaining stop stays first", () => {
  const { stops } = createProgress({ far: FAR, near: NEAR, middle: MIDDLE });

  expect(optimizeStops(stops, null).assignmentIds).toEqual([
    "far",
    "middle",
    "near",
  ]);
});

test("the remaining distance leaves out visited and held stops", () => {
  const { stops } = createProgress({
    recovered: { ...FAR, status: "Recovered" },
    held: { ...FAR, status: "OnHold" },
    near: NEAR,
  });

  expect(measureRemainingRoute(stops, ORIGIN).totalMiles).toBeCloseTo(6.9, 1);
});

test("each leg says how exact it is", () => {
  const { stops } = createProgress({
    exact: NEAR,
    firstInZip: ZIP_CENTRE,
    secondInZip: ZIP_CENTRE,
    unlocated: {},
  });
  const route = measureRemainingRoute(stops, ORIGIN);

  expect(stops.map((stop) => describeLeg(stop, route))).toEqual([
    "6.9 mi",
    "about 14 mi",
    "approx.",
    "no location",
  ]);
});
