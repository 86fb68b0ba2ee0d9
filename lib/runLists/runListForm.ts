import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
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
