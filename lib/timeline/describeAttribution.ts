import { millisecondsInMinute } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";

import {
  formatDateTime,
  formatTime,
  formatTimePhrase,
} from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { TimelineEntry } from "@/lib/timeline/types";

const MIN_REPORTED_DELAY_MS = 10 * millisecondsInMinute;

function describeDelay({
  occurredAtMs,
  receivedAtMs,
}: TimelineEntry): string | null {
  if (receivedAtMs - occurredAtMs < MIN_REPORTED_DELAY_MS) return null;
  return isSameDay(occurredAtMs, receivedAtMs)
    ? `received ${formatTime(receivedAtMs)}`
    : `received ${formatTimePhrase(receivedAtMs)}`;
}

/** Who and when. A late arrival also gives the server's time, which explains its position. */
export function describeAttribution(entry: TimelineEntry): string {
  return joinDetails(
    entry.authorName,
    formatDateTime(entry.occurredAtMs),
    !entry.isUnsent && describeDelay(entry),
  );
}
