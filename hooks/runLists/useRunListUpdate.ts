import { useCallback } from "react";

import { useSession } from "@/context/SessionContext";
import { useSaveOperations } from "@/hooks/useSave";
import type { RunListChanges } from "@/lib/api/types";
import { buildRunListUpdate } from "@/lib/runLists/runListOperations";

/** Returns `updateRunList`, which resolves to whether it saved. */
export function useRunListUpdate(): (
  runListId: string,
  changes: RunListChanges,
  successMessage?: string,
) => Promise<boolean> {
  const { store } = useSession();
  const saveOperations = useSaveOperations();
  return useCallback(
    async (runListId, changes, successMessage) => {
      // A toast's Undo can outlive its list.
      if (!store.getState().runLists.has(runListId)) return false;
      return saveOperations(
        [buildRunListUpdate(runListId, changes)],
        successMessage,
      );
    },
    [saveOperations, store],
  );
}
