import type { Assignment, HoldAlert } from "@/lib/api/types";
import {
  isFieldWorkAllowed,
  isRecoverable,
} from "@/lib/assignments/statusRules";
import type { OfflineState } from "@/lib/store/types";
import type { OperationInput } from "@/lib/sync/types";
import { getActiveTowEvent } from "@/lib/towing/towEvents";

/** An acknowledgement that the server rejected stays in the queue, and still counts. */
export function listUnacknowledgedAlerts({
  user,
  holdAlerts,
  queuedOperations,
}: OfflineState): HoldAlert[] {
  return [...holdAlerts.values()].filter(
    ({ id, agent_id, acknowledged_at }) =>
      agent_id === user.id &&
      acknowledged_at === null &&
      !queuedOperations.some(({ operation }) => operation.record_id === id),
  );
}

/** Keeps the latest alert for each value of `field`. */
function getLatestAlerts(
  alerts: HoldAlert[],
  field: "assignment_id" | "agent_id",
): HoldAlert[] {
  const latestAlerts = new Map<string, HoldAlert>();
  for (const alert of alerts) {
    const latestAlert = latestAlerts.get(alert[field]);
    if (
      !latestAlert ||
      Date.parse(alert.created_at) >= Date.parse(latestAlert.created_at)
    ) {
      latestAlerts.set(alert[field], alert);
    }
  }
  return [...latestAlerts.values()];
}

/** One alert per assignment. Those with an active tow event go first. */
export function buildAlertBatch(
  alerts: HoldAlert[],
  assignments: OfflineState["assignments"],
): HoldAlert[] {
  function hasActiveTowEvent({ assignment_id }: HoldAlert): boolean {
    const assignment = assignments.get(assignment_id);
    return Boolean(assignment && getActiveTowEvent(assignment));
  }
  const latestAlerts = getLatestAlerts(alerts, "assignment_id");
  return [
    ...latestAlerts.filter(hasActiveTowEvent),
    ...latestAlerts.filter((alert) => !hasActiveTowEvent(alert)),
  ];
}

/** For managers: each agent's latest alert, while it is unacknowledged or still applies. */
export function listAssignmentAlerts(
  holdAlerts: OfflineState["holdAlerts"],
  assignment: Assignment,
): HoldAlert[] {
  const alerts = [...holdAlerts.values()].filter(
    ({ assignment_id }) => assignment_id === assignment.id,
  );
  return getLatestAlerts(alerts, "agent_id").filter(
    ({ acknowledged_at, agent_id }) => {
      if (acknowledged_at === null) return true;
      return agent_id === assignment.agent_id
        ? !isFieldWorkAllowed(assignment) && !assignment.recovery
        : isRecoverable(assignment);
    },
  );
}

/** Whether the assignment became active and the agent's again after `alert`. */
export function isAlertSuperseded(
  alert: HoldAlert,
  assignment: Assignment,
): boolean {
  return (
    assignment.change_sequence > alert.change_sequence &&
    isRecoverable(assignment)
  );
}

export function buildAcknowledgement({ id }: HoldAlert): OperationInput {
  return {
    table: "hold_alerts",
    op: "update",
    record_id: id,
    payload: { acknowledged_at: new Date().toISOString() },
  };
}
