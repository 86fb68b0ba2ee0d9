import { useMemo } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import {
  buildRestoreReview,
  hasReviewItems,
  type RestoreReview,
} from "@/lib/dispatch/restoreReview";

export function useHasUnreviewedRestore(): boolean {
  return useOfflineState(({ company }) =>
    Boolean(company?.restored_at && !company.restore_reviewed_at),
  );
}

/** Null if there is nothing to review. A late phone may know more than the reviewer's did. */
export function useRestoreReview(): {
  restoredAt: string;
  review: RestoreReview;
} | null {
  const hasUnreviewedRestore = useHasUnreviewedRestore();
  const restoredAt = useOfflineState(({ company }) => company?.restored_at);
  const assignments = useOfflineState((state) => state.assignments);
  const users = useOfflineState((state) => state.users);
  const knownAssignments = useOfflineState((state) => state.knownAssignments);
  const knownUsers = useOfflineState((state) => state.knownUsers);
  return useMemo(() => {
    if (!restoredAt) return null;
    const review = buildRestoreReview(
      { assignments, users, knownAssignments, knownUsers },
      restoredAt,
    );
    return hasUnreviewedRestore || hasReviewItems(review)
      ? { restoredAt, review }
      : null;
  }, [
    hasUnreviewedRestore,
    restoredAt,
    assignments,
    users,
    knownAssignments,
    knownUsers,
  ]);
}
