/** The server's status and deletion rules, which the app also needs offline. */
import { ATTEMPT_DELETION_WINDOW_MS } from "@/constants/sync";
import type {
  Assignment,
  AssignmentStatus,
  Attempt,
  ConditionReport,
  OperationInput,
  Photo,
  TimelineNote,
  User,
} from "@/lib/api/types";
import { isRestricted } from "@/lib/rules/restrictions";
import { isVoidedEvidence } from "@/lib/rules/voidedRecoveries";

export function getUnresolvedFlags({
  timeline_notes,
}: Assignment): TimelineNote[] {
  return timeline_notes.filter(
    ({ is_flagged, resolved_at }) => is_flagged && resolved_at === null,
  );
}

export function buildFlagResolution({
  id,
  assignment_id,
}: TimelineNote): OperationInput {
  return {
    table: "timeline_notes",
    op: "update",
    record_id: id,
    payload: { assignment_id, is_resolved: true },
  };
}

type Actor = Pick<User, "id" | "role">;
type WithStatus = Pick<Assignment, "status"> & { is_removed?: true };
type WithRecovery = Pick<Assignment, "status" | "recovery">;

/** Whether it was reassigned or deleted, and is kept for an open screen or a tow. */
export function isRemoved({ is_removed }: WithStatus): boolean {
  return is_removed === true;
}

/** Open or Located: the asset may be recovered, and added to a run list. */
export function isRecoverable({ status, is_removed }: WithStatus): boolean {
  return !is_removed && (status === "Open" || status === "Located");
}

/** Whether evidence may be added. OnHold and Closed show "Do not recover" instead. */
export function isFieldWorkAllowed({
  status,
  is_removed,
}: WithStatus): boolean {
  return !is_removed && !isStopped({ status });
}

export function isStopped({ status }: WithStatus): boolean {
  return status === "OnHold" || status === "Closed";
}

export function isRunStopDone({ status, recovery }: WithRecovery): boolean {
  return status === "Recovered" || status === "Closed" || recovery !== null;
}

/** Releasing a hold never reopens an asset that is already in the lot. */
export function getReleasedStatus({
  recovery,
}: WithRecovery): AssignmentStatus {
  return recovery ? "Recovered" : "Open";
}

/**
 * Whether an update may carry `requestedStatus`, where "Open" releases a hold.
 * Located and Recovered follow only from an attempt and a recovery.
 */
export function canRequestStatus(
  user: Actor,
  assignment: Assignment,
  requestedStatus: AssignmentStatus,
): boolean {
  const { status } = assignment;
  if (user.role !== "manager" || status === "Closed") return false;
  if (requestedStatus === "Open")
    return status === "OnHold" && !isRestricted(assignment);
  return requestedStatus === "OnHold" || requestedStatus === "Closed";
}

export function isCloseReasonRequired({ recovery }: WithRecovery): boolean {
  return recovery === null;
}

/** Covers every form field, the agent included. */
export function canEditAssignment(
  user: Actor,
  assignment: WithStatus,
): boolean {
  return user.role === "manager" && canEditNotes(assignment);
}

export function canEditNotes({ status }: WithStatus): boolean {
  return status !== "Closed";
}

export function canDeleteAssignment(
  user: Actor,
  assignment: Assignment,
): boolean {
  // Every other child list is evidence.
  const {
    assignment_addresses,
    status_events,
    timeline_notes,
    assignment_attachments,
    assignment_confirmations,
    assignment_contacts,
    inherited_warnings,
    ...fields
  } = assignment;
  const evidenceLists = Object.values(fields).filter(Array.isArray);
  return (
    user.role === "manager" &&
    assignment.status === "Open" &&
    evidenceLists.every((records) => records.length === 0) &&
    // A flag may be the only record of a former agent's tow.
    getUnresolvedFlags(assignment).length === 0
  );
}

/** The age counts from `received_at`, since a phone's clock may be wrong. */
export function canDeleteAttempt(
  user: Actor,
  attempt: Attempt,
  serverNowMs: number,
): boolean {
  return (
    attempt.agent_id === user.id &&
    serverNowMs - Date.parse(attempt.received_at) < ATTEMPT_DELETION_WINDOW_MS
  );
}

export function canDeletePhoto(
  user: Actor,
  assignment: Assignment,
  photo: Photo,
): boolean {
  const isInSignature = assignment.signatures.some(
    ({ image_photo_id }) => image_photo_id === photo.id,
  );
  const isInSubmittedReport = assignment.condition_reports.some(
    ({ state, damage_items }) =>
      state === "submitted" &&
      damage_items.some(({ photo_id }) => photo_id === photo.id),
  );
  const isInPropertyRecord = [
    ...assignment.property_items,
    ...assignment.property_dispositions,
  ].some(({ photo_id }) => photo_id === photo.id);
  return (
    photo.created_by === user.id &&
    photo.remote_id === null &&
    assignment.recovery === null &&
    !isVoidedEvidence(assignment, photo.id) &&
    !isInSignature &&
    !isInPropertyRecord &&
    !isInSubmittedReport
  );
}

export function canWithdrawPhoto(user: Actor, photo: Photo): boolean {
  return (
    (user.role === "manager" || photo.created_by === user.id) &&
    (photo.photo_type === "asset" || photo.photo_type === "incident") &&
    photo.withdrawn_at === null
  );
}

export function canDeleteReport(user: Actor, report: ConditionReport): boolean {
  return report.created_by === user.id && report.state === "draft";
}
