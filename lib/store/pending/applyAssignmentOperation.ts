import type { Assignment, Schemas, SyncOperation } from "@/lib/api/types";
import { canDeleteAssignment } from "@/lib/rules/statusRules";
import { ensurePrimaryAddress } from "@/lib/store/pending/addressOperations";
import { updateAssignment } from "@/lib/store/pending/assignmentOperations";
import {
  applyChildOperation,
  createEmptyChildRecords,
} from "@/lib/store/pending/childOperations";
import { isDeletionStale } from "@/lib/store/pending/conflicts";
import {
  clearRestriction,
  createRestriction,
} from "@/lib/store/pending/restrictionOperations";
import { reconcileTowRequest } from "@/lib/store/pending/towRequestOperations";
import type {
  DeviceOperationContext,
  OperationContext,
} from "@/lib/store/pending/types";

export function createAssignment(
  assignmentId: string,
  payload: Schemas["AssignmentPayload"],
  { user, timestamp }: OperationContext,
): Assignment {
  return ensurePrimaryAddress({
    lienholder_name: null,
    assignment_type: "involuntary",
    appointment_at: null,
    client_confirmed_active_at: null,
    lat: null,
    lng: null,
    make: "",
    model: "",
    year: null,
    vin: null,
    serial_number: null,
    plate: null,
    colour: null,
    notes: "",
    agent_id: null,
    previous_assignment_id: null,
    ...payload,
    id: assignmentId,
    company_id: user.company_id,
    // Only the server finds or creates the client of `client_name`.
    client_id: "",
    client_reference: payload.client_reference || payload.case_number,
    zip_lat: null,
    zip_lng: null,
    status: "Open",
    close_reason: null,
    version: 1,
    created_at: timestamp,
    updated_at: timestamp,
    updated_by: user.id,
    updated_by_device_id: null,
    previous_author_version: 0,
    closed_at: null,
    change_sequence: 0,
    ...createEmptyChildRecords(),
  });
}

/**
 * Predicts the server's aggregate after `operation`, without the timeline notes that
 * only the server writes. Undefined means that the assignment is not on the phone.
 * Applying an operation to an aggregate that already has its effect changes nothing.
 */
export function applyAssignmentOperation(
  assignment: Assignment | undefined,
  operation: SyncOperation,
  context: DeviceOperationContext,
): Assignment | undefined {
  if (operation.table === "assignments" && operation.op === "create") {
    return (
      assignment ??
      createAssignment(operation.record_id, operation.payload, context)
    );
  }
  if (!assignment) return undefined;
  const changed = changeAssignment(assignment, operation, context);
  return changed && reconcileTowRequest(changed, assignment.agent_id, context);
}

function changeAssignment(
  assignment: Assignment,
  operation: Exclude<SyncOperation, Schemas["CreateAssignmentOperation"]>,
  context: DeviceOperationContext,
): Assignment | undefined {
  if (operation.table === "assignment_restrictions")
    return operation.op === "create"
      ? createRestriction(assignment, operation, context)
      : clearRestriction(assignment, operation, context);
  if (operation.table !== "assignments")
    return applyChildOperation(assignment, operation, context);
  if (operation.op === "update")
    return updateAssignment(assignment, operation, context);
  const isDeleted =
    canDeleteAssignment(context.user, assignment) &&
    !isDeletionStale(assignment, operation, context);
  return isDeleted ? undefined : assignment;
}
