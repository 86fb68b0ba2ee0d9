import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { getEmailAppearance } from "@/components/clientUpdates/emailAppearance";
import { EmailSheet } from "@/components/clientUpdates/EmailSheet";
import { listStyles } from "@/components/runLists/listStyles";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { ListCardSegment } from "@/components/ui/ListCardSegment";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SPACING } from "@/constants/theme";
import { useUpdatesRefetch } from "@/hooks/clientUpdates/useUpdateQueries";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRefresh } from "@/hooks/useSyncRefresh";
import { findClient } from "@/lib/assignments/clients";
import { describeEmailContent } from "@/lib/clientUpdates/emailLabels";
import type { ClientEmail } from "@/lib/clientUpdates/requests";
import { formatDateTime } from "@/lib/format/dates";

function EmailRow({
  email,
  onPress,
}: {
  email: ClientEmail;
  onPress(): void;
}): ReactNode {
  const clientName = useOfflineState(
    ({ clients }) => findClient(clients, email.client_id)?.name ?? "Client",
  );
  const appearance = getEmailAppearance(email);
  const details = [
    describeEmailContent(email),
    formatDateTime(email.status_changed_at),
  ];
  return (
    <ListRow
      title={clientName}
      subtitle={details.join("\n")}
      accessibilityLabel={[clientName, appearance.label, ...details].join(", ")}
      trailing={<Pill {...appearance} />}
      onPress={onPress}
    />
  );
}

interface EmailListProps {
  emails: ClientEmail[];
  header: ReactNode;
}

export function EmailList({ emails, header }: EmailListProps): ReactNode {
  const refresh = useRefresh(useUpdatesRefetch());
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEmail = emails.find(({ id }) => id === selectedId);
  return (
    <>
      <FlatList
        data={emails}
        renderItem={({ item, index }) => (
          <ListCardSegment index={index} rowCount={emails.length}>
            <EmailRow email={item} onPress={() => setSelectedId(item.id)} />
          </ListCardSegment>
        )}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListEmptyComponent={
          <EmptyState
            icon="mail"
            title="No e-mails yet"
            message="Each e-mail to a client is listed here, with whether your mail server accepted it."
          />
        }
        refreshControl={<ThemedRefreshControl {...refresh} />}
        style={listStyles.container}
        contentContainerStyle={listStyles.content}
      />
      {selectedEmail && (
        <EmailSheet email={selectedEmail} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.gap } });
