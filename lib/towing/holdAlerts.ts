import type { Assignment, HoldAlert, OperationInput } from "@/lib/api/types";
import { CLOSE_REASON_LABELS } from "@/lib/assignments/labels";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatTimePhrase } from "@/lib/format/dates";
import { quoteText } from "@/lib/format/text";
import { isFieldWorkAllowed, isRecoverable } from "@/lib/rules/statusRules";
import type { OfflineState } from "@/lib/store/types";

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

/** Whether, after `alert`, the assignment became active and assigned to its agent again. */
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

export const HOLD_REASON_LABELS: Record<HoldAlert["reason"], string> = {
  on_hold: "On hold",
  closed: "Closed",
  deleted: "Canceled",
  reassigned: "Reassigned",
};

const WITHDRAWAL_PHRASES: Record<HoldAlert["reason"], string> = {
  on_hold: "put this order on hold",
  closed: "closed this order",
  deleted: "canceled this order",
  reassigned: "took you off this order",
};

/** "The office put this order on hold at 11:37 PM." */
function describeWithdrawal(reason: HoldAlert["reason"], at: string): string {
  return `The office ${WITHDRAWAL_PHRASES[reason]} ${formatTimePhrase(at)}.`;
}

/** `alerts` holds one alert per assignment. */
export function describeAlertBatch(alerts: HoldAlert[]): string {
  const [alert] = alerts;
  return alert && alerts.length === 1
    ? describeWithdrawal(alert.reason, alert.created_at)
    : `The office stopped ${alerts.length} of your orders.`;
}

/** Explains the status of an assignment that is OnHold or Closed. */
export function describeWithdrawnStatus({
  status,
  status_events,
  close_reason,
  updated_at,
}: Assignment): string {
  const statusEvent = status_events.findLast(
    ({ to_status }) => to_status === status,
  );
  return [
    describeWithdrawal(
      status === "OnHold" ? "on_hold" : "closed",
      statusEvent?.at ?? updated_at,
    ),
    close_reason && `Reason: ${CLOSE_REASON_LABELS[close_reason]}`,
    statusEvent?.note && quoteText(statusEvent.note),
  ]
    .filter(Boolean)
    .join("\n");
}
