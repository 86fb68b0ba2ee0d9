/** Derives the states of a run list's stops from their assignments. */
import {
  getStopDestination,
  type Destination,
} from "@/lib/addresses/destination";
import type { Assignment, Attempt, RunList, RunStop } from "@/lib/api/types";
import { findLatestTimeMs } from "@/lib/assignments/timestamps";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { isRunStopDone } from "@/lib/rules/statusRules";
import { hasShiftEnded } from "@/lib/runLists/shifts";

/**
 * `unavailable`: the first sync has not pulled the assignment yet.
 * `unroutable`: it has only bad addresses and PO boxes.
 */
export type StopState =
  | "recovered"
  | "closed"
  | "on_hook"
  | "attempted"
  | "on_hold"
  | "next"
  | "pending"
  | "unavailable"
  | "unroutable";

export interface ResolvedStop {
  assignmentId: string;
  /** Also undefined once a closed assignment has been removed from the local store. */
  assignment: Assignment | undefined;
  /** The address that the stop names. `destination` may differ from it. */
  addressId: string | null;
  destination: Destination | null;
  position: number;
  state: StopState;
  /** The latest attempt that names this list. */
  attempt: Attempt | undefined;
  /** The device time of the latest attempt, tow event or recovery that names this list. */
  visitedAtMs: number | null;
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

export function isVisited({ visitedAtMs }: ResolvedStop): boolean {
  return visitedAtMs !== null;
}

/** The asset is still to be recovered, and its assignment may be added to a list. */
export function isUnfinished(stop: ResolvedStop): boolean {
  return isRemaining(stop) || stop.state === "attempted";
}

/** The list's latest attempt did not locate the asset. */
export function hasUnsuccessfulAttempt({
  state,
  attempt,
}: ResolvedStop): boolean {
  return state === "attempted" && attempt?.result !== "asset_located";
}

function getStopState(
  stop: RunStop,
  assignment: Assignment | undefined,
  destination: Destination | null,
  hasVisit: boolean,
): StopState {
  if (assignment?.recovery) return "recovered";
  // An assignment can be stored before the list that marks its stop done.
  if (stop.done || (assignment && isRunStopDone(assignment))) return "closed";
  if (!assignment) return "unavailable";
  if (assignment.status === "OnHold") return "on_hold";
  if (getActiveTowEvent(assignment)) return "on_hook";
  if (hasVisit) return "attempted";
  return destination ? "pending" : "unroutable";
}

function resolveStop(
  stop: RunStop,
  assignment: Assignment | undefined,
): ResolvedStop {
  const isVisit = ({ run_list_id }: Pick<Attempt, "run_list_id">): boolean =>
    run_list_id === stop.run_list_id;
  const { attempts = [], tow_events = [], recovery } = assignment ?? {};
  const visitedAtMs = findLatestTimeMs([
    ...[...attempts, ...tow_events].filter(isVisit).map(({ at }) => at),
    recovery && isVisit(recovery) ? recovery.recovered_at : undefined,
  ]);
  const destination = assignment
    ? getStopDestination(assignment, stop.address_id)
    : null;
  return {
    assignmentId: stop.assignment_id,
    assignment,
    addressId: stop.address_id,
    destination,
    position: stop.position,
    state: getStopState(stop, assignment, destination, visitedAtMs !== null),
    attempt: attempts.filter(isVisit).at(-1),
    visitedAtMs,
  };
}

export function getRunListProgress(
  runList: RunList,
  assignments: ReadonlyMap<string, Assignment>,
  nowMs: number,
): RunListProgress {
  const stops = runList.stops.map((stop) =>
    resolveStop(stop, assignments.get(stop.assignment_id)),
  );
  const nextStop = hasShiftEnded(runList, nowMs)
    ? undefined
    : stops.find(isRemaining);
  if (nextStop) nextStop.state = "next";
  return { runList, stops, nextAssignment: nextStop?.assignment };
}
