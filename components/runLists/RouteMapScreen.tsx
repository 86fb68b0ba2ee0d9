import { Stack } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { MAP_SCREEN_OPTIONS } from "@/components/map/OfflineMap";
import type { MapPin } from "@/components/map/types";
import { listStyles } from "@/components/runLists/listStyles";
import { RouteMap } from "@/components/runLists/RouteMap";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { StopRow } from "@/components/runLists/StopRow";
import { useRouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import { useRunListProgress } from "@/hooks/runLists/useRunListProgress";
import type { Coordinates } from "@/lib/device/adapters";
import {
  describeLeg,
  measureRemainingRoute,
} from "@/lib/routing/remainingRoute";

/** A run list's map, above the stops that were pressed, or else the next one. */
export function RouteMapScreen({
  runList,
  origin = null,
}: RunListProps & { origin?: Coordinates | null }): ReactNode {
  const { stops } = useRunListProgress(runList);
  const route = measureRemainingRoute(stops, origin);
  const [pressedPins, setPressedPins] = useState<MapPin[] | null>(null);
  const clearPressedPins = useCallback(() => setPressedPins(null), []);
  const listedStops = stops.filter(({ assignmentId, state }) =>
    pressedPins
      ? pressedPins.some(({ id }) => id === assignmentId)
      : state === "next",
  );
  return (
    <Screen title={runList.name}>
      <Stack.Screen options={MAP_SCREEN_OPTIONS} />
      <RouteMap
        stops={stops}
        origin={origin}
        endPoint={runList.end_point}
        onPinsPress={setPressedPins}
        onPress={clearPressedPins}
        style={styles.map}
      />
      {listedStops.length > 0 && (
        <ScrollView
          style={styles.stops}
          contentContainerStyle={listStyles.content}
        >
          {listedStops.map((stop) => (
            <StopRow
              key={stop.assignmentId}
              {...stop}
              legText={describeLeg(stop, route)}
            />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

export function AgentRouteMapScreen({ runList }: RunListProps): ReactNode {
  const { origin } = useRouteOrigin();
  return <RouteMapScreen runList={runList} origin={origin} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  stops: { flexGrow: 0, maxHeight: "40%" },
});
