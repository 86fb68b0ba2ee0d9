import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";

const OTHER_REASON = "Other";

export const RELEASE_REASON_OPTIONS = [
  "Hold or canceled",
  "Wrong vehicle",
  "Debtor objected",
  "Debtor paid",
  "Police request",
  OTHER_REASON,
].map((label) => ({ value: label, label }));

/** The chosen reason and the typed details become one `release_reason`. */
export const releaseSchema = z
  .object({
    reason: createRequiredTextSchema(MAX_NAME_LENGTH, "Choose a reason"),
    details: createTextSchema(MAX_NOTE_LENGTH - MAX_NAME_LENGTH),
  })
  .refine(({ reason, details }) => reason !== OTHER_REASON || details !== "", {
    path: ["details"],
    message: "Say why you released it",
  })
  .transform(({ reason, details }) => ({
    release_reason: details ? `${reason}: ${details}` : reason,
  }));
