import { useRouter } from "expo-router";

import { useMapLink } from "@/hooks/useMapLink";
import type { Assignment } from "@/lib/api/types";

/** `replace` on an assignment, so that a shift's stops do not accumulate in the stack. */
export type NavigationMethod = "navigate" | "replace";

/** Returns `navigateToStop`, which opens the map app above the assignment's screen. */
export function useStopNavigation(
  navigationMethod: NavigationMethod,
): (assignment: Assignment) => void {
  const router = useRouter();
  const openMap = useMapLink();
  return function navigateToStop(assignment) {
    router[navigationMethod](`/assignments/${assignment.id}`);
    openMap(assignment);
  };
}
