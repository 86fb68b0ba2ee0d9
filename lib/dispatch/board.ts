import type { ClientHold, HoldAlert, Notice } from "@/lib/api/types";
import {
  countByStatus,
  EMPTY_FILTERS,
  filterAssignments,
  type StatusCounts,
} from "@/lib/assignments/filters";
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
import { listUnseenHolds } from "@/lib/holdLinks/clientHolds";
import { listOpenNotices } from "@/lib/rules/notices";
import type { OfflineState } from "@/lib/store/types";
import {
  listOpenTowRequests,
  needsDriver,
  type OpenTowRequest,
} from "@/lib/towing/towRequests";

export const BOARD_STATE_KEYS = [
  "assignments",
  "clientHolds",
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
  requestsNeedingDriver: OpenTowRequest[];
  actionRequiredItems: ActionRequiredItem[];
  orphanedAlerts: HoldAlert[];
  unseenClientHolds: ClientHold[];
  openNotices: Notice[];
  dailyRecoveries: DailyRecoveryCount[];
  agentWorkloads: AgentWorkload[];
  recentActivity: ActivityItem[];
}

export function computeBoard(
  state: BoardState,
  serverNowMs: number,
  agentId?: string,
): Board {
  const context = { ...state, serverNowMs, agentId };
  const companyAssignments = [...state.assignments.values()];
  const assignments = filterAssignments(
    companyAssignments,
    { ...EMPTY_FILTERS, agentId: agentId ?? null },
    context,
  );
  return {
    agentId,
    serverNowMs,
    statusCounts: countByStatus(assignments),
    requestsNeedingDriver: listOpenTowRequests(assignments).filter(
      ({ request }) => needsDriver(request, serverNowMs),
    ),
    actionRequiredItems: listActionRequiredItems(companyAssignments, context),
    // During the first sync, an alert can arrive a page before its assignment.
    orphanedAlerts: state.hasCompletedFirstSync
      ? listOrphanedAlerts(context)
      : [],
    unseenClientHolds: agentId ? [] : listUnseenHolds(state.clientHolds),
    openNotices: assignments.flatMap(listOpenNotices),
    dailyRecoveries: countDailyRecoveries(assignments, serverNowMs),
    agentWorkloads: listAgentWorkloads(assignments, state.users),
    recentActivity: listRecentActivity(assignments, state),
  };
}
