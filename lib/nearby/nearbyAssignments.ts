/** An agent's assignments by their straight-line distance. */
import { getDestination, type Destination } from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";
import { isRecoverable } from "@/lib/rules/statusRules";

/** Pairs of an outer and an inner ring. */
const DENSE_RINGS = { outerMiles: 3, innerMiles: 1 };
const DEFAULT_RINGS = { outerMiles: 10, innerMiles: 3 };
const WIDER_RINGS = [
  DEFAULT_RINGS,
  { outerMiles: 25, innerMiles: 10 },
  { outerMiles: 50, innerMiles: 25 },
  { outerMiles: 100, innerMiles: 50 },
];
const MIN_DENSE_COUNT = 20;

export type Rings = typeof DEFAULT_RINGS;

export interface NearbyAssignment {
  assignment: Assignment;
  destination: Destination | null;
}

export interface RankedAssignment extends NearbyAssignment {
  /** Infinity if the phone or the destination has no position. */
  miles: number;
}

/** A held one is included, so that an agent who passes the vehicle knows to leave it. */
function isInField(assignment: Assignment): boolean {
  const isHeld = assignment.status === "OnHold" && !assignment.recovery;
  return (
    (isHeld || isRecoverable(assignment)) && !getActiveTowEvent(assignment)
  );
}

export function listNearbyAssignments(
  assignments: Iterable<Assignment>,
  origin: Coordinates | null,
): NearbyAssignment[] {
  return [...assignments].filter(isInField).map((assignment) => ({
    assignment,
    destination: getDestination(assignment, origin),
  }));
}

/** Nearest first. Those without a distance go last, in the order given. */
export function rankByDistance(
  items: NearbyAssignment[],
  position: Coordinates | null,
): RankedAssignment[] {
  return items
    .map(({ assignment, destination }) => ({
      assignment,
      destination,
      miles:
        position && destination?.location
          ? getDistanceMiles(position, destination.location)
          : Infinity,
    }))
    .sort((first, second) => first.miles - second.miles || 0);
}

/** The rings that contain the nearest assignment, or null if none do. */
export function selectRings(ranked: RankedAssignment[]): Rings | null {
  const isWithin = (index: number, { outerMiles }: Rings): boolean =>
    (ranked[index]?.miles ?? Infinity) <= outerMiles;
  if (isWithin(MIN_DENSE_COUNT - 1, DENSE_RINGS)) return DENSE_RINGS;
  return WIDER_RINGS.find((rings) => isWithin(0, rings)) ?? null;
}
