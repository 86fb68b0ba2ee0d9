import type { HoldAlert } from "@/lib/api/types";
import { countByStatus, type StatusCounts } from "@/lib/assignments/filters";
import {
  listActionRequiredItems,
  listOrphanedAlerts,
  type ActionRequiredItem,
} from "@/lib/dispatch/actionRequiredItems";
import {
  listRecentActivity,
  type ActivityItem,
} from "@/lib/dispatch/recentActivity";
import {
  countDailyRecoveries,
  listAgentWorkloads,
  type AgentWorkload,
  type DailyRecoveryCount,
} from "@/lib/dispatch/statistics";
import type { OfflineState } from "@/lib/store/types";

export const BOARD_STATE_KEYS = [
  "assignments",
  "company",
  "hasCompletedFirstSync",
  "holdAlerts",
  "queuedOperations",
  "user",
  "users",
] as const;
export type BoardState = Pick<OfflineState, (typeof BOARD_STATE_KEYS)[number]>;

export interface Board {
  /** Set when the figures cover one agent's assignments. */
  agentId: string | undefined;
  serverNowMs: number;
  statusCounts: StatusCounts;
  actionRequiredItems: ActionRequiredItem[];
  orphanedAlerts: HoldAlert[];
  dailyRecoveries: DailyRecoveryCount[];
  agentWorkloads: AgentWorkload[];
  recentActivity: ActivityItem[];
}

export function computeBoard(
  state: BoardState,
  serverNowMs: number,
  agentId?: string,
): Board {
  function filterByAgent<Row extends { agent_id: string | null }>(
    records: Row[],
  ): Row[] {
    return agentId
      ? records.filter(({ agent_id }) => agent_id === agentId)
      : records;
  }
  const assignments = filterByAgent([...state.assignments.values()]);
  return {
    agentId,
    serverNowMs,
    statusCounts: countByStatus(assignments),
    actionRequiredItems: listActionRequiredItems(assignments, {
      ...state,
      serverNowMs,
    }),
    // During the first sync, an alert can arrive a page before its assignment.
    orphanedAlerts: state.hasCompletedFirstSync
      ? filterByAgent(listOrphanedAlerts(state))
      : [],
    dailyRecoveries: countDailyRecoveries(assignments, serverNowMs),
    agentWorkloads: listAgentWorkloads(assignments, state.users),
    recentActivity: listRecentActivity(assignments, state),
  };
}
