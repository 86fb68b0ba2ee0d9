/** The circles with which a manager selects an area, and what the map fits. */
import meanBy from "lodash/meanBy";

import { MAX_ZONE_RADIUS_MILES } from "@/constants/limits";
import type { Circle } from "@/lib/assignments/filters";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";

const RADIUS_STEPS_MILES = [
  1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 75, 100, 150,
];
const MIN_POINTS_WITH_OUTLIERS = 20;
const OUTLIER_DISTANCE_FACTOR = 2;
const MIN_OUTLIER_MILES = 25;

/** The smallest step of at least `miles`. */
export function roundUpRadius(miles: number): number {
  return (
    RADIUS_STEPS_MILES.find((step) => step >= miles) ?? MAX_ZONE_RADIUS_MILES
  );
}

export function findLargerRadius(miles: number): number | undefined {
  return miles < MAX_ZONE_RADIUS_MILES ? roundUpRadius(miles + 1) : undefined;
}

export function findSmallerRadius(miles: number): number | undefined {
  return RADIUS_STEPS_MILES.findLast((step) => step < miles);
}

export function getCentroid(points: readonly Coordinates[]): Coordinates {
  return { lat: meanBy(points, "lat"), lng: meanBy(points, "lng") };
}

/** The radius is 0 for points at one position, such as a ZIP code's centre. */
export function getEnclosingCircle(points: readonly Coordinates[]): Circle {
  const [first] = points;
  if (first && points.every((point) => getDistanceMiles(first, point) === 0))
    return { lat: first.lat, lng: first.lng, radius_miles: 0 };
  const centre = getCentroid(points);
  const maxMiles = points.reduce(
    (miles, point) => Math.max(miles, getDistanceMiles(centre, point)),
    0,
  );
  return { ...centre, radius_miles: roundUpRadius(maxMiles) };
}

function getQuantile(values: number[], fraction: number): number {
  const index = Math.floor(values.length * fraction);
  return Float64Array.from(values).sort()[index] ?? 0;
}

/** One order in another state must not shrink a city to a single cluster. */
export function removeOutliers(
  points: readonly Coordinates[],
): readonly Coordinates[] {
  if (points.length < MIN_POINTS_WITH_OUTLIERS) return points;
  const [lat = 0, lng = 0] = (["lat", "lng"] as const).map((axis) =>
    getQuantile(
      points.map((point) => point[axis]),
      0.5,
    ),
  );
  const getMiles = (point: Coordinates): number =>
    getDistanceMiles({ lat, lng }, point);
  const maxMiles = Math.max(
    OUTLIER_DISTANCE_FACTOR * getQuantile(points.map(getMiles), 0.9),
    MIN_OUTLIER_MILES,
  );
  return points.filter((point) => getMiles(point) <= maxMiles);
}
