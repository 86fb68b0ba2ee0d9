import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";

/** From `origin` through each waypoint in turn, without returning. */
export function getRouteMiles(
  origin: Coordinates,
  waypoints: Coordinates[],
): number {
  return waypoints.reduce(
    (miles, waypoint, index) =>
      miles + getDistanceMiles(waypoints[index - 1] ?? origin, waypoint),
    0,
  );
}
