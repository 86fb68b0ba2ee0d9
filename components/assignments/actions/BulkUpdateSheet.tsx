import type { PropsWithChildren, ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { Sheet } from "@/components/ui/Sheet";
import { useIsOffline, useOfflineWording } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import {
  describeSelection,
  type BulkPartition,
} from "@/lib/assignments/bulkUpdates";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatCount } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";

const MAX_LISTED_CASE_COUNT = 5;

interface BulkUpdateSheetProps extends PropsWithChildren {
  title: string;
  assignments: Assignment[];
  partition: BulkPartition;
  submitButton: ButtonProps;
  /** Replaces the submit label while an eligible assignment has an active tow event. */
  overrideLabel: string;
  onClose(): void;
}

/** The layout of a bulk update: active tows, skipped assignments and the submit button. */
export function BulkUpdateSheet({
  title,
  assignments,
  partition: { eligibleAssignments, skipSummary },
  submitButton,
  overrideLabel,
  onClose,
  children,
}: BulkUpdateSheetProps): ReactNode {
  const { reason, endCondition } = useOfflineWording();
  const isOffline = useIsOffline();
  const hasAffectedAgent = eligibleAssignments.some(
    (assignment) => assignment.agent_id !== null && isRecoverable(assignment),
  );
  const towedAssignments = eligibleAssignments.filter(getActiveTowEvent);
  const hasTowedAssignment = towedAssignments.length > 0;
  return (
    <Sheet
      title={title}
      subtitle={describeSelection(assignments)}
      onClose={onClose}
      footer={
        <Column fill>
          {skipSummary !== "" && (
            <IconCaption
              icon="information-circle"
              text={`Skips ${skipSummary}`}
            />
          )}
          <Button
            {...submitButton}
            {...(hasTowedAssignment && {
              label: overrideLabel,
              variant: "destructive",
            })}
            disabled={submitButton.disabled || eligibleAssignments.length === 0}
          />
        </Column>
      }
    >
      {hasTowedAssignment && <TowWarning assignments={towedAssignments} />}
      {isOffline && hasAffectedAgent && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={reason}
          message={`The agent won’t get this until ${endCondition}. Call them if it can’t wait.`}
        />
      )}
      {children}
    </Sheet>
  );
}

function TowWarning({ assignments }: { assignments: Assignment[] }): ReactNode {
  const caseNumbers = assignments
    .slice(0, MAX_LISTED_CASE_COUNT)
    .map(({ case_number }) => case_number);
  const unlistedCount = assignments.length - caseNumbers.length;
  const caseList =
    caseNumbers.join(", ") +
    (unlistedCount > 0 ? ` and ${unlistedCount} more` : "");
  return (
    <Banner
      tone="danger"
      icon="link"
      title={`${formatCount(assignments.length, "vehicle is", "vehicles are")} already on hook`}
      message={`Talk to the agent before you change ${caseList}.`}
    />
  );
}
