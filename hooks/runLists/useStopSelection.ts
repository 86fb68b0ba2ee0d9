import * as Haptics from "expo-haptics";
import { useCallback, useMemo, useState } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, RunList } from "@/lib/api/types";
import { getRemainingCapacity } from "@/lib/runLists/runListOperations";
import {
  listStopCandidates,
  searchStopCandidates,
} from "@/lib/runLists/stopCandidates";

export interface StopSelection {
  candidateCount: number;
  /** The candidates that match the search. */
  listedCandidates: Assignment[];
  /** Nothing matched, and `listedCandidates` have debtor names close to the search. */
  isFuzzyResult: boolean;
  /** In selection order, across searches. Excludes assignments that have since been put on hold. */
  selectedIds: ReadonlySet<string>;
  isAtLimit: boolean;
  canSelectMore: boolean;
  toggleCandidate(assignmentId: string): void;
  selectCandidates(assignments: Assignment[]): void;
  deselectListed(): void;
}

export function useStopSelection(
  runList: RunList,
  search: string,
): StopSelection {
  const assignments = useOfflineState((state) => state.assignments);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const candidates = useMemo(
    () => listStopCandidates(runList, assignments.values()),
    [assignments, runList],
  );
  const { matches: listedCandidates, isFuzzyResult } = useMemo(
    () => searchStopCandidates(candidates, search),
    [candidates, search],
  );
  const capacity = getRemainingCapacity(runList.stops.length);
  const selectedIds = useMemo(() => {
    const candidateIds = new Set(candidates.map(({ id }) => id));
    return new Set(
      checkedIds.filter((id) => candidateIds.has(id)).slice(0, capacity),
    );
  }, [candidates, capacity, checkedIds]);
  const listedIds = listedCandidates.map(({ id }) => id);
  const isAtLimit = selectedIds.size >= capacity;

  const toggleCandidate = useCallback((assignmentId: string) => {
    void Haptics.selectionAsync();
    setCheckedIds((ids) =>
      ids.includes(assignmentId)
        ? ids.filter((id) => id !== assignmentId)
        : [...ids, assignmentId],
    );
  }, []);

  return {
    candidateCount: candidates.length,
    listedCandidates,
    isFuzzyResult,
    selectedIds,
    isAtLimit,
    canSelectMore: !isAtLimit && listedIds.some((id) => !selectedIds.has(id)),
    toggleCandidate,
    selectCandidates(addedCandidates) {
      const ids = new Set([
        ...selectedIds,
        ...addedCandidates.map(({ id }) => id),
      ]);
      setCheckedIds([...ids].slice(0, capacity));
    },
    deselectListed: () =>
      setCheckedIds([...selectedIds].filter((id) => !listedIds.includes(id))),
  };
}
