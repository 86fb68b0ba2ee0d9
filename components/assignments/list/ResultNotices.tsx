import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ArchiveFailure } from "@/components/assignments/list/ArchiveStatus";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import type { Archive } from "@/hooks/assignmentList/useArchive";
import type { ListResults } from "@/hooks/assignmentList/useListResults";
import { useGoBack } from "@/hooks/useGoBack";
import { useOfflineState } from "@/hooks/useOfflineState";
import { hasActiveFilter, type ListFilters } from "@/lib/assignments/filters";
import { formatCount, quoteText } from "@/lib/format/text";

interface ResultNoticesProps {
  search: string;
  results: ListResults;
  archive: Archive;
  filters: ListFilters;
  isEmpty: boolean;
  onClearFilters(): void;
}

/** Null if the filters hide no match of the search. */
function describeExcludedMatches({
  search,
  results,
  archive,
}: ResultNoticesProps): string | null {
  const archivedCount =
    search && archive.status === "disabled"
      ? (archive.count.matchCount ?? 0)
      : 0;
  const matchCount = results.excludedMatchCount + archivedCount;
  if (matchCount === 0) return null;
  const prefix =
    archivedCount > 0 && archive.count.hasMoreMatches ? "Over " : "";
  return `${prefix}${formatCount(matchCount, "match is", "matches are")} hidden by filters`;
}

function NoResultsState(props: ResultNoticesProps): ReactNode {
  const { search, filters, archive, onClearFilters } = props;
  const goBack = useGoBack();
  const excludedMatchesText = describeExcludedMatches(props);
  if (excludedMatchesText) {
    return (
      <EmptyState
        icon="options"
        title="Not in this view"
        message={excludedMatchesText}
      >
        <Button label="Show all" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (search) {
    return (
      <EmptyState
        icon="search"
        title={
          archive.status === "failed"
            ? "No matches on this phone"
            : "No matches"
        }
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
  const { archive, isEmpty, onClearFilters } = props;
  const isIncomplete = useOfflineState((state) => !state.hasCompletedFirstSync);
  const excludedMatchesText = describeExcludedMatches(props);
  if (!isIncomplete && !isEmpty && !excludedMatchesText) return null;

  return (
    <Column style={styles.notices}>
      {isIncomplete && (
        <Banner
          tone="neutral"
          icon="cloud-download"
          title="More assignments are still to download"
        />
      )}
      {excludedMatchesText !== null && !isEmpty && (
        <ActionBanner
          tone="neutral"
          icon="options"
          title={excludedMatchesText}
          action={{
            label: "Show all",
            variant: "surface",
            onPress: onClearFilters,
          }}
        />
      )}
      {isEmpty && archive.status === "failed" && (
        <ArchiveFailure archive={archive} />
      )}
      {isEmpty && (!isIncomplete || excludedMatchesText !== null) && (
        <NoResultsState {...props} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: SPACING.gap } });
