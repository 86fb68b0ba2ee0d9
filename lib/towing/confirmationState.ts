/** Whether the user may tow an asset now. */
import { millisecondsInMinute } from "date-fns/constants";

import type {
  Assignment,
  AssignmentConfirmation,
  AssignmentStatus,
} from "@/lib/api/types";
import { formatTimePhrase } from "@/lib/format/dates";

export const CONFIRMATION_VALIDITY_MS = 15 * millisecondsInMinute;
/** A confirmation further in the future than this means that the clock was changed. */
const MAX_CLOCK_SKEW_MS = millisecondsInMinute;

export type RejectionReason = Exclude<
  AssignmentConfirmation["result"],
  "active"
>;

/** The server's latest result, and the assignment's `change_sequence` at that time. */
export interface ServerConfirmationResult {
  result: AssignmentConfirmation["result"];
  changeSequence: number;
}

export type ConfirmationState =
  | {
      status: "valid";
      confirmation: AssignmentConfirmation;
      remainingMs: number;
    }
  | { status: "rejected"; reason: RejectionReason }
  | { status: "unconfirmed" };

interface ConfirmationContext {
  userId: string;
  deviceNowMs: number;
  serverClockOffsetMs: number;
  response?: ServerConfirmationResult;
}

const REJECTION_REASONS: Record<AssignmentStatus, RejectionReason | null> = {
  Open: null,
  Located: null,
  Recovered: "recovered",
  OnHold: "on_hold",
  Closed: "closed",
};

/** A rejection applies until the local store has a later version of the assignment. */
export function getRejectionReason(
  assignment: Assignment,
  response: ServerConfirmationResult | undefined,
): RejectionReason | null {
  return response &&
    response.result !== "active" &&
    response.changeSequence >= assignment.change_sequence
    ? response.result
    : null;
}

function getConfirmationAgeMs(
  { method, confirmed_at }: AssignmentConfirmation,
  { deviceNowMs, serverClockOffsetMs }: ConfirmationContext,
): number {
  // `confirmed_at` is server time for method `server`, and device time for method `phone`.
  const offsetMs = method === "server" ? serverClockOffsetMs : 0;
  return deviceNowMs + offsetMs - Date.parse(confirmed_at);
}

function isConfirmationValid(
  confirmation: AssignmentConfirmation,
  context: ConfirmationContext,
): boolean {
  const ageMs = getConfirmationAgeMs(confirmation, context);
  return (
    confirmation.created_by === context.userId &&
    confirmation.result === "active" &&
    confirmation.voided_at === null &&
    ageMs >= -MAX_CLOCK_SKEW_MS &&
    ageMs < CONFIRMATION_VALIDITY_MS
  );
}

/** `assignment` is undefined once it has been removed from the local store. */
export function getConfirmationState(
  assignment: Assignment | undefined,
  context: ConfirmationContext,
): ConfirmationState {
  if (!assignment) return { status: "rejected", reason: "reassigned" };
  const reason =
    REJECTION_REASONS[assignment.status] ??
    getRejectionReason(assignment, context.response);
  if (reason) return { status: "rejected", reason };

  const confirmation = assignment.assignment_confirmations.findLast(
    (candidate) => isConfirmationValid(candidate, context),
  );
  if (!confirmation) return { status: "unconfirmed" };
  const ageMs = Math.max(getConfirmationAgeMs(confirmation, context), 0);
  return {
    status: "valid",
    confirmation,
    remainingMs: CONFIRMATION_VALIDITY_MS - ageMs,
  };
}

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  on_hold: "This order is on hold.",
  closed: "This order is closed.",
  recovered: "This order is already marked recovered.",
  reassigned: "This order is no longer yours. It was reassigned or deleted.",
};

/** "Confirmed at 11:42 PM" or "Dana confirmed by phone at 11:42 PM" */
export function describeConfirmation({
  method,
  contact_name,
  confirmed_at,
}: AssignmentConfirmation): string {
  const subject =
    method === "phone" ? `${contact_name} confirmed by phone` : "Confirmed";
  return `${subject} ${formatTimePhrase(confirmed_at)}`;
}
