import { useState, type ReactNode } from "react";

import { CloseSheet } from "@/components/assignments/actions/CloseSheet";
import { HoldSheet } from "@/components/assignments/actions/HoldSheet";
import { ReassignSheet } from "@/components/assignments/actions/ReassignSheet";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AssignmentContent } from "@/components/assignments/detail/AssignmentContent";
import type { ManagerSheetName } from "@/components/assignments/detail/ManagerActions";
import { ManagerButtons } from "@/components/assignments/detail/ManagerButtons";
import { RecoveryButtons } from "@/components/assignments/detail/RecoveryButtons";
import { Screen } from "@/components/layout/Screen";
import { NextStopButton } from "@/components/runLists/NextStopButton";
import { Button } from "@/components/ui/Button";
import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import { useIsManager } from "@/hooks/useOfflineState";
import { isRecoverable, isStopped } from "@/lib/rules/statusRules";
import { hasUnsuccessfulAttempt } from "@/lib/runLists/progress";

const MANAGER_SHEETS = {
  reassign: ReassignSheet,
  hold: HoldSheet,
  close: CloseSheet,
};

export function AssignmentScreen({ assignment }: AssignmentProps): ReactNode {
  const isManager = useIsManager();
  const progress = useCurrentRunList();
  const [sheetName, setSheetName] = useState<ManagerSheetName | null>(null);
  const ManagerSheet = sheetName && MANAGER_SHEETS[sheetName];

  function renderFooter(): ReactNode {
    const nextStopButton = progress?.nextAssignment && (
      <NextStopButton
        nextAssignment={progress.nextAssignment}
        navigationMethod="replace"
      />
    );
    if (isRecoverable(assignment) && assignment.agent_id === null) {
      return (
        <RecoveryButtons
          assignment={assignment}
          primaryButton={
            <Button
              label="Choose an agent"
              icon="person-add"
              fill
              onPress={() => setSheetName("reassign")}
            />
          }
        />
      );
    }
    if (isRecoverable(assignment)) {
      const stop = progress?.stops.find(
        ({ assignmentId }) => assignmentId === assignment.id,
      );
      return (
        <RecoveryButtons
          assignment={assignment}
          primaryButton={stop && hasUnsuccessfulAttempt(stop) && nextStopButton}
        />
      );
    }
    if (!isManager) return nextStopButton;
    if (!isStopped(assignment) && !assignment.recovery) return null;
    return (
      <ManagerButtons assignment={assignment} onOpenSheet={setSheetName} />
    );
  }

  return (
    <Screen title={assignment.case_number} footer={renderFooter()}>
      <AssignmentContent assignment={assignment} onOpenSheet={setSheetName} />
      {ManagerSheet && (
        <ManagerSheet
          assignments={[assignment]}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}
