import { useRouter } from "expo-router";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DueCard } from "@/components/lots/DueCard";
import { LotChips } from "@/components/lots/LotChips";
import { LotEmptyState } from "@/components/lots/LotEmptyState";
import { LotRow } from "@/components/lots/LotRow";
import { TILE_VIEWS, VIEW_APPEARANCE } from "@/components/lots/viewAppearance";
import { listStyles } from "@/components/runLists/listStyles";
import { CountTiles } from "@/components/ui/CountTiles";
import { FlashList } from "@/components/ui/FlashList";
import { Column } from "@/components/ui/Flex";
import { ListCardSegment } from "@/components/ui/ListCardSegment";
import { SearchBar } from "@/components/ui/SearchBar";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { VinScanButton } from "@/components/vin/VinScanButton";
import { SPACING } from "@/constants/theme";
import { useSearchIndexing } from "@/hooks/assignments/useSearchIndexing";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import {
  searchLotEntries,
  type LotBoard,
  type LotView,
} from "@/lib/lots/lotBoard";
import { findEntryLot, type LotEntry } from "@/lib/lots/lotEntries";

/** Anchoring to a row would scroll the search bar away when the results change. */
const SCROLL_ANCHORING = { disabled: true };
const VEHICLE_VIEWS: LotView[] = ["stored", "arriving", "releasable"];

export interface LotBoardProps {
  board: LotBoard;
  serverNowMs: number;
}

/** The vehicles of one view and lot. A search covers every view and lot. */
export function LotList({ board, serverNowMs }: LotBoardProps): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const buildIndex = useSearchIndexing();
  const lots = useStorageLots();
  const [view, setView] = useState<LotView>(
    board.stored.length === 0 && board.arriving.length > 0
      ? "arriving"
      : "stored",
  );
  const [lotId, setLotId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState("");
  const search = searchText.trim();
  const isPropertyView = !search && !VEHICLE_VIEWS.includes(view);

  const entries = useMemo(() => {
    if (search) return searchLotEntries(board.all, search);
    return lotId
      ? board[view].filter((entry) => findEntryLot(entry, lots)?.id === lotId)
      : board[view];
  }, [board, lotId, lots, search, view]);

  const openEntry = useCallback(
    ({ assignment: { id } }: LotEntry) =>
      router.push(
        isPropertyView ? `/assignments/${id}/property` : `/assignments/${id}`,
      ),
    [isPropertyView, router],
  );

  function selectView(selectedView: LotView): void {
    setView(selectedView);
    setLotId(null);
    setSearchText("");
  }

  const header = (
    <Column style={styles.header}>
      <CountTiles
        tiles={TILE_VIEWS.map((value) => ({
          ...VIEW_APPEARANCE[value],
          value,
          count: board[value].length,
        }))}
        selectedValue={search ? undefined : view}
        onSelect={selectView}
      />
      <SearchBar
        value={searchText}
        placeholder="Plate, VIN, name, space"
        onFocus={buildIndex}
        onChangeText={setSearchText}
        trailing={<VinScanButton onScan={setSearchText} />}
      />
      {!search && (
        <DueCard
          board={board}
          serverNowMs={serverNowMs}
          view={view}
          onSelect={selectView}
        />
      )}
      {!search && (
        <LotChips entries={board[view]} lotId={lotId} onChange={setLotId} />
      )}
    </Column>
  );

  return (
    <View style={listStyles.container}>
      <FlashList
        data={entries}
        keyExtractor={({ assignment }) => assignment.id}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={entries.length}>
            <LotRow
              entry={item}
              serverNowMs={serverNowMs}
              showsProperty={isPropertyView}
              showsLotName={lots.length > 1 && (search !== "" || !lotId)}
              onPress={openEntry}
            />
          </ListCardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<LotEmptyState view={view} search={search} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={<ThemedRefreshControl {...refresh} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.gap } });
