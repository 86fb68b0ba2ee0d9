import { z } from "zod";

import { VIN_LENGTH } from "@/constants/limits";
import type { Assignment, VinVerification } from "@/lib/api/types";
import { VIN_SUFFIX_LENGTH } from "@/lib/assignments/labels";
import { formatTimePhrase } from "@/lib/format/dates";
import { normalizeVin } from "@/lib/rules/vin";

export type VinComparison = Pick<
  VinVerification,
  "method" | "observed_vin" | "expected_vin" | "at"
>;

export const typedVinSchema = z.object({
  observed_vin: z
    .string()
    .overwrite(normalizeVin)
    .regex(/^[^IOQ]*$/, "A VIN never has I, O or Q. Look again for 1 or 0")
    .regex(/^[A-Z\d]*$/, "Use only letters and digits")
    .min(VIN_SUFFIX_LENGTH, "Enter the last 6 or 8 characters")
    .max(VIN_LENGTH, `A VIN has only ${VIN_LENGTH} characters`),
});

export function isVinMatch({
  expected_vin,
  observed_vin,
}: Pick<VinComparison, "expected_vin" | "observed_vin">): boolean {
  return expected_vin.endsWith(observed_vin);
}

/** Pairs the latest reading with the current VIN, which a manager may have edited since. */
export function getLatestVinComparison({
  vin,
  vin_verifications,
}: Assignment): VinComparison | null {
  const verification = vin_verifications.at(-1);
  return vin && verification ? { ...verification, expected_vin: vin } : null;
}

export function getVinMismatch(assignment: Assignment): VinComparison | null {
  const comparison = getLatestVinComparison(assignment);
  return comparison && !isVinMatch(comparison) ? comparison : null;
}

/** "Scanned at 11:41 PM" or "Last 6 typed at 11:41 PM" */
export function describeVinReading({
  method,
  observed_vin,
  at,
}: VinComparison): string {
  const timePhrase = formatTimePhrase(at);
  if (method === "scanned") return `Scanned ${timePhrase}`;
  return observed_vin.length === VIN_LENGTH
    ? `Typed ${timePhrase}`
    : `Last ${observed_vin.length} typed ${timePhrase}`;
}
