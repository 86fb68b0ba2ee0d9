import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Card, Divider } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconCaption } from "@/components/ui/IconCaption";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useTeam } from "@/hooks/team/useTeam";
import type { User } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/format/text";
import { describeLastSync } from "@/lib/team/openWork";

interface AgentContactCardProps {
  agent: User;
  serverNowMs: number;
}

function LastSyncCaption({
  agent,
  serverNowMs,
}: AgentContactCardProps): ReactNode {
  const teamQuery = useTeam();
  if (!agent.active)
    return (
      <Text variant="captionStrong" color="danger">
        Deactivated
      </Text>
    );
  if (teamQuery.isPending) return <SkeletonBlock width={120} height={19} />;
  const member =
    teamQuery.isSuccess && teamQuery.data.find(({ id }) => id === agent.id);
  return (
    <Text variant="caption">
      {member
        ? describeLastSync(member, serverNowMs)
        : "Last sync isn’t available right now"}
    </Text>
  );
}

export function AgentContactCard({
  agent,
  serverNowMs,
}: AgentContactCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <Avatar name={agent.display_name} size={52} isMuted={!agent.active} />
        <Column gap={1} fill>
          <Text variant="title" role="heading">
            {agent.display_name}
          </Text>
          <LastSyncCaption agent={agent} serverNowMs={serverNowMs} />
        </Column>
      </Row>
      <Divider />
      <Column gap={6}>
        <IconCaption icon="call" text={formatPhoneNumber(agent.phone)} />
        <Row gap={6}>
          <Icon name="mail" size={15} color="secondaryText" />
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {agent.email}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
