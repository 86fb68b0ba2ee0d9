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
import type { ListResults } from "@/hooks/assignmentList/useListResults";
import { useIsManager } from "@/hooks/useOfflineState";

interface ListToolbarProps extends FilterProps {
  searchText: string;
  autoFocus: boolean;
  results: ListResults;
  onChangeSearchText(text: string): void;
}

export function ListToolbar({
  searchText,
  autoFocus,
  results,
  onChangeSearchText,
  ...filterProps
}: ListToolbarProps): ReactNode {
  const isManager = useIsManager();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <SearchBar
          value={searchText}
          placeholder="Plate, VIN, case or surname"
          autoFocus={autoFocus}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={onChangeSearchText}
          trailing={<VinScanButton onScan={onChangeSearchText} />}
        />
      </View>
      <Row gap={SPACING.tiny} style={styles.statusRow}>
        <IconButton
          icon={isManager ? "options" : "swap-vertical"}
          variant="secondary"
          accessibilityLabel={isManager ? "Filter and sort" : "Sort"}
          onPress={() => setIsSheetOpen(true)}
        />
        <StatusChips
          status={filterProps.filters.status}
          counts={results.statusCounts}
          onChange={(status) => filterProps.onChangeFilters({ status })}
        />
      </Row>
      <ActiveFilterChips {...filterProps} />
      {isSheetOpen && (
        <FilterSheet
          {...filterProps}
          resultCount={results.assignments.length}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.card, paddingBottom: SPACING.tiny },
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 6 },
  statusRow: { paddingLeft: SPACING.gap },
});
