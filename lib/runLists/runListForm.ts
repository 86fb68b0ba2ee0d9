import { format, parseISO } from "date-fns";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { createTextSchema } from "@/lib/forms/fieldSchemas";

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
