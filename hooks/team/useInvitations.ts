import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { TEAM_QUERY_KEY, TEAM_REFETCH_INTERVAL_MS } from "@/hooks/team/useTeam";
import { fetchInvitations, type Invitation } from "@/lib/team/invitations";

/** The unaccepted invitations, expired ones included. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...TEAM_QUERY_KEY, "invitations"],
    queryFn: () => fetchInvitations(api),
    refetchInterval: TEAM_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
