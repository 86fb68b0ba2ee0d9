import type { AxiosInstance } from "axios";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Assignment, OperationInput, Schemas } from "@/lib/api/types";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { normalizeAssignment } from "@/lib/store/recordNormalization";

/** `version` is the one that the user saw when the form opened. */
export function buildAssignmentUpdate(
  { id, version }: Pick<Assignment, "id" | "version">,
  payload: Schemas["AssignmentChanges"],
): OperationInput {
  return {
    table: "assignments",
    op: "update",
    record_id: id,
    version,
    payload,
  };
}

export function buildAssignmentDeletion({
  id,
  version,
}: Assignment): OperationInput {
  return { table: "assignments", op: "delete", record_id: id, version };
}

export const notesSchema = z.object({
  notes: createTextSchema(MAX_NOTE_LENGTH),
  /** The assignment's version when editing began. */
  version: z.number(),
});

export function getNotesDraftKey(assignmentId: string): string {
  return `notes:${assignmentId}`;
}

export async function fetchAssignment(
  api: AxiosInstance,
  assignmentId: string,
): Promise<Assignment> {
  const response = await sendWithProgressTimeout<Assignment>(api, {
    url: `/assignments/${encodeURIComponent(assignmentId)}`,
  });
  return normalizeAssignment(response.data);
}
