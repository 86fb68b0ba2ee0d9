import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { Assignment } from "@/lib/api/types";
import {
  createRequiredTextSchema,
  createTextSchema,
  pastTimestampSchema,
} from "@/lib/forms/fieldSchemas";
import { listRecentValues } from "@/lib/forms/recentValues";
import type { OperationInput } from "@/lib/sync/types";

export const policeNotificationSchema = z.object({
  id: z.string(),
  agency: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the agency you called",
  ),
  officer: createTextSchema(MAX_NAME_LENGTH),
  reference: createTextSchema(MAX_NAME_LENGTH),
  /** Null is the time of saving, since the form may be opened long before the call. */
  notified_at: pastTimestampSchema
    .nullable()
    .transform((timestamp) => timestamp ?? new Date().toISOString()),
});
type PoliceNotificationValues = z.infer<typeof policeNotificationSchema>;

export function buildPoliceNotification(
  assignmentId: string,
  { id, ...fields }: PoliceNotificationValues,
): OperationInput {
  return {
    table: "police_notifications",
    op: "create",
    record_id: id,
    payload: { assignment_id: assignmentId, ...fields },
  };
}

export function listRecentAgencies(
  assignments: Iterable<Assignment>,
): string[] {
  return listRecentValues(
    [...assignments].flatMap(
      ({ police_notifications }) => police_notifications,
    ),
    "agency",
  );
}

export function getPoliceDraftKey(assignmentId: string): string {
  return `police_notification:${assignmentId}`;
}
