import { useOfflineState } from "@/hooks/useOfflineState";
import {
  getStopDestination,
  type Destination,
} from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import { findStopAddressId } from "@/lib/runLists/stopAddresses";

/** Where to go for `assignment`, which follows its stop if it is on the current run list. */
export function useStopDestination(assignment: Assignment): Destination | null {
  const addressId = useOfflineState((state) =>
    findStopAddressId(state, assignment),
  );
  return getStopDestination(assignment, addressId);
}
