import * as Haptics from "expo-haptics";
import { useRouter } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { ImportFrame } from "@/components/imports/ImportFrame";
import { PreviewList } from "@/components/imports/PreviewList";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useGoBack } from "@/hooks/useGoBack";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { isUnassigned } from "@/lib/assignments/actionRequired";
import { formatCount } from "@/lib/format/text";
import type { ImportCounts } from "@/lib/imports/importRequests";

interface ResultStepProps {
  importId: string;
  agentId: string | null;
  assignsByZone: boolean;
  counts: ImportCounts;
  agentName: string | null;
  /** Set when the file has another sheet. */
  onChooseSheet?(): void;
  onDiscardFile(): void;
}

function describeAgents(
  agentName: string | null,
  assignsByZone: boolean,
): string {
  if (assignsByZone)
    return `Assigned by zone${agentName ? `, and the rest to ${agentName}` : ""}.`;
  return agentName
    ? `Assigned to ${agentName}.`
    : "They don’t have an agent yet.";
}

function describeResult(
  { imported_count, applied_change_count }: ImportCounts,
  agentText: string,
): { title: string; message: string } {
  const changeText = `${formatCount(applied_change_count, "change")} applied`;
  if (imported_count === 0)
    return { title: changeText, message: "No new accounts were added." };
  return {
    title: `${formatCount(imported_count, "assignment")} imported`,
    message:
      applied_change_count > 0 ? `${agentText}\n${changeText}.` : agentText,
  };
}

export function ResultStep({
  importId,
  agentId,
  assignsByZone,
  counts,
  agentName,
  onChooseSheet,
  onDiscardFile,
}: ResultStepProps): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const goBack = useGoBack();
  const { title, message } = describeResult(
    counts,
    describeAgents(agentName, assignsByZone),
  );
  const hasUnassigned = useOfflineState(({ assignments }) =>
    [...assignments.values()].some(isUnassigned),
  );
  const needsAgents = !agentId && (!assignsByZone || hasUnassigned);
  const hasBlockedChanges = counts.blocked_change_count > 0;
  const assignLabel = assignsByZone ? "Assign the rest" : "Assign them";

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [title]);

  function openList(): void {
    router.dismissTo({
      pathname: "/assignments",
      params: needsAgents
        ? { actionRequired: "unassigned", select: "1" }
        : { agentId: assignsByZone ? undefined : agentId },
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
          {counts.imported_count > 0 ? (
            <Button
              label={needsAgents ? assignLabel : "View them"}
              fill
              onPress={openList}
            />
          ) : (
            <Button label="Done" fill onPress={goBack} />
          )}
        </>
      }
    >
      <PreviewList
        importId={importId}
        counts={counts}
        header={
          <>
            {hasBlockedChanges && (
              <Banner
                tone="warning"
                title={`${formatCount(counts.blocked_change_count, "change")} couldn’t be applied`}
                message="See why under Changed or Missing."
              />
            )}
            <EmptyState
              icon="checkmark-circle"
              tone={hasBlockedChanges ? "neutral" : "success"}
              title={title}
              message={message}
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
