/**
 * The time zone in which instants are shown: the company's during a session, as in its PDFs
 * and exports, and otherwise the device's.
 */
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { isValid } from "date-fns/isValid";

/** A Date, epoch milliseconds or an ISO timestamp. */
export type Instant = Date | number | string;

let displayTimeZone: string | undefined;

/** Selects the device's zone if `timeZone` is undefined, or missing from the device's database. */
export function setDisplayTimeZone(timeZone: string | undefined): void {
  displayTimeZone =
    timeZone && isValid(toZonedTime(Date.now(), timeZone))
      ? timeZone
      : undefined;
}

export function getDisplayTimeZone(): string | undefined {
  return displayTimeZone;
}

/** A Date whose local fields read as `instant` does in the display time zone. */
export function toDisplayDate(instant: Instant): Date {
  const date = new Date(instant);
  return displayTimeZone ? toZonedTime(date, displayTimeZone) : date;
}

/** The inverse of `toDisplayDate`. */
export function fromDisplayDate(date: Date): Date {
  return displayTimeZone ? fromZonedTime(date, displayTimeZone) : date;
}
