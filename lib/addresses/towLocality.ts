/** The state and time zone in which a vehicle was taken. */
import {
  findAttemptAddress,
  getAddressLocation,
} from "@/lib/addresses/addresses";
import type { Assignment, AssignmentAddress } from "@/lib/api/types";
import type { Repossession } from "@/lib/assignments/towState";
import { getCoordinates, type LocationValue } from "@/lib/location/position";
import {
  findLocality,
  findStateLocality,
  type Locality,
} from "@/lib/location/states";
import { findTowJurisdiction } from "@/lib/rules/notices";

/** The address that `locationText` names, else where the asset was last seen, else the primary one. */
export function findTowAddress(
  assignment: Assignment,
  locationText: string,
): AssignmentAddress | undefined {
  const { assignment_addresses: addresses, attempts } = assignment;
  const sighting = attempts.findLast(
    ({ result }) => result === "asset_located",
  );
  return (
    addresses.find(({ address_text }) => address_text === locationText) ??
    (sighting && findAttemptAddress(assignment, sighting)) ??
    addresses[0]
  );
}

/** By the coordinates, or without them by the address. */
export function locateTow(
  assignment: Assignment,
  location: LocationValue,
): Locality | null {
  const position = getCoordinates(location);
  const locality = position && findLocality(position);
  const address = findTowAddress(assignment, location.location_text);
  if (locality || !address) return locality;
  const addressPosition = getAddressLocation(address);
  const addressLocality = addressPosition && findLocality(addressPosition);
  return (
    findStateLocality(address.state, addressLocality?.time_zone) ??
    addressLocality
  );
}

/** The stored state, which a manager may have corrected, comes first. */
export function findTowLocality(
  assignment: Assignment,
  repossession: Repossession,
): Locality | null {
  return (
    findTowJurisdiction(assignment, repossession) ??
    locateTow(assignment, repossession)
  );
}
