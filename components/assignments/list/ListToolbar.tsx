import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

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
import type { ArchiveCount } from "@/hooks/assignmentList/useArchive";
import { useSearchIndexing } from "@/hooks/assignments/useSearchIndexing";
import { useSearchPlaceholder } from "@/hooks/assignments/useSearchPlaceholder";
import { useLayout } from "@/hooks/useLayout";
import { useIsManager } from "@/hooks/useOfflineState";
import type { StatusCounts } from "@/lib/assignments/filters";

/** A shorter phone has no room for seven selection rows under two lines. */
const MIN_TWO_LINE_SELECTION_HEIGHT = 800;
/** On a narrower line, the map button would leave no room for a status chip. */
const MIN_INLINE_MAP_BUTTON_WIDTH = 360;

interface ListToolbarProps extends FilterProps {
  searchText: string;
  autoFocus: boolean;
  statusCounts: StatusCounts;
  archiveCount: ArchiveCount;
  resultCount: number;
  /** Null without an area, and while the map shows it. */
  areaLabel: string | null;
  mapButton: ReactNode;
  isSelecting: boolean;
  onChangeSearchText(text: string): void;
}

export function ListToolbar({
  searchText,
  autoFocus,
  statusCounts,
  archiveCount,
  resultCount,
  areaLabel,
  mapButton,
  isSelecting,
  onChangeSearchText,
  ...filterProps
}: ListToolbarProps): ReactNode {
  const { hasCompactHeight } = useLayout();
  const { width, height } = useWindowDimensions();
  const isSingleLine =
    hasCompactHeight || (isSelecting && height < MIN_TWO_LINE_SELECTION_HEIGHT);
  const fitsMapButton = !isSingleLine || width >= MIN_INLINE_MAP_BUTTON_WIDTH;
  const isManager = useIsManager();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buildIndex = useSearchIndexing();
  const placeholder = useSearchPlaceholder({ isInline: isSingleLine });
  return (
    <View style={styles.toolbar}>
      <View style={isSingleLine && styles.singleLine}>
        <View style={[styles.search, isSingleLine && styles.inlineSearch]}>
          <SearchBar
            value={searchText}
            placeholder={placeholder}
            autoFocus={autoFocus}
            maxLength={MAX_NAME_LENGTH}
            onFocus={buildIndex}
            onChangeText={onChangeSearchText}
            trailing={<VinScanButton onScan={onChangeSearchText} />}
          />
        </View>
        <Row gap={SPACING.tiny} fill={isSingleLine} style={styles.statusRow}>
          <Row gap={0}>
            {fitsMapButton && mapButton}
            <IconButton
              icon={isManager ? "options" : "swap-vertical"}
              variant="secondary"
              accessibilityLabel={isManager ? "Filter and sort" : "Sort"}
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
          <StatusChips
            status={filterProps.filters.status}
            counts={statusCounts}
            archiveCount={archiveCount}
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
  inlineSearch: {
    width: "45%",
    minWidth: 184,
    paddingRight: 0,
    paddingBottom: 0,
  },
  statusRow: { paddingLeft: SPACING.gap },
});
