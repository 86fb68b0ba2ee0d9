import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import type { Zone } from "@/lib/api/types";
import { fetchZones } from "@/lib/zones/zoneRequests";

const QUERY_KEY = ["zones"];
const REFETCH_INTERVAL_MS = 15_000;
const NO_ZONES: Zone[] = [];

interface ZonesQuery {
  /** Kept through a failed request, so that they stay usable offline. */
  zones: Zone[];
  isLoaded: boolean;
  error: Error | null;
  refreshZones(): Promise<void>;
}

/** The company's zones, which follow other managers' edits while `isPolled`. Needs a manager. */
export function useZones({
  isEnabled = true,
  isPolled = false,
} = {}): ZonesQuery {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const { data, error } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchZones(api),
    enabled: isEnabled,
    refetchInterval: isPolled && REFETCH_INTERVAL_MS,
    gcTime: Infinity,
  });
  return {
    zones: data ?? NO_ZONES,
    isLoaded: data !== undefined,
    error,
    refreshZones: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  };
}
