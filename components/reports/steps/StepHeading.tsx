import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { SegmentedProgress } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { STEP_TITLES } from "@/lib/reports/reportForm";

interface StepHeadingProps {
  stepIndex: number;
  accessory: ReactNode;
}

export function StepHeading({
  stepIndex,
  accessory,
}: StepHeadingProps): ReactNode {
  const progressText = `Step ${stepIndex + 1} of ${STEP_TITLES.length}`;
  const title = STEP_TITLES[stepIndex];

  // A screen reader's focus stays on the footer button when the step changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${progressText}, ${title}`);
  }, [progressText, title]);

  return (
    <Column>
      <SegmentedProgress
        segmentColors={STEP_TITLES.map((_, index) =>
          index <= stepIndex ? "primary" : "border",
        )}
      />
      <Row>
        <Column gap={0} fill>
          <Text variant="label">{progressText}</Text>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        {accessory}
      </Row>
    </Column>
  );
}
