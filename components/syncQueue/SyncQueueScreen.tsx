import type { ListRenderItemInfo } from "@shopify/flash-list";
import {
  useMemo,
  useState,
  useTransition,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ConflictCard } from "@/components/syncQueue/ConflictCard";
import { DraftCard } from "@/components/syncQueue/DraftCard";
import { OrphanedPhotoCard } from "@/components/syncQueue/OrphanedPhotoCard";
import { OrphanedPhotosBanner } from "@/components/syncQueue/OrphanedPhotosBanner";
import { QueueItemCard } from "@/components/syncQueue/QueueItemCard";
import { RejectionGroupCard } from "@/components/syncQueue/RejectionGroupCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FlashList } from "@/components/ui/FlashList";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SIZES, SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useQueueCommands } from "@/hooks/syncQueue/useQueueCommands";
import { useQueueItems } from "@/hooks/syncQueue/useQueueItems";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import {
  useIsOffline,
  useIsOnline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";
import { useLocalWrite } from "@/hooks/useSave";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatNumber } from "@/lib/format/text";
import { listOrphanedPhotos } from "@/lib/store/orphanedPhotos";
import { listDraftItems } from "@/lib/syncQueue/draftItems";
import {
  createQueueEntries,
  type QueueEntry,
  type SectionName,
} from "@/lib/syncQueue/listEntries";
import { isActionRequired } from "@/lib/syncQueue/queueItems";

const SECTION_TITLES: Record<SectionName, string> = {
  action_required: "Needs you",
  orphaned_photos: "Photos found",
  conflicts: "To review",
  pending: "Waiting to send",
  drafts: "Drafts",
};

export function SyncQueueScreen(): ReactNode {
  const items = useQueueItems();
  const conflicts = useOfflineState((state) => state.conflicts);
  const formDraftKeys = useOfflineState((state) => state.formDraftKeys);
  const assignments = useOfflineState((state) => state.assignments);
  const orphanedPhotos = useOfflineState((state) => state.orphanedPhotos);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const entries = useMemo(
    () =>
      createQueueEntries({
        items,
        orphanedPhotos: listOrphanedPhotos({ assignments, orphanedPhotos }),
        conflicts: [...conflicts.values()],
        drafts: listDraftItems({ formDraftKeys, assignments }),
        expandedKey,
      }),
    [assignments, conflicts, expandedKey, formDraftKeys, items, orphanedPhotos],
  );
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
      {entries.length > 0 ? (
        <QueueList entries={entries} onExpand={setExpandedKey} />
      ) : (
        <EmptyQueue />
      )}
    </Screen>
  );
}

function EmptyQueue(): ReactNode {
  const isOffline = useIsOffline();
  const isOnline = useIsOnline();
  const { reason } = useOfflineWording();
  const lastSyncMessage = useLastSyncMessage();
  return (
    <ScrollContent refresh={useSyncRefresh()}>
      <EmptyState
        icon={isOffline ? "cloud-offline" : "cloud-done"}
        tone={isOnline ? "success" : "neutral"}
        title="Nothing to send"
        message={`${isOffline ? `${reason}. New work will wait here.` : "Everything you saved has been sent."}\n${lastSyncMessage}.`}
      />
    </ScrollContent>
  );
}

interface QueueListProps {
  entries: QueueEntry[];
  onExpand(groupKey: string | null): void;
}

function QueueList({ entries, onExpand }: QueueListProps): ReactNode {
  const refresh = useSyncRefresh();

  function renderContent(entry: QueueEntry): ReactNode {
    switch (entry.type) {
      case "section":
        return <SectionHeader name={entry.key} count={entry.count} />;
      case "group":
        return (
          <RejectionGroupCard
            items={entry.items}
            isExpanded={entry.isExpanded}
            onToggle={() => onExpand(entry.isExpanded ? null : entry.key)}
          />
        );
      case "item":
        return (
          <QueueItemCard item={entry.item} groupItems={entry.groupItems} />
        );
      case "orphan_banner":
        return <OrphanedPhotosBanner photos={entry.photos} />;
      case "orphan":
        // The key keeps a recycled cell's open sheet from moving to another photo.
        return <OrphanedPhotoCard key={entry.key} photo={entry.photo} />;
      case "conflict":
        return <ConflictCard conflict={entry.conflict} />;
      case "draft":
        return <DraftCard draft={entry.draft} />;
    }
  }

  function renderListEntry({
    item,
  }: ListRenderItemInfo<QueueEntry>): ReactElement {
    return <View style={styles.entry}>{renderContent(item)}</View>;
  }

  return (
    <View style={styles.column}>
      <FlashList
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={(entry) =>
          entry.type === "item" ? entry.item.state : entry.type
        }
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
  const { reason } = useOfflineWording();
  const lastSyncMessage = useLastSyncMessage();
  return (
    useIsOffline() && (
      <Banner
        tone="neutral"
        icon="cloud-offline"
        title="Your work is safe on this phone"
        message={`${reason}. ${lastSyncMessage}.`}
      />
    )
  );
}

function SectionHeader({
  name,
  count,
}: {
  name: SectionName;
  count: number;
}): ReactNode {
  const session = useSession();
  const items = useQueueItems();
  const conflicts = useOfflineState((state) => state.conflicts);
  const { confirmDiscard } = useQueueCommands();
  const runLocalWrite = useLocalWrite();
  return (
    <Row justify="space-between" wrap>
      <Text
        variant="title"
        role="heading"
      >{`${SECTION_TITLES[name]} (${formatNumber(count)})`}</Text>
      {name === "action_required" && count > 1 && (
        <Button
          label="Discard all"
          variant="secondary"
          size="small"
          onPress={() => confirmDiscard(items.filter(isActionRequired))}
        />
      )}
      {name === "conflicts" && count > 1 && (
        <Button
          label="Dismiss all"
          variant="secondary"
          size="small"
          onPress={() =>
            runLocalWrite(() => session.dismissConflicts([...conflicts.keys()]))
          }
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
  entry: { paddingTop: SPACING.gap },
});
