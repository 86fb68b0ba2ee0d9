import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { TEAM_QUERY_KEY, TEAM_REFETCH_INTERVAL_MS } from "@/hooks/team/useTeam";
import {
  fetchInvitations,
  isDeliveryPending,
  type Invitation,
} from "@/lib/team/invitations";

const PENDING_DELIVERY_REFETCH_INTERVAL_MS = 3_000;

/** The unaccepted invitations, expired ones included. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...TEAM_QUERY_KEY, "invitations"],
    queryFn: () => fetchInvitations(api),
    refetchInterval: ({ state }) =>
      state.data?.some(isDeliveryPending)
        ? PENDING_DELIVERY_REFETCH_INTERVAL_MS
        : TEAM_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
