import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import type { ManagerActionProps } from "@/components/assignments/detail/ManagerActions";
import { Button } from "@/components/ui/Button";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import { useShareDocument } from "@/hooks/useShareDocument";
import { buildAssignmentUpdate } from "@/lib/assignments/assignmentOperations";
import { getRecoveryReportDownload } from "@/lib/documents/assignmentDocuments";

/** The manager's bottom bar for an assignment that is on hold or has a recovery. */
export function ManagerButtons({
  assignment,
  onOpenSheet,
}: ManagerActionProps): ReactNode {
  const { status } = assignment;
  return (
    <>
      {status !== "Closed" && (
        <Button
          label="Close"
          icon="archive"
          variant="secondary"
          fill
          onPress={() => onOpenSheet("close")}
        />
      )}
      {status === "OnHold" ? (
        <ReleaseHoldButton assignment={assignment} />
      ) : (
        <ShareReportButton assignment={assignment} />
      )}
    </>
  );
}

function ReleaseHoldButton({ assignment }: AssignmentProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const saveOperations = useSaveOperations();

  async function releaseHold(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Release this hold?",
      message: assignment.recovery
        ? "The asset is already recovered, so the assignment goes back to Recovered."
        : "The assignment goes back to Open, and the asset may be recovered again.",
      confirmLabel: "Release hold",
    });
    if (isConfirmed)
      await saveOperations(
        [buildAssignmentUpdate(assignment, { status: "Open" })],
        "Hold released",
      );
  }

  return (
    <Button label="Release hold" icon="lock-open" fill onPress={releaseHold} />
  );
}

function ShareReportButton({ assignment }: AssignmentProps): ReactNode {
  const { shareDocument, isSharing } = useShareDocument();
  return (
    <Button
      label="Share report"
      icon="share-outline"
      fill
      isLoading={isSharing}
      onPress={() => shareDocument(getRecoveryReportDownload(assignment))}
    />
  );
}
