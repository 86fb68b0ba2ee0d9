import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";

import { useSession } from "@/context/SessionContext";
import type { ListQuery } from "@/hooks/assignmentList/useListResults";
import { useIsOffline, useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import {
  fetchArchivePage,
  type ArchiveFilter,
  type ArchiveQuery,
} from "@/lib/assignments/archive";

const NO_ASSIGNMENTS: Assignment[] = [];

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
  /** The matches loaded so far, even if the status filter excludes them. */
  matchCount: number;
  hasMoreMatches: boolean;
  error: unknown;
  /** Fetches the next page, or repeats the request that failed. */
  loadMore(): void;
}

/** Fetches the archived assignments that match the list's search and filters. */
export function useArchive({ search, isTyping, filters }: ListQuery): Archive {
  const { api } = useSession();
  const isOffline = useIsOffline();
  const storedAssignments = useOfflineState((state) => state.assignments);
  const isStoreEmpty = useOfflineState(
    (state) => state.hasCompletedFirstSync && state.assignments.size === 0,
  );
  const [hasUserRequested, setHasUserRequested] = useState(false);
  const isListed =
    !filters.actionRequired && (!filters.status || filters.status === "Closed");
  const isRequested =
    !filters.actionRequired &&
    (search !== "" ||
      filters.status === "Closed" ||
      filters.agentId !== null ||
      filters.clientName !== null ||
      isStoreEmpty ||
      hasUserRequested);
  const isEnabled = isRequested && !isTyping;

  const firstPageQuery: ArchiveQuery = {
    search,
    agent_id: filters.agentId,
    client_name: filters.clientName,
  };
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

  function getStatus(): Archive["status"] {
    if (!isListed) return "disabled";
    if (!isRequested) return "idle";
    if (isTyping || query.isPending || query.isFetching) return "loading";
    if (query.isError) return "failed";
    if (query.hasNextPage) return "partial";
    return hasUserRequested && assignments.length === 0 ? "empty" : "complete";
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
    assignments: isListed ? assignments : NO_ASSIGNMENTS,
    matchCount: assignments.length,
    hasMoreMatches: isEnabled && query.hasNextPage,
    error: query.error,
    loadMore: isRequested ? fetchPage : () => setHasUserRequested(true),
  };
}
