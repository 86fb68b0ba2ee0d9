/** Estimates of time on a route, which err toward arriving early. */
import { minutesInHour } from "date-fns/constants";

/** About 26 mph on roads that are a third longer than the straight line. */
const STRAIGHT_LINE_MILES_PER_HOUR = 20;
const STOP_DURATION_MINUTES = 10;
/** An appointment ends with a tow. */
const APPOINTMENT_DURATION_MINUTES = 30;

export function getDriveMinutes(miles: number): number {
  return (miles / STRAIGHT_LINE_MILES_PER_HOUR) * minutesInHour;
}

/** An agent who arrives before `appointmentMinutes` waits. */
export function getDepartureMinutes(
  arrivalMinutes: number,
  appointmentMinutes?: number,
): number {
  return appointmentMinutes === undefined
    ? arrivalMinutes + STOP_DURATION_MINUTES
    : Math.max(arrivalMinutes, appointmentMinutes) +
        APPOINTMENT_DURATION_MINUTES;
}
