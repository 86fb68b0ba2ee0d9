import { getDistanceMiles, getRouteMiles } from "@/lib/location/distance";
import {
  optimizeRoute,
  orderByNearestNeighbour,
} from "@/lib/routing/optimizeRoute";
import { fc } from "@/test/support/seededFastCheck";

fc.configureGlobal({ seed: 1 });

const TOLERANCE_MILES = 1e-5;
/** A coarse grid, so that stops often share a position. */
const pointArbitrary = fc
  .tuple(fc.nat(8), fc.nat(8))
  .map(([row, column]) => ({ lat: 33 + row / 20, lng: -112 + column / 20 }));
const waypointsArbitrary = fc.array(pointArbitrary, {
  maxLength: 25,
  size: "max",
});

test("a degree of latitude is 69.1 miles", () => {
  expect(
    getDistanceMiles({ lat: 33, lng: -112 }, { lat: 34, lng: -112 }),
  ).toBeCloseTo(69.1, 1);
});

test("a degree of longitude is half as long at 60 degrees north", () => {
  expect(
    getDistanceMiles({ lat: 60, lng: -150 }, { lat: 60, lng: -149 }),
  ).toBeCloseTo(34.55, 1);
});

test("every waypoint is visited once", () => {
  fc.assert(
    fc.property(pointArbitrary, waypointsArbitrary, (origin, waypoints) => {
      const indexes = optimizeRoute(origin, waypoints).map((waypoint) =>
        waypoints.indexOf(waypoint),
      );

      expect(indexes.sort((first, second) => first - second)).toEqual([
        ...waypoints.keys(),
      ]);
    }),
  );
});

test("the route is never longer than the given order or nearest neighbour", () => {
  fc.assert(
    fc.property(pointArbitrary, waypointsArbitrary, (origin, waypoints) => {
      const baselineMiles = Math.min(
        getRouteMiles(origin, waypoints),
        getRouteMiles(origin, orderByNearestNeighbour(origin, waypoints)),
      );

      expect(
        getRouteMiles(origin, optimizeRoute(origin, waypoints)),
      ).toBeLessThanOrEqual(baselineMiles + TOLERANCE_MILES);
    }),
    { numRuns: 1000 },
  );
});

test("2-opt removes the backtracking of nearest neighbour", () => {
  const waypoints = [0.1, -0.15, 0.3, 0.6].map((lng) => ({ lat: 0, lng }));

  const route = optimizeRoute({ lat: 0, lng: 0 }, waypoints);

  expect(route.map(({ lng }) => lng)).toEqual([-0.15, 0.1, 0.3, 0.6]);
});
