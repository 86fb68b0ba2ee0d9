import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import type { HoldAlert } from "@/lib/api/types";
import { formatTimePhrase } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { getAcknowledgementTime } from "@/lib/towing/alertTimes";
import {
  describeSmsStatus,
  hasSmsFailed,
  HOLD_REASON_LABELS,
  listAssignmentAlerts,
} from "@/lib/towing/holdAlerts";

interface AlertDeliveryBannersProps extends AssignmentProps {
  /** Selects the alerts. An unacknowledged one is a warning, and precedes the others. */
  isAcknowledged: boolean;
}

/** Shows a manager each alerted agent's acknowledgement or SMS status. */
export function AlertDeliveryBanners({
  assignment,
  isAcknowledged,
}: AlertDeliveryBannersProps): ReactNode {
  const holdAlerts = useOfflineState((state) => state.holdAlerts);
  return listAssignmentAlerts(holdAlerts, assignment)
    .filter(
      (alert) => Boolean(getAcknowledgementTime(alert)) === isAcknowledged,
    )
    .map((alert) => <AlertDeliveryBanner key={alert.id} alert={alert} />);
}

export function AlertDeliveryBanner({
  alert,
}: {
  alert: HoldAlert;
}): ReactNode {
  const agent = useOfflineState((state) => state.users.get(alert.agent_id));
  const callNumber = usePhoneCall();
  const agentName = agent?.display_name ?? "The agent";
  const reasonLabel = HOLD_REASON_LABELS[alert.reason];
  const acknowledgedAt = getAcknowledgementTime(alert);

  if (acknowledgedAt) {
    return (
      <Banner
        tone="neutral"
        icon="checkmark-done"
        title={`${agentName} saw the alert`}
        message={joinDetails(
          reasonLabel,
          `Acknowledged ${formatTimePhrase(acknowledgedAt)}`,
        )}
      />
    );
  }
  return (
    <ActionBanner
      tone={hasSmsFailed(alert) ? "danger" : "warning"}
      icon="notifications"
      title={`${agentName} hasn’t acknowledged`}
      message={joinDetails(
        reasonLabel,
        alert.stored_at ? "Reached their phone" : "No answer from their phone",
        describeSmsStatus(alert),
      )}
      action={
        agent && {
          label: "Call",
          accessibilityLabel: `Call ${agentName}`,
          icon: "call",
          onPress: () => callNumber(agent.phone),
        }
      }
    />
  );
}
