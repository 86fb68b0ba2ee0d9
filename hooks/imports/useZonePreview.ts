import { useQuery } from "@tanstack/react-query";
import sumBy from "lodash/sumBy";

import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useZones } from "@/hooks/zones/useZones";
import type { Zone } from "@/lib/api/types";
import { fetchZoneCounts } from "@/lib/imports/importRequests";
import { findZoneAgent } from "@/lib/zones/division";

interface ZonePreview {
  /** The zones that have new rows. */
  zoneCounts: { zone: Zone; rowCount: number }[];
  /** The rows whose zone has an active agent. */
  assignableCount: number;
  /** The rows whose zone has none. */
  agentlessCount: number;
  outsideCount: number;
  unlocatedCount: number;
}

/** How the preview's new rows divide by zone. Null without zones, and until it has loaded. */
export function useZonePreview(importId: string): ZonePreview | null {
  const { api } = useSession();
  const users = useOfflineState((state) => state.users);
  const { zones } = useZones();
  const { data } = useQuery({
    queryKey: ["import-zones", importId, zones],
    queryFn: () => fetchZoneCounts(api, importId),
    enabled: zones.length > 0,
    // Another mapping of the same file has other rows.
    gcTime: 0,
  });
  if (!data) return null;
  const zoneCounts = zones.flatMap((zone) => {
    const rowCount = data.counts_by_zone_id[zone.id];
    return rowCount ? { zone, rowCount } : [];
  });
  const assignableCount = sumBy(zoneCounts, ({ zone, rowCount }) =>
    findZoneAgent(zone, users) ? rowCount : 0,
  );
  return {
    zoneCounts,
    assignableCount,
    agentlessCount: sumBy(zoneCounts, "rowCount") - assignableCount,
    outsideCount: data.outside_count,
    unlocatedCount: data.unlocated_count,
  };
}
