import * as Haptics from "expo-haptics";
import { useMemo, useState } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";

import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import type { ResolvedStop, RunListProgress } from "@/lib/runLists/progress";
import { listAssignmentIds, listMoves } from "@/lib/runLists/runListOperations";

const DRAG_ACTIVATION_DISTANCE = 1;
/** Exceeds any swipe, so that the pan gesture blocks neither scrolling nor pull to refresh. */
const IDLE_ACTIVATION_DISTANCE = 10_000;

interface StopItem {
  key: string;
  stop: ResolvedStop;
}

interface StopDrag {
  displayedStops: ResolvedStop[];
  listProps: Omit<DraggableFlatListProps<StopItem>, "renderItem">;
}

/**
 * The list ends a drag when its keys change, and shows the old order after a drop
 * unless `data` changes in the same render. So it gets a snapshot of the stops, from
 * the start of a drag until the new order is stored.
 */
export function useStopDrag({ runList, stops }: RunListProgress): StopDrag {
  const updateRunList = useRunListUpdate();
  const [snapshot, setSnapshot] = useState<ResolvedStop[] | null>(null);
  const [draggedId, setDraggedId] = useState<string>();
  const [keyVersions, setKeyVersions] = useState<Record<string, number>>({});
  const displayedStops = snapshot ?? stops;
  const items = useMemo(
    () =>
      displayedStops.map((stop) => ({
        key: `${stop.assignmentId}:${keyVersions[stop.assignmentId] ?? 0}`,
        stop,
      })),
    [displayedStops, keyVersions],
  );

  /** Changes the dragged row's key, without which the list would keep autoscrolling. */
  function cancelDrag(): void {
    if (!draggedId) return;
    setKeyVersions({
      ...keyVersions,
      [draggedId]: (keyVersions[draggedId] ?? 0) + 1,
    });
    setDraggedId(undefined);
    setSnapshot(null);
  }

  async function saveDrop(
    droppedItems: StopItem[],
    dropIndex: number,
  ): Promise<void> {
    const droppedStops = droppedItems.map(({ stop }, index) => ({
      ...stop,
      position: index + 1,
    }));
    // A pull may have removed stops during the drag.
    const listedIds = new Set(listAssignmentIds(runList));
    const orderedIds = droppedStops
      .map((stop) => stop.assignmentId)
      .filter((id) => listedIds.has(id));
    const movedId = droppedStops[dropIndex]?.assignmentId;
    const moves = listMoves(orderedIds).filter(
      (move) => move.assignment_id === movedId,
    );
    setDraggedId(undefined);
    setSnapshot(droppedStops);
    await updateRunList(runList.id, { moves });
    setSnapshot((current) => (current === droppedStops ? null : current));
  }

  return {
    displayedStops,
    listProps: {
      data: items,
      keyExtractor: ({ key }) => key,
      activationDistance: draggedId
        ? DRAG_ACTIVATION_DISTANCE
        : IDLE_ACTIVATION_DISTANCE,
      onDragBegin(index) {
        setDraggedId(displayedStops[index]?.assignmentId);
        // A copy, so that the end of the previous drop's save does not clear it.
        setSnapshot([...displayedStops]);
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      },
      onPlaceholderIndexChange: () => void Haptics.selectionAsync(),
      // A fast swipe that starts on a handle scrolls before the list disables scrolling.
      onScrollBeginDrag: cancelDrag,
      onDragEnd({ data, from, to }) {
        if (from === to) cancelDrag();
        else void saveDrop(data, to);
      },
    },
  };
}
