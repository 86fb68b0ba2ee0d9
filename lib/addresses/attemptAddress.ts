/** The address that an attempt names. */
import {
  findAttemptAddress,
  findNearestAddress,
  getAddressDistanceMiles,
  isPoBox,
  isRoutable,
} from "@/lib/addresses/addresses";
import { SAME_SITE_MILES, shortenAddress } from "@/lib/addresses/destination";
import type { Assignment, AssignmentAddress, Attempt } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import {
  describeLocation,
  getCoordinates,
  type LocationValue,
} from "@/lib/location/position";

/** The address nearest to `location`. `destinationAddress` wins a tie, or if a distance is unknown. */
export function findDefaultAddress(
  { assignment_addresses }: Assignment,
  location: LocationValue,
  destinationAddress: AssignmentAddress | null,
): AssignmentAddress | undefined {
  const addresses = [destinationAddress ?? [], assignment_addresses]
    .flat()
    .filter((address) => !isPoBox(address));
  const candidates = addresses.some(isRoutable)
    ? addresses.filter(isRoutable)
    : addresses;
  const position = getCoordinates(location);
  if (!position)
    return (
      addresses.find((row) => row.address_text === location.location_text) ??
      candidates[0]
    );
  // Another address's centroid can be nearer than the pin at which the agent stands.
  const addressesOnSite = addresses.filter(
    (row) =>
      row.lat !== null &&
      getAddressDistanceMiles(row, position) <= SAME_SITE_MILES,
  );
  if (addressesOnSite.length > 0)
    return findNearestAddress(addressesOnSite, position);
  return candidates[0]?.coordinate_precision
    ? findNearestAddress(candidates, position)
    : candidates[0];
}

/** The attempt's location, after its address if the assignment has several. */
export function describeAttemptLocation(
  assignment: Assignment,
  attempt: Attempt,
): string {
  const addressText =
    assignment.assignment_addresses.length > 1 &&
    findAttemptAddress(assignment, attempt)?.address_text;
  return joinDetails(
    addressText &&
      addressText !== attempt.location_text &&
      shortenAddress(addressText),
    describeLocation(attempt),
  );
}
