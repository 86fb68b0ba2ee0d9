/** Names a recorded location, so that users do not read raw coordinates. */
import {
  findNearestAddress,
  getAddressDistanceMiles,
} from "@/lib/addresses/addresses";
import type { AssignmentAddress } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { formatCoordinates, joinDetails } from "@/lib/format/text";
import { getCoordinates, type LocationValue } from "@/lib/location/position";
import { describeNearestTown } from "@/lib/map/towns";

/** Two positions this close are the same site. */
export const SAME_SITE_MILES = 0.15;
const STATE_AND_ZIP_PATTERN = /,\s*[A-Z]{2}(\s+\d{5}(-\d{4})?)?$/;

/** "418 Alder Court, Mesa" */
export function shortenAddress(address: string): string {
  return address.replace(STATE_AND_ZIP_PATTERN, "");
}

/** Ignores an address that has only a centroid, which can be miles from it. */
export function findAddressOnSite(
  addresses: AssignmentAddress[],
  position: Coordinates,
): AssignmentAddress | undefined {
  return findNearestAddress(
    addresses.filter(
      (row) =>
        row.lat !== null &&
        getAddressDistanceMiles(row, position) <= SAME_SITE_MILES,
    ),
    position,
  );
}

/** "GPS 33.39871, -111.78402", or an empty string. */
export function describeGps(
  location: Pick<LocationValue, "lat" | "lng">,
): string {
  const position = getCoordinates(location);
  return position ? `GPS ${formatCoordinates(position)}` : "";
}

/** "Near 418 Alder Court, Mesa", else "2.4 mi NE of Gilbert", else the coordinates. */
export function describePosition(
  position: Coordinates,
  addresses: AssignmentAddress[] = [],
): string {
  const address = findAddressOnSite(addresses, position);
  if (address) return `Near ${shortenAddress(address.address_text)}`;
  return describeNearestTown(position) ?? formatCoordinates(position);
}

/** The typed text, else the name of the position, else an empty string. */
export function describeLocation(
  location: LocationValue,
  addresses: AssignmentAddress[] = [],
): string {
  const position = getCoordinates(location);
  return (
    location.location_text ||
    (position ? describePosition(position, addresses) : "")
  );
}

/** The address that a record names, then its location if that is elsewhere. */
export function describeLocationAtAddress(
  location: LocationValue,
  addresses: AssignmentAddress[],
  addressText: string,
): string {
  const locationText = describeLocation(location, addresses);
  const shortAddress = shortenAddress(addressText);
  return locationText.includes(shortAddress)
    ? locationText
    : joinDetails(shortAddress, locationText);
}
