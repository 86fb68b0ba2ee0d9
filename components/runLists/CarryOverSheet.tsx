import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { RunListFormSheet } from "@/components/runLists/RunListFormSheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useSaveOperations } from "@/hooks/useSave";
import { formatCount } from "@/lib/format/text";
import { isUnfinished, type RunListProgress } from "@/lib/runLists/progress";
import {
  buildCarryOver,
  getCarryOverFields,
  type RunListFields,
} from "@/lib/runLists/runListOperations";

interface CarryOverSheetProps {
  progress: RunListProgress;
  onClose(): void;
}

export function CarryOverSheet({
  progress,
  onClose,
}: CarryOverSheetProps): ReactNode {
  const router = useRouter();
  const saveOperations = useSaveOperations();
  const nowMs = useCurrentTimeMs();
  const [newRunListId] = useState(useAdapters().generateId);
  const countText = formatCount(
    progress.stops.filter(isUnfinished).length,
    "stop",
  );

  async function saveCarryOver(fields: RunListFields): Promise<void> {
    const operations = buildCarryOver(
      progress,
      newRunListId,
      fields,
      Date.now(),
    );
    if (!(await saveOperations(operations, `${countText} carried over`)))
      return;
    onClose();
    router.replace(`/run-lists/${newRunListId}`);
  }

  return (
    <RunListFormSheet
      title="Carry to a new list"
      subtitle="Takes the stops you haven’t reached, and those you only attempted."
      submitLabel={`Carry ${countText}`}
      initialFields={getCarryOverFields(progress.runList, nowMs)}
      onSubmit={saveCarryOver}
      onClose={onClose}
    />
  );
}
