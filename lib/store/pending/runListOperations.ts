import type {
  Assignment,
  RunList,
  RunStop,
  Schemas,
  SyncOperation,
} from "@/lib/api/types";
import { isRecoverable, isRunStopDone } from "@/lib/rules/statusRules";
import type { OperationContext } from "@/lib/store/pending/types";

type Assignments = ReadonlyMap<string, Assignment>;

function renumberStops(stops: RunStop[]): RunStop[] {
  return stops.map((stop, index) => ({ ...stop, position: index + 1 }));
}

function saveRunList(
  runList: RunList | undefined,
  { record_id, payload }: Schemas["SaveRunListOperation"],
  { user, timestamp }: OperationContext,
  assignments: Assignments,
): RunList {
  const storedStops = new Map(
    runList?.stops.map((stop) => [stop.assignment_id, stop]),
  );
  const requestedStops = [...(payload.stops ?? [])].sort(
    (first, second) => first.position - second.position,
  );
  const stops = new Map<string, RunStop>();
  for (const { id, assignment_id, position } of requestedStops) {
    const storedStop = storedStops.get(assignment_id);
    const assignment = assignments.get(assignment_id);
    const canAdd =
      assignment?.agent_id === user.id && isRecoverable(assignment);
    if (stops.has(assignment_id) || !(storedStop || canAdd)) continue;
    stops.set(assignment_id, {
      id,
      run_list_id: record_id,
      assignment_id,
      position,
      done: storedStop?.done ?? false,
    });
  }
  return {
    id: record_id,
    agent_id: user.id,
    created_at: timestamp,
    change_sequence: 0,
    ...runList,
    name: payload.name,
    date: payload.date,
    stops: renumberStops([...stops.values()]),
  };
}

export function applyRunListOperation(
  runList: RunList | undefined,
  operation: SyncOperation,
  context: OperationContext,
  assignments: Assignments,
): RunList | undefined {
  if (operation.table !== "run_lists") return runList;
  return operation.op === "delete"
    ? undefined
    : saveRunList(runList, operation, context, assignments);
}

/**
 * Marks the stops of finished assignments done, and removes those of reassigned and
 * deleted ones. An assignment may also be absent because it is long closed or on a
 * later page, so `isDeleted` is asked about each absent one.
 */
export function reconcileRunStops(
  runList: RunList,
  assignments: Assignments,
  isDeleted: (assignmentId: string) => boolean,
): RunList {
  const stops = runList.stops.flatMap((stop) => {
    const assignment = assignments.get(stop.assignment_id);
    if (!assignment) return isDeleted(stop.assignment_id) ? [] : [stop];
    if (assignment.agent_id !== runList.agent_id) return [];
    return [
      !stop.done && isRunStopDone(assignment) ? { ...stop, done: true } : stop,
    ];
  });
  const isUnchanged = runList.stops.every(
    (stop, index) => stop === stops[index],
  );
  return isUnchanged ? runList : { ...runList, stops: renumberStops(stops) };
}
