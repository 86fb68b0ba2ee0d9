/** Operations that append evidence to an assignment. */
import type { Assignment, Recovery, Schemas } from "@/lib/api/types";
import {
  findOwnTowId,
  hasVehicle,
  isRecoveryReleased,
} from "@/lib/rules/custody";
import {
  getMissingRecoveryRequirements,
  isValidRecoverySigner,
} from "@/lib/rules/recoveryGate";
import { isFieldWorkAllowed, isRecoverable } from "@/lib/rules/statusRules";
import { changeStatus } from "@/lib/store/pending/assignmentOperations";
import {
  appendIfAbsent,
  excludeRecord,
  findRecord,
  getEvidenceFields,
  hasRecord,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

export function createAttempt(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateAttemptOperation"],
  context: OperationContext,
): Assignment {
  if (hasRecord(assignment.attempts, record_id)) return assignment;
  const { address_id = assignment.id } = payload;
  const attempt = {
    note: "",
    lat: null,
    lng: null,
    location_text: "",
    photo_id: null,
    run_list_id: null,
    ...payload,
    id: record_id,
    address_id:
      findRecord(assignment.assignment_addresses, address_id)?.id ?? null,
    agent_id: context.user.id,
    received_at: context.timestamp,
  };
  const updated = {
    ...assignment,
    attempts: [...assignment.attempts, attempt],
  };
  return payload.result === "asset_located" && assignment.status === "Open"
    ? changeStatus(updated, "Located", context, "", record_id)
    : updated;
}

/** Ignores the deletion window, since `timestamp` is device time and may be wrong. */
export function deleteAttempt(
  assignment: Assignment,
  attemptId: string,
  { user }: OperationContext,
): Assignment {
  const attempt = findRecord(assignment.attempts, attemptId);
  if (attempt?.agent_id !== user.id) return assignment;
  return {
    ...assignment,
    attempts: excludeRecord(assignment.attempts, attemptId),
  };
}

export function createSignature(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateSignatureOperation"],
  context: OperationContext,
): Assignment {
  return {
    ...assignment,
    signatures: appendIfAbsent(assignment.signatures, {
      is_for_report: false,
      surrender_statement: "",
      ...payload,
      ...getEvidenceFields(record_id, context),
    }),
  };
}

export function getNextTowPosition({
  voided_recoveries,
  tow_events,
  recovery,
  police_notifications,
}: Assignment): number {
  const positions = [
    ...tow_events,
    ...police_notifications,
    ...voided_recoveries,
  ].map(({ position }) => position);
  return Math.max(recovery?.position ?? 0, ...positions) + 1;
}

/** Returns null for a recovery that the server will reject. */
function buildAcceptedRecovery(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateRecoveryOperation"],
  context: OperationContext,
): Recovery | null {
  const { report_id, agent_signature_id } = payload;
  if (!isRecoverable(assignment) || !report_id || !agent_signature_id)
    return null;
  if (getMissingRecoveryRequirements(assignment, payload).length > 0)
    return null;
  const signature = findRecord(assignment.signatures, agent_signature_id);
  if (!signature || !isValidRecoverySigner(context.user, assignment, signature))
    return null;
  const { clock_offset_ms, state_code, time_zone, ...fields } = payload;
  return {
    location_text: "",
    lat: null,
    lng: null,
    tow_reference: "",
    run_list_id: null,
    ...fields,
    ...getEvidenceFields(record_id, context),
    position: getNextTowPosition(assignment),
    tow_id: payload.tow_id ?? findOwnTowId(assignment, context.user.id),
    report_id,
    agent_signature_id,
  };
}

/** The author of a rejected recovery has the vehicle, even without a hook. */
function addImpliedHook(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateRecoveryOperation"],
  context: OperationContext,
): Assignment {
  if (hasVehicle(assignment, context.user.id)) return assignment;
  const { lat = null, lng = null, location_text = "", tow_id = null } = payload;
  return {
    ...assignment,
    tow_events: appendIfAbsent(assignment.tow_events, {
      ...getEvidenceFields(record_id, context),
      assignment_id: assignment.id,
      position: getNextTowPosition(assignment),
      tow_id,
      event_type: "hooked",
      is_implied: true,
      at: payload.recovered_at,
      lat,
      lng,
      location_text,
      clock_offset_ms: payload.clock_offset_ms ?? null,
      confirmation_id: null,
      release_reason: "",
      run_list_id: null,
    }),
  };
}

export function createRecovery(
  assignment: Assignment,
  operation: Schemas["CreateRecoveryOperation"],
  context: OperationContext,
): Assignment {
  if (
    assignment.recovery?.created_by === context.user.id ||
    isRecoveryReleased(assignment, operation)
  )
    return assignment;
  const recovery = buildAcceptedRecovery(assignment, operation, context);
  return recovery
    ? changeStatus({ ...assignment, recovery }, "Recovered", context)
    : addImpliedHook(assignment, operation, context);
}

export function createPhoneConfirmation(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreatePhoneConfirmationOperation"],
  context: OperationContext,
): Assignment {
  return {
    ...assignment,
    assignment_confirmations: appendIfAbsent(
      assignment.assignment_confirmations,
      {
        ...payload,
        ...getEvidenceFields(record_id, context),
        method: "phone",
        result: "active",
        voided_at: isFieldWorkAllowed(assignment) ? null : context.timestamp,
      },
    ),
  };
}

export function createTowEvent(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateTowEventOperation"],
  context: OperationContext,
): Assignment {
  const confirmation = findRecord(
    assignment.assignment_confirmations,
    payload.confirmation_id,
  );
  const { expected_vin, state_code, time_zone, ...fields } = payload;
  const defaultTowId =
    payload.event_type === "released"
      ? findOwnTowId(assignment, context.user.id)
      : null;
  return {
    ...assignment,
    tow_events: appendIfAbsent(assignment.tow_events, {
      lat: null,
      lng: null,
      location_text: "",
      release_reason: "",
      run_list_id: null,
      clock_offset_ms: null,
      ...fields,
      ...getEvidenceFields(record_id, context),
      position: getNextTowPosition(assignment),
      tow_id: payload.tow_id ?? defaultTowId,
      is_implied: false,
      confirmation_id:
        confirmation?.result === "active" ? confirmation.id : null,
    }),
  };
}

export function createVinVerification(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateVinVerificationOperation"],
  context: OperationContext,
): Assignment {
  return {
    ...assignment,
    vin_verifications: appendIfAbsent(assignment.vin_verifications, {
      ...payload,
      ...getEvidenceFields(record_id, context),
      is_match: payload.expected_vin.endsWith(payload.observed_vin),
    }),
  };
}

export function createPoliceNotification(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreatePoliceNotificationOperation"],
  context: OperationContext,
): Assignment {
  const { agency_phone, ...fields } = payload;
  return {
    ...assignment,
    police_notifications: appendIfAbsent(assignment.police_notifications, {
      officer: "",
      reference: "",
      tow_id: null,
      ...fields,
      ...getEvidenceFields(record_id, context),
      position: getNextTowPosition(assignment),
    }),
  };
}
