import { useMemo } from "react";

import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { findCurrentRunList } from "@/lib/runLists/currentRunList";
import type { RunListProgress } from "@/lib/runLists/progress";

/** The signed-in agent's current run list. Managers have none. */
export function useCurrentRunList(): RunListProgress | undefined {
  const userId = useOfflineState((state) => state.user.id);
  const runLists = useOfflineState((state) => state.runLists);
  const assignments = useOfflineState((state) => state.assignments);
  const nowMs = useCurrentTimeMs();
  return useMemo(
    () => findCurrentRunList(userId, { runLists, assignments }, nowMs),
    [assignments, nowMs, runLists, userId],
  );
}
