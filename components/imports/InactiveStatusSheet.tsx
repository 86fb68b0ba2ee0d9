import { useState, useTransition, type ReactNode } from "react";

import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { SelectableRow } from "@/components/ui/ListRow";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import type { Assignment } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { formatNumber, joinDetails, quoteText } from "@/lib/format/text";
import type { InactiveStatuses } from "@/lib/imports/importRequests";

/** A sheet is not virtualized, so a long list is paginated. */
const PAGE_SIZE = 50;

/** Holds the checked assignments, each with the status from its row as the note. */
export function InactiveStatusSheet({
  statuses,
  ...props
}: BulkUpdateProps & { statuses: InactiveStatuses }): ReactNode {
  const { assignments, onClose } = props;
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const [isSaving, startSaving] = useTransition();
  const { partition, saveUpdates } = useBulkUpdate(props, ({ id }) =>
    uncheckedIds.includes(id) ? "unchecked" : null,
  );

  function describeStatus({ id }: Assignment): string {
    return `The client’s list says ${quoteText(statuses[id] ?? "")}`;
  }

  function toggleAssignment(assignmentId: string): void {
    setUncheckedIds((ids) =>
      ids.includes(assignmentId)
        ? ids.filter((id) => id !== assignmentId)
        : [...ids, assignmentId],
    );
  }

  function submitHolds(): void {
    startSaving(() =>
      saveUpdates(
        (assignment) => ({
          status: "OnHold",
          status_note: describeStatus(assignment),
        }),
        "put on hold",
      ),
    );
  }

  return (
    <BulkUpdateSheet
      title="Stopped by the client"
      assignments={assignments}
      partition={partition}
      submitButton={{
        label: `Put ${formatNumber(partition.eligibleAssignments.length)} on hold`,
        icon: "hand-left",
        variant: "destructive",
        isLoading: isSaving,
        onPress: submitHolds,
      }}
      overrideLabel="Hold anyway"
      onClose={onClose}
    >
      <ListCard>
        {assignments.slice(0, listedCount).map((assignment) => (
          <SelectableRow
            key={assignment.id}
            role="checkbox"
            title={joinDetails(
              assignment.case_number,
              describeAsset(assignment),
            )}
            subtitle={[
              joinDetails(assignment.debtor_name, assignment.client_name),
              describeStatus(assignment),
            ].join("\n")}
            isSelected={!uncheckedIds.includes(assignment.id)}
            onPress={() => toggleAssignment(assignment.id)}
          />
        ))}
      </ListCard>
      {assignments.length > listedCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setListedCount(listedCount + PAGE_SIZE)}
        />
      )}
    </BulkUpdateSheet>
  );
}
