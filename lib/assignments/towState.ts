import { millisecondsInMinute } from "date-fns/constants";

import type {
  Assignment,
  Company,
  PoliceNotification,
  TowEvent,
} from "@/lib/api/types";
import { formatDuration } from "@/lib/format/dates";

/** The `hooked` event that no release has followed, whether or not a recovery has. */
export function getUnreleasedTowEvent({
  tow_events,
}: Pick<Assignment, "tow_events">): TowEvent | null {
  const latestEvent = tow_events.at(-1);
  return latestEvent?.event_type === "hooked" ? latestEvent : null;
}

/** The `hooked` event of an asset that is neither released nor recovered. */
export function getActiveTowEvent(
  assignment: Pick<Assignment, "tow_events" | "recovery">,
): TowEvent | null {
  return assignment.recovery ? null : getUnreleasedTowEvent(assignment);
}

export type Repossession = Pick<
  TowEvent,
  "at" | "received_at" | "created_by" | "lat" | "lng" | "location_text"
>;

/** The time and location of the tow event, or else of the recovery. */
export function getRepossession(assignment: Assignment): Repossession | null {
  const { recovery } = assignment;
  return (
    getUnreleasedTowEvent(assignment) ??
    (recovery && { ...recovery, at: recovery.recovered_at })
  );
}

/** The latest notification, unless it reported a tow that was released afterwards. */
export function getCurrentPoliceNotification({
  police_notifications,
  tow_events,
}: Assignment): PoliceNotification | null {
  const notification = police_notifications.at(-1);
  if (!notification) return null;
  const isReleasedSince = tow_events.some(
    ({ event_type, received_at }) =>
      event_type === "released" &&
      Date.parse(received_at) > Date.parse(notification.received_at),
  );
  return isReleasedSince ? null : notification;
}

/** A police notification is still required after a hold or close. */
export function getUnreportedRepossession(
  assignment: Assignment,
): Repossession | null {
  const repossession = getRepossession(assignment);
  return repossession && !getCurrentPoliceNotification(assignment)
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
  // `at` is device time, and a fast clock must not extend the deadline.
  const startMs = Math.min(
    Date.parse(repossession.at),
    Date.parse(repossession.received_at),
  );
  return startMs + company.police_deadline_minutes * millisecondsInMinute;
}

/** "due in 18 min", "due now" or "12 min overdue" */
export function describePoliceCountdown(remainingMs: number): string {
  const minuteCount = Math.ceil(remainingMs / millisecondsInMinute);
  if (minuteCount === 0) return "due now";
  return minuteCount > 0
    ? `due in ${formatDuration(minuteCount)}`
    : `${formatDuration(-minuteCount)} overdue`;
}
