/** The address that an attempt names. */
import {
  findAttemptAddress,
  findNearestAddress,
  isPoBox,
  isRoutable,
} from "@/lib/addresses/addresses";
import {
  describeLocationAtAddress,
  findAddressOnSite,
} from "@/lib/addresses/locationLabels";
import type { Assignment, AssignmentAddress, Attempt } from "@/lib/api/types";
import { getCoordinates, type LocationValue } from "@/lib/location/position";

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
  const addressOnSite = findAddressOnSite(addresses, position);
  if (addressOnSite) return addressOnSite;
  return candidates[0]?.coordinate_precision
    ? findNearestAddress(candidates, position)
    : candidates[0];
}

/** The attempt's location, after its address if the assignment has several. */
export function describeAttemptLocation(
  assignment: Assignment,
  attempt: Attempt,
): string {
  const addresses = assignment.assignment_addresses;
  const address =
    addresses.length > 1 ? findAttemptAddress(assignment, attempt) : undefined;
  return describeLocationAtAddress(
    attempt,
    addresses,
    address?.address_text ?? "",
  );
}
