import type { ReactNode } from "react";

import { NewLinkSheet } from "@/components/holdLinks/NewLinkSheet";
import { PendingHoldsRow } from "@/components/holdLinks/PendingHoldsRow";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { SIZES, SPACING } from "@/constants/theme";
import { useHoldLinks } from "@/hooks/holdLinks/useHoldLinks";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { describeRequestError } from "@/lib/api/failureMessages";
import type { Client } from "@/lib/api/types";
import { formatTimePhrase } from "@/lib/format/dates";
import { listPendingHolds } from "@/lib/holdLinks/clientHolds";
import type { HoldLink } from "@/lib/holdLinks/requests";

function LinkRow({
  link,
  onRevoke,
}: {
  link: HoldLink;
  onRevoke(): void;
}): ReactNode {
  const creatorName = useOfflineState(({ users }) =>
    getUserName(users, link.created_by),
  );
  const creationPhrase = formatTimePhrase(link.created_at);
  return (
    <ListRow
      title={
        link.last_used_at
          ? `Last used ${formatTimePhrase(link.last_used_at)}`
          : "Not used yet"
      }
      subtitle={`Created by ${creatorName} ${creationPhrase}`}
      leading={<IconTile icon="link" />}
      trailing={
        <Button
          label="Revoke"
          accessibilityLabel={`Revoke the link created ${creationPhrase}`}
          variant="destructiveSecondary"
          size="small"
          onPress={onRevoke}
        />
      }
    />
  );
}

export function HoldLinkCard({ client }: { client: Client }): ReactNode {
  const { linksQuery, creation, requestRevocation } = useHoldLinks(client);
  const clients = useOfflineState((state) => state.clients);
  const clientHolds = useOfflineState((state) => state.clientHolds);
  const pendingHolds = listPendingHolds({ clientHolds, clients }, client.id);
  const links = linksQuery.data ?? [];
  return (
    <>
      <ListCard title="Hold link">
        {links.map((link) => (
          <LinkRow
            key={link.id}
            link={link}
            onRevoke={() => void requestRevocation(link)}
          />
        ))}
        {pendingHolds.length > 0 && <PendingHoldsRow holds={pendingHolds} />}
        <Column style={{ padding: SPACING.card }}>
          <Text variant="caption">
            With a link, this client stops its own orders at any hour, without
            an account. You are told of each use.
          </Text>
          {linksQuery.isPending && <SkeletonBlock height={SIZES.control} />}
          {linksQuery.isError && (
            <ActionBanner
              tone="warning"
              title="Couldn’t load the links"
              message={describeRequestError(linksQuery.error)}
              action={{
                label: "Try again",
                onPress: () => void linksQuery.refetch(),
              }}
            />
          )}
          {linksQuery.isSuccess && (
            <Button
              label={links.length > 0 ? "Create another link" : "Create link"}
              icon="add"
              variant="secondary"
              isLoading={creation.isPending}
              onPress={creation.mutate}
            />
          )}
        </Column>
      </ListCard>
      {creation.isSuccess && (
        <NewLinkSheet
          client={client}
          url={creation.data}
          onClose={creation.reset}
        />
      )}
    </>
  );
}
