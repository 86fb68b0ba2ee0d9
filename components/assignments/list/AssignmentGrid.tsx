import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { AssignmentCard } from "@/components/assignments/list/AssignmentCard";
import { TableRow } from "@/components/assignments/list/AssignmentTable";
import { CompactRow } from "@/components/assignments/list/CompactRow";
import { SimilarNamesBanner } from "@/components/assignments/list/SimilarNamesBanner";
import { FlashList } from "@/components/ui/FlashList";
import { Text } from "@/components/ui/Text";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SPACING } from "@/constants/theme";
import type { Archive } from "@/hooks/assignmentList/useArchive";
import type { ListQuery } from "@/hooks/assignmentList/useListResults";
import type { Selection } from "@/hooks/assignmentList/useSelection";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useLayout } from "@/hooks/useLayout";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import type { Assignment } from "@/lib/api/types";

const MIN_TWO_COLUMN_WIDTH = 680;
const ROW_COMPONENTS = { compact: CompactRow, table: TableRow };
const ARCHIVE_HEADING = "Closed over 30 days ago";
const SIMILAR_NAMES_HEADING = "Similar names";

type Heading = typeof ARCHIVE_HEADING | typeof SIMILAR_NAMES_HEADING;
type GridItem = Assignment | Heading;

interface AssignmentGridProps {
  variant: "cards" | keyof typeof ROW_COMPONENTS;
  query: ListQuery;
  exactAssignments: Assignment[];
  similarAssignments: Assignment[];
  archive: Archive;
  selection: Selection;
  header: ReactElement;
  footer: ReactElement;
}

function isHeading(item: GridItem): item is Heading {
  return typeof item === "string";
}

function createSection(
  heading: Heading,
  assignments: Assignment[],
): GridItem[] {
  return assignments.length > 0 ? [heading, ...assignments] : [];
}

/**
 * FlashList anchors the scroll position to the first visible key. The top item has a
 * constant key, so that a list scrolled to the top shows a new assignment. The other keys
 * include `queryKey`, so that a new query is not anchored to an old card.
 */
function getItemKey(item: GridItem, index: number, queryKey: string): string {
  if (index === 0) return "top";
  return queryKey + (isHeading(item) ? item : item.id);
}

/**
 * Changes when a pull replaces the top item, because remounting its row cancels a press that
 * began on the previous one. A new query recycles the row, which costs less.
 */
function useTopRowKey(item: GridItem | undefined, queryKey: string): number {
  const itemId = item && !isHeading(item) ? item.id : null;
  const [top, setTop] = useState({ itemId, queryKey, rowKey: 0 });
  if (top.queryKey !== queryKey) setTop({ ...top, itemId, queryKey });
  else if (top.itemId !== itemId)
    setTop({ ...top, itemId, rowKey: top.rowKey + 1 });
  return top.rowKey;
}

function getItemType(item: GridItem): string {
  return isHeading(item) ? item : "card";
}

/** The phone's exact matches, then those of the archive, then similar names. */
export function AssignmentGrid({
  variant,
  query: { search, filters, sortOrder, columnSort },
  exactAssignments,
  similarAssignments,
  archive,
  selection: { selectedIds, isSelectable, toggleAssignment },
  header,
  footer,
}: AssignmentGridProps): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const { contentWidth, hasLargeText } = useLayout();
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const serverNowMs = useServerTimeMs();
  const hasCards = variant === "cards";
  const columnCount =
    hasCards && contentWidth >= MIN_TWO_COLUMN_WIDTH && !hasLargeText ? 2 : 1;
  const items = useMemo(
    (): GridItem[] => [
      ...exactAssignments,
      ...createSection(ARCHIVE_HEADING, archive.assignments),
      ...createSection(SIMILAR_NAMES_HEADING, [
        ...similarAssignments,
        ...archive.similarAssignments,
      ]),
    ],
    [
      archive.assignments,
      archive.similarAssignments,
      exactAssignments,
      similarAssignments,
    ],
  );

  const queryKey = JSON.stringify([search, filters, sortOrder, columnSort]);
  const topRowKey = useTopRowKey(items[0], queryKey);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  const openAssignment = useCallback(
    (assignmentId: string) => router.navigate(`/assignments/${assignmentId}`),
    [router],
  );
  const renderItem = useCallback<ListRenderItem<GridItem>>(
    ({ item, index }) => {
      if (item === ARCHIVE_HEADING) {
        return (
          <Text
            variant="label"
            role="heading"
            style={[styles.heading, !hasCards && styles.rowSection]}
          >
            {item}
          </Text>
        );
      }
      if (item === SIMILAR_NAMES_HEADING) {
        return (
          <View style={[styles.banner, !hasCards && styles.rowSection]}>
            <SimilarNamesBanner search={search} />
          </View>
        );
      }
      const canSelect = isSelectable(item);
      const key = index === 0 ? topRowKey : undefined;
      const isSelected = canSelect ? selectedIds?.has(item.id) : undefined;
      if (variant !== "cards") {
        const AssignmentRow = ROW_COMPONENTS[variant];
        return (
          <AssignmentRow
            key={key}
            assignment={item}
            serverNowMs={serverNowMs}
            isSelected={isSelected}
            onOpen={openAssignment}
            onToggle={canSelect ? toggleAssignment : undefined}
          />
        );
      }
      return (
        <AssignmentCard
          key={key}
          assignment={item}
          sortOrder={sortOrder}
          isSelected={isSelected}
          onPress={canSelect && selectedIds ? toggleAssignment : openAssignment}
          onLongPress={canSelect ? toggleAssignment : undefined}
        />
      );
    },
    [
      hasCards,
      isSelectable,
      openAssignment,
      search,
      selectedIds,
      serverNowMs,
      sortOrder,
      toggleAssignment,
      topRowKey,
      variant,
    ],
  );

  return (
    <FlashList
      ref={listRef}
      testID="assignment-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item, index) => getItemKey(item, index, queryKey)}
      getItemType={getItemType}
      numColumns={columnCount}
      overrideItemLayout={(layout, item) => {
        layout.span = isHeading(item) ? columnCount : 1;
      }}
      onEndReached={() => {
        if (archive.status === "partial") archive.loadMore();
      }}
      onEndReachedThreshold={1}
      refreshControl={<ThemedRefreshControl {...refresh} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasCards ? styles.content : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={hasCards ? styles.section : styles.rowHeader}
      ListFooterComponent={footer}
      ListFooterComponentStyle={hasCards ? styles.section : styles.rowSection}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.screen - SPACING.gap / 2,
    paddingTop: 2,
    paddingBottom: SPACING.tiny,
  },
  section: { paddingHorizontal: SPACING.gap / 2 },
  rowHeader: { paddingHorizontal: SPACING.screen },
  rowSection: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
  banner: { paddingHorizontal: SPACING.gap / 2, paddingBottom: SPACING.gap },
  heading: {
    paddingHorizontal: SPACING.small,
    paddingTop: SPACING.small,
    paddingBottom: 10,
  },
});
