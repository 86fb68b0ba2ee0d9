/** Which of an agent's lists Home shows, and which one a new visit names. */
import type { CreationInput } from "@/lib/api/types";
import {
  getRunListProgress,
  type RunListProgress,
} from "@/lib/runLists/progress";
import {
  compareShifts,
  getLocalDate,
  hasShiftEnded,
  hasShiftStarted,
} from "@/lib/runLists/shifts";
import type { OfflineState } from "@/lib/store/types";

type RunListState = Pick<OfflineState, "runLists" | "assignments">;

type VisitCreation = CreationInput<"attempts" | "tow_events" | "recoveries">;

/** The device time of the last selection or visit, or 0 without either. */
function getLastUseMs({ runList, stops }: RunListProgress): number {
  return Math.max(
    runList.selected_at ? Date.parse(runList.selected_at) : 0,
    ...stops.map(({ visitedAtMs }) => visitedAtMs ?? 0),
  );
}

/**
 * The lists that are in their shift or were selected before it. Those with a next stop
 * come first, then the last used, then the earliest, so midnight changes nothing.
 */
function rankActiveRunLists(
  agentId: string,
  { runLists, assignments }: RunListState,
  nowMs: number,
): RunListProgress[] {
  return [...runLists.values()]
    .filter(
      (runList) =>
        runList.agent_id === agentId &&
        !hasShiftEnded(runList, nowMs) &&
        (runList.selected_at !== null || hasShiftStarted(runList, nowMs)),
    )
    .map((runList) => getRunListProgress(runList, assignments, nowMs))
    .sort(
      (first, second) =>
        Number(!first.nextAssignment) - Number(!second.nextAssignment) ||
        getLastUseMs(second) - getLastUseMs(first) ||
        compareShifts(first.runList, second.runList),
    );
}

/** A finished list is current only until its date has passed. */
export function findCurrentRunList(
  agentId: string,
  state: RunListState,
  nowMs: number,
): RunListProgress | undefined {
  return rankActiveRunLists(agentId, state, nowMs).find(
    ({ runList, nextAssignment }) =>
      nextAssignment || runList.date >= getLocalDate(nowMs),
  );
}

/** A `selected_at` that outranks `current`, even if a fast clock dated its last use. */
export function getNextSelectionTime(
  current: RunListProgress | undefined,
  nowMs: number,
): string {
  const lastUseMs = current ? getLastUseMs(current) : 0;
  return new Date(Math.max(nowMs, lastUseMs + 1)).toISOString();
}

/** Sets `run_list_id` to the first active list that has the assignment as a stop. */
export function attachRunList<Creation extends VisitCreation>(
  creation: Creation,
  state: RunListState & Pick<OfflineState, "user">,
): Creation {
  const { payload } = creation;
  const progress = rankActiveRunLists(state.user.id, state, Date.now()).find(
    ({ stops }) =>
      stops.some(({ assignmentId }) => assignmentId === payload.assignment_id),
  );
  return {
    ...creation,
    payload: { ...payload, run_list_id: progress?.runList.id ?? null },
  };
}
