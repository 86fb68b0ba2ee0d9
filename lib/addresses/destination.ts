/** Where an agent should go for an assignment. */
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";

import {
  findAttemptAddress,
  getAddressLocation,
  isFarFromAddress,
  isRoutable,
  listAddressAttempts,
  type AddressLocation,
} from "@/lib/addresses/addresses";
import {
  describeLocation,
  SAME_SITE_MILES,
  shortenAddress,
} from "@/lib/addresses/locationLabels";
import type { Assignment, AssignmentAddress, Attempt } from "@/lib/api/types";
import { getEventTimeMs } from "@/lib/assignments/timestamps";
import type { Coordinates } from "@/lib/device/adapters";
import type { MapDestination } from "@/lib/device/externalLinks";
import { getDistanceMiles } from "@/lib/location/distance";
import { getCoordinates, hasLocation } from "@/lib/location/position";
import { isPrimaryAddress } from "@/lib/rules/addresses";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

export interface Destination {
  /** "418 Alder Court, Mesa" or "Near 418 Alder Court, Mesa" */
  title: string;
  /** Empty if unknown. */
  city: string;
  /** Null if it cannot be placed on the map. */
  location: AddressLocation | null;
  /** The attempt that located the asset. Null if the destination is `address` itself. */
  sighting: Attempt | null;
  /** Null for a sighting away from every address. */
  address: AssignmentAddress | null;
  /** The attempts at `address`. */
  attempts: Attempt[];
}

export function getAddressDestination(
  assignment: Assignment,
  address: AssignmentAddress,
): Destination {
  return {
    title: shortenAddress(address.address_text),
    city: address.city,
    location: getAddressLocation(address),
    sighting: null,
    address,
    attempts: listAddressAttempts(assignment, address),
  };
}

function isSameSite(first: Attempt, second: Attempt): boolean {
  const [from, to] = [first, second].map(getCoordinates);
  if (from && to && getDistanceMiles(from, to) <= SAME_SITE_MILES) return true;
  // An agent may drive on before logging, so a shared address counts at any distance.
  return (
    first.address_id === second.address_id &&
    (first.address_id !== null || !from || !to)
  );
}

/** The latest attempt that located the asset somewhere, unless it has since been missed there. */
function findSighting({ attempts }: Assignment): Attempt | undefined {
  const sightings = attempts.filter(
    (attempt) =>
      attempt.result === "asset_located" &&
      (attempt.address_id || hasLocation(attempt)),
  );
  // Reversed, so that the later arrival wins a tie.
  const sighting = maxBy(sightings.reverse(), getEventTimeMs);
  const isOutdated =
    sighting &&
    attempts.some(
      (attempt) =>
        attempt.result === "asset_not_present" &&
        getEventTimeMs(attempt) > getEventTimeMs(sighting) &&
        isSameSite(attempt, sighting),
    );
  return isOutdated ? undefined : sighting;
}

/** Without GPS, it is the address's: exactly so unless the agent typed another location. */
function getSightingLocation(
  sighting: Attempt,
  address: AssignmentAddress | undefined,
): AddressLocation | null {
  const coordinates = getCoordinates(sighting);
  if (coordinates)
    return { ...coordinates, precision: "pin", isApproximate: false };
  const location = address && getAddressLocation(address);
  if (!location) return null;
  return ["", address.address_text].includes(sighting.location_text)
    ? location
    : { ...location, isApproximate: true };
}

function getSightingTitle(
  sighting: Attempt,
  address: AssignmentAddress | undefined,
): string {
  const coordinates = getCoordinates(sighting);
  const isNearAddress =
    address &&
    !sighting.location_text &&
    !(coordinates && isFarFromAddress(address, coordinates));
  return isNearAddress
    ? `Near ${shortenAddress(address.address_text)}`
    : shortenAddress(describeLocation(sighting));
}

function findSightingDestination(assignment: Assignment): Destination | null {
  const sighting = findSighting(assignment);
  if (!sighting) return null;
  const address = findAttemptAddress(assignment, sighting);
  const title = getSightingTitle(sighting, address);
  if (!title) return null;
  return {
    title,
    city: address?.city ?? "",
    location: getSightingLocation(sighting, address),
    sighting,
    address: address ?? null,
    attempts: address ? listAddressAttempts(assignment, address) : [],
  };
}

/** The sighting alone, or else the routable addresses: verified first, then those with a location. */
export const listDestinations = memoizeByRecord((assignment: Assignment) => {
  const sighting = findSightingDestination(assignment);
  if (sighting) return [sighting];
  return sortBy(
    assignment.assignment_addresses.filter(isRoutable),
    ({ verification_status }) => verification_status !== "verified",
    ({ coordinate_precision }) => coordinate_precision === null,
  ).map((address) => getAddressDestination(assignment, address));
});

/**
 * The latest sighting, else the primary address for an appointment, else the address nearest to
 * `origin`, else the best address. Null if the assignment has only bad addresses and PO boxes.
 */
export function getDestination(
  assignment: Assignment,
  origin: Coordinates | null = null,
): Destination | null {
  const destinations = listDestinations(assignment);
  const appointmentDestination =
    assignment.appointment_at &&
    destinations.find(({ address }) => address && isPrimaryAddress(address));
  if (appointmentDestination) return appointmentDestination;
  const destination =
    origin && destinations.length > 1
      ? minBy(destinations, ({ location }) =>
          location ? getDistanceMiles(origin, location) : Infinity,
        )
      : destinations[0];
  return destination ?? null;
}

/** The text of the destination's address, or else of the primary one. */
export function getBestAddressText(assignment: Assignment): string {
  return (
    getDestination(assignment)?.address?.address_text ?? assignment.address
  );
}

/** The stop's own address, unless there is a sighting or that address has left the routes. */
export function getStopDestination(
  assignment: Assignment,
  addressId: string | null,
): Destination | null {
  return (
    listDestinations(assignment).find(
      ({ address }) => address?.id === addressId,
    ) ?? getDestination(assignment)
  );
}

/** A map app gets a pin as coordinates, and searches for any other destination's text. */
export function getMapDestination({
  location,
  sighting,
  address,
}: Destination): MapDestination {
  const exactLocation = location?.isApproximate ? null : location;
  const text = sighting?.location_text || address?.address_text || "";
  return {
    address: exactLocation?.precision === "pin" ? "" : text,
    lat: exactLocation?.lat ?? null,
    lng: exactLocation?.lng ?? null,
  };
}
