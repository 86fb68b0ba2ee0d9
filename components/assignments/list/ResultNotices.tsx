import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import type { ListResults } from "@/hooks/assignmentList/useListResults";
import { useGoBack } from "@/hooks/useGoBack";
import { useOfflineState } from "@/hooks/useOfflineState";
import { hasActiveFilter, type ListFilters } from "@/lib/assignments/filters";
import { formatCount, quoteText } from "@/lib/format/text";

interface ResultNoticesProps {
  search: string;
  results: ListResults;
  archivedCount: number;
  filters: ListFilters;
  onClearFilters(): void;
}

function describeExcludedMatches(matchCount: number): string {
  return `${formatCount(matchCount, "match is", "matches are")} hidden by filters`;
}

function NoResultsState({
  search,
  results,
  filters,
  onClearFilters,
}: ResultNoticesProps): ReactNode {
  const goBack = useGoBack();
  if (results.excludedMatchCount > 0) {
    return (
      <EmptyState
        icon="options"
        title="Not in this view"
        message={describeExcludedMatches(results.excludedMatchCount)}
      >
        <Button label="Show all" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (search) {
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message={`Nothing for ${quoteText(search)}. Try part of the plate, or the last six of the VIN.`}
      />
    );
  }
  if (
    filters.actionRequired &&
    !hasActiveFilter({ ...filters, actionRequired: null })
  ) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="All clear"
        message="Nothing in this list needs you right now."
      >
        <Button label="Done" variant="secondary" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="options"
      title="Nothing here"
      message="No assignment fits these filters right now."
    >
      <Button
        label="Clear filters"
        variant="secondary"
        onPress={onClearFilters}
      />
    </EmptyState>
  );
}

/** Notices above the list that qualify the search results. */
export function ResultNotices(props: ResultNoticesProps): ReactNode {
  const { search, results, archivedCount, onClearFilters } = props;
  const isIncomplete = useOfflineState((state) => !state.hasCompletedFirstSync);
  const isEmpty = results.assignments.length + archivedCount === 0;
  const hasSimilarNames =
    results.isFuzzyResult && results.assignments.length > 0;
  const hasExcludedMatches = results.excludedMatchCount > 0 && !isEmpty;
  if (!isIncomplete && !isEmpty && !hasSimilarNames && !hasExcludedMatches)
    return null;

  return (
    <Column style={styles.notices}>
      {isIncomplete && (
        <Banner
          tone="neutral"
          icon="cloud-download"
          title="More assignments are still to download"
        />
      )}
      {hasExcludedMatches && (
        <ActionBanner
          tone="neutral"
          icon="options"
          title={describeExcludedMatches(results.excludedMatchCount)}
          action={{
            label: "Show all",
            variant: "surface",
            onPress: onClearFilters,
          }}
        />
      )}
      {hasSimilarNames && (
        <Banner
          tone="warning"
          icon="help-circle"
          title="Similar names"
          message={`These don’t match ${quoteText(search)} exactly. Check the plate and VIN.`}
        />
      )}
      {isEmpty && <NoResultsState {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: SPACING.gap } });
