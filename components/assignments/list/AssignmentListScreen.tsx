import { useState, type ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";

import { ArchiveStatus } from "@/components/assignments/list/ArchiveStatus";
import { AssignmentGrid } from "@/components/assignments/list/AssignmentGrid";
import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { ListActions } from "@/components/assignments/list/ListActions";
import { ListToolbar } from "@/components/assignments/list/ListToolbar";
import { ResultNotices } from "@/components/assignments/list/ResultNotices";
import { SelectionActions } from "@/components/assignments/list/SelectionActions";
import { Screen } from "@/components/layout/Screen";
import { MaxFontScaleContext } from "@/components/ui/Text";
import { useArchive } from "@/hooks/assignmentList/useArchive";
import { useListExport } from "@/hooks/assignmentList/useListExport";
import { useListResults } from "@/hooks/assignmentList/useListResults";
import { useSelection } from "@/hooks/assignmentList/useSelection";
import { useIsManager, useOfflineState } from "@/hooks/useOfflineState";
import {
  EMPTY_FILTERS,
  hasActiveFilter,
  type ListFilters,
  type ListParams,
} from "@/lib/assignments/filters";
import { DEFAULT_SORT_ORDER } from "@/lib/assignments/sortOrders";
import { formatNumber } from "@/lib/format/text";

const SEARCH_DEBOUNCE_MS = 300;
/** The toolbar and footer do not scroll, so at 200% they would leave no room for a card. */
const MAX_BAR_FONT_SCALE = 1.4;

export function AssignmentListScreen({
  search: initialSearch,
  focusSearch,
  startsInSelectionMode,
  ...filterParams
}: ListParams & { startsInSelectionMode: boolean }): ReactNode {
  const initialFilters: ListFilters = { ...EMPTY_FILTERS, ...filterParams };
  const isManager = useIsManager();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isStoreEmpty = useOfflineState((state) => state.assignments.size === 0);
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const [searchText, setSearchText] = useState(initialSearch);
  const [filters, setFilters] = useState(initialFilters);
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);

  const search = searchText.trim();
  const [debouncedSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const isTyping = debouncedSearch !== search;
  const query = { search, isTyping, filters, sortOrder };
  const results = useListResults(query);
  const archive = useArchive(query, results);
  const selection = useSelection(results, isManager && startsInSelectionMode);
  const listExport = useListExport(results, archive);

  // When another screen opens the list with route parameters, the header navigates back to it.
  const navigationButton =
    initialSearch || focusSearch || hasActiveFilter(initialFilters)
      ? "back"
      : "menu";
  const hasSearchOrFilter =
    search !== "" || isTyping || hasActiveFilter(filters);

  function updateFilters(changes: Partial<ListFilters>): void {
    setFilters((previousFilters) => ({ ...previousFilters, ...changes }));
  }

  function renderFooter(): ReactNode {
    if (selection.selectedIds)
      return <SelectionActions selection={selection} />;
    if (!isManager || isKeyboardVisible) return null;
    return (
      <ListActions
        listExport={listExport}
        canSelect={results.assignments.some(selection.isSelectable)}
        onStartSelection={selection.startSelection}
      />
    );
  }

  if (
    isStoreEmpty &&
    (!hasCompletedFirstSync ||
      (!hasSearchOrFilter && archive.assignments.length === 0))
  ) {
    return (
      <Screen title="Assignments" navigationButton={navigationButton}>
        <EmptyListContent />
      </Screen>
    );
  }
  const footer = renderFooter();
  return (
    <Screen
      title={
        selection.selectedIds
          ? `${formatNumber(selection.assignments.length)} selected`
          : "Assignments"
      }
      navigationButton={navigationButton}
      footer={
        footer && (
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            {footer}
          </MaxFontScaleContext>
        )
      }
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <ListToolbar
          searchText={searchText}
          autoFocus={focusSearch}
          filters={filters}
          sortOrder={sortOrder}
          statusCounts={{
            ...results.statusCounts,
            Closed:
              results.statusCounts.Closed +
              archive.matchCount +
              archive.similarAssignments.length,
          }}
          hasMoreClosed={archive.hasMoreMatches}
          resultCount={
            results.assignments.length +
            archive.assignments.length +
            archive.similarAssignments.length
          }
          onChangeSearchText={setSearchText}
          onChangeFilters={updateFilters}
          onChangeSortOrder={setSortOrder}
        />
      </MaxFontScaleContext>
      <AssignmentGrid
        query={query}
        exactAssignments={results.exactAssignments}
        similarAssignments={results.similarAssignments}
        archive={archive}
        selection={selection}
        header={
          <ResultNotices
            search={search}
            results={results}
            filters={filters}
            archive={archive}
            onClearFilters={() => setFilters(EMPTY_FILTERS)}
          />
        }
        footer={<ArchiveStatus archive={archive} />}
      />
    </Screen>
  );
}
