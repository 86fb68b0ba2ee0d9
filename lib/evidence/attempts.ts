import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  Attempt,
  CreationInput,
  OperationInput,
} from "@/lib/api/types";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { createOptions } from "@/lib/forms/options";
import { EMPTY_LOCATION, locationSchema } from "@/lib/location/position";

export type AttemptResult = Attempt["result"];

export const ATTEMPT_RESULT_LABELS: Record<AttemptResult, string> = {
  asset_located: "Asset located",
  asset_not_present: "Asset not present",
  no_contact: "No contact",
  refused: "Refused",
  other: "Other",
};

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
  /** Undefined until the user overrides the default. Null is none of the addresses. */
  address_id: z.string().nullish(),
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

/** Null if the process was killed between the save and the deletion of its draft. */
export function restoreAttemptDraft(
  draft: AttemptFormInput,
  { attempts }: Assignment,
): AttemptFormInput | null {
  if (attempts.some(({ id }) => id === draft.id)) return null;
  return { ...draft, location: { ...draft.location, lat: null, lng: null } };
}

export function buildAttemptCreation(
  assignmentId: string,
  { id, location, ...fields }: AttemptFormOutput,
  time: Date,
): CreationInput<"attempts"> {
  return {
    table: "attempts",
    op: "create",
    record_id: id,
    payload: {
      assignment_id: assignmentId,
      at: time.toISOString(),
      ...fields,
      ...location,
    },
  };
}

export function buildAttemptDeletion({
  id,
  assignment_id,
}: Attempt): OperationInput {
  return {
    table: "attempts",
    op: "delete",
    record_id: id,
    payload: { assignment_id },
  };
}
