import {
  getRunListProgress,
  listVisitTimes,
  type RunListProgress,
} from "@/lib/runLists/progress";
import { compareShifts, getLocalDate } from "@/lib/runLists/shifts";
import type { OfflineState } from "@/lib/store/types";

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
