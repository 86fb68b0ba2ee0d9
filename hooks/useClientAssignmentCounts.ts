import { useMemo } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import { countClientAssignments } from "@/lib/assignments/clients";

/** The number of unclosed assignments, by client id. */
export function useClientAssignmentCounts(): Record<string, number> {
  const clients = useOfflineState((state) => state.clients);
  const assignments = useOfflineState((state) => state.assignments);
  return useMemo(
    () => countClientAssignments(clients, assignments.values()),
    [clients, assignments],
  );
}
