import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { useQueueItems } from "@/hooks/syncQueue/useQueueItems";
import { formatCount } from "@/lib/format/text";

/** Points to the sync queue, since rejected operations no longer appear on the assignment. */
export function RejectedItemsBanner({
  assignment,
}: AssignmentProps): ReactNode {
  const router = useRouter();
  const rejectedCount = useQueueItems().filter(
    ({ aggregateId, state }) =>
      aggregateId === assignment.id && state === "rejected",
  ).length;
  if (rejectedCount === 0) return null;
  return (
    <ActionBanner
      tone="danger"
      title={`${formatCount(rejectedCount, "item")} not accepted`}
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
