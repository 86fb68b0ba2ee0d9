import { getDistanceMiles } from "@/lib/location/distance";
import {
  optimizeRoute,
  orderByNearestNeighbour,
  type RouteWaypoint,
} from "@/lib/routing/optimizeRoute";
import { getDepartureMinutes, getDriveMinutes } from "@/lib/routing/travelTime";
import { getRouteMiles } from "@/test/routing/getRouteMiles";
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

const EQUATOR_ORIGIN = { lat: 0, lng: 0 };
/** 8 by 8 points, 0.01 degrees apart, in a scrambled order that starts at the origin. */
const GRID_POINTS = Array.from({ length: 64 }, (_, index) => {
  const cell = (index * 27) % 64;
  return { lat: Math.floor(cell / 8) / 100, lng: (cell % 8) / 100 };
});

function countLateArrivals(origin: RouteWaypoint, route: RouteWaypoint[]) {
  let departureMinutes = 0;
  return route.filter((waypoint, index) => {
    const miles = getDistanceMiles(route[index - 1] ?? origin, waypoint);
    const arrivalMinutes = departureMinutes + getDriveMinutes(miles);
    const { appointmentMinutes } = waypoint;
    departureMinutes = getDepartureMinutes(arrivalMinutes, appointmentMinutes);
    return arrivalMinutes > (appointmentMinutes ?? Infinity);
  }).length;
}

test("a round trip through a grid is within 2% of the shortest", () => {
  const shortestMiles =
    64 * getDistanceMiles(EQUATOR_ORIGIN, { lat: 0, lng: 0.01 });

  const route = optimizeRoute(EQUATOR_ORIGIN, GRID_POINTS, EQUATOR_ORIGIN);

  expect(
    getRouteMiles(EQUATOR_ORIGIN, [...route, EQUATOR_ORIGIN]),
  ).toBeLessThan(1.02 * shortestMiles);
});

test("equal input gives an equal route", () => {
  expect(optimizeRoute(EQUATOR_ORIGIN, GRID_POINTS)).toEqual(
    optimizeRoute(EQUATOR_ORIGIN, GRID_POINTS),
  );
});

test("the route leads toward its end point", () => {
  const waypoints = [-0.1, 0.2, 0.3].map((lng) => ({ lat: 0, lng }));

  const route = optimizeRoute(EQUATOR_ORIGIN, waypoints, { lat: 0, lng: -0.5 });

  expect(route.at(-1)).toBe(waypoints[0]);
});

test("every appointment is kept if visiting only the appointments keeps them", () => {
  const timesArbitrary = fc.array(fc.nat(600), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(
      pointArbitrary,
      waypointsArbitrary,
      timesArbitrary,
      (origin, points, times) => {
        times.sort((first, second) => first - second);
        const waypoints = points.map((point, index) => ({
          ...point,
          appointmentMinutes: times[index],
        }));
        fc.pre(countLateArrivals(origin, waypoints) === 0);

        const route = optimizeRoute(origin, [...waypoints].reverse());

        expect(new Set(route)).toEqual(new Set(waypoints));
        expect(countLateArrivals(origin, route)).toBe(0);
      },
    ),
  );
});

test.each([
  ["goes first when it cannot be reached in time", 0.3, 5, 0],
  ["waits for the other stops when it is hours away", 0.001, 300, 2],
])("an appointment %s", (_, lng, appointmentMinutes, expectedIndex) => {
  const appointment = { lat: 0, lng, appointmentMinutes };
  const waypoints = [{ lat: 0, lng: 0.1 }, appointment, { lat: 0, lng: 0.2 }];

  expect(optimizeRoute(EQUATOR_ORIGIN, waypoints).indexOf(appointment)).toBe(
    expectedIndex,
  );
});
