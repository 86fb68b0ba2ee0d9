import * as Haptics from "expo-haptics";
import { useRef, useState } from "react";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";

import { useStopUpdate } from "@/hooks/runLists/useStopUpdate";
import type { ResolvedStop, RunListProgress } from "@/lib/runLists/progress";
import { applyStopOrder } from "@/lib/runLists/stopOrder";

export type StopDragProps = Required<
  Pick<
    DraggableFlatListProps<ResolvedStop>,
    | "data"
    | "onAnimValInit"
    | "onDragBegin"
    | "onPlaceholderIndexChange"
    | "onDragEnd"
  >
>;
type AnimatedValues = Parameters<StopDragProps["onAnimValInit"]>[0];

/**
 * The list cancels a drag when its keys change, and shows the old order after a drop
 * unless `data` changes in the same render. So it gets a snapshot of the stops, from
 * the start of a drag until the new order is stored.
 */
export function useStopDrag({
  runList,
  stops,
}: RunListProgress): StopDragProps {
  const updateStops = useStopUpdate();
  const animatedValuesRef = useRef<AnimatedValues>(null);
  const [snapshot, setSnapshot] = useState<ResolvedStop[] | null>(null);
  const displayedStops = snapshot ?? stops;

  return {
    data: displayedStops,
    onAnimValInit(animatedValues) {
      animatedValuesRef.current = animatedValues;
    },
    onDragBegin() {
      // A swipe that lifted no row leaves its translation behind.
      animatedValuesRef.current?.touchTranslate.set(0);
      // A copy, so that the end of the previous drop's save does not clear it.
      setSnapshot([...displayedStops]);
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    },
    onPlaceholderIndexChange: () => void Haptics.selectionAsync(),
    async onDragEnd({ data, from, to }) {
      if (from === to) {
        // The list resets this only when its keys change, and autoscrolls while it is set.
        animatedValuesRef.current?.activeIndexAnim.set(-1);
        setSnapshot(null);
        return;
      }
      const droppedStops = data.map((stop, index) => ({
        ...stop,
        position: index + 1,
      }));
      const orderedIds = data.map((stop) => stop.assignmentId);
      setSnapshot(droppedStops);
      await updateStops(runList.id, (assignmentIds) =>
        applyStopOrder(assignmentIds, orderedIds),
      );
      setSnapshot((current) => (current === droppedStops ? null : current));
    },
  };
}
