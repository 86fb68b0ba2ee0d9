import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { fetchTeamMembers, type TeamMember } from "@/lib/team/teamRequests";

/** The prefix of every team query's key. */
export const TEAM_QUERY_KEY = ["team"] as const;
/** The server records a session's last request once a minute. */
export const TEAM_REFETCH_INTERVAL_MS = 30_000;

/** The company's users by name, active ones first. Needs a manager and a connection. */
export function useTeam(): UseQueryResult<TeamMember[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...TEAM_QUERY_KEY, "members"],
    queryFn: () => fetchTeamMembers(api),
    refetchInterval: TEAM_REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
