import { useMemo, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useZones } from "@/hooks/zones/useZones";
import type { Assignment } from "@/lib/api/types";
import {
  divideByArea,
  divideByZone,
  getDivisionSkipReason,
  type Division,
  type DivisionMethod,
} from "@/lib/zones/division";
import { findZone } from "@/lib/zones/matching";

interface DivisionOptions {
  method: DivisionMethod;
  /** Those among whom the `area` method divides. Memoize it. */
  agentIds: string[];
  keepsAssigned: boolean;
}

export function useDivision(
  assignments: Assignment[],
  { method, agentIds, keepsAssigned }: DivisionOptions,
): {
  division: Division;
  getSkipReason(assignment: Assignment): string | null;
} {
  const { store } = useSession();
  const users = useOfflineState((state) => state.users);
  const { zones } = useZones();
  // Read once, so that unrelated changes do not swap areas while the manager reads them.
  const [currentAssignments] = useState(() => [
    ...store.getState().assignments.values(),
  ]);
  const division = useMemo(() => {
    const candidates = assignments.filter(
      (assignment) =>
        !getDivisionSkipReason(assignment) &&
        !(keepsAssigned && assignment.agent_id),
    );
    return method === "zone"
      ? divideByZone(candidates, zones, users)
      : divideByArea(candidates, agentIds, currentAssignments);
  }, [
    agentIds,
    assignments,
    currentAssignments,
    keepsAssigned,
    method,
    users,
    zones,
  ]);

  function getSkipReason(assignment: Assignment): string | null {
    const agentId = division.get(assignment.id);
    if (agentId)
      return agentId === assignment.agent_id ? "already with that agent" : null;
    const reason = getDivisionSkipReason(assignment);
    if (reason) return reason;
    if (keepsAssigned && assignment.agent_id) return "with an agent";
    if (method === "area") return "until you choose an agent";
    return findZone(zones, assignment)
      ? "in a zone without an active agent"
      : "outside every zone";
  }

  return { division, getSkipReason };
}
