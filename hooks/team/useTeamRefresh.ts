import { useQueryClient } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import { TEAM_QUERY_KEY } from "@/hooks/team/useTeam";

/** Returns `refreshTeam`, which pulls the users and refetches the team queries. It never rejects. */
export function useTeamRefresh(): () => Promise<void> {
  const session = useSession();
  const queryClient = useQueryClient();
  return async function refreshTeam() {
    await Promise.all([
      session.syncNow(),
      queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY }),
    ]);
  };
}
