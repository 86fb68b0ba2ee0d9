import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { Assignment, Recovery } from "@/lib/api/types";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

const CHART_DAY_COUNT = 7;

export interface DailyRecoveryCount {
  dayStartMs: number;
  recoveryCount: number;
}

/** `received_at` bounds `recovered_at`, since a phone's clock may run ahead. */
const getRecoveredAtMs = memoizeByRecord(
  ({ recovered_at, received_at }: Recovery) =>
    Math.min(Date.parse(recovered_at), Date.parse(received_at)),
);

/** One count per calendar day of the phone's time zone, ending today. */
export function countDailyRecoveries(
  assignments: Assignment[],
  nowMs: number,
): DailyRecoveryCount[] {
  const days = Array.from({ length: CHART_DAY_COUNT }, (_, dayOffset) => ({
    dayStartMs: startOfDay(subDays(nowMs, dayOffset)).getTime(),
    recoveryCount: 0,
  }));
  for (const { recovery } of assignments) {
    if (!recovery) continue;
    const recoveredAtMs = getRecoveredAtMs(recovery);
    const day = days.find(({ dayStartMs }) => dayStartMs <= recoveredAtMs);
    if (day) day.recoveryCount += 1;
  }
  return days.reverse();
}
