import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { ROLE_LABELS } from "@/lib/accounts/users";
import { joinDetails } from "@/lib/format/text";

export function CurrentUserSummary({
  numberOfLines,
}: {
  numberOfLines?: number;
}): ReactNode {
  const user = useCurrentUser();
  const companyName = useOfflineState((state) => state.company?.name);
  return (
    <Row gap={SPACING.card}>
      <Avatar name={user.display_name} size={54} />
      <Column gap={0} fill>
        <Text variant="title" numberOfLines={numberOfLines}>
          {user.display_name}
        </Text>
        <Text variant="caption" numberOfLines={numberOfLines}>
          {joinDetails(ROLE_LABELS[user.role], companyName)}
        </Text>
      </Column>
    </Row>
  );
}
