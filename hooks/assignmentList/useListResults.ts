import { useMemo } from "react";

import { useSession } from "@/context/SessionContext";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import {
  countByStatus,
  filterAssignments,
  filterByStatus,
  type ListFilters,
  type StatusCounts,
} from "@/lib/assignments/filters";
import { searchAssignments } from "@/lib/assignments/search";
import {
  findSimilarDebtorNames,
  selectByDebtorNames,
} from "@/lib/assignments/similarNames";
import { sortAssignments, type SortOrder } from "@/lib/assignments/sortOrders";

export interface ListQuery {
  search: string;
  /** While true, the fuzzy search and the archive request are deferred. */
  isTyping: boolean;
  filters: ListFilters;
  sortOrder: SortOrder;
}

export interface ListResults {
  assignments: Assignment[];
  /** The assignments that match the filters, ignoring the search. */
  filteredAssignments: Assignment[];
  statusCounts: StatusCounts;
  /** Those of `assignments` that match the search. */
  exactAssignments: Assignment[];
  /** Those whose name is close to it. Empty if anything on the phone matches exactly. */
  similarAssignments: Assignment[];
  /** The matches of the search that a filter excludes. */
  excludedMatchCount: number;
}

function useSortedAssignments(sortOrder: SortOrder): Assignment[] {
  const assignments = useOfflineState((state) => state.assignments);
  return useMemo(
    () => sortAssignments(assignments.values(), sortOrder),
    [assignments, sortOrder],
  );
}

/** Computed once per search text, so that a pulled change never runs the fuzzy search. */
function useSimilarNames(search: string): string[] {
  const { store } = useSession();
  return useMemo(
    () => findSimilarDebtorNames(store.getState().assignments.values(), search),
    [search, store],
  );
}

/** Sorts, searches, filters and counts the assignments that the phone holds. */
export function useListResults({
  search,
  isTyping,
  filters,
  sortOrder,
}: ListQuery): ListResults {
  const holdAlerts = useOfflineState((state) => state.holdAlerts);
  const users = useOfflineState((state) => state.users);
  const serverNowMs = useServerTimeMs();
  const context = useMemo(
    () => ({ holdAlerts, users, serverNowMs }),
    [holdAlerts, serverNowMs, users],
  );

  const sortedAssignments = useSortedAssignments(sortOrder);
  const filteredAssignments = useMemo(
    () =>
      filterByStatus(
        filterAssignments(sortedAssignments, filters, context),
        filters.status,
      ),
    [context, filters, sortedAssignments],
  );
  const exactMatches = useMemo(
    () => searchAssignments(sortedAssignments, search),
    [search, sortedAssignments],
  );
  const similarNames = useSimilarNames(
    exactMatches.length === 0 && !isTyping ? search : "",
  );

  return useMemo(() => {
    const isFuzzyResult = similarNames.length > 0;
    const matches = isFuzzyResult
      ? selectByDebtorNames(sortedAssignments, similarNames)
      : exactMatches;
    const matchesInAnyStatus = filterAssignments(matches, filters, context);
    const assignments = filterByStatus(matchesInAnyStatus, filters.status);
    return {
      assignments,
      filteredAssignments,
      statusCounts: countByStatus(matchesInAnyStatus),
      exactAssignments: isFuzzyResult ? [] : assignments,
      similarAssignments: isFuzzyResult ? assignments : [],
      excludedMatchCount:
        search && !isFuzzyResult ? matches.length - assignments.length : 0,
    };
  }, [
    context,
    exactMatches,
    filteredAssignments,
    filters,
    search,
    similarNames,
    sortedAssignments,
  ]);
}
