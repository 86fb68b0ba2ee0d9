import xor from "lodash/xor";
import { useState } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import { listSharedVinAssignments } from "@/lib/assignments/restrictions";

export interface SharedVins {
  assignments: Assignment[];
  /** Those of `assignments` to put on hold as well. */
  selectedAssignments: Assignment[];
  isVinRestriction: boolean;
  toggleAssignment(assignmentId: string): void;
}

/** The other assignments for the vehicles of `selection`. A VIN restriction selects them all. */
export function useSharedVins(
  selection: Assignment[],
  isVinRestriction: boolean,
): SharedVins {
  const allAssignments = useOfflineState((state) => state.assignments);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const assignments = listSharedVinAssignments(allAssignments, selection);
  return {
    assignments,
    selectedAssignments: assignments.filter(
      ({ id, status }) =>
        status !== "OnHold" && (isVinRestriction || selectedIds.includes(id)),
    ),
    isVinRestriction,
    toggleAssignment: (assignmentId) =>
      setSelectedIds((ids) => xor(ids, [assignmentId])),
  };
}
