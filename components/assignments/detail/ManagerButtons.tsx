import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import type { ManagerActionProps } from "@/components/assignments/detail/ManagerActions";
import { Button } from "@/components/ui/Button";
import { useHoldRelease } from "@/hooks/assignments/useHoldRelease";
import { useShareDocument } from "@/hooks/useShareDocument";
import { getRecoveryReportDownload } from "@/lib/assignments/documents";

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
  const releaseHolds = useHoldRelease();
  return (
    <Button
      label="Release hold"
      icon="lock-open"
      fill
      onPress={() => releaseHolds([assignment])}
    />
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
