/** The reasons for which the server rejects a well-formed operation on an assignment. */
import type { Assignment, Schemas, SyncOperation, User } from "@/lib/api/types";
import { getMissingRecoveryRequirements } from "@/lib/rules/recoveryGate";
import {
  canDeleteAssignment,
  canDeleteAttempt,
  canDeletePhoto,
  canDeleteReport,
  canRequestStatus,
  isCloseReasonRequired,
} from "@/lib/rules/statusRules";
import { hasRecord } from "@/lib/store/pending/childRecords";
import { requireCondition } from "@/test/fake-server/FakeApiError";
import type { FakeCompanyDatabase } from "@/test/fake-server/FakeCompanyDatabase";

function requireValidField(condition: unknown, fieldName: string) {
  requireCondition(condition, "validation_failed", fieldName);
}

function requireReference(
  records: { id: string }[],
  id: string | null | undefined,
  fieldName: string,
) {
  requireValidField(!id || hasRecord(records, id), fieldName);
}

function requireDeletable<Row extends { id: string }>(
  records: Row[],
  id: string,
  canDelete: (record: Row) => boolean,
) {
  const record = records.find((candidate) => candidate.id === id);
  requireCondition(!record || canDelete(record), "deletion_not_allowed");
}

export function checkAssignmentFields(
  database: FakeCompanyDatabase,
  assignmentId: string,
  fields: Schemas["AssignmentChanges"],
) {
  const { year, case_number, agent_id } = fields;
  const { lat = null, lng = null } = {
    ...database.tables.assignments.get(assignmentId),
    ...fields,
  };
  requireValidField(
    (lat === null) === (lng === null),
    lat === null ? "lat" : "lng",
  );
  requireValidField(!year || year <= new Date().getFullYear() + 1, "year");
  const isDuplicate =
    case_number &&
    [...database.tables.assignments.values()].some(
      (other) =>
        other.id !== assignmentId &&
        other.case_number.toLowerCase() === case_number.toLowerCase(),
    );
  requireCondition(!isDuplicate, "duplicate_case_number", "case_number");
  const agent = database.users.get(agent_id ?? "");
  requireValidField(
    !agent_id || (agent?.role === "agent" && agent.active),
    "agent_id",
  );
}

function checkStatusChange(
  user: User,
  assignment: Assignment,
  { status, close_reason }: Schemas["AssignmentChanges"],
) {
  if (!status) return;
  requireCondition(
    canRequestStatus(user, assignment, status),
    "invalid_status_transition",
    "status",
  );
  requireValidField(
    status !== "Closed" || close_reason || !isCloseReasonRequired(assignment),
    "close_reason",
  );
}

function checkReport(
  assignment: Assignment,
  { record_id, payload }: Schemas["SaveConditionReportOperation"],
) {
  const storedReport = assignment.condition_reports.find(
    ({ id }) => id === record_id,
  );
  if (storedReport?.state === "submitted") {
    const isRepeat =
      payload.state === "submitted" &&
      (payload.notes ?? "") === storedReport.notes &&
      (payload.odometer ?? null) === storedReport.odometer;
    requireCondition(isRepeat, "report_submitted");
  }
  payload.damage_items?.forEach(({ photo_id }, index) =>
    requireReference(
      assignment.photos,
      photo_id,
      `damage_items.${index}.photo_id`,
    ),
  );
  payload.signature_ids?.forEach((id, index) =>
    requireReference(assignment.signatures, id, `signature_ids.${index}`),
  );
  if (payload.state !== "submitted") return;
  requireValidField(typeof payload.keys_present === "boolean", "keys_present");
  requireValidField(
    typeof payload.personal_property === "boolean",
    "personal_property",
  );
  requireValidField(
    !payload.personal_property || payload.property_list,
    "property_list",
  );
}

function checkRecovery(
  user: User,
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateRecoveryOperation"],
) {
  if (assignment.recovery?.id === record_id) return;
  requireCondition(assignment.status !== "Closed", "assignment_closed");
  requireCondition(assignment.status !== "OnHold", "assignment_on_hold");
  requireCondition(assignment.status !== "Recovered", "already_recovered");
  const signatures = assignment.signatures.filter(({ created_by }) =>
    [user.id, assignment.agent_id].includes(created_by),
  );
  const missingRequirements = getMissingRecoveryRequirements(
    { ...assignment, signatures },
    payload,
  );
  requireCondition(
    missingRequirements.length === 0,
    "recovery_requirements_missing",
    ...missingRequirements,
  );
  const hasCoordinates =
    typeof payload.lat === "number" && typeof payload.lng === "number";
  requireValidField(payload.location_text || hasCoordinates, "location_text");
}

export function checkAssignmentOperation(
  user: User,
  assignment: Assignment,
  operation: SyncOperation,
  nowMs: number,
) {
  const { record_id } = operation;
  switch (operation.table) {
    case "assignments":
      if (operation.op === "update")
        checkStatusChange(user, assignment, operation.payload);
      if (operation.op === "delete")
        requireCondition(
          canDeleteAssignment(user, assignment),
          "deletion_not_allowed",
        );
      return;
    case "timeline_notes":
      return requireCondition(user.role === "manager", "forbidden");
    case "attempts":
      if (operation.op === "create")
        return requireReference(
          assignment.photos,
          operation.payload.photo_id,
          "photo_id",
        );
      return requireDeletable(assignment.attempts, record_id, (attempt) =>
        canDeleteAttempt(user, attempt, nowMs),
      );
    case "photos":
      if (operation.op === "update")
        requireCondition(hasRecord(assignment.photos, record_id), "not_found");
      if (operation.op === "delete")
        requireDeletable(assignment.photos, record_id, (photo) =>
          canDeletePhoto(user, assignment, photo),
        );
      return;
    case "condition_reports":
      if (operation.op !== "delete") return checkReport(assignment, operation);
      return requireDeletable(
        assignment.condition_reports,
        record_id,
        (report) => canDeleteReport(user, report),
      );
    case "signatures":
      return requireReference(
        assignment.photos,
        operation.payload.image_photo_id,
        "image_photo_id",
      );
    case "recoveries":
      return checkRecovery(user, assignment, operation);
    case "tow_events":
      requireReference(
        assignment.assignment_confirmations,
        operation.payload.confirmation_id,
        "confirmation_id",
      );
      return requireValidField(
        operation.payload.event_type === "hooked" ||
          operation.payload.release_reason,
        "release_reason",
      );
  }
}
