import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import type { ManagerActionProps } from "@/components/assignments/detail/ManagerActions";
import { RecoveryReportSharing } from "@/components/assignments/detail/RecoveryReportSharing";
import { ReopenButton } from "@/components/reopening/ReopenButton";
import { ClearanceSheet } from "@/components/restrictions/ClearanceSheet";
import { Button } from "@/components/ui/Button";
import { useHoldRelease } from "@/hooks/assignments/useHoldRelease";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Restriction } from "@/lib/api/types";
import { isReleaseBlocked } from "@/lib/assignments/restrictions";
import { getActiveRestrictions } from "@/lib/rules/restrictions";

/** The manager's bottom bar for an assignment that is on hold, is closed or has a recovery. */
export function ManagerButtons({
  assignment,
  onOpenSheet,
}: ManagerActionProps): ReactNode {
  const { status } = assignment;
  return (
    <>
      {status === "Closed" ? (
        <ReopenButton assignment={assignment} />
      ) : (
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
        assignment.recovery && <ShareReportButton assignment={assignment} />
      )}
    </>
  );
}

function ClearRestrictionButton(
  props: AssignmentProps & { restriction: Restriction },
): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Clear restriction"
        fill
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ClearanceSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function ReleaseHoldButton({ assignment }: AssignmentProps): ReactNode {
  const releaseHolds = useHoldRelease();
  const isBlocked = useOfflineState(({ assignments }) =>
    isReleaseBlocked(assignments, assignment),
  );
  const [restriction] = getActiveRestrictions(assignment);
  if (restriction)
    return (
      <ClearRestrictionButton
        key={restriction.id}
        assignment={assignment}
        restriction={restriction}
      />
    );
  return (
    <Button
      label={isBlocked ? "Waiting to sync" : "Release hold"}
      disabled={isBlocked}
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
