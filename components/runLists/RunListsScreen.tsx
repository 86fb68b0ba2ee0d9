import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { listStyles } from "@/components/runLists/listStyles";
import { NewRunListButton } from "@/components/runLists/NewRunListButton";
import { RunListCard } from "@/components/runLists/RunListCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SPACING } from "@/constants/theme";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { groupRunLists } from "@/lib/runLists/shifts";

function RunListSections(): ReactNode {
  const refresh = useSyncRefresh();
  const nowMs = useCurrentTimeMs();
  const runLists = useOfflineState((state) => state.runLists);
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );

  if (runLists.size === 0 && !hasCompletedFirstSync)
    return <EmptyListContent />;
  if (runLists.size === 0) {
    return (
      <ScrollContent refresh={refresh}>
        <EmptyState
          icon="list"
          title="No run lists yet"
          message="Make a list for your shift, and Home will always show the next stop, signal or not."
        />
      </ScrollContent>
    );
  }
  return (
    <SectionList
      sections={groupRunLists(runLists.values(), nowMs)}
      renderSectionHeader={({ section }) => (
        <Text variant="label" role="heading" style={styles.sectionTitle}>
          {section.title}
        </Text>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RunListCard runList={item} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      refreshControl={<ThemedRefreshControl {...refresh} />}
      style={listStyles.container}
      contentContainerStyle={listStyles.content}
    />
  );
}

export function RunListsScreen(): ReactNode {
  return (
    <Screen
      title="Run Lists"
      navigationButton="menu"
      footer={<NewRunListButton />}
    >
      <RunListSections />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: SPACING.tiny, marginBottom: SPACING.small },
  item: { marginBottom: SPACING.gap },
});
