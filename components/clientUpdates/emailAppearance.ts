import type { PillProps } from "@/components/ui/Pill";
import type { ClientEmail } from "@/lib/clientUpdates/requests";

const STATUS_APPEARANCE: Record<ClientEmail["status"], Required<PillProps>> = {
  waiting: { label: "Waiting", icon: "hourglass", tone: "warning" },
  queued: { label: "Sending", icon: "paper-plane", tone: "info" },
  sending: { label: "Sending", icon: "paper-plane", tone: "info" },
  accepted: { label: "Accepted", icon: "checkmark-circle", tone: "success" },
  failed: { label: "Not sent", icon: "alert-circle", tone: "danger" },
  unknown: { label: "Unconfirmed", icon: "help-circle", tone: "warning" },
  canceled: { label: "Canceled", icon: "close-circle", tone: "neutral" },
};

export function getEmailAppearance({
  status,
  reason,
}: ClientEmail): Required<PillProps> {
  if (status === "queued" && reason)
    return { label: "Retrying", icon: "refresh", tone: "warning" };
  // A newer server may send a status that this build does not know.
  return STATUS_APPEARANCE[status] ?? STATUS_APPEARANCE.unknown;
}
