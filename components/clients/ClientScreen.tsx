import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { ClientFormSheet } from "@/components/clients/ClientFormSheet";
import { MergeSheet } from "@/components/clients/MergeSheet";
import { EmailSettingsCard } from "@/components/clientUpdates/EmailSettingsCard";
import { HoldLinkCard } from "@/components/holdLinks/HoldLinkCard";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useClientAssignmentCounts } from "@/hooks/useClientAssignmentCounts";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import type { Client } from "@/lib/api/types";
import {
  findClient,
  listCurrentClients,
  listFormerNames,
} from "@/lib/assignments/clients";
import { formatCount, formatPhoneNumber, joinDetails } from "@/lib/format/text";

function ClientSummary({ client }: { client: Client }): ReactNode {
  const clients = useOfflineState((state) => state.clients);
  const assignmentCount = useClientAssignmentCounts()[client.id] ?? 0;
  const formerNames = listFormerNames(clients, client);
  return (
    <>
      <Card>
        <Row>
          <IconTile icon={client.active ? "briefcase" : "moon"} size={52} />
          <Column gap={1} fill>
            <Text variant="title" role="heading">
              {client.name}
            </Text>
            <Text variant="caption">
              {joinDetails(
                client.active ? "Active" : "Inactive",
                formatCount(assignmentCount, "current order"),
              )}
            </Text>
          </Column>
        </Row>
      </Card>
      <ListCard>
        <DetailRow label="Legal owner’s address" value={client.address} />
        <DetailRow
          label="Legal owner’s phone"
          value={client.phone && formatPhoneNumber(client.phone)}
        />
        <DetailRow label="Contact e-mail" value={client.email} />
        {formerNames.length > 0 && (
          <DetailRow label="Also known as" value={formerNames.join("\n")} />
        )}
      </ListCard>
    </>
  );
}

function ClientActions({ client }: { client: Client }): ReactNode {
  const router = useRouter();
  const callNumber = usePhoneCall();
  const clients = useOfflineState((state) => state.clients);
  // `client` becomes the target as soon as the merge is pulled, with the sheet still open.
  const [mergeSource, setMergeSource] = useState<Client | null>(null);
  const canMerge = listCurrentClients(clients).length > 1;
  const { phone } = client;
  return (
    <>
      <ListCard>
        <ListRow
          title="Export an audit"
          subtitle="Case files for a range of dates, as a ZIP"
          leading={<IconTile icon="archive" />}
          onPress={() =>
            router.push({
              pathname: "/audit-export",
              params: { clientId: client.id },
            })
          }
        />
        {phone !== null && (
          <ListRow
            title="Call this client"
            leading={<IconTile icon="call" />}
            onPress={() => callNumber(phone)}
          />
        )}
        {canMerge && (
          <ListRow
            title="Merge into another client"
            subtitle="For a duplicate or another spelling"
            leading={<IconTile icon="git-merge" />}
            onPress={() => setMergeSource(client)}
          />
        )}
      </ListCard>
      {mergeSource && (
        <MergeSheet client={mergeSource} onClose={() => setMergeSource(null)} />
      )}
    </>
  );
}

/** The id of a merged client shows the client that remains. */
export function ClientScreen({ clientId }: { clientId: string }): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const { hasLargeText } = useLayout();
  const client = useOfflineState(({ clients }) =>
    findClient(clients, clientId),
  );
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const [isEditing, setIsEditing] = useState(false);

  if (!client && !hasCompletedFirstSync) {
    return (
      <Screen title="Client">
        <EmptyListContent />
      </Screen>
    );
  }
  if (!client) {
    return (
      <NotFoundScreen
        title="Client"
        message="This isn’t one of your clients."
        destination={{ label: "Go to Clients", href: "/clients" }}
      />
    );
  }
  return (
    <Screen
      title="Client"
      footer={
        <>
          <Button
            label="Edit"
            icon="create-outline"
            variant="secondary"
            fill={hasLargeText}
            onPress={() => setIsEditing(true)}
          />
          <Button
            label="View assignments"
            fill
            onPress={() =>
              router.navigate({
                pathname: "/assignments",
                params: { clientName: client.name },
              })
            }
          />
        </>
      }
    >
      <ScrollContent refresh={refresh}>
        <ClientSummary client={client} />
        <EmailSettingsCard client={client} />
        <HoldLinkCard client={client} />
        <ClientActions client={client} />
      </ScrollContent>
      {isEditing && (
        <ClientFormSheet
          key={client.id}
          client={client}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
