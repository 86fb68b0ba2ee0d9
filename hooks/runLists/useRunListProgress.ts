import { useMemo } from "react";

import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { RunList } from "@/lib/api/types";
import {
  getRunListProgress,
  type RunListProgress,
} from "@/lib/runLists/progress";

export function useRunListProgress(runList: RunList): RunListProgress {
  const assignments = useOfflineState((state) => state.assignments);
  const nowMs = useCurrentTimeMs();
  return useMemo(
    () => getRunListProgress(runList, assignments, nowMs),
    [assignments, nowMs, runList],
  );
}
