import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReopenSheet } from "@/components/reopening/ReopenSheet";
import { Button } from "@/components/ui/Button";
import { useOfflineState } from "@/hooks/useOfflineState";
import { findUnclosedMatch } from "@/lib/assignments/reopening";
import { listPendingOperations } from "@/lib/store/operationRules";

/** Reopens a Closed assignment's account, or leads to the order that it already has. */
export function ReopenButton({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matchId = useOfflineState(
    ({ assignments }) => findUnclosedMatch(assignments, assignment)?.id,
  );
  const hasUnsentWork = useOfflineState(
    ({ queuedOperations }) =>
      listPendingOperations(queuedOperations, assignment.id).length > 0,
  );
  const action = matchId
    ? {
        label: "Current order",
        onPress: () => router.push(`/assignments/${matchId}`),
      }
    : {
        label: hasUnsentWork ? "Waiting to sync" : "Reopen",
        disabled: hasUnsentWork,
        onPress: () => setIsSheetOpen(true),
      };
  return (
    <>
      <Button
        {...action}
        icon={matchId ? "arrow-forward" : "refresh"}
        variant="secondary"
        fill
      />
      {isSheetOpen && (
        <ReopenSheet
          assignment={assignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
