import { useCallback } from "react";

import { useSession } from "@/context/SessionContext";
import { useSaveOperations } from "@/hooks/useSave";
import {
  buildRunListUpdate,
  listAssignmentIds,
} from "@/lib/runLists/runListOperations";

/**
 * Returns `updateStops`, which resolves to whether it saved. It edits the list as it
 * is stored at the call, so that a late Undo or drop reverts no other change.
 */
export function useStopUpdate(): (
  runListId: string,
  editStops: (assignmentIds: string[]) => string[],
  successMessage?: string,
) => Promise<boolean> {
  const { store } = useSession();
  const saveOperations = useSaveOperations();
  return useCallback(
    async (runListId, editStops, successMessage) => {
      const runList = store.getState().runLists.get(runListId);
      if (!runList) return false;
      const assignmentIds = editStops(listAssignmentIds(runList));
      return saveOperations(
        [buildRunListUpdate(runList, { assignmentIds })],
        successMessage,
      );
    },
    [saveOperations, store],
  );
}
