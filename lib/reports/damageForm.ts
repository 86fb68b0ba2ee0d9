import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";

const severitySchema = z.enum(
  ["minor", "moderate", "severe"],
  "Choose how bad it is",
);

export const damageFormSchema = z.object({
  id: z.string(),
  area: createRequiredTextSchema(MAX_NAME_LENGTH, "Say where the damage is"),
  severity: severitySchema.nullable().pipe(severitySchema),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photo_id: z.string().nullable(),
});

export type DamageFormValues = z.input<typeof damageFormSchema>;
export type DamageEntry = z.output<typeof damageFormSchema>;

export function createDamageFormValues(
  id: string,
  area: string,
): DamageFormValues {
  return { id, area, severity: null, note: "", photo_id: null };
}

export function getDamageDraftKey(reportId: string): string {
  return `damage:${reportId}`;
}
