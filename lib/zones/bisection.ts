/** Splits points into compact groups of about equal size, by recursive bisection. */
import meanBy from "lodash/meanBy";
import minBy from "lodash/minBy";
import range from "lodash/range";

import type { Coordinates } from "@/lib/device/adapters";
import { RADIANS_PER_DEGREE } from "@/lib/location/distance";
import { getCentroid } from "@/lib/zones/circles";

/** The fraction of one group by which a cut may move to keep a ZIP code whole. */
const MAX_CUT_OFFSET = 0.1;

function sortAlongLongerAxis<Point extends Coordinates>(
  points: Point[],
): Point[] {
  const centre = getCentroid(points);
  const latSpread = meanBy(points, ({ lat }) => Math.abs(lat - centre.lat));
  const lngSpread =
    meanBy(points, ({ lng }) => Math.abs(lng - centre.lng)) *
    Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return [...points].sort((first, second) =>
    latSpread > lngSpread
      ? second.lat - first.lat || first.lng - second.lng
      : first.lng - second.lng || second.lat - first.lat,
  );
}

function findCutIndex(
  points: Coordinates[],
  evenIndex: number,
  maxOffset: number,
): number {
  const boundaryIndexes = range(
    evenIndex - maxOffset,
    evenIndex + maxOffset + 1,
  ).filter(
    (index) =>
      points[index - 1]?.lat !== points[index]?.lat ||
      points[index - 1]?.lng !== points[index]?.lng,
  );
  return (
    minBy(boundaryIndexes, (index) => Math.abs(index - evenIndex)) ?? evenIndex
  );
}

/** Returns no empty group, so fewer than `groupCount` if there are fewer points. */
export function splitPoints<Point extends Coordinates>(
  points: Point[],
  groupCount: number,
): Point[][] {
  if (points.length === 0 || groupCount === 0) return [];
  if (groupCount === 1) return [points];
  const sortedPoints = sortAlongLongerAxis(points);
  const groupSize = points.length / groupCount;
  const firstGroupCount = Math.floor(groupCount / 2);
  const cutIndex = findCutIndex(
    sortedPoints,
    Math.round(groupSize * firstGroupCount),
    Math.floor(groupSize * MAX_CUT_OFFSET),
  );
  return [
    ...splitPoints(sortedPoints.slice(0, cutIndex), firstGroupCount),
    ...splitPoints(sortedPoints.slice(cutIndex), groupCount - firstGroupCount),
  ];
}
