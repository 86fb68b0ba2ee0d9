/** What a manager can do about an e-mail that the mail server has not accepted. */
import type { ClientEmail, EmailAction } from "@/lib/clientUpdates/requests";

export interface EmailActionOption {
  action: EmailAction;
  label: string;
  /** Shown in a confirmation prompt first. */
  warning?: string;
  successMessage: string;
}

const MARK_RECEIVED_OPTION: EmailActionOption = {
  action: "mark_received",
  label: "Mark as received",
  warning: "It then counts as sent, and can’t be sent again.",
  successMessage: "Marked as received",
};

function createSendOption(label: string, warning?: string): EmailActionOption {
  return { action: "send", label, warning, successMessage: "Sending it now" };
}

/** The first option is the recommended one. */
export function listEmailActions({
  kind,
  status,
  reason,
}: Pick<ClientEmail, "kind" | "status" | "reason">): EmailActionOption[] {
  const cancelOption: EmailActionOption = {
    action: "cancel",
    label: "Cancel this e-mail",
    warning:
      kind === "updates"
        ? "Its updates go back to your drafts, with your edits."
        : "It can’t be sent from here afterward.",
    successMessage: "E-mail canceled",
  };
  if (status === "unknown") {
    return [
      MARK_RECEIVED_OPTION,
      createSendOption(
        "Send again",
        "If the first one arrived, the client gets it twice.",
      ),
    ];
  }
  if (status === "waiting") {
    const warning =
      reason === "photos_missing"
        ? "The report goes without the missing photos, and isn’t sent again when they arrive."
        : "The order is still flagged or stopped.";
    return [createSendOption("Send anyway", warning), cancelOption];
  }
  if (status === "failed" && reason === "report_too_large")
    return [cancelOption];
  const hasFailed =
    status === "failed" || (status === "queued" && reason !== null);
  return hasFailed ? [createSendOption("Try again"), cancelOption] : [];
}
