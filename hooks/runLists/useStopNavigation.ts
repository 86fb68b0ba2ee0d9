import { useRouter } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { useMapLink } from "@/hooks/useMapLink";
import {
  getMapDestination,
  getStopDestination,
  type Destination,
} from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import { findStopAddressId } from "@/lib/runLists/stopAddresses";

/** `replace` on an assignment, so that a shift's stops do not accumulate in the stack. */
export type NavigationMethod = "navigate" | "replace";

/** Returns `navigateToStop`, which opens the map app above the assignment's screen. */
export function useStopNavigation(
  navigationMethod: NavigationMethod,
): (assignment: Assignment, destination?: Destination | null) => void {
  const router = useRouter();
  const { store } = useSession();
  const openMap = useMapLink();
  return function navigateToStop(
    assignment,
    destination = getStopDestination(
      assignment,
      findStopAddressId(store.getState(), assignment),
    ),
  ) {
    router[navigationMethod](`/assignments/${assignment.id}`);
    if (destination) openMap(getMapDestination(destination));
  };
}
