/** Straight-line distances from the agent's position to assignments. */
import type { Assignment } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { formatMiles, getDistanceMiles } from "@/lib/routing/distance";
import { getStopLocation } from "@/lib/routing/waypoints";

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
