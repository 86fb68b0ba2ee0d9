/** Work format 2: a run list update holds only changes, and a visit names its list. */
import { formatISO } from "date-fns/formatISO";
import { subHours } from "date-fns/subHours";
import isEqual from "fast-deep-equal";
import { z } from "zod";

import type { MigrationContext, StoredOperation } from "@/lib/store/types";

const VISIT_TABLES = ["attempts", "tow_events", "recoveries"];
/** A list's shift ends at noon of the day after its date. */
const SHIFT_OVERLAP_HOURS = 12;

/** A cached list, or the payload of a create or update in format 1. */
const wholeListSchema = z
  .object({
    name: z.string(),
    date: z.string(),
    stops: z.array(z.object({ assignment_id: z.string() })),
  })
  .transform(({ stops, ...fields }) => ({
    ...fields,
    stopIds: stops.map((stop) => stop.assignment_id),
  }));

type WholeList = z.output<typeof wholeListSchema>;

/** The lists, by id, on which `operationId` applies. Retry sends rejected operations in order. */
function replayRunLists(
  operationId: string,
  { cachedRunLists, queue }: MigrationContext,
): Map<string, WholeList> {
  const runLists = new Map<string, WholeList>();
  function storeRunList(id: string, value: unknown): void {
    const { data } = wholeListSchema.safeParse(value);
    if (data) runLists.set(id, data);
    else runLists.delete(id);
  }

  for (const { id, value } of cachedRunLists) storeRunList(id, value);
  const index = queue.findIndex(
    ({ operation }) => operation.id === operationId,
  );
  const isRejected = queue[index]?.state === "rejected";
  for (const { operation, state } of queue.slice(0, index)) {
    if (operation.table === "run_lists" && (state === "pending" || isRejected))
      storeRunList(operation.record_id, operation.payload);
  }
  return runLists;
}

function getChanges(
  previous: WholeList | undefined,
  { name, date, stopIds }: WholeList,
): StoredOperation["payload"] {
  const previousIds = previous?.stopIds ?? [];
  const retainedIds = previousIds.filter((id) => stopIds.includes(id));
  const removedIds = previousIds.filter((id) => !stopIds.includes(id));
  const addedIds = stopIds.filter((id) => !previousIds.includes(id));
  return {
    ...(name !== previous?.name && { name }),
    ...(date !== previous?.date && { date }),
    ...(removedIds.length > 0 && { removed_assignment_ids: removedIds }),
    ...(addedIds.length > 0 && { added_assignment_ids: addedIds }),
    ...(!isEqual([...retainedIds, ...addedIds], stopIds) && {
      moves: stopIds.map((assignment_id, index) => ({
        assignment_id,
        position: index + 1,
      })),
    }),
  };
}

/** The earliest list that has the stop and was in its shift. */
function findVisitedRunListId(
  { assignment_id, at, recovered_at }: Record<string, unknown>,
  runLists: Map<string, WholeList>,
): string | null {
  const time = new Date(String(at ?? recovered_at));
  for (const day of [subHours(time, SHIFT_OVERLAP_HOURS), time]) {
    const shiftDate = formatISO(day, { representation: "date" });
    for (const [id, { date, stopIds }] of runLists) {
      if (date === shiftDate && stopIds.includes(String(assignment_id)))
        return id;
    }
  }
  return null;
}

export function migrateRunListOperation(
  operation: StoredOperation,
  context: MigrationContext,
): StoredOperation[] {
  const { id, table, op, record_id, payload = {} } = operation;
  if (table === "run_lists" && op === "update") {
    const previous = replayRunLists(id, context).get(record_id);
    const changes = getChanges(previous, wholeListSchema.parse(payload));
    return [{ ...operation, payload: changes }];
  }
  if (VISIT_TABLES.includes(table) && op === "create") {
    const run_list_id = findVisitedRunListId(
      payload,
      replayRunLists(id, context),
    );
    return [{ ...operation, payload: { ...payload, run_list_id } }];
  }
  return [operation];
}
