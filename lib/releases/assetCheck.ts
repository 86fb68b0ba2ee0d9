/** The check that the vehicle at the gate is the assignment's. */
import { z } from "zod";

import { MAX_IDENTIFIER_LENGTH } from "@/constants/limits";
import type { Assignment, Handover } from "@/lib/api/types";
import { VIN_SUFFIX_LENGTH } from "@/lib/assignments/labels";
import { formatTimePhrase } from "@/lib/format/dates";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { normalizeVin } from "@/lib/rules/vin";
import { typedVinSchema } from "@/lib/towing/vinVerifications";

export interface AssetCheck {
  method: Handover["asset_check_method"];
  observed_identifier: string;
  at: string;
}

type AssetIdentifiers = Pick<Assignment, "vin" | "serial_number">;

export function getIdentifierLabel({
  vin,
  serial_number,
}: AssetIdentifiers): string {
  if (vin) return "VIN";
  return serial_number ? "Serial number" : "Description";
}

/** A reading is the whole identifier, or at least its last 6 characters. */
export function isIdentifierMatch(
  { vin, serial_number }: AssetIdentifiers,
  reading: string,
): boolean {
  const expected = normalizeVin(vin ?? serial_number ?? "");
  const observed = normalizeVin(reading);
  return (
    observed.length >= Math.min(VIN_SUFFIX_LENGTH, expected.length) &&
    expected.endsWith(observed)
  );
}

export function createReadingSchema(
  assignment: AssetIdentifiers,
): z.ZodObject<{ reading: z.ZodString }> {
  const textSchema = assignment.vin
    ? typedVinSchema.shape.observed_vin
    : createRequiredTextSchema(
        MAX_IDENTIFIER_LENGTH,
        "Enter the serial number",
      ).toUpperCase();
  return z.object({
    reading: textSchema.refine(
      (reading) => isIdentifierMatch(assignment, reading),
      `${getIdentifierLabel(assignment)} does not match. Read it again before anything leaves`,
    ),
  });
}

const VERBS: Record<AssetCheck["method"], string> = {
  vin_scanned: "Scanned",
  vin_typed: "Typed",
  serial_number: "Typed",
  description: "Compared",
};

/** "Scanned at 10:12 AM" */
export function describeAssetCheck({ method, at }: AssetCheck): string {
  return `${VERBS[method]} ${formatTimePhrase(at)}`;
}
