import { useState, type ReactNode } from "react";

import { PickerButton } from "@/components/form/PickerButton";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, SelectableRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import type { RouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import { listActiveLots } from "@/lib/accounts/storageLots";
import type { EndPoint } from "@/lib/api/types";
import {
  createPositionEndPoint,
  getLotEndPoint,
  listRecentEndPoints,
} from "@/lib/routing/endPoints";

interface EndPointPickerProps
  extends RunListProps, Pick<RouteOrigin, "updateOrigin"> {
  onOptimize(): void;
}

export function EndPointPicker({
  runList,
  updateOrigin,
  onOptimize,
}: EndPointPickerProps): ReactNode {
  const showToast = useToast();
  const updateRunList = useRunListUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  async function saveEndPoint(endPoint: EndPoint | null): Promise<void> {
    setIsSheetOpen(false);
    if (await updateRunList(runList.id, { end_point: endPoint }))
      showToast({
        message: endPoint ? "End point saved" : "End point cleared",
        action: { label: "Reorder stops", onPress: onOptimize },
      });
  }

  async function saveCurrentPosition(): Promise<void> {
    setIsLocating(true);
    const position = await updateOrigin({ canPrompt: true });
    setIsLocating(false);
    if (position)
      await saveEndPoint(createPositionEndPoint(position, Date.now()));
    else
      showToast({
        message: "No GPS position. Check that precise location is on.",
        tone: "warning",
      });
  }

  return (
    <>
      <PickerButton
        label="End point"
        icon="flag"
        valueText={
          runList.end_point ? `Ends at ${runList.end_point.name}` : undefined
        }
        placeholder="Ends at the last stop"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Where do you finish?"
          subtitle="Best order plans the route to end there."
          onClose={() => setIsSheetOpen(false)}
        >
          <EndPointOptions runList={runList} onSelect={saveEndPoint} />
          <Button
            label="End where I am now"
            icon="locate"
            variant="secondary"
            isLoading={isLocating}
            onPress={saveCurrentPosition}
          />
          <Text variant="caption" align="center">
            The office can see your list’s end point.
          </Text>
        </Sheet>
      )}
    </>
  );
}

function EndPointOptions({
  runList,
  onSelect,
}: RunListProps & { onSelect(endPoint: EndPoint | null): void }): ReactNode {
  const lots = listActiveLots(useStorageLots());
  const runLists = useOfflineState((state) => state.runLists);

  function renderOption(
    endPoint: EndPoint | null,
    leading: ReactNode,
    subtitle?: string,
  ): ReactNode {
    return (
      <SelectableRow
        key={endPoint?.name}
        role="radio"
        title={endPoint?.name ?? "The last stop"}
        subtitle={subtitle}
        leading={leading}
        isSelected={endPoint?.name === runList.end_point?.name}
        onPress={() => onSelect(endPoint)}
      />
    );
  }

  return (
    <ListCard>
      {renderOption(null, <IconTile icon="trail-sign" />)}
      {lots.map((lot) => {
        const endPoint = getLotEndPoint(lot);
        const icon = <IconTile icon="business" />;
        return endPoint ? (
          renderOption(endPoint, icon, lot.address)
        ) : (
          <ListRow
            key={lot.id}
            title={lot.name}
            titleColor="secondaryText"
            subtitle="No location. Ask the office to add its address."
            leading={icon}
          />
        );
      })}
      {listRecentEndPoints(runList, runLists.values(), lots).map((endPoint) =>
        renderOption(endPoint, <IconTile icon="location" />),
      )}
    </ListCard>
  );
}
