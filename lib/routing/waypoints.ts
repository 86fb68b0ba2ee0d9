/** Stop locations, and their great-circle distances from the agent's position. */
import type { Assignment } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { formatMiles, getDistanceMiles } from "@/lib/location/distance";
import type { ResolvedStop } from "@/lib/runLists/progress";

interface StopLocation extends Coordinates {
  /** The centre of the address's ZIP code. */
  isApproximate: boolean;
}

export interface Waypoint extends StopLocation {
  stop: ResolvedStop;
}

/** The form's coordinates, else where the asset was last located, else the ZIP centre. */
export function getStopLocation(assignment: Assignment): StopLocation | null {
  const locatedAttempts = assignment.attempts.filter(
    ({ result }) => result === "asset_located",
  );
  for (const { lat, lng } of [assignment, ...locatedAttempts.reverse()]) {
    if (lat !== null && lng !== null) return { lat, lng, isApproximate: false };
  }
  const { zip_lat: lat, zip_lng: lng } = assignment;
  return lat !== null && lng !== null
    ? { lat, lng, isApproximate: true }
    : null;
}

/** The stops that have a location, in the same order. */
export function createWaypoints(stops: ResolvedStop[]): Waypoint[] {
  return stops.flatMap((stop) => {
    const location = stop.assignment && getStopLocation(stop.assignment);
    return location ? { ...location, stop } : [];
  });
}

export function describeStopDistance(
  assignment: Assignment,
  origin: Coordinates | null,
): string | null {
  const location = getStopLocation(assignment);
  if (!origin || !location) return null;
  return formatMiles(
    getDistanceMiles(origin, location),
    location.isApproximate,
  );
}

/** Nearest first. Assignments without a location go last, in the given order. */
export function sortByDistance(
  assignments: Assignment[],
  origin: Coordinates,
): Assignment[] {
  return assignments
    .map((assignment) => {
      const location = getStopLocation(assignment);
      const miles = location
        ? getDistanceMiles(origin, location)
        : Number.MAX_VALUE;
      return { assignment, miles };
    })
    .sort((first, second) => first.miles - second.miles)
    .map(({ assignment }) => assignment);
}
