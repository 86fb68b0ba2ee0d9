import { memo, type ReactNode } from "react";

import { AssignmentSummary } from "@/components/assignments/AssignmentSummary";
import { IncidentWarningLine } from "@/components/incidents/IncidentWarnings";
import { Avatar } from "@/components/ui/Avatar";
import { TouchableCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { IconTile } from "@/components/ui/IconTile";
import { SelectionMark } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { getBestAddressText } from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import {
  ACTION_REQUIRED_LABELS,
  isFlagged,
  isPoliceNotificationDue,
} from "@/lib/assignments/actionRequired";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import {
  describeSortValue,
  type SortOrder,
} from "@/lib/assignments/sortOrders";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { getWarningTitle } from "@/lib/evidence/incidents";
import { isRemoved } from "@/lib/rules/statusRules";

const AVATAR_SIZE = 26;

interface AssignmentCardProps {
  assignment: Assignment;
  sortOrder: SortOrder;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress(assignmentId: string): void;
  onLongPress?(assignmentId: string): void;
}

export const AssignmentCard = memo(function AssignmentCard({
  assignment,
  sortOrder,
  isSelected,
  onPress,
  onLongPress,
}: AssignmentCardProps): ReactNode {
  const styles = useStyles();
  const { id, agent_id, recovery } = assignment;
  const agentName = useOfflineState(({ user, users }) => {
    if (user.role !== "manager") return null;
    return agent_id
      ? (users.get(agent_id)?.display_name ?? "Agent")
      : "Unassigned";
  });
  const recoveryAuthorText = useOfflineState(({ users }) =>
    recovery && recovery.created_by !== agent_id
      ? `Recovered by ${getUserName(users, recovery.created_by)}`
      : null,
  );
  const hasFlag = agentName !== null && isFlagged(assignment);
  const isPoliceDue = isPoliceNotificationDue(assignment);
  const sortValue = describeSortValue(assignment, sortOrder);
  const warningTitle = getWarningTitle(assignment);
  const labelParts = [
    warningTitle,
    describeAsset(assignment),
    assignment.case_number,
    isRemoved(assignment) ? "Not yours" : STATUS_LABELS[assignment.status],
    describeAssignmentType(assignment),
    getActiveTowEvent(assignment) && "On hook",
    hasFlag && ACTION_REQUIRED_LABELS.flagged,
    isPoliceDue && ACTION_REQUIRED_LABELS.police_due,
    assignment.debtor_name,
    assignment.plate && `plate ${assignment.plate}`,
    getBestAddressText(assignment),
    sortValue,
    recoveryAuthorText,
    agentName,
  ];

  return (
    <TouchableCard
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IncidentWarningLine title={warningTitle} />
      <AssignmentSummary assignment={assignment} />
      {sortValue && <IconCaption icon="time" text={sortValue} />}
      {recoveryAuthorText && (
        <IconCaption icon="checkmark-circle" text={recoveryAuthorText} />
      )}
      {(agentName !== null || isPoliceDue) && (
        <Row style={styles.footer}>
          <Row gap={6} wrap fill>
            {agentName !== null && (
              <Row gap={SPACING.small} style={styles.agent}>
                {agent_id ? (
                  <Avatar name={agentName} size={AVATAR_SIZE} />
                ) : (
                  <IconTile
                    icon="person-add"
                    shape="circle"
                    size={AVATAR_SIZE}
                    color="secondaryText"
                  />
                )}
                <Text
                  variant="captionStrong"
                  color={agent_id ? "text" : "secondaryText"}
                  numberOfLines={1}
                >
                  {agentName}
                </Text>
              </Row>
            )}
            {hasFlag && (
              <Pill
                label={ACTION_REQUIRED_LABELS.flagged}
                tone="danger"
                icon="flag"
              />
            )}
            {isPoliceDue && (
              <Pill
                label={ACTION_REQUIRED_LABELS.police_due}
                tone="danger"
                icon="alarm"
              />
            )}
          </Row>
          {isSelected !== undefined && (
            <SelectionMark isSelected={isSelected} />
          )}
        </Row>
      )}
    </TouchableCard>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    marginHorizontal: SPACING.gap / 2,
    marginBottom: SPACING.gap,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  footer: {
    marginTop: "auto",
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  agent: { flexGrow: 1, maxWidth: "100%" },
}));
