import type { ReactNode } from "react";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import { useUnreachableMessage } from "@/hooks/confirmations/useUnreachableMessage";
import { useHasUnreviewedRestore } from "@/hooks/restores/useRestoreReview";

interface UnreachableBannerProps {
  isRetrying: boolean;
  onRetry(): void;
  onConfirmByPhone(): void;
}

/** Shown when the server cannot confirm the order. */
export function UnreachableBanner({
  isRetrying,
  onRetry,
  onConfirmByPhone,
}: UnreachableBannerProps): ReactNode {
  const unreachableMessage = useUnreachableMessage();
  const hasUnreviewedRestore = useHasUnreviewedRestore();
  return (
    <Banner
      tone="warning"
      icon={hasUnreviewedRestore ? "call" : "cloud-offline"}
      title={hasUnreviewedRestore ? "Call the office" : "Not confirmed"}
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
