import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { STOP_APPEARANCE } from "@/components/runLists/stopAppearance";
import { SegmentedProgress } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { FONTS } from "@/constants/theme";
import { isVisited, type ResolvedStop } from "@/lib/runLists/progress";

interface StopsProps {
  stops: ResolvedStop[];
}

export function StopSegments({ stops }: StopsProps): ReactNode {
  if (stops.length === 0) return null;
  // The next stop is not highlighted before the first visit, where it would look like progress.
  const hasVisits = stops.some(isVisited);
  const segmentColors = stops.map(
    ({ state }) =>
      STOP_APPEARANCE[state === "next" && !hasVisits ? "pending" : state]
        .segmentColor,
  );
  return <SegmentedProgress segmentColors={segmentColors} />;
}

/** "3 / 9" */
export function VisitedCount({ stops }: StopsProps): ReactNode {
  if (stops.length === 0) return null;
  return (
    <Text variant="title" style={styles.count}>
      {stops.filter(isVisited).length}
      <Text variant="title" color="secondaryText" style={styles.total}>
        {` / ${stops.length}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  total: { fontFamily: FONTS.semibold },
});
