import countBy from "lodash/countBy";
import { useMemo, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { DraftCard } from "@/components/clientUpdates/DraftCard";
import { DraftSheet } from "@/components/clientUpdates/DraftSheet";
import { Screen } from "@/components/layout/Screen";
import { listStyles } from "@/components/runLists/listStyles";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { FlashList } from "@/components/ui/FlashList";
import { Column } from "@/components/ui/Flex";
import { SearchBar } from "@/components/ui/SearchBar";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SPACING } from "@/constants/theme";
import { useDraftApproval } from "@/hooks/clientUpdates/useDraftApproval";
import { useUpdatesRefetch } from "@/hooks/clientUpdates/useUpdateQueries";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRefresh } from "@/hooks/useSyncRefresh";
import {
  buildDraftItems,
  filterDrafts,
  isSendable,
  type DraftItem,
} from "@/lib/clientUpdates/drafts";
import type { UpdateDraft } from "@/lib/clientUpdates/requests";
import { formatCount, formatNumber } from "@/lib/format/text";

interface ClientChipsProps {
  drafts: DraftItem[];
  clientId: string | null;
  onChange(clientId: string | null): void;
}

function ClientChips({
  drafts,
  clientId,
  onChange,
}: ClientChipsProps): ReactNode {
  const clients = [...new Set(drafts.map(({ client }) => client))];
  const countsByClientId = countBy(drafts, ({ client }) => client.id);
  if (clients.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        label="All clients"
        isSelected={clientId === null}
        onPress={() => onChange(null)}
      />
      {clients.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={`${name} (${formatNumber(countsByClientId[id] ?? 0)})`}
          isSelected={id === clientId}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

interface DraftsScreenProps {
  drafts: UpdateDraft[];
  header: ReactNode;
  onAllApproved(): void;
}

/** The footer sends exactly the drafts that the search and the client filter list. */
export function DraftsScreen({
  drafts,
  header,
  onAllApproved,
}: DraftsScreenProps): ReactNode {
  const clients = useOfflineState((state) => state.clients);
  const refresh = useRefresh(useUpdatesRefetch());
  const { requestApproval, isPending } = useDraftApproval();
  const [selectedClientId, setSelectedClientId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState("");
  const [editedDraft, setEditedDraft] = useState<DraftItem | null>(null);

  const items = useMemo(
    () => buildDraftItems(drafts, clients),
    [drafts, clients],
  );
  const clientId = items.some(({ client }) => client.id === selectedClientId)
    ? selectedClientId
    : null;
  const listedItems = useMemo(
    () => filterDrafts(items, clientId, searchText),
    [items, clientId, searchText],
  );
  const sendableCount = listedItems.filter(isSendable).length;

  function sendDrafts(selection: DraftItem[]): void {
    const isEveryDraft = selection.filter(isSendable).length === items.length;
    void requestApproval(selection, isEveryDraft ? onAllApproved : undefined);
  }

  return (
    <Screen
      title="Updates due"
      navigationButton="menu"
      footer={
        sendableCount > 0 && (
          <Button
            label={`Send ${formatCount(sendableCount, "update")}`}
            icon="send"
            fill
            isLoading={isPending}
            onPress={() => sendDrafts(listedItems)}
          />
        )
      }
    >
      <View style={listStyles.container}>
        <FlashList
          data={listedItems}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DraftCard
              draft={item}
              onEdit={() => setEditedDraft(item)}
              onSend={() => sendDrafts([item])}
            />
          )}
          ListHeaderComponent={
            <Column>
              {header}
              {items.length > 0 && (
                <SearchBar
                  value={searchText}
                  placeholder="Case or name"
                  onChangeText={setSearchText}
                />
              )}
              <ClientChips
                drafts={items}
                clientId={clientId}
                onChange={setSelectedClientId}
              />
            </Column>
          }
          ListEmptyComponent={
            items.length > 0 ? (
              <EmptyState
                icon="search"
                title="No update matches"
                message="Try another case number or name."
              />
            ) : (
              <EmptyState
                icon="checkmark-done"
                title="No updates due"
                message="Each open order’s next update is drafted here on the day it is due."
              />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<ThemedRefreshControl {...refresh} />}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={listStyles.content}
        />
      </View>
      {editedDraft && (
        <DraftSheet draft={editedDraft} onClose={() => setEditedDraft(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACING.small } });
