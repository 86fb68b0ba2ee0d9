import { useQuery } from "@tanstack/react-query";
import { useRouter, type Href } from "expo-router";
import type { ReactNode } from "react";

import { EmailActions } from "@/components/clientUpdates/EmailActions";
import { getEmailAppearance } from "@/components/clientUpdates/emailAppearance";
import { Banner } from "@/components/ui/Banner";
import { Card, ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { UPDATES_QUERY_KEY } from "@/hooks/clientUpdates/useUpdateQueries";
import { useOfflineState } from "@/hooks/useOfflineState";
import { findClient } from "@/lib/assignments/clients";
import { listEmailActions } from "@/lib/clientUpdates/emailActions";
import {
  describeEmailContent,
  explainEmailStatus,
} from "@/lib/clientUpdates/emailLabels";
import {
  fetchApprovedUpdates,
  type ClientEmail,
} from "@/lib/clientUpdates/requests";
import { formatDateTime } from "@/lib/format/dates";
import { formatNumber } from "@/lib/format/text";

function ApprovedUpdates({ email }: { email: ClientEmail }): ReactNode {
  const { api } = useSession();
  const {
    data: updates,
    error,
    refetch,
  } = useQuery({
    queryKey: [UPDATES_QUERY_KEY, "approved", email.id, email.update_count],
    queryFn: () => fetchApprovedUpdates(api, email.id),
  });
  if (!updates) {
    return error ? (
      <RequestErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonCards count={1} />
    );
  }
  const omittedCount = email.update_count - updates.length;
  return (
    <>
      {updates.map(({ id, case_number, text }) => (
        <Card key={id} title={case_number}>
          <Text selectable>{text}</Text>
        </Card>
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" align="center">
          And {formatNumber(omittedCount)} more in the same e-mail
        </Text>
      )}
    </>
  );
}

interface EmailSheetProps {
  email: ClientEmail;
  onClose(): void;
}

export function EmailSheet({ email, onClose }: EmailSheetProps): ReactNode {
  const router = useRouter();
  const client = useOfflineState(({ clients }) =>
    findClient(clients, email.client_id),
  );
  const { label, icon, tone } = getEmailAppearance(email);
  const options = listEmailActions(email);

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      title={describeEmailContent(email)}
      subtitle={formatDateTime(email.status_changed_at)}
      onClose={onClose}
      footer={
        options.length > 0 && <EmailActions email={email} options={options} />
      }
    >
      <Banner
        tone={tone}
        icon={icon}
        title={label}
        message={explainEmailStatus(email)}
      />
      <ListCard>
        {client && (
          <ListRow
            title={client.name}
            subtitle={client.email ?? "No e-mail address"}
            leading={<IconTile icon="briefcase" />}
            onPress={() => openScreen(`/clients/${client.id}`)}
          />
        )}
        {email.assignment_id !== null && (
          <ListRow
            title="Open the order"
            leading={<IconTile icon="car-sport" />}
            onPress={() => openScreen(`/assignments/${email.assignment_id}`)}
          />
        )}
        {email.recipient !== null && email.recipient !== client?.email && (
          <DetailRow label="Addressed to" value={email.recipient} />
        )}
        {email.smtp_reply !== "" && (
          <DetailRow label="Mail server’s reply" value={email.smtp_reply} />
        )}
      </ListCard>
      {email.kind === "updates" && email.status !== "canceled" && (
        <ApprovedUpdates email={email} />
      )}
    </Sheet>
  );
}
