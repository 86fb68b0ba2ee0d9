import * as Haptics from "expo-haptics";
import { useRouter } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { ImportFrame } from "@/components/imports/ImportFrame";
import { PreviewRowList } from "@/components/imports/PreviewRowList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount } from "@/lib/format/text";
import type { ImportCounts } from "@/lib/imports/importRequests";
import { getUserName } from "@/lib/users/labels";

interface ResultStepProps {
  importId: string;
  agentId: string | null;
  counts: ImportCounts;
  /** Set when the file has another sheet. */
  onChooseSheet?(): void;
  onDiscardFile(): void;
}

export function ResultStep({
  importId,
  agentId,
  counts,
  onChooseSheet,
  onDiscardFile,
}: ResultStepProps): ReactNode {
  const router = useRouter();
  const agentName = useOfflineState(
    (state) => agentId && getUserName(state.users, agentId),
  );
  const title = `${formatCount(counts.imported_count, "order")} imported`;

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
            variant="secondary"
            onPress={onDiscardFile}
          />
          <Button
            label={agentId ? "View orders" : "Assign orders"}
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
        }
      />
    </ImportFrame>
  );
}
