import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ClearanceSheet } from "@/components/restrictions/ClearanceSheet";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { useIsManager } from "@/hooks/useOfflineState";
import type { Restriction } from "@/lib/api/types";
import {
  describeRestrictionScope,
  getRestrictionTitle,
  listDistinctRestrictions,
} from "@/lib/assignments/restrictions";

export function RestrictionBanners({ assignment }: AssignmentProps): ReactNode {
  const isManager = useIsManager();
  const [selection, setSelection] = useState<Restriction | null>(null);
  return (
    <>
      {listDistinctRestrictions(assignment).map((restriction) => (
        <ActionBanner
          key={restriction.id}
          tone="danger"
          icon="lock-closed"
          title={getRestrictionTitle(restriction)}
          message={describeRestrictionScope(restriction, assignment)}
          action={
            isManager
              ? {
                  label: "Clear",
                  accessibilityLabel: `Clear ${getRestrictionTitle(restriction).toLowerCase()}`,
                  variant: "surface",
                  onPress: () => setSelection(restriction),
                }
              : undefined
          }
        />
      ))}
      {selection && (
        <ClearanceSheet
          restriction={selection}
          assignment={assignment}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
