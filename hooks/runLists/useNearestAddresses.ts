import { useCallback } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { listDestinations } from "@/lib/addresses/destination";
import type { RunListChanges } from "@/lib/api/types";
import { findPosition } from "@/lib/location/position";
import { listNearestAddresses } from "@/lib/runLists/stopAddresses";

const POSITION_TIMEOUT_MS = 500;

/** Returns `findNearestAddresses`, which names the nearest address of each new stop that has several. */
export function useNearestAddresses(): (
  assignmentIds: string[],
) => Promise<Pick<RunListChanges, "stop_addresses">> {
  const { location } = useAdapters();
  const { store } = useSession();
  return useCallback(
    async (assignmentIds) => {
      const assignments = assignmentIds
        .flatMap((id) => store.getState().assignments.get(id) ?? [])
        .filter((assignment) => listDestinations(assignment).length > 1);
      if (assignments.length === 0) return {};
      const result = await findPosition(location, {
        canPrompt: false,
        timeoutMs: POSITION_TIMEOUT_MS,
      });
      if (result.status !== "found") return {};
      return {
        stop_addresses: listNearestAddresses(assignments, result.coordinates),
      };
    },
    [location, store],
  );
}
