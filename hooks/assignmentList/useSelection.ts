import * as Haptics from "expo-haptics";
import { useCallback, useMemo, useState } from "react";

import type { ListResults } from "@/hooks/assignmentList/useListResults";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useCurrentUser } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import { canEditAssignment } from "@/lib/rules/statusRules";

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The records that a bulk update applies to. */
  assignments: Assignment[];
  /** The listed assignments that can be selected. */
  listedCount: number;
  /** The selected assignments that the search hides. */
  unlistedCount: number;
  areAllSelected: boolean;
  isSelectable(assignment: Assignment): boolean;
  startSelection(): void;
  /** Starts selection mode with every listed assignment. */
  selectListed(): void;
  endSelection(): void;
  /** Also starts selection mode. */
  toggleAssignment(assignmentId: string): void;
  toggleAll(): void;
}

/**
 * The selection persists across searches. An assignment that no longer matches the filters
 * is excluded from it.
 */
export function useSelection(
  results: ListResults,
  isInitiallyActive: boolean,
): Selection {
  const user = useCurrentUser();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    isInitiallyActive ? new Set() : null,
  );
  const isActive = selectedIds !== null;
  const isSelectable = useCallback(
    (assignment: Assignment) => canEditAssignment(user, assignment),
    [user],
  );
  const assignments = useMemo(
    () =>
      selectedIds
        ? results.filteredAssignments
            .filter(({ id }) => selectedIds.has(id))
            .filter(isSelectable)
        : [],
    [isSelectable, results.filteredAssignments, selectedIds],
  );
  const listedAssignments = isActive
    ? results.assignments.filter(isSelectable)
    : [];
  const checkedCount = listedAssignments.filter(({ id }) =>
    selectedIds?.has(id),
  ).length;
  const areAllSelected =
    checkedCount > 0 && checkedCount === listedAssignments.length;

  const toggleAssignment = useCallback((assignmentId: string) => {
    void Haptics.selectionAsync();
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(assignmentId)) ids.add(assignmentId);
      return ids;
    });
  }, []);

  function toggleAll(): void {
    const ids = new Set(selectedIds);
    for (const { id } of listedAssignments) {
      if (areAllSelected) ids.delete(id);
      else ids.add(id);
    }
    setSelectedIds(ids);
  }

  function endSelection(): void {
    setSelectedIds(null);
  }

  useHardwareBack(isActive ? endSelection : undefined);

  return {
    selectedIds,
    assignments,
    listedCount: listedAssignments.length,
    unlistedCount: assignments.length - checkedCount,
    areAllSelected,
    isSelectable,
    startSelection: () => setSelectedIds(new Set()),
    selectListed: () =>
      setSelectedIds(new Set(results.assignments.map(({ id }) => id))),
    endSelection,
    toggleAssignment,
    toggleAll,
  };
}
