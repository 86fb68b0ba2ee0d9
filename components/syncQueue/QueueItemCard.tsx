import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NextRetryCaption } from "@/components/syncQueue/NextRetryCaption";
import { OperationInputPanel } from "@/components/syncQueue/OperationInputPanel";
import {
  NextStepText,
  QueueItemButtons,
} from "@/components/syncQueue/QueueItemActions";
import { QueueItemHeading } from "@/components/syncQueue/QueueItemHeading";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { joinDetails } from "@/lib/format/text";
import { isActionRequired, type QueueItem } from "@/lib/syncQueue/queueItems";

export const QueueItemCard = memo(function QueueItemCard({
  item,
  groupItems,
}: {
  item: QueueItem;
  /** The items of its group, if it is in one. */
  groupItems?: QueueItem[];
}): ReactNode {
  const { hasLargeText } = useLayout();
  const { source, state } = item;
  const isGrouped = groupItems !== undefined;

  return (
    <Card style={isGrouped && styles.groupedCard}>
      <QueueItemHeading item={item} />
      <NextStepText items={[item]} groupItems={groupItems} />
      {source.type === "operation" && state === "rejected" && (
        <OperationInputPanel operation={source.queued.operation} />
      )}
      <Row gap={SPACING.small} justify="flex-end" wrap>
        {!isActionRequired(item) && (
          <Column
            fill
            style={hasLargeText ? styles.fullWidthCaption : styles.caption}
          >
            <NextRetryCaption item={item} />
          </Column>
        )}
        <QueueItemButtons
          items={[item]}
          name={joinDetails(item.title, item.subjectLabel)}
          isGrouped={isGrouped}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  groupedCard: { marginLeft: SPACING.screen },
  caption: { minWidth: "35%" },
  fullWidthCaption: { minWidth: "100%" },
});
