import { useState, useTransition, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { listStyles } from "@/components/runLists/listStyles";
import { SampleRow } from "@/components/statistics/SampleRow";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { ListCardSegment } from "@/components/ui/ListCardSegment";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonBlock, SkeletonCards } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SPACING } from "@/constants/theme";
import {
  useSamples,
  useScopeNames,
  useStatistics,
} from "@/hooks/useStatistics";
import { joinDetails } from "@/lib/format/text";
import {
  describeSampleCounts,
  FIGURE_FORMATS,
  formatFigure,
  type FigureName,
} from "@/lib/statistics/figures";
import { formatPeriod } from "@/lib/statistics/periods";
import type { StatisticsScope } from "@/lib/statistics/scope";

interface FigureProps {
  scope: StatisticsScope;
  figureName: FigureName;
}

function FigureSummary({ scope, figureName }: FigureProps): ReactNode {
  const { data: statistics, isPending } = useStatistics(scope);
  const scopeNames = useScopeNames(scope);
  const countsText =
    statistics && describeSampleCounts(statistics.figures, figureName);
  return (
    <Card>
      <Text variant="bodyStrong">
        {joinDetails(formatPeriod(scope), ...scopeNames)}
      </Text>
      {isPending && <SkeletonBlock height={80} />}
      {statistics && (
        <>
          <Column gap={0}>
            <Text variant="display">
              {formatFigure(statistics.figures, figureName)}
            </Text>
            {countsText && <Text variant="captionStrong">{countsText}</Text>}
          </Column>
          <Text variant="caption">{statistics.definitions[figureName]}</Text>
        </>
      )}
    </Card>
  );
}

/** Lists the records that one figure counts. Each opens its assignment. */
export function SamplesScreen({ scope, figureName }: FigureProps): ReactNode {
  const { label, missedLabel, sampleNoun } = FIGURE_FORMATS[figureName];
  const [isOnlyMissed, setIsOnlyMissed] = useState(false);
  const [refreshing, startRefreshing] = useTransition();
  const query = useSamples({
    ...scope,
    figure: figureName,
    only_missed: isOnlyMissed,
  });
  const samples = query.data ?? [];

  function renderFooter(): ReactNode {
    if (query.isPending || query.isFetchingNextPage)
      return <SkeletonCards count={2} />;
    if (query.error) {
      const retry = query.isFetchNextPageError
        ? query.fetchNextPage
        : query.refetch;
      return (
        <RequestErrorState error={query.error} onRetry={() => void retry()} />
      );
    }
    return (
      samples.length === 0 && (
        <EmptyState
          icon="stats-chart"
          title={`No ${sampleNoun}s to list`}
          message={
            isOnlyMissed
              ? "Tap All to see the others."
              : "Go back to choose another period."
          }
        />
      )
    );
  }

  return (
    <Screen title={label}>
      <FlatList
        data={samples}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={samples.length}>
            <SampleRow figureName={figureName} sample={item} />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          <Column gap={SPACING.small} style={styles.header}>
            <FigureSummary scope={scope} figureName={figureName} />
            {missedLabel ? (
              <Row gap={SPACING.small} wrap role="radiogroup">
                <Chip
                  label="All"
                  isSelected={!isOnlyMissed}
                  onPress={() => setIsOnlyMissed(false)}
                />
                <Chip
                  label={missedLabel}
                  isSelected={isOnlyMissed}
                  onPress={() => setIsOnlyMissed(true)}
                />
              </Row>
            ) : null}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.footer}>{renderFooter()}</Column>
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetchingNextPage && !query.error)
            void query.fetchNextPage();
        }}
        refreshControl={
          <ThemedRefreshControl
            refreshing={refreshing}
            onRefresh={() =>
              startRefreshing(async () => void (await query.refetch()))
            }
          />
        }
        style={listStyles.container}
        contentContainerStyle={listStyles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.small },
  footer: { marginTop: SPACING.tiny },
});
