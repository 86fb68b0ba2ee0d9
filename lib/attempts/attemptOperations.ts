import type { Attempt } from "@/lib/api/types";
import type { AttemptFormOutput } from "@/lib/attempts/attemptForm";
import type { OperationInput } from "@/lib/sync/types";

export function buildAttemptCreation(
  assignmentId: string,
  { id, location, ...fields }: AttemptFormOutput,
  time: Date,
): OperationInput {
  return {
    table: "attempts",
    op: "create",
    record_id: id,
    payload: {
      assignment_id: assignmentId,
      at: time.toISOString(),
      ...fields,
      ...location,
    },
  };
}

export function buildAttemptDeletion({
  id,
  assignment_id,
}: Attempt): OperationInput {
  return {
    table: "attempts",
    op: "delete",
    record_id: id,
    payload: { assignment_id },
  };
}
