/** The forms that report and resolve an incident. */
import { z } from "zod";

import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_INCIDENT } from "@/constants/limits";
import type {
  Assignment,
  CreationInput,
  OperationInput,
} from "@/lib/api/types";
import type { Incident } from "@/lib/rules/incidents";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { INCIDENT_TYPE_LABELS } from "@/lib/evidence/incidents";
import {
  createRequiredTextSchema,
  createTextSchema,
  pastTimestampSchema,
} from "@/lib/forms/fieldSchemas";
import { createOptions } from "@/lib/forms/options";
import { EMPTY_LOCATION, locationSchema } from "@/lib/location/position";
import { findRecord, hasRecord } from "@/lib/store/pending/childRecords";

export const INCIDENT_TYPE_OPTIONS = createOptions(INCIDENT_TYPE_LABELS);

const typeSchema = z.enum(
  INCIDENT_TYPE_OPTIONS.map(({ value }) => value),
  "Choose the kind of incident",
);

export const incidentFormSchema = z.object({
  id: z.string(),
  incident_type: typeSchema.nullable().pipe(typeSchema),
  description: createRequiredTextSchema(MAX_NOTE_LENGTH, "Say what happened"),
  at: pastTimestampSchema,
  address_id: z.string().nullish(),
  location: locationSchema,
  was_on_hook: z.boolean(),
  witnesses: createTextSchema(MAX_NOTE_LENGTH),
  /** One entry per photo field, so that an index keeps its draft photo. */
  photo_ids: z.array(z.string().nullable()),
});

export type IncidentFormInput = z.input<typeof incidentFormSchema>;
export type IncidentFormOutput = z.output<typeof incidentFormSchema>;

/** The attempt that led to the form supplies its note, time and location. */
export function createIncidentFormValues(
  incidentId: string,
  assignment: Assignment,
  attemptId: string | undefined,
): IncidentFormInput {
  const attempt = findRecord(assignment.attempts, attemptId);
  const { lat, lng, location_text } = attempt ?? EMPTY_LOCATION;
  return {
    id: incidentId,
    incident_type: null,
    description: attempt?.note ?? "",
    at: attempt?.at ?? new Date().toISOString(),
    address_id: attempt?.address_id,
    location: { lat, lng, location_text },
    was_on_hook: Boolean(getActiveTowEvent(assignment)),
    witnesses: "",
    photo_ids: Array.from({ length: MAX_PHOTOS_PER_INCIDENT }, () => null),
  };
}

export function hasIncidentInput(values: IncidentFormInput): boolean {
  const { incident_type, description, witnesses, photo_ids } = values;
  return [incident_type, description, witnesses, ...photo_ids].some(Boolean);
}

/**
 * Keeps the draft's time and location, which are the incident's. Null if the process was
 * killed between the save and the deletion of its draft.
 */
export function restoreIncidentDraft(
  draft: IncidentFormInput,
  { incidents }: Assignment,
): IncidentFormInput | null {
  return hasRecord(incidents, draft.id) ? null : draft;
}

export function buildIncidentCreation(
  assignmentId: string,
  { id, location, photo_ids, ...fields }: IncidentFormOutput,
): CreationInput<"incidents"> {
  return {
    table: "incidents",
    op: "create",
    record_id: id,
    payload: {
      assignment_id: assignmentId,
      ...fields,
      ...location,
      photo_ids: photo_ids.filter((photoId) => photoId !== null),
    },
  };
}

export const resolutionFormSchema = z.object({
  resolution_note: createRequiredTextSchema(
    MAX_NOTE_LENGTH,
    "Say what was done",
  ),
});

export function buildIncidentResolution(
  { id, assignment_id }: Pick<Incident, "id" | "assignment_id">,
  resolution_note: string,
): OperationInput {
  return {
    table: "incidents",
    op: "update",
    record_id: id,
    payload: { assignment_id, resolution_note },
  };
}
