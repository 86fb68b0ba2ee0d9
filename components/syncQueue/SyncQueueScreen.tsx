import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import {
  useMemo,
  useTransition,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { QueueItemCard } from "@/components/syncQueue/QueueItemCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SIZES, SPACING } from "@/constants/theme";
import { useQueueCommands } from "@/hooks/syncQueue/useQueueCommands";
import { useQueueItems } from "@/hooks/syncQueue/useQueueItems";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import { useIsOffline } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatNumber } from "@/lib/format/text";
import { isActionRequired, type QueueItem } from "@/lib/syncQueue/queueItems";

interface Section {
  key: "action_required" | "pending";
  title: string;
  items: QueueItem[];
}
type ListEntry = Section | QueueItem;

export function SyncQueueScreen(): ReactNode {
  const items = useQueueItems();
  const { retryItems } = useQueueCommands();
  const [isRetrying, startRetrying] = useTransition();
  const hasItems = items.length > 0;

  return (
    <Screen
      title="Sync queue"
      footer={
        <Button
          label={hasItems ? "Retry all" : "Sync now"}
          icon="sync"
          variant={hasItems ? "primary" : "secondary"}
          fill
          isLoading={isRetrying}
          onPress={() => startRetrying(() => retryItems(items))}
        />
      }
    >
      {hasItems ? <QueueList items={items} /> : <EmptyQueue />}
    </Screen>
  );
}

function EmptyQueue(): ReactNode {
  const isOffline = useIsOffline();
  const lastSyncMessage = useLastSyncMessage();
  return (
    <ScrollContent refresh={useSyncRefresh()}>
      <EmptyState
        icon={isOffline ? "cloud-offline" : "cloud-done"}
        tone={isOffline ? "neutral" : "success"}
        title="Nothing to send"
        message={`${isOffline ? "No signal. New work will wait here." : "Everything you saved has been sent."}\n${lastSyncMessage}.`}
      />
    </ScrollContent>
  );
}

function createListEntries(items: QueueItem[]): ListEntry[] {
  const sections: Section[] = [
    {
      key: "action_required",
      title: "Needs you",
      items: items.filter(isActionRequired),
    },
    {
      key: "pending",
      title: "Waiting to send",
      items: items.filter((item) => !isActionRequired(item)),
    },
  ];
  return sections.flatMap((section) =>
    section.items.length > 0 ? [section, ...section.items] : [],
  );
}

function renderListEntry({
  item: entry,
}: ListRenderItemInfo<ListEntry>): ReactElement {
  return "items" in entry ? (
    <SectionHeader section={entry} />
  ) : (
    <QueueItemCard item={entry} />
  );
}

function QueueList({ items }: { items: QueueItem[] }): ReactNode {
  const refresh = useSyncRefresh();
  const entries = useMemo(() => createListEntries(items), [items]);
  return (
    <View style={styles.column}>
      <FlashList
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={(entry) => ("items" in entry ? "section" : entry.state)}
        renderItem={renderListEntry}
        ListHeaderComponent={OfflineBanner}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<ThemedRefreshControl {...refresh} />}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

function OfflineBanner(): ReactNode {
  const lastSyncMessage = useLastSyncMessage();
  return (
    useIsOffline() && (
      <Banner
        tone="neutral"
        icon="cloud-offline"
        title="Your work is safe on this phone"
        message={`No signal. ${lastSyncMessage}.`}
      />
    )
  );
}

function SectionHeader({
  section: { key, title, items },
}: {
  section: Section;
}): ReactNode {
  const { confirmDiscard } = useQueueCommands();
  return (
    <Row justify="space-between" wrap style={styles.sectionHeader}>
      <Text
        variant="title"
        role="heading"
      >{`${title} (${formatNumber(items.length)})`}</Text>
      {key === "action_required" && items.length > 1 && (
        <Button
          label="Discard all"
          variant="secondary"
          size="small"
          onPress={() => confirmDiscard(items)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
  },
  list: { padding: SPACING.screen },
  sectionHeader: { marginTop: SPACING.gap },
});
