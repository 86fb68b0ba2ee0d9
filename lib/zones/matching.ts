/** Which area an assignment is in. server/hookline/zones/matching.py has the same rule. */
import sortBy from "lodash/sortBy";

import type { AddressLocation } from "@/lib/addresses/addresses";
import { getDestination } from "@/lib/addresses/destination";
import type { Assignment, Zone } from "@/lib/api/types";
import type { AreaFilter, Circle } from "@/lib/assignments/filters";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

/** A recovered or closed assignment is no longer at its address, so it is in no area. */
export function isOutstanding({ status, recovery }: Assignment): boolean {
  return status !== "Closed" && recovery === null;
}

export function getAssignmentLocation(
  assignment: Assignment,
): AddressLocation | null {
  return getDestination(assignment)?.location ?? null;
}

function isInCircle(circle: Circle, location: Coordinates): boolean {
  return getDistanceMiles(circle, location) <= circle.radius_miles;
}

const getZoneLookup = memoizeByRecord((zones: readonly Zone[]) =>
  memoizeByRecord((assignment: Assignment) => {
    const location = getAssignmentLocation(assignment);
    if (!location) return null;
    const [zone = null] = sortBy(
      zones.filter((candidate) => isInCircle(candidate, location)),
      "radius_miles",
      (candidate) => getDistanceMiles(candidate, location),
    );
    return zone;
  }),
);

/** Of overlapping zones, the smallest, then that with the nearest centre. */
export function findZone(
  zones: readonly Zone[],
  assignment: Assignment,
): Zone | null {
  return getZoneLookup(zones)(assignment);
}

function isInArea(
  assignment: Assignment,
  area: AreaFilter,
  zones: readonly Zone[],
): boolean {
  if (area.kind === "zone")
    return findZone(zones, assignment)?.id === area.zoneId;
  const location = getAssignmentLocation(assignment);
  return area.kind === "unlocated"
    ? location === null
    : location !== null && isInCircle(area.circle, location);
}

export function filterByArea(
  assignments: Assignment[],
  area: AreaFilter | null,
  zones: readonly Zone[],
): Assignment[] {
  return area
    ? assignments.filter(
        (assignment) =>
          isOutstanding(assignment) && isInArea(assignment, area, zones),
      )
    : assignments;
}
