import type { Assignment, RunList } from "@/lib/api/types";
import type { Change, ChangeLog } from "@/test/simulation/ChangeLog";
import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

function listStopEdits({ input }: Change) {
  if (input.table !== "run_lists" || input.op === "delete") return [];
  const [addedIds = [], removedIds = []] =
    input.op === "create"
      ? [input.payload.stops?.map((stop) => stop.assignment_id)]
      : [
          input.payload.added_assignment_ids,
          input.payload.removed_assignment_ids,
        ];
  return [
    ...removedIds.map((id) => ({ id, isListed: false })),
    ...addedIds.map((id) => ({ id, isListed: true })),
  ];
}

/** The server drops the stop of any other assignment, or may never have added it. */
function hasAlwaysBeenAddable(assignment: Assignment | undefined) {
  return (
    assignment?.status_events.every(
      ({ to_status }) => to_status === "Located",
    ) && !assignment.timeline_notes.some(({ kind }) => kind === "reassignment")
  );
}

/** A stop is listed exactly if the last change that names it added it. */
function checkRunList(
  runList: RunList,
  changes: Change[],
  { assignments }: ServerView,
): Violation[] {
  const expectations = new Map<string, boolean>();
  for (const change of changes) {
    for (const { id, isListed } of listStopEdits(change)) {
      if (change.state === "saved") expectations.set(id, isListed);
      else expectations.delete(id);
    }
  }
  const listedIds = new Set(runList.stops.map((stop) => stop.assignment_id));
  return [...expectations]
    .filter(([id, isListed]) =>
      isListed
        ? !listedIds.has(id) && hasAlwaysBeenAddable(assignments.get(id))
        : listedIds.has(id),
    )
    .map(([id, isListed]) => ({
      kind: "lost_change",
      message: `run list ${runList.id} lost the ${isListed ? "addition" : "removal"} of stop ${id}`,
    }));
}

/** Skips a list with a rejected change, which has no effect or has it out of order. */
export function checkRunStops(
  changeLog: ChangeLog,
  snapshots: UserSnapshot[],
  company: ServerView,
): Violation[] {
  const queuedRecordIds = snapshots
    .flatMap(({ restartedState }) => restartedState.queuedOperations)
    .map(({ operation }) => operation.record_id);
  return [...company.runLists.values()].flatMap((runList) => {
    const changes = changeLog.listRecordChanges(runList.id);
    const hasRejection =
      queuedRecordIds.includes(runList.id) ||
      changes.some(({ wasShownRejected }) => wasShownRejected);
    return hasRejection ? [] : checkRunList(runList, changes, company);
  });
}
