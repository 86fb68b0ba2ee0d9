import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NextRetryCaption } from "@/components/syncQueue/NextRetryCaption";
import { OperationInputPanel } from "@/components/syncQueue/OperationInputPanel";
import { QueueItemHeading } from "@/components/syncQueue/QueueItemHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useQueueCommands } from "@/hooks/syncQueue/useQueueCommands";
import { useLayout } from "@/hooks/useLayout";
import { joinDetails } from "@/lib/format/text";
import { describeItemFailure } from "@/lib/syncQueue/itemActions";
import {
  getCorrectionPath,
  isActionRequired,
  type QueueItem,
} from "@/lib/syncQueue/queueItems";

export const QueueItemCard = memo(function QueueItemCard({
  item,
}: {
  item: QueueItem;
}): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const { retryItems, confirmDiscard } = useQueueCommands();
  const { source, state } = item;
  const itemName = joinDetails(item.title, item.subjectLabel);
  const failureText = describeItemFailure(item);
  const correctionPath = getCorrectionPath(item);
  const isPending = !isActionRequired(item);
  const hasFullWidthButtons = hasLargeText || !isPending;
  const canRetry =
    !correctionPath && state !== "unreadable" && state !== "uploading";

  return (
    <Card style={styles.card}>
      <QueueItemHeading item={item} />
      {failureText ? (
        <Text variant="captionStrong" color="danger">
          {failureText}
        </Text>
      ) : null}
      {source.type === "operation" && state === "rejected" && (
        <OperationInputPanel operation={source.queued.operation} />
      )}
      <Row gap={SPACING.small} justify="flex-end" wrap>
        {isPending && (
          <Column
            fill
            style={hasLargeText ? styles.fullWidthCaption : styles.caption}
          >
            <NextRetryCaption item={item} />
          </Column>
        )}
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${itemName}`}
          variant={isPending ? "plain" : "destructiveSecondary"}
          size="small"
          fill={hasFullWidthButtons}
          onPress={() => confirmDiscard([item])}
        />
        {canRetry && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${itemName}`}
            variant="secondary"
            size="small"
            fill={hasFullWidthButtons}
            onPress={() => retryItems([item])}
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
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 10 },
  caption: { minWidth: "35%" },
  fullWidthCaption: { minWidth: "100%" },
});
