import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { createTextSchema } from "@/lib/forms/fieldSchemas";

export const notesSchema = z.object({
  notes: createTextSchema(MAX_NOTE_LENGTH),
  /** The assignment's version when editing began. */
  version: z.number(),
});

export function getNotesDraftKey(assignmentId: string): string {
  return `notes:${assignmentId}`;
}
