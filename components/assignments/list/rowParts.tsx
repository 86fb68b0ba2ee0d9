/** What a compact row and a table row share. */
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { StatusPill } from "@/components/assignments/StatusPill";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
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
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatTimeAgo } from "@/lib/format/dates";
import { isStopped } from "@/lib/rules/statusRules";
import { describeCity } from "@/lib/zones/labels";

export const ROW_HEIGHT = 50;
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
  numberOfLines = 1,
}: {
  assignment: Assignment;
  numberOfLines?: number;
}): ReactNode {
  return (
    <Row gap={SPACING.tiny} style={styles.title}>
      {isFlagged(assignment) && <Icon name="flag" size={13} color="danger" />}
      {isPoliceNotificationDue(assignment) && (
        <Icon name="alarm" size={13} color="danger" />
      )}
      <Text variant="captionStrong" color="text" numberOfLines={numberOfLines}>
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
  return getActiveTowEvent(assignment) && !isStopped(assignment) ? (
    <Pill label="On hook" tone="info" icon="link" />
  ) : (
    <StatusPill status={assignment.status} />
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
