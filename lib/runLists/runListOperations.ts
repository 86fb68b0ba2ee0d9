/** The run list form and operations. A payload has the whole list, with stops at positions 1..n. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { OperationInput, RunList, Schemas } from "@/lib/api/types";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import {
  isRemaining,
  isUnfinished,
  type RunListProgress,
} from "@/lib/runLists/progress";
import { getLocalDate } from "@/lib/runLists/shifts";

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
}

export function listAssignmentIds({ stops }: RunList): string[] {
  return stops.map((stop) => stop.assignment_id);
}

function buildPayload({
  name,
  date,
  assignmentIds,
}: RunListContent): Schemas["RunListPayload"] {
  return {
    name,
    date,
    // A stop's id is unique within its list only, as its assignment's id is.
    stops: assignmentIds.map((id, index) => ({
      id,
      assignment_id: id,
      position: index + 1,
    })),
  };
}

export function buildRunListCreation(
  runListId: string,
  content: RunListContent,
): OperationInput {
  return {
    table: "run_lists",
    op: "create",
    record_id: runListId,
    payload: buildPayload(content),
  };
}

export function buildRunListUpdate(
  runList: RunList,
  changes: Partial<RunListContent>,
): OperationInput {
  return {
    table: "run_lists",
    op: "update",
    record_id: runList.id,
    payload: buildPayload({
      ...runList,
      assignmentIds: listAssignmentIds(runList),
      ...changes,
    }),
  };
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
): OperationInput[] {
  const carriedIds = stops
    .filter(isUnfinished)
    .map((stop) => stop.assignmentId);
  const retainedIds = stops
    .filter((stop) => !isRemaining(stop))
    .map((stop) => stop.assignmentId);
  return [
    buildRunListCreation(newRunListId, {
      ...fields,
      assignmentIds: carriedIds,
    }),
    buildRunListUpdate(runList, { assignmentIds: retainedIds }),
  ];
}
