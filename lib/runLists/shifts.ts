/** A run list's shift lasts from the start of its date until noon of the next day. */
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";

import type { RunList } from "@/lib/api/types";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

const SHIFT_END_HOUR = 12;

/** The phone's calendar date as "2027-01-08". */
export function getLocalDate(nowMs: number, dayOffset = 0): string {
  return formatISO(addDays(nowMs, dayOffset), { representation: "date" });
}

const getShift = memoizeByRecord(({ date, created_at }: RunList) => {
  const start = parseISO(date);
  return {
    startMs: start.getTime(),
    endMs: setHours(addDays(start, 1), SHIFT_END_HOUR).getTime(),
    createdAtMs: Date.parse(created_at),
  };
});

export function hasShiftStarted(
  { date }: Pick<RunList, "date">,
  nowMs: number,
): boolean {
  return date <= getLocalDate(nowMs);
}

export function hasShiftEnded(runList: RunList, nowMs: number): boolean {
  return nowMs >= getShift(runList).endMs;
}

/** Orders by date, then by creation time. */
export function compareShifts(first: RunList, second: RunList): number {
  const [firstShift, secondShift] = [getShift(first), getShift(second)];
  return (
    firstShift.startMs - secondShift.startMs ||
    firstShift.createdAtMs - secondShift.createdAtMs
  );
}

interface RunListSection {
  title: string;
  data: RunList[];
}

/** Groups by date, with the lists nearest to today first in each section. */
export function groupRunLists(
  runLists: Iterable<RunList>,
  nowMs: number,
): RunListSection[] {
  const today = getLocalDate(nowMs);
  const sortedLists = [...runLists].sort(compareShifts);
  return [
    { title: "Today", data: sortedLists.filter(({ date }) => date === today) },
    { title: "Upcoming", data: sortedLists.filter(({ date }) => date > today) },
    {
      title: "Earlier",
      data: sortedLists.filter(({ date }) => date < today).reverse(),
    },
  ].filter(({ data }) => data.length > 0);
}
