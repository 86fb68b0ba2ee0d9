/** Formats dates and times. Instants are shown in the display time zone. */
import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isEqual } from "date-fns/isEqual";
import { isSameYear } from "date-fns/isSameYear";

import {
  getDisplayTimeZone,
  toDisplayDate,
  type Instant,
} from "@/lib/format/displayTimeZone";
import { formatNumber } from "@/lib/format/text";

/**
 * "11:42 PM", or "10:42 PM CST" when the device's clock reads otherwise. The no-break space
 * keeps "PM" from wrapping alone.
 */
export function formatTime(
  instant: Instant,
  { hasSeconds = false } = {},
): string {
  if (isEqual(toDisplayDate(instant), instant))
    return format(instant, hasSeconds ? "h:mm:ss\u00A0a" : "h:mm\u00A0a");
  return new Date(instant)
    .toLocaleTimeString("en-US", {
      timeZone: getDisplayTimeZone(),
      hour: "numeric",
      minute: "2-digit",
      second: hasSeconds ? "2-digit" : undefined,
      timeZoneName: "short",
    })
    .replace(/\s/, "\u00A0");
}

/** A calendar date as "Today", "Yesterday", "Tomorrow", "Jan 6" or "Dec 30, 2026". */
export function formatDay(date: Date, today = new Date()): string {
  const dayOffset = differenceInCalendarDays(date, today);
  if (dayOffset === 0) return "Today";
  if (dayOffset === -1) return "Yesterday";
  if (dayOffset === 1) return "Tomorrow";
  return formatDate(date, today);
}

function formatDate(date: Date, today: Date): string {
  return format(date, isSameYear(date, today) ? "MMM d" : "MMM d, yyyy");
}

/** "Yesterday, 2:15 AM" */
export function formatDateTime(instant: Instant): string {
  const day = formatDay(toDisplayDate(instant), toDisplayDate(Date.now()));
  return `${day}, ${formatTime(instant)}`;
}

/** For use inside a sentence: "at 11:42 PM", "yesterday at 11:42 PM" or "on Jan 6 at 2:15 AM". */
export function formatTimePhrase(instant: Instant): string {
  const date = toDisplayDate(instant);
  const today = toDisplayDate(Date.now());
  const dayOffset = differenceInCalendarDays(date, today);
  const timePhrase = `at ${formatTime(instant)}`;
  if (dayOffset === 0) return timePhrase;
  if (dayOffset === -1) return `yesterday ${timePhrase}`;
  return `on ${formatDate(date, today)} ${timePhrase}`;
}

/** "42 min", "3 hours" or "2 days", with a no-break space. */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < 2 * minutesInHour) return `${minuteCount}\u00A0min`;
  if (minuteCount < 2 * minutesInDay)
    return `${Math.floor(minuteCount / minutesInHour)}\u00A0hours`;
  return `${formatNumber(Math.floor(minuteCount / minutesInDay))}\u00A0days`;
}

/** "now", "42 min", "33 h" or "6 d", for a table or a map. */
export function formatShortDuration(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / millisecondsInMinute);
  return minuteCount < 1
    ? "now"
    : formatDuration(minuteCount).replace("hours", "h").replace("days", "d");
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
