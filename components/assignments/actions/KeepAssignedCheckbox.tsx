import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { SelectableRow } from "@/components/ui/ListRow";
import type { Assignment } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";

interface KeepAssignedCheckboxProps {
  assignments: Assignment[];
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** Offered when only some of `assignments` have an agent. */
export function KeepAssignedCheckbox({
  assignments,
  isChecked,
  onChange,
}: KeepAssignedCheckboxProps): ReactNode {
  const assignedCount = assignments.filter(({ agent_id }) => agent_id).length;
  const areAllAssigned = assignedCount === assignments.length;
  if (assignedCount === 0 || (areAllAssigned && !isChecked)) return null;
  return (
    <ListCard>
      <SelectableRow
        role="checkbox"
        title="Only the unassigned ones"
        subtitle={`${formatCount(assignedCount, "order has", "orders have")} an agent already`}
        isSelected={isChecked}
        onPress={() => onChange(!isChecked)}
      />
    </ListCard>
  );
}
