import { useMemo } from "react";

import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { buildLotBoard, type LotBoard } from "@/lib/lots/lotBoard";

export function useLotBoard(serverNowMs: number): LotBoard {
  const assignments = useOfflineState((state) => state.assignments);
  const user = useCurrentUser();
  return useMemo(
    () => buildLotBoard(assignments.values(), user, serverNowMs),
    [assignments, serverNowMs, user],
  );
}
