import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { Assignment } from "@/lib/api/types";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import type { OperationInput } from "@/lib/sync/types";

const MAX_RECENT_AGENCY_COUNT = 3;

export const policeNotificationSchema = z.object({
  id: z.string(),
  agency: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the agency you called",
  ),
  officer: createTextSchema(MAX_NAME_LENGTH),
  reference: createTextSchema(MAX_NAME_LENGTH),
  notified_at: z
    .string()
    .refine(
      (timestamp) => Date.parse(timestamp) <= Date.now(),
      "Choose a time that isn’t in the future",
    ),
});
export type PoliceNotificationValues = z.infer<typeof policeNotificationSchema>;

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

/** The agencies notified most recently, latest first. */
export function listRecentAgencies(
  assignments: Iterable<Assignment>,
): string[] {
  const agencies = [...assignments]
    .flatMap(({ police_notifications }) => police_notifications)
    .map(({ agency, notified_at }) => ({
      agency,
      notifiedAtMs: Date.parse(notified_at),
    }))
    .sort((first, second) => second.notifiedAtMs - first.notifiedAtMs)
    .map(({ agency }) => agency);
  return [...new Set(agencies)].slice(0, MAX_RECENT_AGENCY_COUNT);
}

export function getPoliceDraftKey(assignmentId: string): string {
  return `police_notification:${assignmentId}`;
}
