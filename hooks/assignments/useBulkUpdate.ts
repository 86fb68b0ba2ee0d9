import { useState } from "react";

import { useSubmitOperations } from "@/hooks/useSave";
import type { Assignment, OperationInput, Schemas } from "@/lib/api/types";
import {
  describeBulkResult,
  partitionAssignments,
  type BulkPartition,
} from "@/lib/assignments/bulkUpdates";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";

export interface BulkUpdateProps {
  /** The current records, so that the sheet shows a tow event that is pulled while it is open. */
  assignments: Assignment[];
  onClose(): void;
  /** Called after a save, following `onClose`. */
  onSaved?(): void;
}

interface BulkUpdate {
  partition: BulkPartition;
  /** `resultPhrase` completes the confirmation, as in "3 assignments closed". */
  saveUpdates(
    getChanges: (assignment: Assignment) => Schemas["AssignmentChanges"],
    resultPhrase: string,
    additionalHolds?: Assignment[],
  ): Promise<void>;
  saveOperations(
    buildOperation: (assignment: Assignment) => OperationInput,
    resultPhrase: string,
    additionalHolds?: Assignment[],
  ): Promise<void>;
}

/** Queues one update per eligible assignment, with the version seen at mount. */
export function useBulkUpdate(
  { assignments, onClose, onSaved }: BulkUpdateProps,
  getSkipReason?: (assignment: Assignment) => string | null,
): BulkUpdate {
  const submitOperations = useSubmitOperations();
  const [initialVersions] = useState(
    () => new Map(assignments.map(({ id, version }) => [id, version])),
  );
  const partition = partitionAssignments(assignments, getSkipReason);

  async function saveOperations(
    buildOperation: (assignment: Assignment) => OperationInput,
    resultPhrase: string,
    additionalHolds: Assignment[] = [],
  ): Promise<void> {
    const { eligibleAssignments } = partition;
    const operations = eligibleAssignments.map((assignment) =>
      buildOperation({
        ...assignment,
        version: initialVersions.get(assignment.id) ?? assignment.version,
      }),
    );
    const isQueued = await submitOperations(operations, (acceptedCount) =>
      describeBulkResult(eligibleAssignments, acceptedCount, resultPhrase),
    );
    if (!isQueued) return;
    if (additionalHolds.length > 0) {
      await submitOperations(
        additionalHolds.map((assignment) =>
          buildAssignmentUpdate(assignment, { status: "OnHold" }),
        ),
        (acceptedCount) =>
          describeBulkResult(additionalHolds, acceptedCount, "put on hold too"),
      );
    }
    onClose();
    onSaved?.();
  }

  return {
    partition,
    saveOperations,
    saveUpdates: (getChanges, resultPhrase, additionalHolds) =>
      saveOperations(
        (assignment) =>
          buildAssignmentUpdate(assignment, getChanges(assignment)),
        resultPhrase,
        additionalHolds,
      ),
  };
}
