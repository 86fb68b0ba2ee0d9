import { useRouter } from "expo-router";
import { useState, useTransition, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { TwoColumnContent } from "@/components/layout/TwoColumnContent";
import { FiguresCard, FigureTiles } from "@/components/statistics/FigureCards";
import { GroupsCard } from "@/components/statistics/GroupsCard";
import { MonthlyChart } from "@/components/statistics/MonthlyChart";
import { PeriodSheet } from "@/components/statistics/PeriodSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useScopeNames, useStatistics } from "@/hooks/useStatistics";
import { describeRequestError } from "@/lib/api/failureMessages";
import { joinDetails } from "@/lib/format/text";
import type { FigureName } from "@/lib/statistics/figures";
import { formatPeriod } from "@/lib/statistics/periods";
import {
  getStatisticsDownload,
  type Statistics,
} from "@/lib/statistics/requests";
import { toScopeParams, type StatisticsScope } from "@/lib/statistics/scope";

const CHIP_GAP = 6;
const GROUPINGS = [
  {
    field: "clients",
    scopeField: "client_id",
    label: "By client",
    title: "Clients",
  },
  {
    field: "agents",
    scopeField: "agent_id",
    label: "By agent",
    title: "Agents",
  },
] as const;

type Grouping = (typeof GROUPINGS)[number];

function PeriodChip({ scope }: { scope: StatisticsScope }): ReactNode {
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        label={formatPeriod(scope)}
        accessibilityLabel={`Period: ${formatPeriod(scope)}`}
        isSelected
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet
          period={scope}
          onSelect={(period) =>
            router.setParams(toScopeParams({ ...scope, ...period }))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface BreakdownProps {
  scope: StatisticsScope;
  statistics: Statistics;
  grouping: Grouping | undefined;
}

function Breakdown({ scope, statistics, grouping }: BreakdownProps): ReactNode {
  const router = useRouter();
  return (
    <>
      <MonthlyChart months={statistics.months} period={scope} />
      {grouping && statistics[grouping.field].length > 0 && (
        <GroupsCard
          key={grouping.field}
          title={grouping.title}
          groups={statistics[grouping.field]}
          onSelect={(id) =>
            router.push({
              pathname: "/statistics",
              params: toScopeParams({ ...scope, [grouping.scopeField]: id }),
            })
          }
        />
      )}
      {scope.client_id && !scope.agent_id ? (
        <ListCard>
          <ListRow
            title="Export an audit"
            subtitle="This client’s case files, as a ZIP"
            leading={<IconTile icon="archive" />}
            onPress={() =>
              router.push({
                pathname: "/audit-export",
                params: toScopeParams(scope),
              })
            }
          />
        </ListCard>
      ) : null}
    </>
  );
}

export function StatisticsScreen({
  scope,
}: {
  scope: StatisticsScope;
}): ReactNode {
  const router = useRouter();
  const shareDocument = useShareDocument();
  const scopeNames = useScopeNames(scope);
  const { data: statistics, error, refetch } = useStatistics(scope);
  const [refreshing, startRefreshing] = useTransition();
  const groupings = GROUPINGS.filter(({ scopeField }) => !scope[scopeField]);
  const [selectedGrouping, setSelectedGrouping] = useState<Grouping>();
  const grouping = selectedGrouping ?? groupings[0];
  const placeholder = !error && <SkeletonCards count={3} />;

  function refreshStatistics(): void {
    startRefreshing(async () => void (await refetch()));
  }

  function openSamples(figure: FigureName): void {
    router.push({
      pathname: "/statistics/[figure]",
      params: { ...toScopeParams(scope), figure },
    });
  }

  function renderSummary(): ReactNode {
    if (!statistics)
      return (
        error && (
          <RequestErrorState error={error} onRetry={() => void refetch()} />
        )
      );
    return (
      <>
        {error && (
          <Banner
            tone="warning"
            title="These figures may be out of date"
            message={describeRequestError(error)}
          />
        )}
        {statistics.clients.length > 0 ? (
          <FigureTiles statistics={statistics} onSelect={openSamples} />
        ) : (
          <Banner
            tone="info"
            title="Nothing in this period"
            message="No orders were received, recovered or closed. Tap the date to choose another period."
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title="Reports"
      navigationButton={scope.client_id || scope.agent_id ? "back" : "menu"}
      contentLayout="twoColumns"
      footer={
        <Button
          label="Export"
          accessibilityLabel="Export to Excel"
          icon="share-outline"
          fill
          disabled={!statistics}
          onPress={() =>
            shareDocument(getStatisticsDownload(scope, scopeNames))
          }
        />
      }
    >
      <TwoColumnContent
        refresh={{ refreshing, onRefresh: refreshStatistics }}
        header={
          <>
            {scopeNames.length > 0 && (
              <Text variant="heading" role="heading">
                {joinDetails(...scopeNames)}
              </Text>
            )}
            <View style={styles.chips}>
              <PeriodChip scope={scope} />
              {groupings.length > 1 && (
                <Row role="radiogroup" aria-label="Group" gap={CHIP_GAP}>
                  {groupings.map((option) => (
                    <Chip
                      key={option.field}
                      label={option.label}
                      isSelected={option === grouping}
                      onPress={() => setSelectedGrouping(option)}
                    />
                  ))}
                </Row>
              )}
            </View>
            {renderSummary()}
          </>
        }
        firstColumn={
          statistics ? (
            <Breakdown
              scope={scope}
              statistics={statistics}
              grouping={grouping}
            />
          ) : (
            placeholder
          )
        }
        secondColumn={
          statistics ? (
            <>
              <FiguresCard statistics={statistics} onSelect={openSamples} />
              <Text variant="caption">
                Days follow your company’s time zone, and older closed orders
                are included. Unless a figure says otherwise, an order counts
                for the agent who recovered it, or else the one it’s assigned
                to.
              </Text>
            </>
          ) : (
            placeholder
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: CHIP_GAP,
    marginVertical: -4,
  },
});
