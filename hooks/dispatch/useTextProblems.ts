import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { TEAM_QUERY_KEY } from "@/hooks/team/useTeam";
import { fetchTextProblems, type TextProblem } from "@/lib/dispatch/textHealth";

const REFETCH_INTERVAL_MS = 15_000;

/** The server's last answer. Its key makes `refreshTeam` refetch it. */
export function useTextProblems(): TextProblem[] {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: [...TEAM_QUERY_KEY, "text_problems"],
    queryFn: () => fetchTextProblems(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  return data ?? [];
}
