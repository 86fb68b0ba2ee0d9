import type { AssignmentConfirmation } from "@/lib/api/types";
import type { RefusalReason } from "@/lib/confirmations/confirmationState";
import { formatTimePhrase } from "@/lib/format/dates";

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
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
