import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { OperationInput } from "@/lib/sync/types";

export const phoneConfirmationSchema = z.object({
  contact_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the name of the person who confirmed",
  ),
});

export function buildPhoneConfirmation(
  confirmationId: string,
  assignmentId: string,
  contactName: string,
): OperationInput {
  return {
    table: "assignment_confirmations",
    op: "create",
    record_id: confirmationId,
    payload: {
      assignment_id: assignmentId,
      contact_name: contactName,
      confirmed_at: new Date().toISOString(),
    },
  };
}
