import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { ATTEMPT_RESULT_LABELS } from "@/lib/attempts/labels";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { createOptions } from "@/lib/forms/options";
import { EMPTY_LOCATION, locationSchema } from "@/lib/location/locationValue";

export const ATTEMPT_RESULT_OPTIONS = createOptions(ATTEMPT_RESULT_LABELS);

const resultSchema = z.enum(
  ATTEMPT_RESULT_OPTIONS.map(({ value }) => value),
  "Choose what happened",
);

export const attemptFormSchema = z.object({
  id: z.string(),
  result: resultSchema.nullable().pipe(resultSchema),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photo_id: z.string().nullable(),
  location: locationSchema,
});

export type AttemptFormInput = z.input<typeof attemptFormSchema>;
export type AttemptFormOutput = z.output<typeof attemptFormSchema>;

export function createAttemptFormValues(attemptId: string): AttemptFormInput {
  return {
    id: attemptId,
    result: null,
    note: "",
    photo_id: null,
    location: EMPTY_LOCATION,
  };
}

/** A GPS fix alone is not input. */
export function hasAttemptInput({
  result,
  note,
  photo_id,
  location,
}: AttemptFormInput): boolean {
  return Boolean(result || note || photo_id || location.location_text);
}
