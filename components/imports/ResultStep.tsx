import * as Haptics from "expo-haptics";
import { useRouter } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { ImportFrame } from "@/components/imports/ImportFrame";
import { InactiveStatusBanner } from "@/components/imports/InactiveStatusBanner";
import { PreviewRowList } from "@/components/imports/PreviewRowList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { formatCount } from "@/lib/format/text";
import type {
  ImportCounts,
  InactiveStatuses,
} from "@/lib/imports/importRequests";

interface ResultStepProps {
  importId: string;
  agentId: string | null;
  counts: ImportCounts;
  inactiveStatuses: InactiveStatuses;
  /** Set when the file has another sheet. */
  onChooseSheet?(): void;
  onDiscardFile(): void;
}

export function ResultStep({
  importId,
  agentId,
  counts,
  inactiveStatuses,
  onChooseSheet,
  onDiscardFile,
}: ResultStepProps): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const agentName = useOfflineState(
    (state) => agentId && getUserName(state.users, agentId),
  );
  const title = `${formatCount(counts.imported_count, "assignment")} imported`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [title]);

  function openList(): void {
    router.dismissTo({
      pathname: "/assignments",
      params: agentId
        ? { agentId }
        : { actionRequired: "unassigned", select: "1" },
    });
  }

  return (
    <ImportFrame
      footer={
        <>
          <Button
            label="Another file"
            fill={hasLargeText}
            variant="secondary"
            onPress={onDiscardFile}
          />
          <Button
            label={agentId ? "View them" : "Assign them"}
            fill
            onPress={openList}
          />
        </>
      }
    >
      <PreviewRowList
        importId={importId}
        counts={counts}
        acceptedOutcome="imported"
        header={
          <>
            <InactiveStatusBanner statuses={inactiveStatuses} />
            <EmptyState
              icon="checkmark-circle"
              tone="success"
              title={title}
              message={
                agentName
                  ? `Assigned to ${agentName}.`
                  : "They don’t have an agent yet."
              }
            >
              {onChooseSheet && (
                <Button
                  label="Import another sheet"
                  variant="secondary"
                  size="small"
                  onPress={onChooseSheet}
                />
              )}
            </EmptyState>
          </>
        }
      />
    </ImportFrame>
  );
}
