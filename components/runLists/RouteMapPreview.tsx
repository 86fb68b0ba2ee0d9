import { useLocalSearchParams, useRouter } from "expo-router";
import clamp from "lodash/clamp";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RouteMap } from "@/components/runLists/RouteMap";
import { IconTile } from "@/components/ui/IconTile";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { formatCount } from "@/lib/format/text";
import { createWaypoints } from "@/lib/routing/waypoints";

/** A short window gets a short map, which keeps the first stop in view. */
const WINDOW_HEIGHT_FRACTION = 0.24;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 200;

/** Opens the full map, because a map that pans would keep the list from scrolling. */
export function RouteMapPreview(
  props: Pick<ComponentProps<typeof RouteMap>, "stops" | "origin" | "endPoint">,
): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const windowHeight = useWindowDimensions().height;
  const height = clamp(
    Math.round(windowHeight * WINDOW_HEIGHT_FRACTION),
    MIN_HEIGHT,
    MAX_HEIGHT,
  );
  const waypointCount = createWaypoints(props.stops).length;
  if (waypointCount === 0) return null;
  return (
    <Touchable
      accessibilityLabel={`Map of ${formatCount(waypointCount, "stop")}`}
      onPress={() => router.navigate(`/run-lists/${id}/map`)}
    >
      <RouteMap
        {...props}
        isStatic
        fitPadding={SPACING.large}
        style={[styles.map, { height }]}
      />
      <View style={styles.expandIcon}>
        <IconTile icon="expand" size={28} backgroundColor="surface" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: RADII.cell },
  expandIcon: { position: "absolute", top: SPACING.tiny, right: SPACING.tiny },
});
