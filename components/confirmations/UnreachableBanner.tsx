import type { ReactNode } from "react";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import { useUnreachableMessage } from "@/hooks/confirmations/useUnreachableMessage";

interface UnreachableBannerProps {
  isRetrying: boolean;
  onRetry(): void;
  onConfirmByPhone(): void;
}

/** Shown after a confirmation request that got no response. */
export function UnreachableBanner({
  isRetrying,
  onRetry,
  onConfirmByPhone,
}: UnreachableBannerProps): ReactNode {
  const unreachableMessage = useUnreachableMessage();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="Not confirmed"
      message={isRetrying ? "Trying again…" : unreachableMessage}
      trailing={
        <IconButton
          icon="refresh"
          color="warning"
          accessibilityLabel="Confirm order"
          disabled={isRetrying}
          onPress={onRetry}
        />
      }
    >
      <Row gap={SPACING.small} wrap>
        <CallOfficeButton variant="surface" size="small" fill />
        <Button
          label="Confirm by phone"
          variant="surface"
          size="small"
          fill
          onPress={onConfirmByPhone}
        />
      </Row>
    </Banner>
  );
}
