import { millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import sortBy from "lodash/sortBy";

import type { Assignment, AssignmentType } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatTime } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { joinDetails } from "@/lib/format/text";
import { isRecoverable } from "@/lib/rules/statusRules";

export const ASSIGNMENT_TYPE_LABELS: Record<AssignmentType, string> = {
  involuntary: "Involuntary",
  voluntary: "Voluntary",
  impound: "Impound",
};

/** After this long, an appointment counts as missed. */
const MAX_OVERDUE_MINUTES = 60;

/** Never "Tomorrow", which a memoized row would still show after midnight. */
export function formatAppointment(timestamp: string): string {
  const date = toDisplayDate(timestamp);
  const pattern = isSameYear(date, Date.now()) ? "EEE, MMM d" : "MMM d, yyyy";
  return `${format(date, pattern)}, ${formatTime(timestamp)}`;
}

/** The minutes from `nowMs` to the appointment. Undefined if there is none, or it was missed. */
export function getAppointmentMinutes(
  { appointment_at }: Assignment,
  nowMs: number,
): number | undefined {
  if (!appointment_at) return undefined;
  const minutes = (Date.parse(appointment_at) - nowMs) / millisecondsInMinute;
  return minutes < -MAX_OVERDUE_MINUTES ? undefined : minutes;
}

/** The assignments still to be collected at an appointment within 24 hours, earliest first. */
export function listUpcomingAppointments(
  assignments: Iterable<Assignment>,
  nowMs: number,
): Assignment[] {
  const getMinutes = (assignment: Assignment): number =>
    getAppointmentMinutes(assignment, nowMs) ?? Infinity;
  return sortBy(
    [...assignments].filter(
      (assignment) =>
        getMinutes(assignment) <= minutesInDay &&
        isRecoverable(assignment) &&
        !getActiveTowEvent(assignment),
    ),
    getMinutes,
  );
}

/**
 * "Voluntary · Sat, Jan 9, 9:30 PM", or null for an involuntary assignment without an appointment.
 * An appointment is left out once the asset must not, or need not, be recovered.
 */
export function describeAssignmentType(assignment: Assignment): string | null {
  const { assignment_type, appointment_at } = assignment;
  const timeText =
    isRecoverable(assignment) &&
    appointment_at &&
    formatAppointment(appointment_at);
  if (assignment_type !== "involuntary")
    return joinDetails(ASSIGNMENT_TYPE_LABELS[assignment_type], timeText);
  return timeText ? joinDetails("Appointment", timeText) : null;
}
