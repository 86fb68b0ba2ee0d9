import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { RunListFormSheet } from "@/components/runLists/RunListFormSheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useNearestAddresses } from "@/hooks/runLists/useNearestAddresses";
import { useSaveOperations } from "@/hooks/useSave";
import type { Assignment } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import {
  buildRunListCreation,
  type RunListFields,
} from "@/lib/runLists/runListOperations";

interface NewRunListSheetProps {
  /** Becomes the first stop. Without it, Add stops opens above the empty list. */
  assignment?: Assignment;
  onClose(): void;
}

export function NewRunListSheet({
  assignment,
  onClose,
}: NewRunListSheetProps): ReactNode {
  const router = useRouter();
  const saveOperations = useSaveOperations();
  const findNearestAddresses = useNearestAddresses();
  const [runListId] = useState(useAdapters().generateId);

  async function createRunList(fields: RunListFields): Promise<void> {
    const assignmentIds = assignment ? [assignment.id] : [];
    const operation = buildRunListCreation(
      runListId,
      {
        ...fields,
        assignmentIds,
        ...(await findNearestAddresses(assignmentIds)),
      },
      Date.now(),
    );
    const message = assignment ? `Added to ${fields.name}` : "List created";
    if (!(await saveOperations([operation], message))) return;
    onClose();
    if (assignment) return;
    router.push(`/run-lists/${runListId}`);
    router.push(`/run-lists/${runListId}/add-stops`);
  }

  return (
    <RunListFormSheet
      title="New list"
      subtitle={
        assignment && `${describeAsset(assignment)} will be its first stop.`
      }
      submitLabel="Create list"
      onSubmit={createRunList}
      onClose={onClose}
    />
  );
}
