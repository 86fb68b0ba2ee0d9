import { useStopDestination } from "@/hooks/addresses/useStopDestination";
import { findDefaultAddress } from "@/lib/addresses/attemptAddress";
import type { Assignment } from "@/lib/api/types";
import type { LocationValue } from "@/lib/location/position";

interface AddressSelection {
  /** Undefined until the user overrides the default. Null is none of the addresses. */
  address_id?: string | null;
  location: LocationValue;
}

/** Returns `getAddressId`, which resolves the address that a form names. */
export function useAddressSelection(
  assignment: Assignment,
): (selection: AddressSelection) => string | null {
  const destinationAddress = useStopDestination(assignment)?.address ?? null;
  return function getAddressId({ address_id, location }) {
    if (address_id !== undefined) return address_id;
    return (
      findDefaultAddress(assignment, location, destinationAddress)?.id ?? null
    );
  };
}
