import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActiveFilterChips } from "@/components/assignments/list/ActiveFilterChips";
import {
  FilterSheet,
  type FilterProps,
} from "@/components/assignments/list/FilterSheet";
import { StatusChips } from "@/components/assignments/list/StatusChips";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SearchBar } from "@/components/ui/SearchBar";
import { VinScanButton } from "@/components/vin/VinScanButton";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useSearchPlaceholder } from "@/hooks/assignments/useSearchPlaceholder";
import { useLayout } from "@/hooks/useLayout";
import { useIsManager } from "@/hooks/useOfflineState";
import type { StatusCounts } from "@/lib/assignments/filters";

interface ListToolbarProps extends FilterProps {
  searchText: string;
  autoFocus: boolean;
  statusCounts: StatusCounts;
  hasMoreClosed: boolean;
  resultCount: number;
  /** Null without an area, and while the map shows it. */
  areaLabel: string | null;
  onChangeSearchText(text: string): void;
}

export function ListToolbar({
  searchText,
  autoFocus,
  statusCounts,
  hasMoreClosed,
  resultCount,
  areaLabel,
  onChangeSearchText,
  ...filterProps
}: ListToolbarProps): ReactNode {
  const { hasCompactHeight } = useLayout();
  const isManager = useIsManager();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const placeholder = useSearchPlaceholder();
  return (
    <View style={styles.toolbar}>
      <View style={hasCompactHeight && styles.singleLine}>
        <View style={[styles.search, hasCompactHeight && styles.inlineSearch]}>
          <SearchBar
            value={searchText}
            placeholder={placeholder}
            autoFocus={autoFocus}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={onChangeSearchText}
            trailing={<VinScanButton onScan={onChangeSearchText} />}
          />
        </View>
        <Row
          gap={SPACING.tiny}
          fill={hasCompactHeight}
          style={styles.statusRow}
        >
          <IconButton
            icon={isManager ? "options" : "swap-vertical"}
            variant="secondary"
            accessibilityLabel={isManager ? "Filter and sort" : "Sort"}
            onPress={() => setIsSheetOpen(true)}
          />
          <StatusChips
            status={filterProps.filters.status}
            counts={statusCounts}
            hasMoreClosed={hasMoreClosed}
            onChange={(status) => filterProps.onChangeFilters({ status })}
          />
        </Row>
      </View>
      <ActiveFilterChips {...filterProps} areaLabel={areaLabel} />
      {isSheetOpen && (
        <FilterSheet
          {...filterProps}
          resultCount={resultCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.card, paddingBottom: SPACING.tiny },
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 6 },
  singleLine: { flexDirection: "row", marginTop: -SPACING.small },
  inlineSearch: { width: "45%", paddingRight: 0, paddingBottom: 0 },
  statusRow: { paddingLeft: SPACING.gap },
});
