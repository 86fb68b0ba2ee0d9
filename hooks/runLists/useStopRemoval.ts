import { useSession } from "@/context/SessionContext";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useToast } from "@/hooks/useToast";
import { isRecoverable } from "@/lib/rules/statusRules";
import { getStopTitle } from "@/lib/runLists/labels";
import type { ResolvedStop } from "@/lib/runLists/progress";
import { listStopAddresses } from "@/lib/runLists/stopAddresses";

/** Returns `requestRemoval`, which offers Undo, or prompts if the stop cannot be added again. */
export function useStopRemoval(
  runListId: string,
): (stop: ResolvedStop) => Promise<void> {
  const { store } = useSession();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const updateRunList = useRunListUpdate();

  function canAddStop(assignmentId: string): boolean {
    const assignment = store.getState().assignments.get(assignmentId);
    return assignment !== undefined && isRecoverable(assignment);
  }

  function restoreStop(stop: ResolvedStop): void {
    const { assignmentId, position } = stop;
    if (canAddStop(assignmentId)) {
      void updateRunList(runListId, {
        added_assignment_ids: [assignmentId],
        moves: [{ assignment_id: assignmentId, position }],
        stop_addresses: listStopAddresses([stop]),
      });
    } else {
      showToast({
        message: "That order is no longer active, so it can’t be added back.",
        tone: "warning",
      });
    }
  }

  return async function requestRemoval(stop) {
    const title = getStopTitle(stop.assignment);
    const canUndo = canAddStop(stop.assignmentId);
    const isConfirmed =
      canUndo ||
      (await requestConfirmation({
        title: `Remove ${title}?`,
        message:
          "Only Open and Located assignments can be added to a list, so this can’t be undone.",
        confirmLabel: "Remove",
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    const isSaved = await updateRunList(runListId, {
      removed_assignment_ids: [stop.assignmentId],
    });
    if (!isSaved) return;
    showToast({
      message: `${title} removed`,
      action: canUndo
        ? { label: "Undo", onPress: () => restoreStop(stop) }
        : undefined,
    });
  };
}
