import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SimilarNamesBanner } from "@/components/assignments/list/SimilarNamesBanner";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { CandidateList } from "@/components/runLists/CandidateList";
import { listStyles } from "@/components/runLists/listStyles";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { FirstSyncGuard } from "@/components/sync/FirstSyncGuard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { SearchBar } from "@/components/ui/SearchBar";
import { MAX_NAME_LENGTH, MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useSearchIndexing } from "@/hooks/assignments/useSearchIndexing";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useStopSelection } from "@/hooks/runLists/useStopSelection";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useGoBack } from "@/hooks/useGoBack";
import { useLayout } from "@/hooks/useLayout";
import type { RunList } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";

export function AddStopsScreen({ runList }: RunListProps): ReactNode {
  const goBack = useGoBack();
  const { hasLargeText } = useLayout();
  const buildIndex = useSearchIndexing();
  const updateRunList = useRunListUpdate();
  const [search, setSearch] = useState("");
  // Keeps the added rows rendered during the exit transition.
  const [runListBeforeSave, setRunListBeforeSave] = useState<RunList | null>(
    null,
  );
  const selection = useStopSelection(runListBeforeSave ?? runList, search);
  const { selectedIds } = selection;
  const allowLeaving = useDiscardPrompt(selectedIds.size > 0);
  const countText = formatCount(selectedIds.size, "stop");

  async function addStops(): Promise<void> {
    setRunListBeforeSave(runList);
    const isSaved = await updateRunList(
      runList.id,
      { added_assignment_ids: [...selectedIds] },
      `${countText} added`,
    );
    if (!isSaved) {
      setRunListBeforeSave(null);
      return;
    }
    allowLeaving();
    goBack();
  }

  if (selection.candidateCount === 0) {
    return (
      <Screen
        title="Add stops"
        navigationButton="close"
        footer={<Button label="Back to the list" fill onPress={goBack} />}
      >
        <ScrollContent>
          <FirstSyncGuard>
            <EmptyState
              icon="checkmark-done"
              title="Nothing to add"
              message="You have no more Open or Located assignments. New ones show up here as the office sends them."
            />
          </FirstSyncGuard>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title="Add stops"
      navigationButton="close"
      footer={
        <Button
          label={
            selectedIds.size > 0 ? `Add ${countText}` : "Choose stops to add"
          }
          fill
          disabled={selectedIds.size === 0}
          isLoading={runListBeforeSave !== null}
          onPress={addStops}
        />
      }
    >
      <View style={listStyles.container}>
        <Column gap={SPACING.small} style={styles.search}>
          <SearchBar
            value={search}
            placeholder={hasLargeText ? "Search" : "Town, ZIP, plate or name"}
            maxLength={MAX_NAME_LENGTH}
            onFocus={buildIndex}
            onChangeText={setSearch}
          />
          {selection.isFuzzyResult && <SimilarNamesBanner search={search} />}
          {selection.isAtLimit && (
            <Banner
              tone="warning"
              title={`A list holds ${MAX_STOPS_PER_RUN_LIST} stops at most. Start another for the rest.`}
            />
          )}
        </Column>
        <CandidateList selection={selection} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card },
});
