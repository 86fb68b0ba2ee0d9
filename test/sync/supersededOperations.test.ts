import type { OperationInput } from "@/lib/api/types";
import { buildRecoveryVoid } from "@/lib/evidence/recoveryVoid";
import { isSuperseded } from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";

function createRejectedOperation(
  input: OperationInput,
  sequence: number,
): QueuedOperation {
  return {
    operation: { ...input, id: `operation-${sequence}` },
    sequence,
    enqueued_at: "2027-01-08T06:00:00.000Z",
    subject_label: "",
    state: "rejected",
    attempts: 1,
    last_error: null,
  };
}

function isSupersededBy(earlier: OperationInput, later: OperationInput) {
  return isSuperseded(createRejectedOperation(earlier, 1), [
    createRejectedOperation(later, 2),
  ]);
}

test("a reinstated hold does not supersede the creation of its assignment", () => {
  const creation = buildAssignmentCreation();
  const { record_id } = creation;

  expect(
    isSupersededBy(creation, {
      table: "reinstated_holds",
      op: "create",
      record_id,
      payload: { assignment_id: record_id, note: "", restriction_kinds: [] },
    }),
  ).toBe(false);
});

test("a void, which holds the assignment, supersedes an earlier release", () => {
  const release = buildAssignmentUpdate(
    { id: "assignment", version: 1 },
    { status: "Open" },
  );
  const recoveryVoid = buildRecoveryVoid(
    { id: "recovery", assignment_id: "assignment" },
    { void_reason: "Wrong order", was_vehicle_taken: false },
  );

  expect(isSupersededBy(release, recoveryVoid)).toBe(true);
});
