import { MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";
import type {
  Assignment,
  RunList,
  RunListChanges,
  RunStop,
  Schemas,
  SyncOperation,
} from "@/lib/api/types";
import { isRecoverable, isRunStopDone } from "@/lib/rules/statusRules";
import { hasRecord } from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

type Assignments = ReadonlyMap<string, Assignment>;

function renumberStops(stops: RunStop[]): RunStop[] {
  return stops.map((stop, index) => ({ ...stop, position: index + 1 }));
}

/** Skips an assignment that is listed, not the agent's, or not Open or Located. */
function appendStops(
  runList: RunList,
  addedStops: Pick<RunStop, "id" | "assignment_id">[],
  assignments: Assignments,
): RunStop[] {
  const listedIds = new Set(runList.stops.map((stop) => stop.assignment_id));
  const newStops = new Map<string, RunStop>();
  for (const { id, assignment_id } of addedStops) {
    const assignment = assignments.get(assignment_id);
    const canAdd =
      assignment?.agent_id === runList.agent_id && isRecoverable(assignment);
    if (!canAdd || listedIds.has(assignment_id)) continue;
    newStops.set(assignment_id, {
      id,
      run_list_id: runList.id,
      assignment_id,
      address_id: null,
      position: 0,
      done: false,
    });
  }
  return renumberStops([...runList.stops, ...newStops.values()]);
}

/** Puts each named stop at its position, or last. The others keep their order. */
function moveStops(
  stops: RunStop[],
  moves: Schemas["RunStopMove"][],
): RunStop[] {
  const positions = new Map(
    moves.map(({ assignment_id, position }) => [assignment_id, position]),
  );
  const orderedStops = stops.filter(
    (stop) => !positions.has(stop.assignment_id),
  );
  const movedStops = stops
    .flatMap((stop) => {
      const position = positions.get(stop.assignment_id);
      return position ? { ...stop, position } : [];
    })
    .sort((first, second) => first.position - second.position);
  for (const stop of movedStops)
    orderedStops.splice(stop.position - 1, 0, stop);
  return renumberStops(orderedStops);
}

/** Skips an address that was removed, or is not that of the stop's assignment. */
function setStopAddresses(
  stops: RunStop[],
  selections: Schemas["RunStopAddress"][],
  assignments: Assignments,
): RunStop[] {
  const addressIds = new Map<string, string>();
  for (const { assignment_id, address_id } of selections) {
    const addresses = assignments.get(assignment_id)?.assignment_addresses;
    if (hasRecord(addresses ?? [], address_id))
      addressIds.set(assignment_id, address_id);
  }
  return stops.map((stop) => ({
    ...stop,
    address_id: addressIds.get(stop.assignment_id) ?? stop.address_id,
  }));
}

function createRunList(
  { record_id, payload }: Schemas["CreateRunListOperation"],
  { user, timestamp }: OperationContext,
  assignments: Assignments,
): RunList {
  const { stop_addresses = [], ...fields } = payload;
  const runList = {
    selected_at: null,
    end_point: null,
    ...fields,
    id: record_id,
    agent_id: user.id,
    created_at: timestamp,
    change_sequence: 0,
    stops: [],
  };
  const addedStops = [...(payload.stops ?? [])].sort(
    (first, second) => first.position - second.position,
  );
  const stops = appendStops(runList, addedStops, assignments);
  return {
    ...runList,
    stops: setStopAddresses(stops, stop_addresses, assignments),
  };
}

function updateRunList(
  runList: RunList,
  {
    removed_assignment_ids: removedIds = [],
    added_assignment_ids: addedIds = [],
    moves = [],
    stop_addresses = [],
    ...fields
  }: RunListChanges,
  assignments: Assignments,
): RunList {
  const retainedStops = runList.stops.filter(
    (stop) => !removedIds.includes(stop.assignment_id),
  );
  const stops = appendStops(
    { ...runList, stops: retainedStops },
    addedIds.map((id) => ({ id, assignment_id: id })),
    assignments,
  );
  if (stops.length > MAX_STOPS_PER_RUN_LIST) return runList;
  return {
    ...runList,
    ...fields,
    stops: setStopAddresses(
      moveStops(stops, moves),
      stop_addresses,
      assignments,
    ),
  };
}

export function applyRunListOperation(
  runList: RunList | undefined,
  operation: SyncOperation,
  context: OperationContext,
  assignments: Assignments,
): RunList | undefined {
  if (operation.table !== "run_lists") return runList;
  switch (operation.op) {
    case "create":
      return runList ?? createRunList(operation, context, assignments);
    case "update":
      return runList && updateRunList(runList, operation.payload, assignments);
    case "delete":
      return undefined;
  }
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
    // A list can be stored before its assignment, so only a void clears `done`.
    const done =
      isRunStopDone(assignment) ||
      (stop.done && assignment.voided_recoveries.length === 0);
    return [done === stop.done ? stop : { ...stop, done }];
  });
  const isUnchanged = runList.stops.every(
    (stop, index) => stop === stops[index],
  );
  return isUnchanged ? runList : { ...runList, stops: renumberStops(stops) };
}
