import { millisecondsInMinute } from "date-fns/constants";

import type {
  Assignment,
  Company,
  PoliceNotification,
  TowEvent,
} from "@/lib/api/types";
import { getEventTimeMs } from "@/lib/assignments/timestamps";
import { formatDuration } from "@/lib/format/dates";
import {
  isSameTow,
  listUnreleasedRecords,
  type CustodyRecord,
} from "@/lib/rules/custody";
import { findTowJurisdiction } from "@/lib/rules/notices";

/** The latest `hooked` event that no release has ended, with or without a recovery. */
function getUnreleasedTowEvent(
  assignment: Pick<Assignment, "tow_events" | "recovery">,
): TowEvent | null {
  return (
    listUnreleasedRecords(assignment).findLast(
      (record) => "event_type" in record,
    ) ?? null
  );
}

/** The `hooked` event of an asset that is neither released nor recovered. */
export function getActiveTowEvent(
  assignment: Pick<Assignment, "tow_events" | "recovery">,
): TowEvent | null {
  return assignment.recovery ? null : getUnreleasedTowEvent(assignment);
}

export type Repossession = Pick<
  TowEvent,
  | "id"
  | "tow_id"
  | "at"
  | "received_at"
  | "created_by"
  | "lat"
  | "lng"
  | "location_text"
>;

/** When the vehicle was taken, by the clock of the record's author. */
export function getRepossessionTime(record: CustodyRecord): string {
  return "at" in record ? record.at : record.recovered_at;
}

/** The time and location of the tow event, or else of the recovery. Null after a release. */
export function getRepossession(assignment: Assignment): Repossession | null {
  const record =
    getUnreleasedTowEvent(assignment) ?? listUnreleasedRecords(assignment)[0];
  return record ? { ...record, at: getRepossessionTime(record) } : null;
}

/** The latest notification of a tow that has not been released. */
export function getCurrentPoliceNotification(
  assignment: Assignment,
): PoliceNotification | null {
  const records = listUnreleasedRecords(assignment);
  return (
    assignment.police_notifications.findLast((notification) =>
      records.some((record) => isSameTow(notification, record)),
    ) ?? null
  );
}

/** False if the rule of the tow's state has no police deadline. */
export function isPoliceCallRequired(
  assignment: Assignment,
  repossession: Repossession,
): boolean {
  return (
    findTowJurisdiction(assignment, repossession)?.police_deadline_minutes !==
    null
  );
}

/** The time allowed for a required call: that of the tow's state, or else the company's. */
export function getPoliceCallPeriodMs(
  assignment: Assignment,
  repossession: Repossession,
  company: Pick<Company, "police_deadline_minutes">,
): number {
  const jurisdiction = findTowJurisdiction(assignment, repossession);
  return (
    (jurisdiction?.police_deadline_minutes ?? company.police_deadline_minutes) *
    millisecondsInMinute
  );
}

/** A police notification is still required after a hold or close. */
export function getUnreportedRepossession(
  assignment: Assignment,
): Repossession | null {
  const repossession = getRepossession(assignment);
  return repossession &&
    isPoliceCallRequired(assignment, repossession) &&
    !getCurrentPoliceNotification(assignment)
    ? repossession
    : null;
}

/** The deadline in server time, or null when no notification is due. */
export function getPoliceDeadlineMs(
  assignment: Assignment,
  company: Pick<Company, "police_deadline_minutes"> | null,
): number | null {
  const repossession = getUnreportedRepossession(assignment);
  if (!repossession || !company) return null;
  return (
    getEventTimeMs(repossession) +
    getPoliceCallPeriodMs(assignment, repossession, company)
  );
}

/** "due in 18 min", "due now" or "12 min overdue" */
export function describePoliceCountdown(remainingMs: number): string {
  const minuteCount = Math.ceil(remainingMs / millisecondsInMinute);
  if (minuteCount === 0) return "due now";
  return minuteCount > 0
    ? `due in ${formatDuration(minuteCount)}`
    : `${formatDuration(-minuteCount)} overdue`;
}
