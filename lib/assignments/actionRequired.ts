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
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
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
  unacknowledged_hold: "Not acknowledged",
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

export const isFlagged = memoizeByRecord(
  (assignment: Assignment) => getUnresolvedFlags(assignment).length > 0,
);

export const isPoliceNotificationDue = memoizeByRecord(
  (assignment: Assignment) => getUnreportedRepossession(assignment) !== null,
);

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

/** Infinity for an assignment that needs no attempt. */
const getAttemptDeadlineMs = memoizeByRecord((assignment: Assignment) =>
  isRecoverable(assignment) && !getActiveTowEvent(assignment)
    ? (getLastAttemptAtMs(assignment) ?? getCreatedAtMs(assignment)) +
      MAX_ATTEMPT_INTERVAL_HOURS * millisecondsInHour
    : Infinity,
);

export function isAttemptOverdue(
  assignment: Assignment,
  serverNowMs: number,
): boolean {
  return getAttemptDeadlineMs(assignment) <= serverNowMs;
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
