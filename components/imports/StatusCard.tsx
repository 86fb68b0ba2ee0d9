import { useState, type ReactNode } from "react";

import { ChoiceGroup } from "@/components/form/ChoiceGroup";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { formatCount, joinDetails } from "@/lib/format/text";
import type { ImportStatus, StatusAnswer } from "@/lib/imports/importRequests";
import {
  ANSWER_GROUPS,
  getDefaultAnswer,
  listGroupOptions,
  REASON_OPTIONS,
} from "@/lib/imports/statusAnswers";

interface StatusCardProps {
  status: ImportStatus;
  /** Distinguishes the status from others with the same label. */
  caption: string;
  answer: StatusAnswer | null;
  onChange(answer: StatusAnswer): void;
}

function describeOrigin(
  { is_remembered, suggestion }: ImportStatus,
  answer: StatusAnswer | null,
): string {
  if (is_remembered) return "answered before";
  return answer && answer === suggestion ? "suggested" : "new";
}

function ReasonChip({ status, answer, onChange }: StatusCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = answer && REASON_OPTIONS[ANSWER_GROUPS[answer]];
  const reason = options?.find(({ value }) => value === answer);
  if (!options || !reason) return null;
  return (
    <Row style={{ marginVertical: -SPACING.tiny }}>
      <Chip
        role="button"
        icon="chevron-down"
        label={`Reason: ${reason.label}`}
        accessibilityLabel={`Reason for ${status.label}: ${reason.label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={`Reason for ${status.label}`}
          options={options}
          selectedValue={reason.value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function StatusCard(props: StatusCardProps): ReactNode {
  const { status, caption, answer, onChange } = props;
  const selectedGroup = answer && ANSWER_GROUPS[answer];
  return (
    <Card style={{ marginBottom: 10 }}>
      <Row gap={SPACING.tiny} justify="space-between" wrap>
        <Text variant="title">{status.label}</Text>
        <Text variant="caption">
          {joinDetails(
            formatCount(status.row_count, "row"),
            describeOrigin(status, answer),
          )}
        </Text>
      </Row>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      <ChoiceGroup
        label={joinDetails(status.label, caption)}
        options={listGroupOptions(status)}
        value={selectedGroup}
        columnCount={3}
        onChange={(group) => {
          if (group && group !== selectedGroup)
            onChange(getDefaultAnswer(status, group));
        }}
      />
      <ReasonChip {...props} />
    </Card>
  );
}
