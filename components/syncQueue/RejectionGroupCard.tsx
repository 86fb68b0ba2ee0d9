import countBy from "lodash/countBy";
import type { ReactNode } from "react";

import {
  NextStepText,
  QueueItemButtons,
} from "@/components/syncQueue/QueueItemActions";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SIZES, SPACING } from "@/constants/theme";
import { formatCount, joinDetails } from "@/lib/format/text";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

interface RejectionGroupCardProps {
  items: QueueItem[];
  isExpanded: boolean;
  onToggle(): void;
}

/** "Photo ×4 · Condition report · Recovery" */
function summarizeTitles(items: QueueItem[]): string {
  return joinDetails(
    ...Object.entries(countBy(items, "title")).map(([title, count]) =>
      count === 1 ? title : `${title} ×${count}`,
    ),
  );
}

/** The rejected items of one assignment or run list, under one Retry. */
export function RejectionGroupCard({
  items,
  isExpanded,
  onToggle,
}: RejectionGroupCardProps): ReactNode {
  const countText = formatCount(items.length, "item");
  const subjectLabel = items[0]?.subjectLabel;
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon="albums" size={SIZES.touchTarget} />
        <Column gap={1} fill>
          <Text variant="bodyStrong">
            {joinDetails(subjectLabel, countText)}
          </Text>
          <Text variant="caption">{summarizeTitles(items)}</Text>
        </Column>
      </Row>
      <NextStepText items={items} />
      <Row gap={SPACING.small} wrap>
        <QueueItemButtons
          items={items}
          name={joinDetails(countText, subjectLabel)}
        />
      </Row>
      <Button
        label={`${isExpanded ? "Hide" : "Show"} ${countText}`}
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        variant="plain"
        size="small"
        onPress={onToggle}
      />
    </Card>
  );
}
