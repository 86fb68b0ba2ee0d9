import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { listRecentValues } from "@/lib/forms/recentValues";
import type { OfflineState } from "@/lib/store/types";
import type { OperationInput } from "@/lib/sync/types";

const MAX_CONTACT_COUNT = 4;

export const phoneConfirmationSchema = z.object({
  contact_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the name of the person who confirmed",
  ),
});

/** The most recent contacts, then the active managers. */
export function listContactNames({
  assignments,
  users,
}: Pick<OfflineState, "assignments" | "users">): string[] {
  const recentNames = listRecentValues(
    [...assignments.values()].flatMap(
      ({ assignment_confirmations }) => assignment_confirmations,
    ),
    "contact_name",
  );
  const managerNames = [...users.values()]
    .filter(({ role, active }) => role === "manager" && active)
    .map(({ display_name }) => display_name);
  return [...new Set([...recentNames, ...managerNames])].slice(
    0,
    MAX_CONTACT_COUNT,
  );
}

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
