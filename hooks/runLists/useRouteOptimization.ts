import { useState } from "react";

import { useSession } from "@/context/SessionContext";
import type { RouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useToast } from "@/hooks/useToast";
import {
  describeOptimization,
  optimizeStops,
} from "@/lib/routing/remainingRoute";
import { getRunListProgress } from "@/lib/runLists/progress";
import { listAssignmentIds, listMoves } from "@/lib/runLists/runListOperations";

export interface RouteOptimization {
  isOptimizing: boolean;
  startOptimization(): void;
}

export function useRouteOptimization(
  runListId: string,
  updateOrigin: RouteOrigin["updateOrigin"],
): RouteOptimization {
  const { store } = useSession();
  const showToast = useToast();
  const updateRunList = useRunListUpdate();
  const [isOptimizing, setIsOptimizing] = useState(false);

  function saveOrder(orderedIds: string[]): Promise<boolean> {
    return updateRunList(runListId, { moves: listMoves(orderedIds) });
  }

  async function optimizeRunList(): Promise<void> {
    const origin = await updateOrigin({ canPrompt: true });
    // Read after the lookup, which may take seconds.
    const { runLists, assignments } = store.getState();
    const runList = runLists.get(runListId);
    if (!runList) return;
    const { stops } = getRunListProgress(runList, assignments, Date.now());
    const result = optimizeStops(stops, origin, {
      endPoint: runList.end_point,
      nowMs: Date.now(),
    });
    const { assignmentIds, route } = result;
    if (route.legsByAssignmentId.size === 0) {
      showToast({
        message: "No stop has a location. Ask the office to add ZIP codes.",
        tone: "warning",
      });
      return;
    }

    const previousIds = listAssignmentIds(runList);
    if (assignmentIds.every((id, index) => id === previousIds[index])) {
      showToast({ message: "No shorter order found" });
    } else if (await saveOrder(assignmentIds)) {
      showToast({
        message: describeOptimization({
          ...result,
          hasOrigin: origin !== null,
        }),
        tone: route.lateCount > 0 ? "warning" : undefined,
        action: { label: "Undo", onPress: () => void saveOrder(previousIds) },
      });
    }
  }

  function startOptimization(): void {
    setIsOptimizing(true);
    void optimizeRunList().finally(() => setIsOptimizing(false));
  }

  return { isOptimizing, startOptimization };
}
