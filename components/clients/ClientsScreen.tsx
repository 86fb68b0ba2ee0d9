import { useRouter } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { ClientFormSheet } from "@/components/clients/ClientFormSheet";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { listStyles } from "@/components/runLists/listStyles";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SearchBar } from "@/components/ui/SearchBar";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SPACING } from "@/constants/theme";
import { useClientAssignmentCounts } from "@/hooks/useClientAssignmentCounts";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import type { Client } from "@/lib/api/types";
import { listCurrentClients } from "@/lib/assignments/clients";
import { normalizeSearchText } from "@/lib/assignments/search";
import { formatCount, joinDetails } from "@/lib/format/text";

const MIN_SEARCHABLE_CLIENT_COUNT = 10;

function ClientList({ clients }: { clients: Client[] }): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const countsByClientId = useClientAssignmentCounts();
  const [searchText, setSearchText] = useState("");
  const query = normalizeSearchText(searchText);
  const isSearchable =
    clients.length >= MIN_SEARCHABLE_CLIENT_COUNT || searchText !== "";
  const matches = clients
    .filter(({ name }) => normalizeSearchText(name).includes(query))
    .sort((first, second) => Number(second.active) - Number(first.active));

  return (
    <FlatList
      data={matches}
      renderItem={({ item: { id, name, active } }) => (
        <ListCard>
          <ListRow
            title={name}
            subtitle={joinDetails(
              !active && "Inactive",
              formatCount(countsByClientId[id] ?? 0, "current order"),
            )}
            leading={<IconTile icon={active ? "briefcase" : "moon"} />}
            onPress={() => router.push(`/clients/${id}`)}
          />
        </ListCard>
      )}
      ListHeaderComponent={
        isSearchable ? (
          <SearchBar
            value={searchText}
            placeholder="Client name"
            onChangeText={setSearchText}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No client matches"
          message="Try another part of the name."
        />
      }
      keyboardShouldPersistTaps="handled"
      refreshControl={<ThemedRefreshControl {...refresh} />}
      style={listStyles.container}
      contentContainerStyle={[listStyles.content, styles.content]}
    />
  );
}

function ClientsContent(): ReactNode {
  const records = useOfflineState((state) => state.clients);
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const clients = useMemo(() => listCurrentClients(records), [records]);

  if (clients.length > 0) return <ClientList clients={clients} />;
  if (!hasCompletedFirstSync) return <EmptyListContent />;
  return (
    <ScrollContent>
      <EmptyState
        icon="briefcase"
        title="No clients yet"
        message="Add a lender or forwarder here. Each one that you name on an order is added for you."
      />
    </ScrollContent>
  );
}

export function ClientsScreen(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Clients"
      navigationButton="menu"
      footer={
        <Button
          label="New client"
          icon="add"
          fill
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <ClientsContent />
      {isAdding && <ClientFormSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.small } });
