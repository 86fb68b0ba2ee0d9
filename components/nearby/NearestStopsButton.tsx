import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import {
  useRankedAssignments,
  type NearbyArea,
} from "@/hooks/nearby/useNearbyAssignments";
import { useNearestStopAddition } from "@/hooks/nearby/useNearestStopAddition";
import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import { selectNearestStops } from "@/lib/nearby/nearestStops";

export function NearestStopsButton({ area }: { area: NearbyArea }): ReactNode {
  const router = useRouter();
  const runList = useCurrentRunList()?.runList;
  const addStops = useNearestStopAddition(runList);
  const { itemsInRange } = useRankedAssignments(area);
  const stops = selectNearestStops(itemsInRange, runList);

  function handlePress(): void {
    if (stops?.additions.length) void addStops(stops.additions);
    else if (runList) router.navigate(`/run-lists/${runList.id}`);
  }

  return (
    <Button
      label={stops?.label ?? "Nothing nearby to add"}
      fill
      disabled={!stops}
      onPress={handlePress}
    />
  );
}
