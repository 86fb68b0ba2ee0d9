/** The conditions under which an assignment needs a manager. */
import { millisecondsInHour } from "date-fns/constants";

import type { Assignment, HoldAlert } from "@/lib/api/types";
import {
  getCreatedAtMs,
  getLastAttemptAtMs,
} from "@/lib/assignments/timestamps";
import {
  getActiveTowEvent,
  getUnreportedRepossession,
} from "@/lib/assignments/towState";
import { hasUnresolvedIncident } from "@/lib/rules/incidents";
import { getUnresolvedFlags, isRecoverable } from "@/lib/rules/statusRules";
import type { OfflineState } from "@/lib/store/types";

const MAX_ATTEMPT_INTERVAL_HOURS = 48;

export const ACTION_REQUIRED_KINDS = [
  "flagged",
  "unacknowledged_hold",
  "police_due",
  "unresolved_incident",
  "unassigned",
  "no_recent_attempt",
] as const;
export type ActionRequiredKind = (typeof ACTION_REQUIRED_KINDS)[number];

export const ACTION_REQUIRED_LABELS: Record<ActionRequiredKind, string> = {
  flagged: "Flagged",
  unacknowledged_hold: "Hold not acknowledged",
  police_due: "Police not notified",
  unresolved_incident: "Incident to resolve",
  unassigned: "Unassigned",
  no_recent_attempt: `No attempt in ${MAX_ATTEMPT_INTERVAL_HOURS} hours`,
};

type AssignmentPredicate = (assignment: Assignment) => boolean;

export interface ActionRequiredContext extends Pick<
  OfflineState,
  "holdAlerts" | "users"
> {
  serverNowMs: number;
  /** Restricts the alerts to those of one recipient. */
  agentId?: string | null;
}

export function isFlagged(assignment: Assignment): boolean {
  return getUnresolvedFlags(assignment).length > 0;
}

export function isPoliceNotificationDue(assignment: Assignment): boolean {
  return getUnreportedRepossession(assignment) !== null;
}

/** The alerts that await an acknowledgement, which a deactivated agent cannot give. */
export function listPendingAlerts({
  holdAlerts,
  users,
  agentId,
}: Omit<ActionRequiredContext, "serverNowMs">): HoldAlert[] {
  return [...holdAlerts.values()].filter(
    ({ acknowledged_at, superseded_at, agent_id }) =>
      acknowledged_at === null &&
      superseded_at === null &&
      users.get(agent_id)?.active &&
      (!agentId || agent_id === agentId),
  );
}

export function isUnassigned(assignment: Assignment): boolean {
  return assignment.agent_id === null && isRecoverable(assignment);
}

export function isAttemptOverdue(
  assignment: Assignment,
  serverNowMs: number,
): boolean {
  return (
    isRecoverable(assignment) &&
    (getLastAttemptAtMs(assignment) ?? getCreatedAtMs(assignment)) <=
      serverNowMs - MAX_ATTEMPT_INTERVAL_HOURS * millisecondsInHour &&
    !getActiveTowEvent(assignment)
  );
}

export function createActionRequiredPredicates({
  serverNowMs,
  ...records
}: ActionRequiredContext): Record<ActionRequiredKind, AssignmentPredicate> {
  const alertedAssignmentIds = new Set(
    listPendingAlerts(records).map(({ assignment_id }) => assignment_id),
  );

  return {
    flagged: isFlagged,
    unacknowledged_hold: ({ id }) => alertedAssignmentIds.has(id),
    police_due: isPoliceNotificationDue,
    unresolved_incident: hasUnresolvedIncident,
    unassigned: isUnassigned,
    no_recent_attempt: (assignment) =>
      isAttemptOverdue(assignment, serverNowMs),
  };
}
