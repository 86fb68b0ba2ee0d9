/** Derives the stop states and the current run list from the assignments. */
import type { Assignment, Attempt, RunList, RunStop } from "@/lib/api/types";
import { getActiveTowEvent, getRepossession } from "@/lib/assignments/towState";
import { isRunStopDone } from "@/lib/rules/statusRules";
import {
  compareShifts,
  getLocalDate,
  hasShiftEnded,
  isDuringShift,
} from "@/lib/runLists/shifts";
import type { OfflineState } from "@/lib/store/types";

/** `unavailable`: the first sync has not pulled the assignment yet. */
export type StopState =
  | "done"
  | "on_hook"
  | "attempted"
  | "on_hold"
  | "next"
  | "pending"
  | "unavailable";

export interface ResolvedStop {
  assignmentId: string;
  /** Also undefined once a closed assignment has been removed from the local store. */
  assignment: Assignment | undefined;
  position: number;
  state: StopState;
  /** The latest attempt during this list's shift. */
  attempt: Attempt | undefined;
}

export interface RunListProgress {
  runList: RunList;
  stops: ResolvedStop[];
  /** Undefined when no stop remains or the shift has ended. */
  nextAssignment: Assignment | undefined;
}

export function isRemaining({ state }: Pick<ResolvedStop, "state">): boolean {
  return state === "next" || state === "pending";
}

export function isVisited({ state }: Pick<ResolvedStop, "state">): boolean {
  return state === "done" || state === "on_hook" || state === "attempted";
}

/** The asset is still to be recovered, and its assignment may be added to a list. */
export function isUnfinished(stop: ResolvedStop): boolean {
  return isRemaining(stop) || stop.state === "attempted";
}

/** The shift's latest attempt did not locate the asset. */
export function hasUnsuccessfulAttempt({
  state,
  attempt,
}: ResolvedStop): boolean {
  return state === "attempted" && attempt?.result !== "asset_located";
}

function getStopState(
  stop: RunStop,
  assignment: Assignment | undefined,
  attempt: Attempt | undefined,
): StopState {
  // An assignment can be stored before the list that marks its stop done.
  if (stop.done || (assignment && isRunStopDone(assignment))) return "done";
  if (!assignment) return "unavailable";
  if (assignment.status === "OnHold") return "on_hold";
  if (getActiveTowEvent(assignment)) return "on_hook";
  return attempt ? "attempted" : "pending";
}

export function getRunListProgress(
  runList: RunList,
  assignments: ReadonlyMap<string, Assignment>,
  nowMs: number,
): RunListProgress {
  const stops = runList.stops.map((stop): ResolvedStop => {
    const assignment = assignments.get(stop.assignment_id);
    const attempt = assignment?.attempts
      .filter((candidate) => isDuringShift(runList, candidate))
      .at(-1);
    return {
      assignmentId: stop.assignment_id,
      assignment,
      position: stop.position,
      state: getStopState(stop, assignment, attempt),
      attempt,
    };
  });
  const nextStop = hasShiftEnded(runList, nowMs)
    ? undefined
    : stops.find(isRemaining);
  if (nextStop) nextStop.state = "next";
  return { runList, stops, nextAssignment: nextStop?.assignment };
}

/** The times of the agent's own work on the list. A close by a manager is excluded. */
export function listVisitTimes({ runList, stops }: RunListProgress): string[] {
  return stops.flatMap(({ assignment, attempt }) => {
    const visit = attempt ?? (assignment && getRepossession(assignment));
    return visit && isDuringShift(runList, visit) ? [visit.at] : [];
  });
}

/**
 * Yesterday's list until noon, if it has been started and has stops left. Otherwise
 * today's: a started one with stops left, else any with stops left, else the newest.
 */
export function findCurrentRunList(
  agentId: string,
  { runLists, assignments }: Pick<OfflineState, "runLists" | "assignments">,
  nowMs: number,
): RunListProgress | undefined {
  function listProgressByDate(date: string): RunListProgress[] {
    return [...runLists.values()]
      .filter(
        (runList) => runList.agent_id === agentId && runList.date === date,
      )
      .sort(compareShifts)
      .map((runList) => getRunListProgress(runList, assignments, nowMs));
  }

  const todaysLists = listProgressByDate(getLocalDate(nowMs));
  // A morning visit to a stop that is on both days' lists does not start yesterday's.
  const todaysVisitTimes = new Set(todaysLists.flatMap(listVisitTimes));
  const overnightList = listProgressByDate(getLocalDate(nowMs, -1)).find(
    (progress) =>
      progress.nextAssignment &&
      listVisitTimes(progress).some((time) => !todaysVisitTimes.has(time)),
  );
  const unfinishedLists = todaysLists.filter(
    ({ nextAssignment }) => nextAssignment,
  );
  return (
    overnightList ??
    unfinishedLists.find((progress) => listVisitTimes(progress).length > 0) ??
    unfinishedLists[0] ??
    todaysLists.at(-1)
  );
}
