/** Timeline entries for evidence records. */
import { describeAttemptLocation } from "@/lib/addresses/attemptAddress";
import { describeGps, describeLocation } from "@/lib/addresses/locationLabels";
import type {
  Assignment,
  AssignmentConfirmation,
  Attempt,
  ConditionReport,
  Photo,
  PoliceNotification,
  Recovery,
  TowEvent,
  VinVerification,
  VoidedRecovery,
} from "@/lib/api/types";
import { ATTEMPT_RESULT_LABELS } from "@/lib/evidence/attempts";
import { describeVoidedVehicle } from "@/lib/evidence/recoveryVoid";
import { describeReport } from "@/lib/evidence/reportLabels";
import { joinDetails } from "@/lib/format/text";
import { getSubmittedReports } from "@/lib/rules/recoveryGate";
import { TOW_EVENT_LABELS } from "@/lib/timeline/describeFields";
import type { RecordDescription } from "@/lib/timeline/types";
import { describeConfirmation } from "@/lib/towing/confirmationState";

const CONFIRMATION_TITLES: Record<AssignmentConfirmation["result"], string> = {
  active: "Order confirmed active",
  on_hold: "Order checked: on hold",
  closed: "Order checked: closed",
  recovered: "Order checked: already recovered",
  reassigned: "Order checked: reassigned",
};

export function getRecordMetadata({
  id,
  created_by,
  received_at,
}: Pick<Recovery, "id" | "created_by" | "received_at">): Pick<
  RecordDescription,
  "id" | "authorId" | "serverTime"
> {
  return { id, authorId: created_by, serverTime: received_at };
}

function describeAttempt(
  attempt: Attempt,
  assignment: Assignment,
): RecordDescription {
  return {
    id: attempt.id,
    kind: attempt.result,
    title:
      attempt.result === "other"
        ? "Attempt made"
        : ATTEMPT_RESULT_LABELS[attempt.result],
    details: [
      attempt.note,
      describeAttemptLocation(assignment, attempt),
      !attempt.location_text && describeGps(attempt),
    ],
    authorId: attempt.agent_id,
    deviceTime: attempt.at,
    serverTime: attempt.received_at,
  };
}

function describeConfirmationResult(
  confirmation: AssignmentConfirmation,
): RecordDescription {
  const { result, method, contact_name, confirmed_at } = confirmation;
  return {
    ...getRecordMetadata(confirmation),
    kind: result === "active" ? "confirmation" : "rejected_confirmation",
    title: CONFIRMATION_TITLES[result],
    details: [method === "phone" && `By phone, with ${contact_name}`],
    deviceTime: confirmed_at,
  };
}

function describeTowEvent(
  towEvent: TowEvent,
  assignment: Assignment,
): RecordDescription {
  const confirmation = assignment.assignment_confirmations.find(
    ({ id }) => id === towEvent.confirmation_id,
  );
  const confirmationText = confirmation
    ? describeConfirmation(confirmation)
    : "Without a confirmation";
  return {
    ...getRecordMetadata(towEvent),
    kind: towEvent.event_type,
    title: TOW_EVENT_LABELS[towEvent.event_type],
    details: [
      towEvent.event_type === "hooked"
        ? confirmationText
        : towEvent.release_reason,
      describeLocation(towEvent, assignment.assignment_addresses),
      !towEvent.location_text && describeGps(towEvent),
    ],
    position: towEvent.position,
    deviceTime: towEvent.at,
    clockOffsetMs: towEvent.clock_offset_ms,
  };
}

function describeVinVerification(
  verification: VinVerification,
): RecordDescription {
  const { is_match, method, observed_vin, at } = verification;
  return {
    ...getRecordMetadata(verification),
    kind: is_match ? "vin_match" : "vin_mismatch",
    title: is_match ? "VIN matched" : "VIN did not match",
    details: [`${method === "scanned" ? "Scanned" : "Typed"} ${observed_vin}`],
    deviceTime: at,
  };
}

function describeReportSubmission(
  report: ConditionReport,
  index: number,
  submittedReports: ConditionReport[],
): RecordDescription {
  return {
    ...getRecordMetadata(report),
    kind: "report_submission",
    title: `Condition report ${index === 0 ? "submitted" : "corrected"}`,
    details: [
      describeReport(report),
      report !== submittedReports.at(-1) && "Replaced by a correction",
    ],
    deviceTime: report.submitted_at,
  };
}

function describePhotoWithdrawal(photo: Photo): RecordDescription[] {
  if (!photo.withdrawn_at) return [];
  return [
    {
      id: photo.id,
      kind: "photo_withdrawal",
      title: "Photo withdrawn",
      details: [joinDetails(photo.caption, photo.withdrawal_reason)],
      authorId: photo.withdrawn_by,
      serverTime: photo.withdrawn_at,
    },
  ];
}

function describeRecovery(recovery: Recovery): RecordDescription {
  return {
    ...getRecordMetadata(recovery),
    kind: "Recovered",
    title: "Asset recovered",
    details: [`Taken to ${recovery.storage_destination}`],
    position: recovery.position,
    deviceTime: recovery.recovered_at,
  };
}

export function getVoidEntryId(recoveryId: string): string {
  return `${recoveryId}:void`;
}

function describeVoidedRecovery(
  recovery: VoidedRecovery,
  reports: ConditionReport[],
): RecordDescription[] {
  return [
    ...reports
      .filter(({ id }) => recovery.evidence_ids.includes(id))
      .map(describeReportSubmission),
    {
      ...describeRecovery(recovery),
      kind: "voided_recovery",
      title: "Marked recovered (void)",
    },
    {
      id: getVoidEntryId(recovery.id),
      kind: "recovery_void",
      title: "Recovery voided",
      details: [recovery.void_reason, describeVoidedVehicle(recovery)],
      authorId: recovery.voided_by,
      serverTime: recovery.voided_at,
    },
  ];
}

function describePoliceNotification(
  notification: PoliceNotification,
): RecordDescription {
  const { agency, officer, reference, notified_at } = notification;
  return {
    ...getRecordMetadata(notification),
    kind: "police_notification",
    title: "Reported to police",
    details: [joinDetails(agency, officer, reference && `Ref. ${reference}`)],
    position: notification.position,
    deviceTime: notified_at,
  };
}

/** Listed in workflow order, which breaks ties between equal times. */
export function describeEvidence(assignment: Assignment): RecordDescription[] {
  const { assignment_confirmations, condition_reports, recovery } = assignment;
  return [
    ...assignment.attempts.map((attempt) =>
      describeAttempt(attempt, assignment),
    ),
    ...assignment.vin_verifications.map(describeVinVerification),
    ...assignment_confirmations.map(describeConfirmationResult),
    // The flag of its rejected recovery represents an implied hook.
    ...assignment.tow_events
      .filter(({ is_implied }) => !is_implied)
      .map((towEvent) => describeTowEvent(towEvent, assignment)),
    ...assignment.photos.flatMap(describePhotoWithdrawal),
    ...assignment.voided_recoveries.flatMap((voided) =>
      describeVoidedRecovery(voided, condition_reports),
    ),
    ...getSubmittedReports(assignment).map(describeReportSubmission),
    ...(recovery ? [describeRecovery(recovery)] : []),
    ...assignment.police_notifications.map(describePoliceNotification),
  ];
}
