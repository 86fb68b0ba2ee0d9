/** The date ranges for which statistics can be requested. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfYear } from "date-fns/endOfYear";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfYear } from "date-fns/startOfYear";
import { subDays } from "date-fns/subDays";
import { subYears } from "date-fns/subYears";

import { MAX_STATISTICS_DAY_COUNT } from "@/constants/limits";
import {
  dateRangeSchema,
  formatDateRange,
  getMonthRange,
  getPreviousQuarterRange,
  isSameRange,
  toDateRange,
  type DateRange,
} from "@/lib/format/dateRanges";

export const periodSchema = dateRangeSchema.refine(
  ({ start_date, end_date }) =>
    differenceInCalendarDays(parseISO(end_date), parseISO(start_date)) <
    MAX_STATISTICS_DAY_COUNT,
  { path: ["end_date"], message: "Choose at most 10 years" },
);

function getYearRange(date: Date): DateRange {
  return toDateRange(startOfYear(date), endOfYear(date));
}

export function getPresetPeriods(today: Date): Record<string, DateRange> {
  return {
    "Last 7 days": toDateRange(subDays(today, 6), today),
    "Last quarter": getPreviousQuarterRange(today),
    "This year": getYearRange(today),
    "Last year": getYearRange(subYears(today, 1)),
  };
}

/** "December 2026", "2026" or "Jan 3 – Today" */
export function formatPeriod(period: DateRange): string {
  const start = parseISO(period.start_date);
  if (isSameRange(period, getMonthRange(start)))
    return format(start, "MMMM yyyy");
  return isSameRange(period, getYearRange(start))
    ? format(start, "yyyy")
    : formatDateRange(period);
}
