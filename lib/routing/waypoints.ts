/** Stop locations, and their great-circle distances from the agent's position. */
import type { AddressLocation } from "@/lib/addresses/addresses";
import { getDestination } from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";
import type { ResolvedStop } from "@/lib/runLists/progress";

export interface Waypoint extends AddressLocation {
  stop: ResolvedStop;
}

/** The stops that have a location, in the same order. */
export function createWaypoints(stops: ResolvedStop[]): Waypoint[] {
  return stops.flatMap((stop) => {
    const location = stop.destination?.location;
    return location ? { ...location, stop } : [];
  });
}

/** Nearest first. Assignments without a location go last, in the given order. */
export function sortByDistance(
  assignments: Assignment[],
  origin: Coordinates,
): Assignment[] {
  return assignments
    .map((assignment) => {
      const location = getDestination(assignment, origin)?.location;
      const miles = location
        ? getDistanceMiles(origin, location)
        : Number.MAX_VALUE;
      return { assignment, miles };
    })
    .sort((first, second) => first.miles - second.miles)
    .map(({ assignment }) => assignment);
}
