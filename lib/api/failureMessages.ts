import { MAX_EXPORT_ROWS, MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { RecoveryRequirement, RequestFailure } from "@/lib/api/types";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";
import { formatNumber } from "@/lib/format/text";

export const FAILURE_MESSAGES: Record<
  Exclude<RequestFailure["code"], "recovery_requirements_missing">,
  string
> = {
  account_deactivated: "Your account was deactivated. Call the office.",
  account_locked:
    "This account is locked for 15 minutes. Try again later, or reset your password.",
  already_recovered: "This asset is already marked recovered.",
  assignment_closed: "This assignment was closed. Do not recover.",
  assignment_on_hold: "This assignment is on hold. Do not recover.",
  assignment_restricted:
    "This order has a legal restriction. Clear it before you release the hold.",
  deletion_not_allowed:
    "This is part of the record and can no longer be deleted.",
  device_revoked: "A manager signed this phone out. Sign in again.",
  duplicate_case_number: "Another assignment already has this case number.",
  duplicate_id: "This clashes with something already saved. Enter it again.",
  duplicate_value: "One of these details is already in use.",
  epoch_changed:
    "The server was restored from a backup. This is sent once your phone has caught up.",
  export_too_large: `An export holds at most ${formatNumber(MAX_EXPORT_ROWS)} assignments. Filter the list first.`,
  forbidden: "Your account isn’t allowed to do this. Ask your manager.",
  internal_error: "Something went wrong on the server. Try again.",
  invalid_code: "That code is wrong or has expired.",
  invalid_credentials: "Username or password is incorrect",
  invalid_image: "This photo can’t be read. Take it again.",
  invalid_request:
    "The server didn’t understand this. Update the app and try again.",
  invalid_spreadsheet:
    "This file can’t be read. Save it as CSV or Excel (.xlsx) and try again.",
  invalid_status_transition:
    "The assignment’s current status doesn’t allow this.",
  last_active_manager: "Your company needs at least one active manager.",
  limit_exceeded:
    "The limit for these has been reached, so no more can be added.",
  missing_after_restore:
    "The server was restored from a backup and lost what this belongs to. Keep it, and tell the office. Your phone sends it as soon as they fix that.",
  network_error: "Can’t reach the server. Check your signal and try again.",
  not_found: "Not found. It may have been reassigned or deleted.",
  nothing_to_report:
    "There is no submitted condition report or recovery to share yet.",
  property_not_held: "This item is no longer held, so it can’t be changed.",
  property_retention_active:
    "This property must be kept longer before you can dispose of it.",
  rate_limited: "Too many tries. Wait a few minutes and try again.",
  report_submitted: "This report was already submitted and can’t be changed.",
  request_too_large: "This is too large to send.",
  restore_unreviewed:
    "The server was restored from a backup, so a hold may be missing.",
  server_busy: "The server is busy right now. Try again shortly.",
  service_unavailable:
    "The server is unavailable right now. Try again shortly.",
  unauthenticated: "Your session has ended. Sign in again.",
  upgrade_required:
    "Update Hookline to continue. Your work is safe on this phone.",
  validation_failed: "Some details weren’t accepted. Check them and try again.",
  vehicle_in_lot: "The vehicle is still in your lot. Hand it over first.",
  vehicle_not_towed: "This vehicle hasn’t been hooked or recovered.",
  vehicle_released:
    "This vehicle was released. If you take it again, record a new hook and recovery.",
};

const RECOVERY_REQUIREMENT_LABELS: Record<RecoveryRequirement, string> = {
  photos: `at least ${MIN_RECOVERY_PHOTO_COUNT} photos`,
  report_id: "a submitted condition report",
  agent_signature_id: "the agent’s signature",
};

/** Ignores a name that is not a `RecoveryRequirement`, which a newer server may send. */
export function describeMissingRequirements(
  requirementNames: string[],
): string {
  const labels = Object.entries(RECOVERY_REQUIREMENT_LABELS)
    .filter(([requirement]) => requirementNames.includes(requirement))
    .map(([, label]) => label);
  return labels.length > 0
    ? `This recovery still needs: ${labels.join(", ")}.`
    : "This recovery is missing evidence.";
}

export function describeFailure(failure: RequestFailure): string {
  if (failure.code === "recovery_requirements_missing") {
    return describeMissingRequirements(Object.keys(failure.fields));
  }
  // A newer server may send a code that this build does not know.
  return FAILURE_MESSAGES[failure.code] ?? FAILURE_MESSAGES.invalid_request;
}

export function describeRequestError(error: unknown): string {
  return error instanceof UnknownOutcomeError
    ? "The server didn’t confirm this, but it may have gone through."
    : describeFailure(getRequestFailure(error));
}

/** The phrases that name why the phone is offline. */
export interface OfflineWording {
  reason: string;
  /** Follows "needs" or "waiting for". */
  requirement: string;
  /** Follows "until" or "when". */
  endCondition: string;
}

const NO_SIGNAL_WORDING: OfflineWording = {
  reason: "No signal",
  requirement: "a signal",
  endCondition: "you have a signal",
};

const SERVER_FAILURE_WORDING: OfflineWording = {
  reason: "Server unavailable",
  requirement: "the server",
  endCondition: "the server is back",
};

/** Any code but `network_error` came in a response, so the signal is not the cause. */
export function getOfflineWording(
  failureCode: RequestFailure["code"] | null,
): OfflineWording {
  return failureCode === null || failureCode === "network_error"
    ? NO_SIGNAL_WORDING
    : SERVER_FAILURE_WORDING;
}
