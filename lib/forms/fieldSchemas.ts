/** Shared field schemas with user-facing error messages. */
import { millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";

import { formatNumber } from "@/lib/format/text";

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

export function createRequiredTextSchema(
  maxLength: number,
  missingMessage: string,
): z.ZodString {
  return createTextSchema(maxLength).min(1, missingMessage);
}

/** A prefilled time may come from another phone's clock. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * millisecondsInMinute;

export const pastTimestampSchema = z
  .string()
  .refine(
    (timestamp) =>
      Date.parse(timestamp) <= Date.now() + CLOCK_SKEW_TOLERANCE_MS,
    "Choose a time that isn’t in the future",
  );
