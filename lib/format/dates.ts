/** Formats dates and times for display, in the device's time zone. */
import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isTomorrow } from "date-fns/isTomorrow";
import { isYesterday } from "date-fns/isYesterday";

import { formatCount } from "@/lib/format/text";

/** A Date, epoch milliseconds or an ISO timestamp. Pass a date-only string through `parseISO`. */
type Instant = Date | number | string;

/** "11:42 PM", with a no-break space so that "PM" never wraps alone. */
export function formatTime(instant: Instant): string {
  return format(instant, "h:mm\u00A0a");
}

function formatDate(instant: Instant): string {
  return format(instant, isThisYear(instant) ? "MMM d" : "MMM d, yyyy");
}

/** "Today", "Yesterday", "Tomorrow", "Jan 6" or "Dec 30, 2026" */
export function formatDay(instant: Instant): string {
  if (isToday(instant)) return "Today";
  if (isYesterday(instant)) return "Yesterday";
  if (isTomorrow(instant)) return "Tomorrow";
  return formatDate(instant);
}

/** "Yesterday, 2:15 AM" */
export function formatDateTime(instant: Instant): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** For use inside a sentence: "at 11:42 PM", "yesterday at 11:42 PM" or "on Jan 6 at 2:15 AM". */
export function formatTimePhrase(instant: Instant): string {
  const timePhrase = `at ${formatTime(instant)}`;
  if (isToday(instant)) return timePhrase;
  if (isYesterday(instant)) return `yesterday ${timePhrase}`;
  return `on ${formatDate(instant)} ${timePhrase}`;
}

/** "42 min", "3 hours" or "2 days" */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < 2 * minutesInHour) return `${minuteCount} min`;
  if (minuteCount < 2 * minutesInDay)
    return formatCount(Math.floor(minuteCount / minutesInHour), "hour");
  return formatCount(Math.floor(minuteCount / minutesInDay), "day");
}

/** "just now" or "42 min ago" */
export function formatTimeAgo(instant: Instant, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, instant);
  return minuteCount < 1 ? "just now" : `${formatDuration(minuteCount)} ago`;
}

function getDayPeriod(hour: number): string {
  // The hours after midnight count as evening.
  if (hour < 4 || hour >= 17) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

/** "Good evening, Marcus" */
export function formatGreeting(displayName: string, nowMs: number): string {
  const [firstName] = displayName.split(" ");
  return `Good ${getDayPeriod(new Date(nowMs).getHours())}, ${firstName}`;
}
