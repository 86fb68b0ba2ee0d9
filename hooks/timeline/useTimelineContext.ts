import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUnsentIds } from "@/lib/timeline/buildTimeline";
import type { TimelineContext } from "@/lib/timeline/types";

export function useTimelineContext(assignmentId: string): TimelineContext {
  const users = useOfflineState((state) => state.users);
  const viewerId = useOfflineState((state) => state.user.id);
  const lots = useStorageLots();
  const unsentIds = useOfflineState(
    useShallow((state) => getUnsentIds(state.queuedOperations, assignmentId)),
  );
  return useMemo(
    () => ({ users, viewerId, lots, unsentIds }),
    [lots, unsentIds, users, viewerId],
  );
}
