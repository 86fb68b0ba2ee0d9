import { useState, type ReactNode } from "react";

import { RunListFormSheet } from "@/components/runLists/RunListFormSheet";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import {
  getEditableFields,
  getFieldChanges,
  type RunListFields,
} from "@/lib/runLists/runListOperations";

export function EditRunListSheet({
  runList,
  onClose,
}: RunListProps & { onClose(): void }): ReactNode {
  const updateRunList = useRunListUpdate();
  // A value that a pull changes while the sheet is open is not the user's edit.
  const [initialFields] = useState<RunListFields>(runList);

  async function saveFields(fields: RunListFields): Promise<void> {
    const changes = getFieldChanges(initialFields, fields, Date.now());
    const isUnchanged = Object.keys(changes).length === 0;
    if (isUnchanged || (await updateRunList(runList.id, changes, "List saved")))
      onClose();
  }

  return (
    <RunListFormSheet
      title="Edit list"
      submitLabel="Save"
      initialFields={getEditableFields(initialFields)}
      onSubmit={saveFields}
      onClose={onClose}
    />
  );
}
