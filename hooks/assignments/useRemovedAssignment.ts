import { useMemo, useState } from "react";

import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import {
  buildRemovedAssignment,
  type RemovedAssignment,
} from "@/lib/assignments/removedAssignment";

/** Null unless the assignment was reassigned or deleted while the caller was mounted. */
export function useRemovedAssignment(
  assignmentId: string,
): RemovedAssignment | null {
  const user = useCurrentUser();
  const storedAssignment = useOfflineState((state) =>
    state.assignments.get(assignmentId),
  );
  const [lastAssignment, setLastAssignment] = useState(storedAssignment);
  if (storedAssignment && storedAssignment !== lastAssignment)
    setLastAssignment(storedAssignment);

  // A closed assignment is removed from the local store only when it is archived.
  const isRemovedLocally =
    !storedAssignment &&
    lastAssignment?.id === assignmentId &&
    lastAssignment.status !== "Closed";
  const queuedOperations = useOfflineState((state) =>
    isRemovedLocally ? state.queuedOperations : null,
  );

  return useMemo(
    () =>
      lastAssignment && queuedOperations
        ? buildRemovedAssignment(lastAssignment, queuedOperations, user)
        : null,
    [lastAssignment, queuedOperations, user],
  );
}
