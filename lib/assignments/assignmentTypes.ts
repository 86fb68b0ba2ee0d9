import type { Assignment, AssignmentType } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";

export const ASSIGNMENT_TYPE_LABELS: Record<AssignmentType, string> = {
  involuntary: "Involuntary",
  voluntary: "Voluntary",
  impound: "Impound",
};

/**
 * "Voluntary · Today, 9:30 PM", or null for an involuntary assignment without an appointment.
 * An appointment is left out once the asset must not, or need not, be recovered.
 */
export function describeAssignmentType(assignment: Assignment): string | null {
  const { assignment_type, appointment_at } = assignment;
  const timeText =
    isRecoverable(assignment) &&
    appointment_at &&
    formatDateTime(appointment_at);
  if (assignment_type !== "involuntary")
    return joinDetails(ASSIGNMENT_TYPE_LABELS[assignment_type], timeText);
  return timeText ? joinDetails("Appointment", timeText) : null;
}
