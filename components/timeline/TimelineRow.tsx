import type { ReactNode } from "react";

import { ENTRY_APPEARANCE } from "@/components/timeline/entryAppearance";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { getMaxFontScale } from "@/components/ui/longWords";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { describeAttribution } from "@/lib/timeline/buildTimeline";
import type { TimelineEntry } from "@/lib/timeline/types";

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Names the assignment, in a list that mixes several. It replaces the entry's details. */
  subject?: string;
}

export function TimelineRow({ entry, subject }: TimelineRowProps): ReactNode {
  const lines = subject ? [subject] : entry.details;
  return (
    <Row align="flex-start" accessible>
      <IconTile {...ENTRY_APPEARANCE[entry.kind]} shape="circle" size={32} />
      <Column gap={1} fill>
        <Row gap={SPACING.tiny} justify="space-between" wrap>
          <Text variant="bodyStrong">{entry.title}</Text>
          {entry.isUnsent && (
            <Pill label="Pending" tone="warning" icon="cloud-upload" />
          )}
        </Row>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="caption"
            color="text"
            maxFontSizeMultiplier={getMaxFontScale(line)}
          >
            {line}
          </Text>
        ))}
        <Text variant="caption">{describeAttribution(entry)}</Text>
      </Column>
    </Row>
  );
}
