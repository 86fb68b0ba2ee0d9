import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { NewRunListSheet } from "@/components/runLists/NewRunListSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { RunList } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { formatCount, joinDetails } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";
import { formatRunListDate } from "@/lib/runLists/labels";
import { getRemainingCapacity } from "@/lib/runLists/runListOperations";
import { compareShifts, hasShiftEnded } from "@/lib/runLists/shifts";

/** Offers the lists whose shift has not ended, or a new list when there is none. */
export function AddToRunListSheet({
  assignment,
  onClose,
}: AssignmentProps & { onClose(): void }): ReactNode {
  const updateRunList = useRunListUpdate();
  const nowMs = useCurrentTimeMs();
  const runLists = useOfflineState((state) => state.runLists);
  const activeRunLists = [...runLists.values()]
    .filter((runList) => !hasShiftEnded(runList, nowMs))
    .sort(compareShifts);
  const [isCreating, setIsCreating] = useState(activeRunLists.length === 0);

  async function addStop({ id, name }: RunList): Promise<void> {
    const isSaved = await updateRunList(
      id,
      { added_assignment_ids: [assignment.id] },
      `Added to ${name}`,
    );
    if (isSaved) onClose();
  }

  function renderRunList(runList: RunList): ReactNode {
    const { id, name, stops } = runList;
    const stop = stops.find(
      ({ assignment_id }) => assignment_id === assignment.id,
    );
    const rowProps = {
      title: name,
      subtitle: joinDetails(
        formatRunListDate(runList),
        formatCount(stops.length, "stop"),
      ),
      leading: <IconTile icon="list" />,
    };
    if (stop) {
      const pill = (
        <Pill label={`Stop ${stop.position}`} tone="success" icon="checkmark" />
      );
      return <ListRow key={id} {...rowProps} trailing={pill} />;
    }
    if (getRemainingCapacity(stops.length) === 0) {
      return (
        <ListRow key={id} {...rowProps} trailing={<Pill label="Full" />} />
      );
    }
    return (
      <ListRow
        key={id}
        {...rowProps}
        trailing={<Icon name="add-circle" size={26} />}
        onPress={() => addStop(runList)}
      />
    );
  }

  if (!isRecoverable(assignment)) return null;
  if (isCreating)
    return <NewRunListSheet assignment={assignment} onClose={onClose} />;
  return (
    <Sheet
      title="Add to Run List"
      subtitle={describeAsset(assignment)}
      onClose={onClose}
      footer={
        <Button
          label="New list"
          icon="add"
          variant="secondary"
          fill
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <ListCard>{activeRunLists.map(renderRunList)}</ListCard>
    </Sheet>
  );
}
