/** The run list form and operations. An update names only the fields and stops that it changes. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";
import type {
  OperationInput,
  RunList,
  RunListChanges,
  Schemas,
} from "@/lib/api/types";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import {
  isRemaining,
  isUnfinished,
  type RunListProgress,
} from "@/lib/runLists/progress";
import { getLocalDate, hasShiftStarted } from "@/lib/runLists/shifts";
import {
  listStopAddresses,
  type StopAddress,
} from "@/lib/runLists/stopAddresses";

/** "Friday run" */
export function getDefaultRunListName(date: string): string {
  return `${format(parseISO(date), "EEEE")} run`;
}

export const runListFormSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH),
    date: z.iso.date("Choose a date"),
  })
  .transform(({ name, date }) => ({
    name: name || getDefaultRunListName(date),
    date,
  }));

export type RunListFields = z.output<typeof runListFormSchema>;

/** A default name is left empty, so that it follows a change of date. */
export function getEditableFields({
  name,
  date,
}: RunListFields): RunListFields {
  return { name: name === getDefaultRunListName(date) ? "" : name, date };
}

/** The same name, on the day after the list's date or today, whichever is later. */
export function getCarryOverFields(
  fields: RunListFields,
  nowMs: number,
): RunListFields {
  const nextDate = getLocalDate(parseISO(fields.date).getTime(), 1);
  const today = getLocalDate(nowMs);
  return {
    ...getEditableFields(fields),
    date: nextDate > today ? nextDate : today,
  };
}

interface RunListContent extends RunListFields {
  assignmentIds: string[];
  stop_addresses?: StopAddress[];
}

export function listAssignmentIds({ stops }: RunList): string[] {
  return stops.map((stop) => stop.assignment_id);
}

export function getRemainingCapacity(stopCount: number): number {
  return MAX_STOPS_PER_RUN_LIST - stopCount;
}

/** The moves that put the stops of `orderedIds` at positions 1..n. */
export function listMoves(orderedIds: string[]): Schemas["RunStopMove"][] {
  return orderedIds.map((assignment_id, index) => ({
    assignment_id,
    position: index + 1,
  }));
}

/** Planning a later day does not replace the current list. */
function getSelectionTime(date: string, nowMs: number): string | null {
  return hasShiftStarted({ date }, nowMs)
    ? new Date(nowMs).toISOString()
    : null;
}

export function getFieldChanges(
  initialFields: RunListFields,
  { name, date }: RunListFields,
  nowMs: number,
): RunListChanges {
  return {
    ...(name !== initialFields.name && { name }),
    ...(date !== initialFields.date && {
      date,
      selected_at: getSelectionTime(date, nowMs),
    }),
  };
}

export function buildRunListCreation(
  runListId: string,
  { name, date, assignmentIds, stop_addresses }: RunListContent,
  nowMs: number,
): OperationInput {
  return {
    table: "run_lists",
    op: "create",
    record_id: runListId,
    payload: {
      name,
      date,
      selected_at: getSelectionTime(date, nowMs),
      // A stop's id is unique within its list only, as its assignment's id is.
      stops: assignmentIds.map((id, index) => ({
        id,
        assignment_id: id,
        position: index + 1,
      })),
      ...(stop_addresses?.length && { stop_addresses }),
    },
  };
}

export function buildRunListUpdate(
  runListId: string,
  payload: RunListChanges,
): OperationInput {
  return { table: "run_lists", op: "update", record_id: runListId, payload };
}

export function buildRunListDeletion(runListId: string): OperationInput {
  return { table: "run_lists", op: "delete", record_id: runListId };
}

/**
 * Creates a list of the unfinished stops. Unvisited ones leave the old list, so that
 * Home stops showing it. Attempted ones also stay there, as the record of that shift.
 */
export function buildCarryOver(
  { runList, stops }: RunListProgress,
  newRunListId: string,
  fields: RunListFields,
  nowMs: number,
): OperationInput[] {
  const carriedStops = stops.filter(isUnfinished);
  const unvisitedIds = stops
    .filter(isRemaining)
    .map((stop) => stop.assignmentId);
  return [
    buildRunListCreation(
      newRunListId,
      {
        ...fields,
        assignmentIds: carriedStops.map((stop) => stop.assignmentId),
        stop_addresses: listStopAddresses(carriedStops),
      },
      nowMs,
    ),
    buildRunListUpdate(runList.id, { removed_assignment_ids: unvisitedIds }),
  ];
}
