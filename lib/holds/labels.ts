import type { Assignment, HoldAlert } from "@/lib/api/types";
import { CLOSE_REASON_LABELS } from "@/lib/assignments/labels";
import { formatTimePhrase } from "@/lib/format/dates";
import { quoteText } from "@/lib/format/text";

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
