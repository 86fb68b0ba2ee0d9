import { useCallback, useState, type ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";

import { ArchiveStatus } from "@/components/assignments/list/ArchiveStatus";
import { AssignmentGrid } from "@/components/assignments/list/AssignmentGrid";
import { TableHeader } from "@/components/assignments/list/AssignmentTable";
import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { ListActions } from "@/components/assignments/list/ListActions";
import { ListMapLayout } from "@/components/assignments/list/ListMapLayout";
import { ListToolbar } from "@/components/assignments/list/ListToolbar";
import { ResultNotices } from "@/components/assignments/list/ResultNotices";
import { SelectionActions } from "@/components/assignments/list/SelectionActions";
import { AreaActions } from "@/components/assignments/map/AreaActions";
import { AssignmentMap } from "@/components/assignments/map/AssignmentMap";
import { Screen } from "@/components/layout/Screen";
import { IconButton } from "@/components/ui/IconButton";
import { MaxFontScaleContext } from "@/components/ui/Text";
import { MAX_BAR_FONT_SCALE } from "@/constants/theme";
import { useArchive } from "@/hooks/assignmentList/useArchive";
import { useHasTableLayout } from "@/hooks/assignmentList/useHasTableLayout";
import { useListExport } from "@/hooks/assignmentList/useListExport";
import {
  useListResults,
  type ListQuery,
} from "@/hooks/assignmentList/useListResults";
import { useSelection } from "@/hooks/assignmentList/useSelection";
import { useIsManager, useOfflineState } from "@/hooks/useOfflineState";
import { useZones } from "@/hooks/zones/useZones";
import {
  EMPTY_FILTERS,
  hasActiveFilter,
  type AreaFilter,
  type ListFilters,
  type ListParams,
} from "@/lib/assignments/filters";
import { DEFAULT_SORT_ORDER } from "@/lib/assignments/sortOrders";
import { COLUMN_SORTS_BY_ORDER } from "@/lib/dispatch/tableSort";
import { formatNumber } from "@/lib/format/text";
import { describeArea } from "@/lib/zones/labels";

const SEARCH_DEBOUNCE_MS = 300;
const DEFAULT_SORT: Pick<ListQuery, "sortOrder" | "columnSort"> = {
  sortOrder: DEFAULT_SORT_ORDER,
  columnSort: null,
};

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
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const hasTable = useHasTableLayout();
  const hasMap = hasTable || (isManager && isMapOpen);
  const { area } = filters;
  const { zones } = useZones({ isEnabled: area !== null });

  const search = searchText.trim();
  const [debouncedSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const isTyping = debouncedSearch !== search;
  const query = { search, isTyping, filters, ...sort };
  const results = useListResults(query, zones);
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

  const changeArea = useCallback((newArea: AreaFilter | null) => {
    setFilters((previousFilters) => ({ ...previousFilters, area: newArea }));
  }, []);

  function startSelection(): void {
    setIsMapOpen(false);
    if (area) selection.selectListed();
    else selection.startSelection();
  }

  function renderFooter(): ReactNode {
    if (selection.selectedIds)
      return <SelectionActions selection={selection} />;
    if (!isManager || isKeyboardVisible) return null;
    if (area) {
      return (
        <AreaActions
          area={area}
          zones={zones}
          assignments={results.assignments}
          onChangeArea={changeArea}
          onSelectAll={startSelection}
        />
      );
    }
    return (
      <ListActions
        listExport={listExport}
        canSelect={results.assignments.some(selection.isSelectable)}
        onStartSelection={startSelection}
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
  const resultCount =
    results.assignments.length +
    archive.assignments.length +
    archive.similarAssignments.length;
  const isEmpty = resultCount === 0;
  const toolbar = (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <ListToolbar
        searchText={searchText}
        autoFocus={focusSearch}
        filters={filters}
        sortOrder={sort.sortOrder}
        areaLabel={area && !hasMap ? describeArea(area, zones) : null}
        statusCounts={results.statusCounts}
        archiveCount={archive.count}
        resultCount={resultCount}
        mapButton={
          isManager &&
          !hasTable && (
            <IconButton
              icon={isMapOpen ? "list" : "map"}
              variant="secondary"
              accessibilityLabel={isMapOpen ? "Hide map" : "Show map"}
              onPress={() => setIsMapOpen(!isMapOpen)}
            />
          )
        }
        isSelecting={!hasTable && selection.selectedIds !== null}
        onChangeSearchText={setSearchText}
        onChangeFilters={updateFilters}
        onChangeSortOrder={(sortOrder) =>
          setSort({ ...DEFAULT_SORT, sortOrder })
        }
      />
    </MaxFontScaleContext>
  );
  const map = hasMap && (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <AssignmentMap
        matches={results.matchesInAnyArea}
        selectedIds={selection.selectedIds}
        area={area}
        onChangeArea={changeArea}
      />
    </MaxFontScaleContext>
  );
  const phoneVariant = hasMap || selection.selectedIds ? "compact" : "cards";
  return (
    <Screen
      title={
        selection.selectedIds
          ? `${formatNumber(selection.assignments.length)} selected`
          : "Assignments"
      }
      navigationButton={navigationButton}
      contentLayout="fullWidth"
      footer={renderFooter()}
    >
      <ListMapLayout toolbar={toolbar} map={map}>
        {hasTable && (
          <TableHeader
            sort={sort.columnSort ?? COLUMN_SORTS_BY_ORDER[sort.sortOrder]}
            onChangeSort={(columnSort) =>
              setSort({ ...DEFAULT_SORT, columnSort })
            }
          />
        )}
        <AssignmentGrid
          variant={hasTable ? "table" : phoneVariant}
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
              isEmpty={isEmpty}
              onClearFilters={() => setFilters(EMPTY_FILTERS)}
            />
          }
          footer={<ArchiveStatus archive={archive} isEmpty={isEmpty} />}
        />
      </ListMapLayout>
    </Screen>
  );
}
