/** Field rules that the forms share, with their messages in the users' words. */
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
