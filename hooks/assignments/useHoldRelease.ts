import type { ConfirmationPrompt } from "@/context/OverlayContext";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSubmitOperations } from "@/hooks/useSave";
import type { Assignment } from "@/lib/api/types";
import { describeBulkResult } from "@/lib/assignments/bulkUpdates";
import { isReleaseBlocked } from "@/lib/assignments/restrictions";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import { formatCount } from "@/lib/format/text";

function getReleasePrompt(assignments: Assignment[]): ConfirmationPrompt {
  const hasRecovery = assignments.some(({ recovery }) => recovery);
  if (assignments.length === 1) {
    return {
      title: "Release this hold?",
      message: hasRecovery
        ? "The asset is already recovered, so the assignment goes back to Recovered."
        : "The assignment goes back to Open, and the asset may be recovered again.",
      confirmLabel: "Release hold",
    };
  }
  return {
    title: `Release ${formatCount(assignments.length, "hold")}?`,
    message:
      "They go back to Open, and the assets may be recovered again." +
      (hasRecovery ? " Those already recovered go back to Recovered." : ""),
    confirmLabel: "Release holds",
  };
}

/** Returns `releaseHolds`, which prompts and resolves to whether the updates were queued. */
export function useHoldRelease(): (
  assignments: Assignment[],
) => Promise<boolean> {
  const { store } = useSession();
  const requestConfirmation = useConfirmation();
  const submitOperations = useSubmitOperations();

  return async function releaseHolds(selection) {
    const assignments = selection.filter(
      (assignment) =>
        !isReleaseBlocked(store.getState().assignments, assignment),
    );
    const blockedCount = selection.length - assignments.length;
    const prompt = getReleasePrompt(assignments);
    if (blockedCount > 0)
      prompt.message += ` ${formatCount(blockedCount, "restricted order stays", "restricted orders stay")} on hold.`;
    if (!(await requestConfirmation(prompt))) return false;
    return submitOperations(
      assignments.map((assignment) =>
        buildAssignmentUpdate(assignment, { status: "Open" }),
      ),
      (acceptedCount) =>
        describeBulkResult(assignments, acceptedCount, "released from hold"),
    );
  };
}
