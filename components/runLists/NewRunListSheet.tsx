import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { RunListFormSheet } from "@/components/runLists/RunListFormSheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useSaveOperations } from "@/hooks/useSave";
import type { Assignment } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import type { RunListFields } from "@/lib/runLists/runListForm";
import { buildRunListCreation } from "@/lib/runLists/runListOperations";

interface NewRunListSheetProps {
  /** Becomes the first stop. Without it, the empty list opens so that stops can be added. */
  assignment?: Assignment;
  onClose(): void;
}

export function NewRunListSheet({
  assignment,
  onClose,
}: NewRunListSheetProps): ReactNode {
  const router = useRouter();
  const saveOperations = useSaveOperations();
  const [runListId] = useState(useAdapters().generateId);

  async function createRunList(fields: RunListFields): Promise<void> {
    const operation = buildRunListCreation(runListId, {
      ...fields,
      assignmentIds: assignment ? [assignment.id] : [],
    });
    const message = assignment ? `Added to ${fields.name}` : "List created";
    if (!(await saveOperations([operation], message))) return;
    onClose();
    if (!assignment) router.navigate(`/run-lists/${runListId}`);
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
