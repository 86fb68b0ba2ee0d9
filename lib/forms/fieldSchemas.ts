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

/** A whole number of `unit`, from 1 to `maximum`. */
export function createDurationSchema(
  maximum: number,
  unit: string,
): z.ZodType<number, string> {
  const message = `Enter whole ${unit} between 1 and ${formatNumber(maximum)}`;
  return z
    .string()
    .transform((text) => Number(text.replaceAll(",", "")))
    .pipe(z.int(message).min(1, message).max(maximum, message));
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
