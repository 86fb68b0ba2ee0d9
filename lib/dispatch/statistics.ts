import { millisecondsInDay } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import { MAX_DEVICE_TIME_AGE_DAYS } from "@/constants/limits";
import { compareUserNames } from "@/lib/accounts/users";
import type { Assignment, Recovery, User } from "@/lib/api/types";
import {
  countByStatus,
  getAttributedAgentId,
  type StatusCounts,
} from "@/lib/assignments/filters";
import { fromDisplayDate, toDisplayDate } from "@/lib/format/displayTimeZone";

export const WORKLOAD_STATUSES = ["Open", "Located", "Recovered"] as const;

export interface AgentWorkload {
  agent: User;
  statusCounts: StatusCounts;
}

export function sumWorkload(statusCounts: StatusCounts): number {
  return WORKLOAD_STATUSES.reduce(
    (sum, status) => sum + statusCounts[status],
    0,
  );
}

/** Sorted by name. Includes a deactivated or promoted agent who has Open or Located assignments. */
export function listAgentWorkloads(
  assignments: Assignment[],
  users: ReadonlyMap<string, User>,
): AgentWorkload[] {
  const agents = [...users.values()].sort(compareUserNames);
  const assignmentsByAgentId = new Map<string | null, Assignment[]>(
    agents.map(({ id }) => [id, []]),
  );
  for (const assignment of assignments) {
    assignmentsByAgentId
      .get(getAttributedAgentId(assignment))
      ?.push(assignment);
  }
  return agents
    .map((agent) => ({
      agent,
      statusCounts: countByStatus(assignmentsByAgentId.get(agent.id) ?? []),
    }))
    .filter(
      ({ agent, statusCounts }) =>
        (agent.active && agent.role === "agent") ||
        statusCounts.Open + statusCounts.Located > 0,
    );
}

const CHART_DAY_COUNT = 7;

export interface DailyRecoveryCount {
  dayStartMs: number;
  recoveryCount: number;
}

/** `received_at` replaces an implausible `recovered_at`, as in GET /statistics. */
function getRecoveredAtMs({ recovered_at, received_at }: Recovery): number {
  const ageMs = Date.parse(received_at) - Date.parse(recovered_at);
  const isPlausible =
    ageMs >= 0 && ageMs <= MAX_DEVICE_TIME_AGE_DAYS * millisecondsInDay;
  return Date.parse(isPlausible ? recovered_at : received_at);
}

/** One count per calendar day of the display time zone, ending today. */
export function countDailyRecoveries(
  assignments: Assignment[],
  nowMs: number,
): DailyRecoveryCount[] {
  const today = toDisplayDate(nowMs);
  const days = Array.from({ length: CHART_DAY_COUNT }, (_, dayOffset) => ({
    dayStartMs: fromDisplayDate(
      startOfDay(subDays(today, dayOffset)),
    ).getTime(),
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
