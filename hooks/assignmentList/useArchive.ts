import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo } from "react";

import { useSession } from "@/context/SessionContext";
import type { ListQuery } from "@/hooks/assignmentList/useListResults";
import { useIsOffline, useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import {
  fetchArchivePage,
  type ArchiveFilter,
  type ArchiveQuery,
} from "@/lib/assignments/archive";

export interface Archive {
  /** `partial`: more pages exist, and none is being fetched. */
  status: "disabled" | "loading" | "failed" | "partial" | "complete";
  /** The archive request's filter. Null while `status` is `disabled`. */
  filter: ArchiveFilter | null;
  /** The pages loaded so far. */
  assignments: Assignment[];
  error: unknown;
  /** Fetches the next page, or repeats the request that failed. */
  loadMore(): void;
}

/** Fetches archived assignments for the Closed filter, a search or an empty local store. */
export function useArchive({ search, isTyping, filters }: ListQuery): Archive {
  const { api } = useSession();
  const isOffline = useIsOffline();
  const storedAssignments = useOfflineState((state) => state.assignments);
  const isStoreEmpty = useOfflineState(
    (state) => state.hasCompletedFirstSync && state.assignments.size === 0,
  );
  const isRequested =
    !filters.actionRequired &&
    (search !== "" ||
      filters.status === "Closed" ||
      (isStoreEmpty && !filters.status));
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
    if (!isRequested) return "disabled";
    if (isTyping || query.isPending || query.isFetching) return "loading";
    if (query.isError) return "failed";
    return query.hasNextPage ? "partial" : "complete";
  }

  function loadMore(): void {
    void (query.hasNextPage ? query.fetchNextPage() : query.refetch());
  }

  const retryFailedRequest = useEffectEvent(() => {
    if (getStatus() === "failed") loadMore();
  });
  useEffect(() => {
    if (!isOffline) retryFailedRequest();
  }, [isOffline]);

  return {
    status: getStatus(),
    filter: isRequested ? firstPageQuery : null,
    assignments,
    error: query.error,
    loadMore,
  };
}
