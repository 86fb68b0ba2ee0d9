import { useMemo } from "react";

import { useSession } from "@/context/SessionContext";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, Zone } from "@/lib/api/types";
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
import { sortByColumn, type ColumnSort } from "@/lib/dispatch/tableSort";
import { filterByArea } from "@/lib/zones/matching";

export interface ListQuery {
  search: string;
  /** While true, the fuzzy search and the archive request are deferred. */
  isTyping: boolean;
  filters: ListFilters;
  sortOrder: SortOrder;
  /** Takes precedence over `sortOrder`. */
  columnSort: ColumnSort | null;
}

export interface ListResults {
  assignments: Assignment[];
  /** The assignments that match the filters, ignoring the search. */
  filteredAssignments: Assignment[];
  /** What `assignments` would be without the area filter. */
  matchesInAnyArea: Assignment[];
  statusCounts: StatusCounts;
  /** Those of `assignments` that match the search. */
  exactAssignments: Assignment[];
  /** Those whose name is close to it. Empty if anything on the phone matches exactly. */
  similarAssignments: Assignment[];
  /** The matches of the search that a filter excludes. */
  excludedMatchCount: number;
}

function useSortedAssignments(
  sortOrder: SortOrder,
  columnSort: ColumnSort | null,
): Assignment[] {
  const assignments = useOfflineState((state) => state.assignments);
  const users = useOfflineState((state) => state.users);
  return useMemo(() => {
    const sorted = sortAssignments(assignments.values(), sortOrder);
    return columnSort ? sortByColumn(sorted, columnSort, users) : sorted;
  }, [assignments, columnSort, sortOrder, users]);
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
export function useListResults(
  { search, isTyping, filters, sortOrder, columnSort }: ListQuery,
  zones: Zone[],
): ListResults {
  const holdAlerts = useOfflineState((state) => state.holdAlerts);
  const users = useOfflineState((state) => state.users);
  const serverNowMs = useServerTimeMs();
  const context = useMemo(
    () => ({ holdAlerts, users, serverNowMs }),
    [holdAlerts, serverNowMs, users],
  );

  const sortedAssignments = useSortedAssignments(sortOrder, columnSort);
  const filteredAssignments = useMemo(
    () =>
      filterByStatus(
        filterByArea(
          filterAssignments(sortedAssignments, filters, context),
          filters.area,
          zones,
        ),
        filters.status,
      ),
    [context, filters, sortedAssignments, zones],
  );
  const exactMatches = useMemo(
    () => searchAssignments(sortedAssignments, search),
    [search, sortedAssignments],
  );
  const similarNames = useSimilarNames(
    exactMatches.length === 0 && !isTyping ? search : "",
  );

  const isFuzzyResult = similarNames.length > 0;
  const matches = useMemo(
    () =>
      isFuzzyResult
        ? selectByDebtorNames(sortedAssignments, similarNames)
        : exactMatches,
    [exactMatches, isFuzzyResult, similarNames, sortedAssignments],
  );

  return useMemo(() => {
    const filteredMatches = filterAssignments(matches, filters, context);
    const matchesInAnyStatus = filterByArea(
      filteredMatches,
      filters.area,
      zones,
    );
    const assignments = filterByStatus(matchesInAnyStatus, filters.status);
    return {
      assignments,
      filteredAssignments,
      matchesInAnyArea: filterByStatus(filteredMatches, filters.status),
      statusCounts: countByStatus(matchesInAnyStatus),
      exactAssignments: isFuzzyResult ? [] : assignments,
      similarAssignments: isFuzzyResult ? assignments : [],
      excludedMatchCount:
        search && !isFuzzyResult ? matches.length - assignments.length : 0,
    };
  }, [
    context,
    filteredAssignments,
    filters,
    isFuzzyResult,
    matches,
    search,
    zones,
  ]);
}
