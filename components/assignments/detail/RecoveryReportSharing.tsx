import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import {
  canIncludeInternalNotes,
  getRecoveryReportDownload,
} from "@/lib/assignments/documents";

interface RecoveryReportSharingProps extends AssignmentProps {
  renderControl(startSharing: () => void): ReactNode;
}

/** Shares the recovery report, after asking a manager about any internal notes. */
export function RecoveryReportSharing({
  assignment,
  renderControl,
}: RecoveryReportSharingProps): ReactNode {
  const user = useCurrentUser();
  const shareDocument = useShareDocument();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function shareReport(includeInternalNotes: boolean): void {
    shareDocument(getRecoveryReportDownload(assignment, includeInternalNotes));
  }

  function startSharing(): void {
    if (canIncludeInternalNotes(user, assignment)) setIsSheetOpen(true);
    else shareReport(false);
  }

  return (
    <>
      {renderControl(startSharing)}
      {isSheetOpen && (
        <ActionSheet
          title="Share the recovery report"
          actions={[
            {
              icon: "document-text",
              label: "Without internal notes",
              description: "For the client",
              onPress: () => shareReport(false),
            },
            {
              icon: "lock-open",
              label: "With internal notes",
              description:
                "Adds the order’s notes, attempt notes and release reasons",
              onPress: () => shareReport(true),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
