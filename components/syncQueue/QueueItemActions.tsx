import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useQueueCommands } from "@/hooks/syncQueue/useQueueCommands";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  describeNextStep,
  getNextStep,
  isRetryDue,
} from "@/lib/syncQueue/nextSteps";
import {
  getCorrectionPath,
  isActionRequired,
  type QueueItem,
} from "@/lib/syncQueue/queueItems";

interface ItemsProps {
  /** One item, or the rejected items of one aggregate. */
  items: QueueItem[];
}

interface NextStepTextProps extends ItemsProps {
  /** The enclosing group's items, whose text is not repeated. */
  groupItems?: QueueItem[];
}

export function NextStepText({
  items,
  groupItems,
}: NextStepTextProps): ReactNode {
  const nextStep = useOfflineState((state) => getNextStep(items, state));
  const text = describeNextStep(items, nextStep);
  const groupText = useOfflineState(
    (state) =>
      groupItems &&
      describeNextStep(groupItems, getNextStep(groupItems, state)),
  );
  if (!text || text === groupText) return null;
  return (
    <Text
      variant="captionStrong"
      color={isRetryDue(nextStep) ? "text" : "danger"}
    >
      {text}
    </Text>
  );
}

interface QueueItemButtonsProps extends ItemsProps {
  /** Completes the buttons' accessibility labels. */
  name: string;
  /** The item's group has the Retry button. */
  isGrouped?: boolean;
}

export function QueueItemButtons({
  items,
  name,
  isGrouped = false,
}: QueueItemButtonsProps): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const { retryItems, confirmDiscard } = useQueueCommands();
  const nextStep = useOfflineState((state) => getNextStep(items, state));
  const correctionPath =
    !isGrouped && items.map(getCorrectionPath).find(Boolean);
  const isProminent = !isGrouped && items.some(isActionRequired);
  const canRetry =
    !isGrouped &&
    !correctionPath &&
    // A group's other items can be sent without its released recovery.
    (nextStep !== "discard_released" || items.length > 1) &&
    items.every(({ state }) => state !== "unreadable" && state !== "uploading");

  return (
    <>
      <Button
        label="Discard"
        accessibilityLabel={`Discard ${name}`}
        variant={isProminent ? "destructiveSecondary" : "plain"}
        size="small"
        fill={hasLargeText || isProminent}
        onPress={() => confirmDiscard(items)}
      />
      {canRetry && (
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${name}`}
          variant={isRetryDue(nextStep) ? "primary" : "secondary"}
          size="small"
          fill={hasLargeText || isProminent}
          onPress={() => retryItems(items)}
        />
      )}
      {correctionPath && (
        <Button
          label="Fix case number"
          size="small"
          fill
          onPress={() => router.push(correctionPath)}
        />
      )}
    </>
  );
}
