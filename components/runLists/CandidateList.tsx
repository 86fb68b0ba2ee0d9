import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollContent } from "@/components/layout/ScrollContent";
import { CandidateRow } from "@/components/runLists/CandidateRow";
import { FirstSyncGuard } from "@/components/sync/FirstSyncGuard";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { FlashList } from "@/components/ui/FlashList";
import { Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useRouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import type { StopSelection } from "@/hooks/runLists/useStopSelection";
import { useToast } from "@/hooks/useToast";
import type { Coordinates } from "@/lib/device/adapters";
import { formatNumber } from "@/lib/format/text";
import { sortByDistance } from "@/lib/routing/waypoints";

export function CandidateList({
  selection,
}: {
  selection: StopSelection;
}): ReactNode {
  const { listedCandidates, selectedIds, isAtLimit, canSelectMore } = selection;
  const showToast = useToast();
  const { origin, updateOrigin } = useRouteOrigin();
  // Captured on press, so that a position update does not reorder rows during selection.
  const [sortOrigin, setSortOrigin] = useState<Coordinates | null>(null);
  const candidates = useMemo(
    () =>
      sortOrigin
        ? sortByDistance(listedCandidates, sortOrigin)
        : listedCandidates,
    [listedCandidates, sortOrigin],
  );

  async function enableDistanceSort(): Promise<void> {
    const position = origin ?? (await updateOrigin({ canPrompt: true }));
    setSortOrigin(position);
    if (!position)
      showToast({
        message: "No GPS position. Search by town or ZIP instead.",
        tone: "warning",
      });
  }

  if (candidates.length === 0) {
    return (
      <ScrollContent>
        <FirstSyncGuard>
          <EmptyState
            icon="search"
            title="No matches"
            message="Try another search. Only Open and Located assignments that aren’t on this list are shown."
          />
        </FirstSyncGuard>
      </ScrollContent>
    );
  }
  return (
    <>
      <Row gap={0} justify="space-between" wrap style={styles.toolbar}>
        <Chip
          role="checkbox"
          icon="navigate"
          label="Nearest first"
          isSelected={sortOrigin !== null}
          onPress={sortOrigin ? () => setSortOrigin(null) : enableDistanceSort}
        />
        {canSelectMore ? (
          <Chip
            role="button"
            icon="checkmark-done"
            label={`Select all ${formatNumber(candidates.length)}`}
            onPress={() => selection.selectCandidates(candidates)}
          />
        ) : (
          <Chip
            role="button"
            icon="close"
            label="Deselect all"
            onPress={selection.deselectListed}
          />
        )}
      </Row>
      <FlashList
        // Changing the key resets the scroll position.
        key={sortOrigin ? "distance" : "default"}
        data={candidates}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CandidateRow
            assignment={item}
            origin={origin}
            isSelected={selectedIds.has(item.id)}
            disabled={isAtLimit && !selectedIds.has(item.id)}
            onToggle={selection.toggleCandidate}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.tiny },
  list: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
});
