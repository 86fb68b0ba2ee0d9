import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import type { ManagerActionProps } from "@/components/assignments/detail/ManagerActions";
import { RecoveryReportSharing } from "@/components/assignments/detail/RecoveryReportSharing";
import { Button } from "@/components/ui/Button";
import { useHoldRelease } from "@/hooks/assignments/useHoldRelease";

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
  return (
    <RecoveryReportSharing
      assignment={assignment}
      renderControl={(startSharing) => (
        <Button
          label="Share report"
          icon="share-outline"
          fill
          onPress={startSharing}
        />
      )}
    />
  );
}
