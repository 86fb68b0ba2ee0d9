import type {
  Assignment,
  HoldAlert,
  OperationInput,
  StatusEvent,
  TimelineNote,
} from "@/lib/api/types";
import { CLOSE_REASON_LABELS } from "@/lib/assignments/labels";
import { formatTimePhrase } from "@/lib/format/dates";
import { quoteText } from "@/lib/format/text";
import { hasVehicle } from "@/lib/rules/custody";
import { isRecoverable } from "@/lib/rules/statusRules";
import type { OfflineState } from "@/lib/store/types";

/** An acknowledgement that the server rejected stays in the queue, and still counts. */
export function listUnacknowledgedAlerts({
  user,
  holdAlerts,
  queuedOperations,
}: OfflineState): HoldAlert[] {
  return [...holdAlerts.values()].filter(
    ({ id, agent_id, acknowledged_at, superseded_at }) =>
      agent_id === user.id &&
      acknowledged_at === null &&
      superseded_at === null &&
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

/** One alert per assignment. Those whose recipient has the vehicle go first. */
export function buildAlertBatch(
  alerts: HoldAlert[],
  assignments: OfflineState["assignments"],
): HoldAlert[] {
  function isForCustodian({ assignment_id, agent_id }: HoldAlert): boolean {
    const assignment = assignments.get(assignment_id);
    return assignment !== undefined && hasVehicle(assignment, agent_id);
  }
  const latestAlerts = getLatestAlerts(alerts, "assignment_id");
  return [
    ...latestAlerts.filter(isForCustodian),
    ...latestAlerts.filter((alert) => !isForCustodian(alert)),
  ];
}

/** For managers: each recipient's latest alert, while it is unacknowledged or still applies. */
export function listAssignmentAlerts(
  holdAlerts: OfflineState["holdAlerts"],
  assignment: Assignment,
): HoldAlert[] {
  const alerts = [...holdAlerts.values()].filter(
    ({ assignment_id, superseded_at }) =>
      assignment_id === assignment.id && superseded_at === null,
  );
  return getLatestAlerts(alerts, "agent_id").filter(
    ({ acknowledged_at, agent_id }) => {
      if (acknowledged_at === null || assignment.status === "OnHold")
        return true;
      return isRecoverable(assignment)
        ? agent_id !== assignment.agent_id
        : !assignment.recovery;
    },
  );
}

/** The server retries a failed text, so it may have been sent since. */
export function hasSmsFailed({
  sms_failed_at,
  sms_sent_at,
}: HoldAlert): boolean {
  return sms_failed_at !== null && sms_sent_at === null;
}

export function describeSmsStatus({
  sms_failed_at,
  sms_sent_at,
}: HoldAlert): string {
  if (sms_sent_at) return `Text sent ${formatTimePhrase(sms_sent_at)}`;
  return sms_failed_at
    ? `Text failed ${formatTimePhrase(sms_failed_at)}`
    : "No text sent yet";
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
  vin_changed: "VIN changed",
};

const WITHDRAWAL_PHRASES: Record<HoldAlert["reason"], string> = {
  on_hold: "put this order on hold",
  closed: "closed this order",
  deleted: "canceled this order",
  reassigned: "took you off this order",
  vin_changed: "changed this order’s VIN",
};

/** "The office put this order on hold at 11:37 PM." */
function describeWithdrawal(
  reason: HoldAlert["reason"],
  at: string,
  statusEvent: StatusEvent | undefined,
): string {
  const isFromClient = reason === "on_hold" && statusEvent?.clerk_name;
  return `The ${isFromClient ? "client" : "office"} ${WITHDRAWAL_PHRASES[reason]} ${formatTimePhrase(at)}.`;
}

/** `alerts` holds one alert per assignment. */
export function describeAlertBatch(
  alerts: HoldAlert[],
  assignments: ReadonlyMap<string, Assignment>,
): string {
  const [alert] = alerts;
  return alert && alerts.length === 1
    ? describeWithdrawal(
        alert.reason,
        alert.created_at,
        assignments.get(alert.assignment_id)?.status_events.at(-1),
      )
    : `The office stopped ${alerts.length} of your orders.`;
}

function describeAutomaticHold(
  { at, by }: StatusEvent,
  notes: TimelineNote[],
): string {
  return notes.some(
    (note) => note.kind === "restored_assignment" && note.by === by,
  )
    ? `The office deleted this order. It came back on hold ${formatTimePhrase(at)}, when the agent’s work arrived.`
    : `This order went on hold automatically ${formatTimePhrase(at)}.`;
}

/** Explains the status of an assignment that is OnHold or Closed. */
export function describeWithdrawnStatus({
  status,
  status_events,
  timeline_notes,
  close_reason,
  updated_at,
}: Assignment): string {
  const statusEvent = status_events.findLast(
    ({ to_status }) => to_status === status,
  );
  return [
    statusEvent?.is_automatic && !statusEvent.clerk_name
      ? describeAutomaticHold(statusEvent, timeline_notes)
      : describeWithdrawal(
          status === "OnHold" ? "on_hold" : "closed",
          statusEvent?.at ?? updated_at,
          statusEvent,
        ),
    close_reason && `Reason: ${CLOSE_REASON_LABELS[close_reason]}`,
    statusEvent?.note && quoteText(statusEvent.note),
  ]
    .filter(Boolean)
    .join("\n");
}
