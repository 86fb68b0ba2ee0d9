import type { ReactNode } from "react";

import type { ManagerActionProps } from "@/components/assignments/detail/ManagerActions";
import { Button } from "@/components/ui/Button";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useGoBack } from "@/hooks/useGoBack";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useSubmitOperations } from "@/hooks/useSave";
import { buildAssignmentDeletion } from "@/lib/assignments/updates";
import { canDeleteAssignment } from "@/lib/rules/statusRules";

/** Deletes after a confirmation, or offers to close an assignment that must be kept. */
export function DeleteButton({
  assignment,
  onOpenSheet,
}: ManagerActionProps): ReactNode {
  const user = useCurrentUser();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const submitOperations = useSubmitOperations();
  const { agent_id, case_number } = assignment;

  async function deleteAssignment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${case_number}?`,
      message: agent_id
        ? "Its agent is told not to recover it. This can’t be undone."
        : "This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (
      await submitOperations(
        [buildAssignmentDeletion(assignment)],
        () => `${case_number} deleted`,
      )
    )
      goBack();
  }

  async function promptToClose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "This one can’t be deleted",
      message:
        "Only an Open assignment with no work recorded on it can be deleted. Closing ends this one and keeps its history.",
      confirmLabel: "Close instead",
    });
    if (isConfirmed) onOpenSheet("close");
  }

  return (
    <Button
      label="Delete assignment"
      icon="trash-outline"
      variant="destructiveSecondary"
      size="small"
      onPress={
        canDeleteAssignment(user, assignment) ? deleteAssignment : promptToClose
      }
    />
  );
}
