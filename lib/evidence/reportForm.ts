/** The Condition Report form: its values, its steps and their validation. */
import { z } from "zod";

import { MAX_NOTE_LENGTH, MAX_ODOMETER } from "@/constants/limits";
import type { DamageEntry } from "@/lib/evidence/damage";
import {
  UNREADABLE_LABEL,
  type OdometerUnit,
} from "@/lib/evidence/reportLabels";
import { formatNumber } from "@/lib/format/text";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";

const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

/** Parses "84210", "84,210" or "84 210". Returns null for other text or a value out of range. */
export function parseOdometer(text: string): number | null {
  if (!WHOLE_NUMBER_PATTERN.test(text.trim())) return null;
  const odometer = Number(text.replace(/\D/g, ""));
  return odometer <= MAX_ODOMETER ? odometer : null;
}

export const STEP_INDEXES = { basics: 0, damage: 1, property: 2, review: 3 };
export const STEP_TITLES = ["Basics", "Damage", "Property", "Review"];

/** A report's content fields, named as in its record and payload. */
export interface ReportContent {
  odometer: number | null;
  odometer_unit: OdometerUnit;
  is_odometer_unreadable: boolean;
  fuel_pct: number | null;
  is_fuel_unreadable: boolean;
  keys_present: boolean | null;
  damage_items: DamageEntry[];
  personal_property: boolean | null;
  property_list: string;
  notes: string;
  signature_ids: string[];
}

/** The content as the form's inputs hold it. */
export interface ReportFields extends Omit<
  ReportContent,
  "odometer" | "is_odometer_unreadable" | "fuel_pct" | "is_fuel_unreadable"
> {
  /** For both gauges, "" means unset and null means "Can’t read". */
  odometer: string | null;
  fuel_pct: number | "" | null;
}

export interface ReportFormValues extends ReportFields {
  id: string;
  stepIndex: number;
  /** The content that this phone last queued or loaded. */
  baseContent: ReportContent;
}

function createOdometerSchema(unit: OdometerUnit): z.ZodType {
  if (unit === "none") return z.object({});
  const noun = unit === "miles" ? "mileage" : "reading";
  return z.object({
    odometer: z
      .string()
      .trim()
      .min(1, `Enter the ${noun}, or tap ${UNREADABLE_LABEL}`)
      .refine(
        (text) => !text.includes("."),
        `Enter whole ${unit}, without a decimal point`,
      )
      .refine(
        (text) => parseOdometer(text) !== null,
        `Enter a ${noun} between 0 and ${formatNumber(MAX_ODOMETER)}`,
      )
      .nullable(),
  });
}

const basicsSchema = z.object({
  fuel_pct: z
    .number(`Set the fuel level, or tap ${UNREADABLE_LABEL}`)
    .nullable(),
  keys_present: z.boolean("Choose whether you have the keys"),
});

const propertySchema = z.object({
  personal_property: z.boolean("Choose whether you found any"),
  notes: createTextSchema(MAX_NOTE_LENGTH),
});

const propertyListSchema = z.object({
  property_list: createRequiredTextSchema(
    MAX_NOTE_LENGTH,
    "List what you found",
  ),
});

function getApplicableSchemas({
  stepIndex,
  odometer_unit,
  personal_property,
}: ReportFormValues): z.ZodType[] {
  const schemas = [createOdometerSchema(odometer_unit), basicsSchema];
  if (stepIndex < STEP_INDEXES.property) return schemas;
  if (!personal_property) return [...schemas, propertySchema];
  return [...schemas, propertySchema, propertyListSchema];
}

/** Validates the steps up to `stepIndex`, so that a later step opens without errors. */
export const reportFormSchema = z
  .custom<ReportFormValues>()
  .superRefine((values, context) => {
    const issues = getApplicableSchemas(values).flatMap(
      (schema) => schema.safeParse(values).error?.issues ?? [],
    );
    for (const { path, message } of issues) {
      context.addIssue({ code: "custom", path, message });
    }
  });
