import type { ReactNode } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { useMapLink } from "@/hooks/useMapLink";
import {
  getMapDestination,
  listDestinations,
} from "@/lib/addresses/destination";
import { joinDetails } from "@/lib/format/text";
import { getStopTitle } from "@/lib/runLists/labels";
import { isUnfinished, type ResolvedStop } from "@/lib/runLists/progress";

interface StopMenuProps {
  stop: ResolvedStop;
  stops: ResolvedStop[];
  onMove(position: number): void;
  onChangeAddress(): void;
  onRemove(): void;
  onClose(): void;
}

export function StopMenu({
  stop,
  stops,
  onMove,
  onChangeAddress,
  onRemove,
  onClose,
}: StopMenuProps): ReactNode {
  const openMap = useMapLink();
  const { assignment, destination, position, state } = stop;
  const nextStop = stops.find((candidate) => candidate.state === "next");

  const actions: SheetAction[] = [];
  if (destination && isUnfinished(stop)) {
    actions.push({
      icon: "navigate",
      label: "Open in maps",
      onPress: () => openMap(getMapDestination(destination)),
    });
  }
  if (
    assignment &&
    isUnfinished(stop) &&
    listDestinations(assignment).length > 1
  ) {
    actions.push({
      icon: "location",
      label: "Change address",
      onPress: onChangeAddress,
    });
  }
  if (nextStop && state === "pending") {
    actions.push({
      icon: "play-skip-forward",
      label: "Make next stop",
      onPress: () => onMove(nextStop.position),
    });
  }
  if (position > 1) {
    actions.push({
      icon: "arrow-up",
      label: "Move up",
      onPress: () => onMove(position - 1),
    });
  }
  if (position < stops.length) {
    actions.push({
      icon: "arrow-down",
      label: "Move down",
      onPress: () => onMove(position + 1),
    });
  }
  actions.push({
    icon: "remove-circle",
    label: "Remove from list",
    isDestructive: true,
    onPress: onRemove,
  });

  return (
    <ActionSheet
      title={getStopTitle(assignment)}
      subtitle={joinDetails(
        `Stop ${position} of ${stops.length}`,
        assignment?.case_number,
      )}
      actions={actions}
      onClose={onClose}
    />
  );
}
