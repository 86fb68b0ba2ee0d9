import { useState, type ReactNode } from "react";

import { CloseSheet } from "@/components/assignments/actions/CloseSheet";
import { HoldSheet } from "@/components/assignments/actions/HoldSheet";
import { ReassignSheet } from "@/components/assignments/actions/ReassignSheet";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { DeleteButton } from "@/components/assignments/detail/DeleteButton";
import { EvidenceSection } from "@/components/assignments/detail/EvidenceSection";
import { FieldActions } from "@/components/assignments/detail/FieldActions";
import { FieldsCard } from "@/components/assignments/detail/FieldsCard";
import {
  ManagerActions,
  type ManagerSheetName,
} from "@/components/assignments/detail/ManagerActions";
import { ManagerButtons } from "@/components/assignments/detail/ManagerButtons";
import { RecoveryButtons } from "@/components/assignments/detail/RecoveryButtons";
import { SummaryCard } from "@/components/assignments/detail/SummaryCard";
import { ConfirmationBanner } from "@/components/confirmations/ConfirmationBanner";
import { DoNotRecoverBanner } from "@/components/holds/DoNotRecoverBanner";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PoliceBanner } from "@/components/police/PoliceBanner";
import { NextStopButton } from "@/components/runLists/NextStopButton";
import { RejectedItemsBanner } from "@/components/syncQueue/RejectedItemsBanner";
import { FlaggedNotesCard } from "@/components/timeline/FlaggedNotesCard";
import { TimelineCard } from "@/components/timeline/TimelineCard";
import { TowBanner } from "@/components/towing/TowBanner";
import { useNextStop } from "@/hooks/runLists/useNextStop";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import {
  canEditAssignment,
  isFieldWorkAllowed,
  isRecoverable,
} from "@/lib/assignments/statusRules";

const MANAGER_SHEETS = {
  reassign: ReassignSheet,
  hold: HoldSheet,
  close: CloseSheet,
};

export function AssignmentScreen({ assignment }: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const refresh = useSyncRefresh();
  const nextAssignment = useNextStop();
  // An archived assignment comes from the server, so a queued change would never show on it.
  const isStored = useOfflineState(({ assignments }) =>
    assignments.has(assignment.id),
  );
  const [sheetName, setSheetName] = useState<ManagerSheetName | null>(null);
  const ManagerSheet = sheetName && MANAGER_SHEETS[sheetName];
  const isManager = user.role === "manager";
  const canManage = canEditAssignment(user, assignment);
  const hasFieldActions = isFieldWorkAllowed(assignment);
  const fieldActions = hasFieldActions && (
    <FieldActions assignment={assignment} />
  );

  function renderFooter(): ReactNode {
    if (isRecoverable(assignment))
      return <RecoveryButtons assignment={assignment} />;
    if (!isManager)
      return (
        nextAssignment && (
          <NextStopButton
            nextAssignment={nextAssignment}
            navigationMethod="replace"
          />
        )
      );
    if (assignment.status !== "OnHold" && !assignment.recovery) return null;
    return (
      <ManagerButtons assignment={assignment} onOpenSheet={setSheetName} />
    );
  }

  return (
    <Screen title={assignment.case_number} footer={renderFooter()}>
      <ScrollContent refresh={refresh}>
        {isManager && isStored && <FlaggedNotesCard assignment={assignment} />}
        <DoNotRecoverBanner assignment={assignment} />
        <SummaryCard assignment={assignment} />
        <RejectedItemsBanner assignment={assignment} />
        {isStored && <TowBanner assignment={assignment} />}
        {isStored && <PoliceBanner assignment={assignment} />}
        <ConfirmationBanner assignment={assignment} />
        {canManage && (
          <ManagerActions assignment={assignment} onOpenSheet={setSheetName} />
        )}
        {!isManager && fieldActions}
        {/* After a hold or close, what happened matters more than the fields. */}
        {!hasFieldActions && <TimelineCard assignment={assignment} />}
        <FieldsCard assignment={assignment} />
        {hasFieldActions && <TimelineCard assignment={assignment} />}
        <EvidenceSection
          assignment={assignment}
          actions={isManager && fieldActions}
        />
        {canManage && !assignment.recovery && (
          <DeleteButton assignment={assignment} onOpenSheet={setSheetName} />
        )}
      </ScrollContent>
      {ManagerSheet && (
        <ManagerSheet
          assignments={[assignment]}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}
