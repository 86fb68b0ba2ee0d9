import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { parseISO } from "date-fns/parseISO";
import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";

import { StopSegments, VisitedCount } from "@/components/runLists/StopProgress";
import { TouchableCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useRunListProgress } from "@/hooks/runLists/useRunListProgress";
import { useLayout } from "@/hooks/useLayout";
import type { RunList } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import {
  describeOutcomes,
  describeRemainingStops,
  formatRunListDate,
} from "@/lib/runLists/labels";

function DateTile({ date }: { date: Date }): ReactNode {
  const styles = useStyles();
  const color = isToday(date) ? "onPrimary" : undefined;
  return (
    <Column
      gap={0}
      align="center"
      style={[styles.dateTile, isToday(date) && styles.todayTile]}
    >
      <Text variant="label" color={color}>
        {format(date, "EEE")}
      </Text>
      <Text variant="title" color={color}>
        {format(date, "d")}
      </Text>
    </Column>
  );
}

/** A list's date, name and progress. A tap opens the list. */
export const RunListCard = memo(function RunListCard({
  runList,
}: {
  runList: RunList;
}): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const { stops } = useRunListProgress(runList);
  const summary = joinDetails(
    formatRunListDate(runList),
    describeRemainingStops(stops),
  );
  const outcomes = describeOutcomes(stops);
  return (
    <TouchableCard
      accessibilityLabel={[runList.name, summary, outcomes]
        .filter(Boolean)
        .join(", ")}
      onPress={() => router.navigate(`/run-lists/${runList.id}`)}
    >
      <Row>
        {!hasLargeText && <DateTile date={parseISO(runList.date)} />}
        <Column gap={0} fill>
          <Text variant="title" numberOfLines={2}>
            {runList.name}
          </Text>
          <Text variant="caption">{summary}</Text>
        </Column>
        <VisitedCount stops={stops} />
      </Row>
      <StopSegments stops={stops} />
      {outcomes ? <Text variant="caption">{outcomes}</Text> : null}
    </TouchableCard>
  );
});

const useStyles = createStylesHook((colors) => ({
  dateTile: {
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.small,
    paddingVertical: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  todayTile: { backgroundColor: colors.primary },
}));
