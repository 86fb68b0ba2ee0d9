import { Stack, useRouter } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { MAP_SCREEN_OPTIONS } from "@/components/map/OfflineMap";
import { NearbyList } from "@/components/nearby/NearbyList";
import { NearbyMap } from "@/components/nearby/NearbyMap";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useNearbyAssignments } from "@/hooks/nearby/useNearbyAssignments";
import { useNearbyPosition } from "@/hooks/nearby/useNearbyPosition";
import { useNearestStopAddition } from "@/hooks/nearby/useNearestStopAddition";
import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatCount, formatNumber } from "@/lib/format/text";
import { selectNearestStops } from "@/lib/nearby/nearestStops";

function EmptyContent(): ReactNode {
  const refresh = useSyncRefresh();
  const hasAssignments = useOfflineState((state) => state.assignments.size > 0);
  if (!hasAssignments) return <EmptyListContent />;
  return (
    <ScrollContent refresh={refresh}>
      <EmptyState
        icon="map"
        title="Nothing left to find"
        message="You have no Open or Located assignments. New ones show up here as the office sends them."
      />
    </ScrollContent>
  );
}

export function NearbyScreen(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { isLandscape } = useLayout();
  const { access, position, mapCentre } = useNearbyPosition();
  const { items, rankedItems, itemsInRange, unplacedAssignments, rings } =
    useNearbyAssignments(position, mapCentre);
  const runList = useCurrentRunList()?.runList;
  const addStops = useNearestStopAddition(runList);
  const nearestStops = selectNearestStops(itemsInRange, runList);

  const [isMapHidden, setIsMapHidden] = useState(false);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const selectRecords = useCallback(
    (records: { id: string }[]) =>
      setSelectedIds(new Set(records.map(({ id }) => id))),
    [],
  );
  const clearSelection = useCallback(() => setSelectedIds(null), []);
  const selectedItems = selectedIds
    ? rankedItems.filter(({ assignment }) => selectedIds.has(assignment.id))
    : [];
  const hasSelection = selectedItems.length > 0;

  function getListTitle(): string {
    const totalText = formatCount(items.length, "assignment");
    if (hasSelection)
      return `${formatNumber(selectedItems.length)} of ${totalText}`;
    return rings
      ? `${formatNumber(itemsInRange.length)} within ${rings.outerMiles} miles`
      : totalText;
  }

  if (items.length === 0) {
    return (
      <Screen title="Nearby" navigationButton="menu">
        <EmptyContent />
      </Screen>
    );
  }
  return (
    <Screen
      title="Nearby"
      navigationButton="menu"
      footer={
        nearestStops && (
          <Button
            label={nearestStops.label}
            fill
            onPress={() =>
              runList && nearestStops.additions.length === 0
                ? router.navigate(`/run-lists/${runList.id}`)
                : addStops(nearestStops.additions)
            }
          />
        )
      }
    >
      <Stack.Screen options={MAP_SCREEN_OPTIONS} />
      <View style={[styles.content, isLandscape && styles.sideBySide]}>
        <NearbyMap
          items={items}
          position={position}
          mapCentre={mapCentre}
          rings={rings}
          selectedIds={selectedIds}
          isHidden={isMapHidden}
          onPinsPress={selectRecords}
          onPress={clearSelection}
        />
        <View style={styles.panel}>
          <Row gap={0} style={styles.panelHeader}>
            <Row gap={0} justify="space-between" wrap fill>
              <Text variant="label" role="heading">
                {getListTitle()}
              </Text>
              {hasSelection && (
                <Chip role="button" label="Show all" onPress={clearSelection} />
              )}
              {!hasSelection && unplacedAssignments.length > 0 && (
                <Chip
                  role="button"
                  label={`${formatNumber(unplacedAssignments.length)} not on the map`}
                  onPress={() => selectRecords(unplacedAssignments)}
                />
              )}
            </Row>
            <IconButton
              icon={isMapHidden ? "map-outline" : "list"}
              accessibilityLabel={isMapHidden ? "Show map" : "Hide map"}
              onPress={() => setIsMapHidden(!isMapHidden)}
            />
          </Row>
          <NearbyList
            // A new selection starts at the top.
            key={selectedIds?.values().next().value}
            items={hasSelection ? selectedItems : rankedItems}
            hasPosition={position !== null}
            access={access}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1, gap: 1, backgroundColor: colors.border },
  sideBySide: { flexDirection: "row" },
  panel: { flex: 1, backgroundColor: colors.surface },
  panelHeader: {
    paddingTop: SPACING.tiny,
    paddingHorizontal: SPACING.screen,
  },
}));
