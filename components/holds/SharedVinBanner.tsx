import { useState, type ReactNode } from "react";

import { HoldSheet } from "@/components/assignments/actions/HoldSheet";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { useOfflineState } from "@/hooks/useOfflineState";
import { listSharedVinAssignments } from "@/lib/assignments/restrictions";
import { formatCount, summarizeNames } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";

/** On a held or closed assignment: offers to hold the others under which its vehicle can be taken. */
export function SharedVinBanner({ assignment }: AssignmentProps): ReactNode {
  const assignments = useOfflineState((state) => state.assignments);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeAssignments = listSharedVinAssignments(assignments, [
    assignment,
  ]).filter(isRecoverable);
  if (activeAssignments.length === 0) return null;

  return (
    <>
      <ActionBanner
        tone="warning"
        icon="copy"
        title={`${formatCount(activeAssignments.length, "active order has", "active orders have")} the same VIN`}
        message={summarizeNames(
          activeAssignments.map(
            ({ case_number, client_name }) => `${case_number} (${client_name})`,
          ),
        )}
        action={{
          label: "Hold too",
          variant: "surface",
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <HoldSheet
          assignments={activeAssignments}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
