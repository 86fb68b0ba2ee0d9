import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { useQueueCommands } from "@/hooks/syncQueue/useQueueCommands";
import { useQueueItems } from "@/hooks/syncQueue/useQueueItems";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount } from "@/lib/format/text";
import {
  describeNextStep,
  getNextStep,
  isRetryDue,
} from "@/lib/syncQueue/nextSteps";

/** Points to the sync queue, since rejected operations no longer appear on the assignment. */
export function RejectedItemsBanner({
  assignment,
}: AssignmentProps): ReactNode {
  const router = useRouter();
  const { retryItems } = useQueueCommands();
  const items = useQueueItems().filter(
    ({ aggregateId, state }) =>
      aggregateId === assignment.id && state === "rejected",
  );
  const nextStep = useOfflineState((state) => getNextStep(items, state));
  if (items.length === 0) return null;
  if (isRetryDue(nextStep)) {
    return (
      <ActionBanner
        tone="warning"
        title={`${formatCount(items.length, "item")} to send again`}
        message={describeNextStep(items, nextStep) ?? undefined}
        action={{
          label: "Retry",
          accessibilityLabel: "Retry rejected items",
          onPress: () => retryItems(items),
        }}
      />
    );
  }
  return (
    <ActionBanner
      tone="danger"
      title={`${formatCount(items.length, "item")} not accepted`}
      message="Still on this phone"
      action={{
        label: "Review",
        accessibilityLabel: "Review rejected items",
        variant: "surface",
        onPress: () => router.push("/sync-queue"),
      }}
    />
  );
}
