import type { ReactNode } from "react";

import { ImportFrame } from "@/components/imports/ImportFrame";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { useImportRun } from "@/hooks/imports/useImportRun";
import { useGoBack } from "@/hooks/useGoBack";
import { isTransientFailure } from "@/lib/api/requestFailure";
import type { RequestFailure } from "@/lib/api/types";
import { formatCount, formatNumber } from "@/lib/format/text";
import type {
  ChangeSelection,
  ImportCounts,
} from "@/lib/imports/importRequests";
import { describeImportFailure } from "@/lib/imports/uploadErrors";

interface ProgressStepProps {
  importId: string;
  agentId: string | null;
  assignsByZone: boolean;
  selection: ChangeSelection;
  counts: ImportCounts;
  onProgress(counts: ImportCounts): void;
  onChooseAgent(): void;
  onDiscardFile(): void;
}

function isAgentRejected(failure: RequestFailure): boolean {
  return "agent_id" in failure.fields;
}

function describeInterruption(failure: RequestFailure): string {
  if (failure.code === "network_error")
    return "The signal dropped. The import continues by itself when it’s back.";
  if (isTransientFailure(failure))
    return "The server isn’t responding. The import continues by itself when it’s back.";
  if (isAgentRejected(failure))
    return "The person you chose is no longer an active agent. Choose who gets the remaining assignments.";
  return describeImportFailure(failure);
}

function describeProgress(
  counts: ImportCounts,
  failure: RequestFailure | null,
): string {
  const [doneCount, remainingCount, noun, verb] =
    counts.pending_change_count > 0
      ? [
          counts.applied_change_count,
          counts.pending_change_count,
          "change",
          "applied",
        ]
      : [counts.imported_count, counts.new_count, "assignment", "added"];
  if (remainingCount === 0) return "";
  const ratioText = `${formatNumber(doneCount)} of ${formatCount(doneCount + remainingCount, noun)}`;
  if (!failure) return `${ratioText} ${verb}`;
  // A batch whose response was lost may have been committed.
  return doneCount > 0
    ? `At least ${ratioText} ${verb}`
    : `${ratioText} confirmed so far`;
}

export function ProgressStep({
  importId,
  agentId,
  assignsByZone,
  selection,
  counts,
  onProgress,
  onChooseAgent,
  onDiscardFile,
}: ProgressStepProps): ReactNode {
  const goBack = useGoBack();
  const failure = useImportRun(
    importId,
    agentId,
    assignsByZone,
    selection,
    onProgress,
  );
  const doneCount = counts.imported_count + counts.applied_change_count;
  const totalCount = doneCount + counts.new_count + counts.pending_change_count;

  function renderFooter(): ReactNode {
    if (!failure || isTransientFailure(failure))
      return <Button label="Stop" variant="secondary" fill onPress={goBack} />;
    return isAgentRejected(failure) ? (
      <Button label="Choose another agent" fill onPress={onChooseAgent} />
    ) : (
      <Button label="Choose the file again" fill onPress={onDiscardFile} />
    );
  }

  return (
    <ImportFrame footer={renderFooter()}>
      <ScrollContent>
        <EmptyState
          icon={failure ? "pause" : "document-attach"}
          tone={failure ? "warning" : "neutral"}
          title={failure ? "Import paused" : "Importing…"}
          message={
            failure
              ? describeInterruption(failure)
              : "Keep this screen open until it finishes."
          }
        >
          <ProgressBar
            progress={doneCount / Math.max(totalCount, 1)}
            color={failure ? "warningFill" : "primary"}
            accessibilityLabel="Import progress"
          />
          <Text variant="bodyStrong" align="center" aria-live="polite">
            {describeProgress(counts, failure)}
          </Text>
        </EmptyState>
      </ScrollContent>
    </ImportFrame>
  );
}
