import type { ReactNode } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useGoBack } from "@/hooks/useGoBack";
import { useSaveOperations } from "@/hooks/useSave";
import { formatCount, joinDetails, quoteText } from "@/lib/format/text";
import { formatRunListDate } from "@/lib/runLists/labels";
import { isUnfinished, type RunListProgress } from "@/lib/runLists/progress";
import { buildRunListDeletion } from "@/lib/runLists/runListOperations";

interface RunListMenuProps {
  progress: RunListProgress;
  onEdit(): void;
  onCarryOver(): void;
  onClose(): void;
}

export function RunListMenu({
  progress: { runList, stops },
  onEdit,
  onCarryOver,
  onClose,
}: RunListMenuProps): ReactNode {
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const saveOperations = useSaveOperations();
  const unfinishedCount = stops.filter(isUnfinished).length;

  async function deleteRunList(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${quoteText(runList.name)}?`,
      message: "Its assignments, attempts and photos stay as they are.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Navigates first, or the screen would render "Not found" during its exit transition.
    goBack();
    await saveOperations([buildRunListDeletion(runList.id)], "List deleted");
  }

  const actions: SheetAction[] = [
    { icon: "create", label: "Rename or change date", onPress: onEdit },
  ];
  if (unfinishedCount > 0) {
    actions.push({
      icon: "arrow-redo",
      label: "Carry to a new list",
      description: formatCount(unfinishedCount, "unfinished stop"),
      onPress: onCarryOver,
    });
  }
  actions.push({
    icon: "trash",
    label: "Delete list",
    isDestructive: true,
    onPress: deleteRunList,
  });

  return (
    <ActionSheet
      title={runList.name}
      subtitle={joinDetails(
        formatRunListDate(runList),
        formatCount(stops.length, "stop"),
      )}
      actions={actions}
      onClose={onClose}
    />
  );
}
