import { useLocalSearchParams, useRouter } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RouteMap } from "@/components/runLists/RouteMap";
import { IconTile } from "@/components/ui/IconTile";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { formatCount } from "@/lib/format/text";
import { createWaypoints } from "@/lib/routing/waypoints";

/** Opens the full map, because a map that pans would keep the list from scrolling. */
export function RouteMapPreview(
  props: Pick<ComponentProps<typeof RouteMap>, "stops" | "origin" | "endPoint">,
): ReactNode {
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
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
        style={styles.map}
      />
      <View style={styles.expandIcon}>
        <IconTile icon="expand" size={28} backgroundColor="surface" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: RADII.cell },
  expandIcon: { position: "absolute", top: SPACING.tiny, right: SPACING.tiny },
});
