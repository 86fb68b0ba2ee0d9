/** The forms that address a notice, and record that it was sent or is not needed. */
import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "@/constants/limits";
import {
  createRequiredTextSchema,
  createTextSchema,
  pastTimestampSchema,
} from "@/lib/forms/fieldSchemas";
import type { DeliveryMethod } from "@/lib/towing/noticeLabels";

export const recipientSchema = z.object({
  recipient_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter who gets this notice",
  ),
  recipient_address: createRequiredTextSchema(
    MAX_ADDRESS_LENGTH,
    "Enter the mailing address",
  ),
});

export const sendingSchema = z.object({
  delivery_method: z.custom<DeliveryMethod>(),
  tracking_number: createTextSchema(MAX_IDENTIFIER_LENGTH),
  /** Null is the time of saving. */
  at: pastTimestampSchema.nullable(),
});

export const waiverSchema = z.object({
  note: createRequiredTextSchema(MAX_NOTE_LENGTH, "Say why it isn’t needed"),
});
