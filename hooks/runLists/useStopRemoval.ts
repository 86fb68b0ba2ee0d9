import { useSession } from "@/context/SessionContext";
import { useStopUpdate } from "@/hooks/runLists/useStopUpdate";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useToast } from "@/hooks/useToast";
import { isRecoverable } from "@/lib/rules/statusRules";
import { getStopTitle } from "@/lib/runLists/labels";
import type { ResolvedStop } from "@/lib/runLists/progress";
import { insertStops, removeStop } from "@/lib/runLists/stopOrder";

/** Returns `requestRemoval`, which offers Undo, or prompts if the stop cannot be added again. */
export function useStopRemoval(
  runListId: string,
): (stop: ResolvedStop) => Promise<void> {
  const { store } = useSession();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const updateStops = useStopUpdate();

  function canAddStop(assignmentId: string): boolean {
    const assignment = store.getState().assignments.get(assignmentId);
    return assignment !== undefined && isRecoverable(assignment);
  }

  function restoreStop({ assignmentId, position }: ResolvedStop): void {
    if (canAddStop(assignmentId)) {
      void updateStops(runListId, (assignmentIds) =>
        insertStops(assignmentIds, [assignmentId], position - 1),
      );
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
    const isSaved = await updateStops(runListId, (assignmentIds) =>
      removeStop(assignmentIds, stop.assignmentId),
    );
    if (!isSaved) return;
    showToast({
      message: `${title} removed`,
      action: canUndo
        ? { label: "Undo", onPress: () => restoreStop(stop) }
        : undefined,
    });
  };
}
