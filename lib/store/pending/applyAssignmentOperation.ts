import type { Assignment, SyncOperation } from "@/lib/api/types";
import { canDeleteAssignment } from "@/lib/rules/statusRules";
import {
  createAssignment,
  resolveFlag,
  updateAssignment,
} from "@/lib/store/pending/assignmentOperations";
import {
  createAttempt,
  createPhoneConfirmation,
  createPoliceNotification,
  createRecovery,
  createSignature,
  createTowEvent,
  createVinVerification,
  deleteAttempt,
} from "@/lib/store/pending/evidenceOperations";
import {
  createPhoto,
  deletePhoto,
  updatePhoto,
} from "@/lib/store/pending/photoOperations";
import { deleteReport, saveReport } from "@/lib/store/pending/reportOperations";
import type { OperationContext } from "@/lib/store/pending/types";

/**
 * Predicts the server's aggregate after `operation`, without the timeline notes that
 * only the server writes. Undefined means that the assignment is not on the phone.
 * Applying an operation to an aggregate that already has its effect changes nothing.
 */
export function applyAssignmentOperation(
  assignment: Assignment | undefined,
  operation: SyncOperation,
  context: OperationContext,
): Assignment | undefined {
  if (operation.table === "assignments" && operation.op === "create") {
    return (
      assignment ??
      createAssignment(operation.record_id, operation.payload, context)
    );
  }
  if (!assignment) return undefined;

  switch (operation.table) {
    case "assignments":
      if (operation.op === "update")
        return updateAssignment(assignment, operation, context);
      return canDeleteAssignment(context.user, assignment)
        ? undefined
        : assignment;
    case "timeline_notes":
      return resolveFlag(assignment, operation.record_id, context);
    case "attempts":
      if (operation.op === "delete")
        return deleteAttempt(assignment, operation.record_id);
      return createAttempt(assignment, operation, context);
    case "photos":
      if (operation.op === "delete")
        return deletePhoto(assignment, operation.record_id);
      if (operation.op === "update") return updatePhoto(assignment, operation);
      return createPhoto(assignment, operation, context);
    case "condition_reports":
      if (operation.op === "delete")
        return deleteReport(assignment, operation.record_id);
      return saveReport(assignment, operation, context);
    case "signatures":
      return createSignature(assignment, operation, context);
    case "recoveries":
      return createRecovery(assignment, operation, context);
    case "assignment_confirmations":
      return createPhoneConfirmation(assignment, operation, context);
    case "tow_events":
      return createTowEvent(assignment, operation, context);
    case "vin_verifications":
      return createVinVerification(assignment, operation, context);
    case "police_notifications":
      return createPoliceNotification(assignment, operation, context);
    case "hold_alerts":
    case "run_lists":
      return assignment;
  }
}
