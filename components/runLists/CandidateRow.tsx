import { memo, type ReactNode } from "react";

import { AssignmentTypePill } from "@/components/assignments/AssignmentTypePill";
import { StatusPill } from "@/components/assignments/StatusPill";
import { IncidentWarningLine } from "@/components/incidents/IncidentWarnings";
import { TouchableCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { SelectionMark } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { getDestination } from "@/lib/addresses/destination";
import { describeDistance, NO_DESTINATION_TEXT } from "@/lib/addresses/labels";
import type { Assignment } from "@/lib/api/types";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import type { Coordinates } from "@/lib/device/adapters";
import { getWarningTitle } from "@/lib/evidence/incidents";
import { joinDetails } from "@/lib/format/text";

interface CandidateRowProps {
  assignment: Assignment;
  origin: Coordinates | null;
  isSelected: boolean;
  disabled: boolean;
  onToggle(assignmentId: string): void;
}

export const CandidateRow = memo(function CandidateRow({
  assignment,
  origin,
  isSelected,
  disabled,
  onToggle,
}: CandidateRowProps): ReactNode {
  const styles = useStyles();
  const { id, case_number, debtor_name, status } = assignment;
  const destination = getDestination(assignment, origin);
  const address = destination
    ? (destination.address?.address_text ?? destination.title)
    : NO_DESTINATION_TEXT;
  const distanceText = describeDistance(destination?.location ?? null, origin);
  const title = describeAsset(assignment);
  const warningTitle = getWarningTitle(assignment);
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={[
        warningTitle,
        title,
        case_number,
        STATUS_LABELS[status],
        joinDetails(address, distanceText, describeAssignmentType(assignment)),
      ]
        .filter(Boolean)
        .join(", ")}
      disabled={disabled}
      onPress={() => onToggle(id)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      <Column gap={1} fill>
        <IncidentWarningLine title={warningTitle} />
        <Row gap={SPACING.tiny} justify="space-between" wrap>
          <Text variant="button" numberOfLines={2}>
            {title}
          </Text>
          <StatusPill status={status} />
        </Row>
        <Text variant="caption">
          {joinDetails(case_number, debtor_name, distanceText)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {address}
        </Text>
        <AssignmentTypePill assignment={assignment} />
      </Column>
    </TouchableCard>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    marginBottom: SPACING.small,
    paddingVertical: 10,
  },
  selected: { borderColor: colors.primary },
}));
