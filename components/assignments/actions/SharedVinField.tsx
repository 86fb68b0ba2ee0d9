import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { ListRow, SelectableRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/theme";
import type { SharedVins } from "@/hooks/assignments/useSharedVins";
import type { Assignment } from "@/lib/api/types";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatCount, joinDetails } from "@/lib/format/text";

function getAdvice({ assignments, isVinRestriction }: SharedVins): string {
  if (isVinRestriction)
    return "This restriction holds every order for the vehicle.";
  return assignments.every(({ status }) => status === "OnHold")
    ? "Already on hold."
    : "Select any that should go on hold too.";
}

export function SharedVinField({
  sharedVins,
}: {
  sharedVins: SharedVins;
}): ReactNode {
  const { assignments, selectedAssignments, isVinRestriction } = sharedVins;
  if (assignments.length === 0) return null;

  function renderRow(assignment: Assignment): ReactNode {
    const { id, case_number, client_name, status } = assignment;
    const content = {
      title: joinDetails(case_number, client_name),
      subtitle: joinDetails(
        describeAsset(assignment),
        STATUS_LABELS[status],
        getActiveTowEvent(assignment) && "On hook",
      ),
    };
    return isVinRestriction || status === "OnHold" ? (
      <ListRow key={id} {...content} />
    ) : (
      <SelectableRow
        key={id}
        {...content}
        role="checkbox"
        isSelected={selectedAssignments.includes(assignment)}
        onPress={() => sharedVins.toggleAssignment(id)}
      />
    );
  }

  return (
    <Column gap={SPACING.small}>
      <Banner
        tone="warning"
        icon="copy"
        title={`${formatCount(assignments.length, "other order has", "other orders have")} the same VIN`}
        message={getAdvice(sharedVins)}
      />
      <ListCard>{assignments.map(renderRow)}</ListCard>
    </Column>
  );
}
