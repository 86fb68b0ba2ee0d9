import { memo, type ReactNode } from "react";

import { StatusPill } from "@/components/assignments/StatusPill";
import { Avatar } from "@/components/ui/Avatar";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { SelectionMark } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import type { Assignment } from "@/lib/api/types";
import {
  ACTION_REQUIRED_LABELS,
  isFlagged,
  isPoliceNotificationDue,
} from "@/lib/assignments/actionRequired";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import { getCreatedAtMs } from "@/lib/assignments/timestamps";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatShortDuration, formatTimeAgo } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeCity } from "@/lib/zones/labels";

export const ROW_AVATAR_SIZE = 26;

export interface AssignmentRowProps {
  assignment: Assignment;
  serverNowMs: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onOpen(assignmentId: string): void;
  /** Undefined if the assignment cannot be selected. */
  onToggle?(assignmentId: string): void;
}

/** Null while the assignment has no agent. */
export function useAgentName({ agent_id }: Assignment): string | null {
  return useOfflineState(
    ({ users }) => agent_id && getUserName(users, agent_id),
  );
}

export function describeRow(
  assignment: Assignment,
  agentName: string | null,
  serverNowMs: number,
): string {
  return [
    describeAsset(assignment),
    assignment.case_number,
    STATUS_LABELS[assignment.status],
    getActiveTowEvent(assignment) && "On hook",
    isFlagged(assignment) && ACTION_REQUIRED_LABELS.flagged,
    isPoliceNotificationDue(assignment) && ACTION_REQUIRED_LABELS.police_due,
    describeAssignmentType(assignment),
    assignment.debtor_name,
    assignment.plate && `plate ${assignment.plate}`,
    assignment.client_name,
    describeCity(assignment),
    `added ${formatTimeAgo(assignment.created_at, serverNowMs)}`,
    agentName ?? "Unassigned",
  ]
    .filter(Boolean)
    .join(", ");
}

/** The vehicle, with an icon for each problem that a card shows as a pill. */
export function RowTitle({
  assignment,
}: {
  assignment: Assignment;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={SPACING.tiny} style={styles.shrinking}>
      {isFlagged(assignment) && <Icon name="flag" size={13} color="danger" />}
      {isPoliceNotificationDue(assignment) && (
        <Icon name="alarm" size={13} color="danger" />
      )}
      <Text variant="captionStrong" color="text" numberOfLines={1}>
        {describeAsset(assignment)}
      </Text>
    </Row>
  );
}

/** A hold outranks a tow. */
export function RowStatusPill({
  assignment,
}: {
  assignment: Assignment;
}): ReactNode {
  const isStopped = ["OnHold", "Closed"].includes(assignment.status);
  return getActiveTowEvent(assignment) && !isStopped ? (
    <Pill label="On hook" tone="info" icon="link" />
  ) : (
    <StatusPill status={assignment.status} />
  );
}

/** A manager's row on a phone, while selecting or under the map. */
export const CompactRow = memo(function CompactRow({
  assignment,
  serverNowMs,
  isSelected,
  onOpen,
  onToggle,
}: AssignmentRowProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const agentName = useAgentName(assignment);
  const { id } = assignment;
  const isSelecting = isSelected !== undefined;
  const typeText = describeAssignmentType(assignment);
  const hasPill = assignment.status !== "Open" || getActiveTowEvent(assignment);
  return (
    <Touchable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      accessibilityLabel={describeRow(assignment, agentName, serverNowMs)}
      onPress={() => (isSelecting ? onToggle?.(id) : onOpen(id))}
      onLongPress={onToggle && (() => onToggle(id))}
      style={styles.row}
    >
      {isSelecting && <SelectionMark isSelected={isSelected} />}
      <Column gap={0} fill>
        <Row gap={SPACING.small} justify="space-between" wrap={hasLargeText}>
          <RowTitle assignment={assignment} />
          {hasPill ? (
            <RowStatusPill assignment={assignment} />
          ) : (
            <Text variant="caption" numberOfLines={1} style={styles.trailing}>
              {assignment.case_number}
            </Text>
          )}
        </Row>
        <Row gap={SPACING.small} justify="space-between" wrap={hasLargeText}>
          <Text variant="caption" numberOfLines={1}>
            {assignment.client_name}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.trailing}>
            {joinDetails(
              describeCity(assignment),
              formatShortDuration(serverNowMs - getCreatedAtMs(assignment)),
            )}
          </Text>
        </Row>
        {typeText && <Text variant="captionStrong">{typeText}</Text>}
      </Column>
      {agentName ? (
        <Avatar name={agentName} size={ROW_AVATAR_SIZE} />
      ) : (
        <IconTile
          icon="person-add"
          shape="circle"
          size={ROW_AVATAR_SIZE}
          color="secondaryText"
        />
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: SIZES.touchTarget + 2,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  shrinking: { flexShrink: 1 },
  trailing: { flexShrink: 0, maxWidth: "70%" },
}));
