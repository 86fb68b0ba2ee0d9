import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { usePoliceCountdown } from "@/hooks/police/usePoliceCountdown";
import {
  describePoliceCountdown,
  getCurrentPoliceNotification,
  getRepossession,
  isPoliceCallRequired,
} from "@/lib/assignments/towState";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { isHeld } from "@/lib/rules/restrictions";

/** Counts down to the police deadline, and then shows the recorded notification. */
export function PoliceBanner({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const countdown = usePoliceCountdown(assignment);
  const notification = getCurrentPoliceNotification(assignment);
  const openPoliceScreen = (): void =>
    router.push(`/assignments/${assignment.id}/police`);

  if (notification) {
    return (
      <ActionBanner
        tone={isHeld(assignment) ? "neutral" : "success"}
        icon="checkmark-circle"
        title="Police notified"
        message={joinDetails(
          notification.agency,
          formatDateTime(notification.notified_at),
        )}
        action={{
          label: "View",
          accessibilityLabel: "View police notification",
          variant: "surface",
          onPress: openPoliceScreen,
        }}
      />
    );
  }
  const repossession = getRepossession(assignment);
  if (repossession && !isPoliceCallRequired(assignment, repossession)) {
    return (
      <ActionBanner
        tone="neutral"
        icon="shield"
        title="No police call is due"
        message="Under your company’s rules for this state"
        action={{
          label: "Call anyway",
          variant: "surface",
          onPress: openPoliceScreen,
        }}
      />
    );
  }
  if (!countdown) return null;
  return (
    <ActionBanner
      tone={countdown.tone}
      icon="alarm"
      title="Police not notified"
      message={`Call ${describePoliceCountdown(countdown.remainingMs)}`}
      action={{ label: "Notify police", onPress: openPoliceScreen }}
    />
  );
}
