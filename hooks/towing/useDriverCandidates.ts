import { useMemo } from "react";

import { useAgentShifts } from "@/hooks/shifts/useAgentShifts";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import type { TowRequest } from "@/lib/rules/towRequests";
import {
  listDriverCandidates,
  type DriverCandidate,
} from "@/lib/dispatch/drivers";

/** Needs a manager. */
export function useDriverCandidates(
  assignment: Assignment,
  request: TowRequest,
): { candidates: DriverCandidate[]; areShiftsKnown: boolean } {
  const shifts = useAgentShifts();
  const users = useOfflineState((state) => state.users);
  const assignments = useOfflineState((state) => state.assignments);
  const candidates = useMemo(
    () =>
      listDriverCandidates(assignment, request, { users, assignments }, shifts),
    [assignment, request, users, assignments, shifts],
  );
  return { candidates, areShiftsKnown: shifts !== undefined };
}
