/** Derives the state of each stop from its assignment. */
import type { Assignment, Attempt, RunList, RunStop } from "@/lib/api/types";
import { isRunStopDone } from "@/lib/assignments/statusRules";
import { getRepossession } from "@/lib/police/deadline";
import { hasShiftEnded, isDuringShift } from "@/lib/runLists/shifts";
import { getActiveTowEvent } from "@/lib/towing/towEvents";

/** `unavailable`: the first sync has not brought the assignment yet. */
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
  /** Also undefined once a closed assignment has left the phone. */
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

/** The latest attempt of the shift left no asset to tow. */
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
