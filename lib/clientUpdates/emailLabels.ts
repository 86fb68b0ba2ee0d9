/** The words for a client's e-mail, its status and the reason for that. */
import type { ClientEmail } from "@/lib/clientUpdates/requests";
import { formatCount, joinDetails } from "@/lib/format/text";

const KIND_LABELS = {
  hook: "On hook",
  release: "Correction",
  recovery_report: "Recovery report",
};

const REASON_MESSAGES: Record<NonNullable<ClientEmail["reason"]>, string> = {
  flagged:
    "The order is flagged or stopped. This is sent once that is resolved.",
  photos_missing:
    "Photos are still on the agent’s phone. The report is sent when the last one arrives.",
  no_address: "This client has no e-mail address. Add one, then try again.",
  rejected:
    "The mail server refused it. Check the client’s address, then try again.",
  unreachable:
    "The mail server couldn’t be reached, or asked to try later. The client has received nothing.",
  report_too_large:
    "The report is too large for e-mail. Open the order and share it another way.",
  render_failed:
    "The report couldn’t be made. Try again, or open the order and share it from there.",
  interrupted:
    "The mail server never answered, so the client may have it. Ask them before you send it again.",
  restored:
    "The server was restored from a backup, so this may have been sent. Ask the client before you send it again.",
  outdated:
    "The order or the client changed before it was sent, so it no longer applied.",
  dismissed: "A manager canceled it.",
};

export function describeEmailContent({
  kind,
  update_count,
  case_number,
}: ClientEmail): string {
  if (kind !== "updates") return joinDetails(KIND_LABELS[kind], case_number);
  return update_count > 0 ? formatCount(update_count, "update") : "Updates";
}

export function explainEmailStatus({ status, reason }: ClientEmail): string {
  if (status === "accepted") {
    return reason
      ? "A manager marked it as received."
      : "Your mail server accepted it for delivery.";
  }
  if (reason === null) return "It is on its way to your mail server.";
  const message = REASON_MESSAGES[reason];
  return status === "queued"
    ? `${message} It is tried again each minute.`
    : message;
}

export function isInProgress({ status }: ClientEmail): boolean {
  return status === "queued" || status === "sending";
}

export function describeInterval(intervalDays: number | null): string {
  if (intervalDays === null) return "Off";
  return intervalDays === 1 ? "Every day" : `Every ${intervalDays} days`;
}
