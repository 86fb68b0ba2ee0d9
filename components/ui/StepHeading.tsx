import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { SegmentedProgress } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { joinDetails } from "@/lib/format/text";

interface StepHeadingProps {
  titles: readonly string[];
  stepIndex: number;
  /** Follows the step number. */
  detail?: string;
  accessory?: ReactNode;
}

export function StepHeading({
  titles,
  stepIndex,
  detail,
  accessory,
}: StepHeadingProps): ReactNode {
  const progressText = `Step ${stepIndex + 1} of ${titles.length}`;
  const title = titles[stepIndex];

  // A screen reader's focus stays on the footer button when the step changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${progressText}, ${title}`);
  }, [progressText, title]);

  return (
    <Column>
      <SegmentedProgress
        segmentColors={titles.map((_, index) =>
          index <= stepIndex ? "primary" : "border",
        )}
      />
      <Row>
        <Column gap={0} fill>
          <Text variant="label">{joinDetails(progressText, detail)}</Text>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        {accessory}
      </Row>
    </Column>
  );
}
