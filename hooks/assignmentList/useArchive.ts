import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";

import { useSession } from "@/context/SessionContext";
import type {
  ListQuery,
  ListResults,
} from "@/hooks/assignmentList/useListResults";
import { useIsOffline, useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, Schemas } from "@/lib/api/types";
import {
  fetchArchivePage,
  type ArchiveFilter,
  type ArchiveQuery,
} from "@/lib/assignments/archive";

const NO_ASSIGNMENTS: Assignment[] = [];

/** The archive's part of the status chips' counts, whichever status is selected. */
export interface ArchiveCount {
  /** The matches loaded so far. Null until the first page arrives. */
  matchCount: number | null;
  hasMoreMatches: boolean;
  /** The list without a status filter also loads the archive. */
  isIncludedInAll: boolean;
}

export interface Archive {
  /**
   * `disabled`: the filters exclude the archive. `idle`: it loads at the user's request,
   * and is `empty` if that finds nothing. `partial`: more pages exist.
   */
  status:
    | "disabled"
    | "idle"
    | "loading"
    | "failed"
    | "partial"
    | "complete"
    | "empty";
  /** The archive request's filter. Null while `status` is `disabled`. */
  filter: ArchiveFilter | null;
  /** The pages loaded so far. Empty while `status` is `disabled`. */
  assignments: Assignment[];
  /** Those with a similar name. Empty if the phone or the archive has an exact match. */
  similarAssignments: Assignment[];
  count: ArchiveCount;
  error: unknown;
  /** Fetches the next page, or repeats the request that failed. */
  loadMore(): void;
}

function useArchivePages(
  firstPageQuery: ArchiveQuery,
  isEnabled: boolean,
): {
  query: UseInfiniteQueryResult<InfiniteData<Schemas["ArchivePage"]>>;
  assignments: Assignment[];
} {
  const { api } = useSession();
  const storedAssignments = useOfflineState((state) => state.assignments);
  const query = useInfiniteQuery({
    queryKey: ["archive", firstPageQuery],
    queryFn: ({ pageParam, signal }) =>
      fetchArchivePage(api, pageParam, signal),
    initialPageParam: firstPageQuery,
    getNextPageParam: ({ next_cursor }) =>
      next_cursor ? { ...firstPageQuery, cursor: next_cursor } : null,
    enabled: isEnabled,
  });

  const pages = isEnabled ? query.data?.pages : undefined;
  const assignments = useMemo(
    // Near the retention limit, an assignment can be in both the local store and the archive.
    () =>
      (pages ?? [])
        .flatMap((page) => page.assignments)
        .filter(({ id }) => !storedAssignments.has(id)),
    [pages, storedAssignments],
  );

  return { query, assignments };
}

/** Fetches the archived assignments that match the list's search and filters. */
export function useArchive(
  { search, isTyping, filters }: ListQuery,
  results: ListResults,
): Archive {
  const isOffline = useIsOffline();
  const isStoreEmpty = useOfflineState(
    (state) => state.hasCompletedFirstSync && state.assignments.size === 0,
  );
  const [hasUserRequested, setHasUserRequested] = useState(false);
  const canMatch = !filters.actionRequired && !filters.area;
  const isListed = canMatch && (!filters.status || filters.status === "Closed");
  const isIncludedInAll =
    search !== "" ||
    filters.agentId !== null ||
    filters.clientName !== null ||
    isStoreEmpty ||
    hasUserRequested;
  const isRequested =
    canMatch && (isIncludedInAll || filters.status === "Closed");
  const isEnabled = isRequested && !isTyping;

  const firstPageQuery: ArchiveQuery = {
    search,
    agent_id: filters.agentId,
    client_name: filters.clientName,
  };
  const exact = useArchivePages(firstPageQuery, isEnabled);
  const isFuzzySearch =
    isEnabled &&
    isListed &&
    search !== "" &&
    results.exactAssignments.length + results.excludedMatchCount === 0 &&
    exact.query.data?.pages[0]?.assignments.length === 0;
  const similar = useArchivePages(
    { ...firstPageQuery, search: "", similar_name: search },
    isFuzzySearch,
  );
  const { query, assignments } = isFuzzySearch ? similar : exact;

  function getStatus(): Archive["status"] {
    if (!isListed) return "disabled";
    if (!isRequested) return "idle";
    if (isTyping || query.isPending || query.isFetching) return "loading";
    if (query.isError) return "failed";
    if (query.hasNextPage) return "partial";
    return hasUserRequested && assignments.length === 0 ? "empty" : "complete";
  }

  function getMatchCount(): number | null {
    if (!canMatch) return 0;
    return isEnabled && exact.query.data
      ? exact.assignments.length + similar.assignments.length
      : null;
  }

  function fetchPage(): void {
    void (query.hasNextPage ? query.fetchNextPage() : query.refetch());
  }

  const retryFailedRequest = useEffectEvent(() => {
    if (getStatus() === "failed") fetchPage();
  });
  useEffect(() => {
    if (!isOffline) retryFailedRequest();
  }, [isOffline]);

  return {
    status: getStatus(),
    filter: isListed ? firstPageQuery : null,
    assignments: isListed ? exact.assignments : NO_ASSIGNMENTS,
    similarAssignments: similar.assignments,
    count: {
      matchCount: getMatchCount(),
      hasMoreMatches: isEnabled && exact.query.hasNextPage,
      isIncludedInAll,
    },
    error: query.error,
    loadMore: isRequested ? fetchPage : () => setHasUserRequested(true),
  };
}
