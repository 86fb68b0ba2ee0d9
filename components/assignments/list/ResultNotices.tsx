import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import type { ListResults } from "@/hooks/assignmentList/useListResults";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount, quoteText } from "@/lib/format/text";

interface ResultNoticesProps {
  search: string;
  results: ListResults;
  archivedCount: number;
  onClearFilters(): void;
}

/** Says above the cards why they are not simply all the matches. */
export function ResultNotices({
  search,
  results: { assignments, isFuzzyResult, excludedMatchCount },
  archivedCount,
  onClearFilters,
}: ResultNoticesProps): ReactNode {
  const isIncomplete = useOfflineState((state) => !state.hasCompletedFirstSync);
  const hasSimilarNames = isFuzzyResult && assignments.length > 0;
  const hasExcludedMatches = excludedMatchCount > 0;
  const isEmpty = assignments.length + archivedCount + excludedMatchCount === 0;
  if (!isIncomplete && !hasSimilarNames && !hasExcludedMatches && !isEmpty)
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
          title={`${formatCount(excludedMatchCount, "match is", "matches are")} hidden by filters`}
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
      {isEmpty &&
        (search ? (
          <EmptyState
            icon="search"
            title="No matches"
            message={`Nothing for ${quoteText(search)}. Try part of the plate, or the last six of the VIN.`}
          />
        ) : (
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
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: SPACING.gap } });
