import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { findClient } from "@/lib/assignments/clients";
import {
  fetchSamplePage,
  fetchStatistics,
  type Sample,
  type SampleQuery,
  type Statistics,
} from "@/lib/statistics/requests";
import type { StatisticsScope } from "@/lib/statistics/scope";

/** Fetches again whenever its screen regains the focus. */
export function useStatistics(
  scope: StatisticsScope,
): UseQueryResult<Statistics> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["statistics", scope],
    queryFn: ({ signal }) => fetchStatistics(api, scope, signal),
    subscribed: useIsFocused(),
  });
}

export function useSamples(
  firstPageQuery: SampleQuery,
): UseInfiniteQueryResult<Sample[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: ["statisticsSamples", firstPageQuery],
    queryFn: ({ pageParam, signal }) => fetchSamplePage(api, pageParam, signal),
    initialPageParam: firstPageQuery,
    getNextPageParam: ({ samples, has_more }) => {
      const last = samples.at(-1);
      return has_more && last
        ? {
            ...firstPageQuery,
            before_time: last.occurred_at,
            before_id: last.id,
          }
        : null;
    },
    select: ({ pages }) => pages.flatMap((page) => page.samples),
    subscribed: useIsFocused(),
  });
}

/** The names of the client and agent to which `scope` is limited. */
export function useScopeNames({
  client_id,
  agent_id,
}: StatisticsScope): string[] {
  const clientName = useOfflineState(
    ({ clients }) => client_id && findClient(clients, client_id)?.name,
  );
  const agentName = useOfflineState(({ users }) =>
    agent_id === "unassigned"
      ? "Unassigned"
      : agent_id && users.get(agent_id)?.display_name,
  );
  return [clientName, agentName].flatMap((name) => name || []);
}
