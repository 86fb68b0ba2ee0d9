import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { DispositionForm } from "@/components/property/DispositionForm";
import { OUTCOME_APPEARANCE } from "@/components/property/propertyAppearance";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useGoBack } from "@/hooks/useGoBack";
import {
  listEligibleItems,
  propertyOutcomeSchema,
} from "@/lib/lots/dispositionForm";
import { describeRetention } from "@/lib/lots/entryLabels";
import { listHeldItems } from "@/lib/rules/property";

/** Ends property with the `outcome` route parameter, and then goes back. */
export function DispositionScreen({ assignment }: AssignmentProps): ReactNode {
  const goBack = useGoBack();
  const serverNowMs = useServerTimeMs();
  const outcome = propertyOutcomeSchema.parse(useLocalSearchParams().outcome);
  // Evaluated once, so that a pull does not change the list that is being signed.
  const [items] = useState(() =>
    listEligibleItems(assignment, outcome, serverNowMs),
  );
  if (items.length > 0)
    return (
      <DispositionForm
        assignment={assignment}
        outcome={outcome}
        items={items}
      />
    );

  const [heldItem] = listHeldItems(assignment);
  return (
    <Screen title={OUTCOME_APPEARANCE[outcome].actionLabel}>
      <ScrollContent>
        <EmptyState
          icon={heldItem ? "hourglass" : "cube"}
          title={
            heldItem
              ? describeRetention(assignment, heldItem, serverNowMs)
              : "No property held"
          }
          message={
            heldItem
              ? "The debtor can collect this property until then, so it can’t be disposed of yet."
              : "No item from this vehicle is waiting to be collected."
          }
        >
          <Button label="Back to the list" onPress={goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
