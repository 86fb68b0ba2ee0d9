import { useCallback } from "react";

import { useSession } from "@/context/SessionContext";
import { useNearestAddresses } from "@/hooks/runLists/useNearestAddresses";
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
  const findNearestAddresses = useNearestAddresses();
  return useCallback(
    async (runListId, changes, successMessage) => {
      // A toast's Undo can outlive its list.
      if (!store.getState().runLists.has(runListId)) return false;
      const addedIds = changes.added_assignment_ids;
      const defaults = addedIds && (await findNearestAddresses(addedIds));
      return saveOperations(
        [buildRunListUpdate(runListId, { ...defaults, ...changes })],
        successMessage,
      );
    },
    [findNearestAddresses, saveOperations, store],
  );
}
