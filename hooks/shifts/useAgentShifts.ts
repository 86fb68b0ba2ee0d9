import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useSession } from "@/context/SessionContext";
import { type AgentShift, fetchAgentShifts } from "@/lib/shifts/agentShifts";

const REFETCH_INTERVAL_MS = 15_000;

/**
 * The agents on shift, by user id. Needs a manager. Undefined while loading and after a
 * failed request, since an old response may call a silent phone reachable.
 */
export function useAgentShifts(): ReadonlyMap<string, AgentShift> | undefined {
  const { api } = useSession();
  const query = useQuery({
    queryKey: ["shifts"],
    queryFn: () => fetchAgentShifts(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  return query.isSuccess ? query.data : undefined;
}
