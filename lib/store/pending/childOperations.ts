/** Lists every type of child record: its empty value, and the reducers of its operations. */
import type { Assignment, SyncOperation } from "@/lib/api/types";
import {
  createAddress,
  deleteAddress,
  updateAddress,
} from "@/lib/store/pending/addressOperations";
import {
  reinstateHold,
  resolveFlag,
} from "@/lib/store/pending/assignmentOperations";
import { applyContactOperation } from "@/lib/store/pending/contactOperations";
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
  createIncident,
  resolveIncident,
} from "@/lib/store/pending/incidentOperations";
import {
  createCustodyEvent,
  createPropertyDisposition,
  createPropertyInventory,
  createPropertyItem,
  updatePropertyItem,
} from "@/lib/store/pending/lotOperations";
import {
  applyInitialRule,
  correctJurisdiction,
  createNoticeEvent,
} from "@/lib/store/pending/noticeOperations";
import {
  createPhoto,
  deletePhoto,
  updatePhoto,
  withdrawPhoto,
} from "@/lib/store/pending/photoOperations";
import { applyReleaseOperation } from "@/lib/store/pending/releaseOperations";
import { deleteReport, saveReport } from "@/lib/store/pending/reportOperations";
import {
  createTowRequest,
  updateTowRequest,
} from "@/lib/store/pending/towRequestOperations";
import type { OperationContext } from "@/lib/store/pending/types";
import { voidRecovery } from "@/lib/store/pending/voidOperations";

type ChildListName = {
  [Name in keyof Assignment]: Assignment[Name] extends unknown[] ? Name : never;
}[keyof Assignment];

type ChildRecords = Pick<Assignment, ChildListName | "recovery">;

export function createEmptyChildRecords(): ChildRecords {
  return {
    assignment_addresses: [],
    status_events: [],
    timeline_notes: [],
    attempts: [],
    photos: [],
    condition_reports: [],
    signatures: [],
    recovery: null,
    voided_recoveries: [],
    assignment_confirmations: [],
    tow_events: [],
    vin_verifications: [],
    police_notifications: [],
    assignment_restrictions: [],
    assignment_contacts: [],
    assignment_attachments: [],
    incidents: [],
    inherited_warnings: [],
    tow_requests: [],
    tow_jurisdictions: [],
    notices: [],
    notice_events: [],
    custody_events: [],
    property_inventories: [],
    property_items: [],
    property_dispositions: [],
    release_authorizations: [],
    handovers: [],
  };
}

/** Returns `assignment` itself for an operation that is not on evidence or a flag. */
export function applyChildOperation(
  assignment: Assignment,
  operation: SyncOperation,
  context: OperationContext,
): Assignment {
  switch (operation.table) {
    case "timeline_notes":
      return resolveFlag(assignment, operation.record_id, context);
    case "assignment_addresses":
      if (operation.op === "delete")
        return deleteAddress(assignment, operation.record_id, context);
      if (operation.op === "update")
        return updateAddress(assignment, operation, context);
      return createAddress(assignment, operation, context);
    case "reinstated_holds":
      return reinstateHold(assignment, operation, context);
    case "assignment_contacts":
      return applyContactOperation(assignment, operation, context);
    case "attempts":
      if (operation.op === "delete")
        return deleteAttempt(assignment, operation.record_id, context);
      return createAttempt(assignment, operation, context);
    case "photos":
      if (operation.op === "delete")
        return deletePhoto(assignment, operation.record_id, context);
      if (operation.op === "update")
        return updatePhoto(assignment, operation, context);
      return createPhoto(assignment, operation, context);
    case "photo_withdrawals":
      return withdrawPhoto(assignment, operation, context);
    case "condition_reports":
      if (operation.op === "delete")
        return deleteReport(assignment, operation.record_id, context);
      return saveReport(assignment, operation, context);
    case "signatures":
      return createSignature(assignment, operation, context);
    case "recoveries":
      return applyInitialRule(
        createRecovery(assignment, operation, context),
        operation,
        context,
      );
    case "voided_recoveries":
      return voidRecovery(assignment, operation, context);
    case "assignment_confirmations":
      return createPhoneConfirmation(assignment, operation, context);
    case "tow_events":
      return applyInitialRule(
        createTowEvent(assignment, operation, context),
        operation,
        context,
      );
    case "tow_requests":
      if (operation.op === "update")
        return updateTowRequest(assignment, operation, context);
      return createTowRequest(assignment, operation, context);
    case "incidents":
      if (operation.op === "update")
        return resolveIncident(assignment, operation, context);
      return createIncident(assignment, operation, context);
    case "tow_jurisdictions":
      return correctJurisdiction(assignment, operation, context);
    case "notice_events":
      return createNoticeEvent(assignment, operation, context);
    case "vin_verifications":
      return createVinVerification(assignment, operation, context);
    case "custody_events":
      return createCustodyEvent(assignment, operation, context);
    case "property_inventories":
      return createPropertyInventory(assignment, operation, context);
    case "property_items":
      if (operation.op === "update")
        return updatePropertyItem(assignment, operation, context);
      return createPropertyItem(assignment, operation, context);
    case "property_dispositions":
      return createPropertyDisposition(assignment, operation, context);
    case "release_authorizations":
    case "handovers":
      return applyReleaseOperation(assignment, operation, context);
    case "police_notifications":
      return createPoliceNotification(assignment, operation, context);
    case "assignment_restrictions":
    case "assignments":
    case "hold_alerts":
    case "run_lists":
      return assignment;
  }
}
