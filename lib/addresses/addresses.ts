/** What follows from one address: its location, its attempts, and whether routes use it. */
import minBy from "lodash/minBy";

import type { Assignment, AssignmentAddress, Attempt } from "@/lib/api/types";
import { getEventTimeMs } from "@/lib/assignments/timestamps";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";

const PO_BOX_PATTERN =
  /^\s*(p\.?\s*o\.?\s*(box|drawer|b\b)|post office box|(box|psc)\s*#?\d|general delivery)/i;
const STREET_PATTERN = /^\s*\d+\S*\s+\S*[a-z]/i;

const MAX_EXACT_ERROR_MILES = 0.5;
const MAX_CENTROID_ERROR_MILES = 5;

export interface AddressLocation extends Coordinates {
  precision: NonNullable<AssignmentAddress["coordinate_precision"]>;
  /** The centroid of a ZIP code or city. */
  isApproximate: boolean;
}

/** Null for an address that cannot be placed on the map. */
export function getAddressLocation(
  address: AssignmentAddress,
): AddressLocation | null {
  const lat = address.lat ?? address.centroid_lat;
  const lng = address.lng ?? address.centroid_lng;
  const precision = address.coordinate_precision;
  return lat === null || lng === null || precision === null
    ? null
    : { lat, lng, precision, isApproximate: address.lat === null };
}

/** False for an address that also has a street. */
export function isPoBox({ address_text }: AssignmentAddress): boolean {
  const lines = address_text.split(/[,\n]/);
  return (
    lines.some((line) => PO_BOX_PATTERN.test(line)) &&
    !lines.some((line) => STREET_PATTERN.test(line))
  );
}

export function isRoutable(address: AssignmentAddress): boolean {
  return address.verification_status !== "bad" && !isPoBox(address);
}

/** Infinity for an address that cannot be placed. */
export function getAddressDistanceMiles(
  address: AssignmentAddress,
  origin: Coordinates,
): number {
  const location = getAddressLocation(address);
  return location ? getDistanceMiles(origin, location) : Infinity;
}

/** Whether `position` is too far from the address's known location to be at it. */
export function isFarFromAddress(
  address: AssignmentAddress,
  position: Coordinates,
): boolean {
  const location = getAddressLocation(address);
  return (
    location !== null &&
    getDistanceMiles(position, location) >
      (location.isApproximate
        ? MAX_CENTROID_ERROR_MILES
        : MAX_EXACT_ERROR_MILES)
  );
}

/** The first of `addresses` if none can be placed. */
export function findNearestAddress(
  addresses: AssignmentAddress[],
  origin: Coordinates,
): AssignmentAddress | undefined {
  return minBy(addresses, (row) => getAddressDistanceMiles(row, origin));
}

function isAttemptAtAddress(
  attempt: Attempt,
  { id, replaced_at }: AssignmentAddress,
): boolean {
  return (
    attempt.address_id === id &&
    (!replaced_at || getEventTimeMs(attempt) >= Date.parse(replaced_at))
  );
}

export function findAttemptAddress(
  { assignment_addresses }: Assignment,
  attempt: Attempt,
): AssignmentAddress | undefined {
  return assignment_addresses.find((row) => isAttemptAtAddress(attempt, row));
}

export function listAddressAttempts(
  { attempts }: Assignment,
  address: AssignmentAddress,
): Attempt[] {
  return attempts.filter((attempt) => isAttemptAtAddress(attempt, address));
}
