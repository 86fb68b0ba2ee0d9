/** Ranges of calendar dates, such as "2027-01-08". Both ends are inclusive. */
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfQuarter } from "date-fns/endOfQuarter";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { subQuarters } from "date-fns/subQuarters";
import { z } from "zod";

import { formatDay } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";

export const dateRangeSchema = z
  .object({ start_date: z.iso.date(), end_date: z.iso.date() })
  .refine(({ start_date, end_date }) => start_date <= end_date, {
    path: ["end_date"],
    message: "The last day can’t be before the first",
  });

export type DateRange = z.infer<typeof dateRangeSchema>;

export function toDateRange(start: Date, end: Date): DateRange {
  return {
    start_date: formatISO(start, { representation: "date" }),
    end_date: formatISO(end, { representation: "date" }),
  };
}

export function getMonthRange(date: Date): DateRange {
  return toDateRange(startOfMonth(date), endOfMonth(date));
}

export function getPreviousQuarterRange(date: Date): DateRange {
  const quarter = subQuarters(date, 1);
  return toDateRange(startOfQuarter(quarter), endOfQuarter(quarter));
}

export function isSameRange(
  first: DateRange,
  second: Partial<DateRange>,
): boolean {
  return (
    first.start_date === second.start_date && first.end_date === second.end_date
  );
}

export function formatDateRange({ start_date, end_date }: DateRange): string {
  const today = toDisplayDate(new Date());
  return [...new Set([start_date, end_date])]
    .map((date) => formatDay(parseISO(date), today))
    .join(" – ");
}
