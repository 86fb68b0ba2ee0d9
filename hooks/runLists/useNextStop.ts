import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import type { Assignment } from "@/lib/api/types";

/** The assignment at the next stop of the signed-in agent's current run list. */
export function useNextStop(): Assignment | undefined {
  return useCurrentRunList()?.nextAssignment;
}
