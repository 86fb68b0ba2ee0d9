import type {
  AssignmentConfirmation,
  AssignmentStatus,
  Schemas,
} from "@/lib/api/types";
import type { PushContext } from "@/test/fake-server/assignmentChanges";
import { createConfirmationFixture } from "@/test/support/fixtures";

const RESULTS_BY_STATUS: Record<
  AssignmentStatus,
  AssignmentConfirmation["result"]
> = {
  Open: "active",
  Located: "active",
  Recovered: "recovered",
  OnHold: "on_hold",
  Closed: "closed",
};

export function recordConfirmation(
  {
    database,
    user,
    timestamp,
  }: Pick<PushContext, "database" | "user" | "timestamp">,
  assignmentId: string,
  confirmationId: string,
): Schemas["ConfirmationResponse"] {
  const assignment = database.getVisibleAssignment(user, assignmentId);
  const confirmation = createConfirmationFixture({
    id: confirmationId,
    assignment_id: assignmentId,
    created_by: user.id,
    result: RESULTS_BY_STATUS[assignment.status],
    confirmed_at: timestamp,
    received_at: timestamp,
  });
  return {
    confirmation,
    assignment: database.saveAggregate("assignments", {
      ...assignment,
      assignment_confirmations: [
        ...assignment.assignment_confirmations,
        confirmation,
      ],
    }),
  };
}
