/** What a statistics screen covers, as API parameters and as route parameters. */
import { getMonthRange, type DateRange } from "@/lib/format/dateRanges";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { periodSchema } from "@/lib/statistics/periods";

export interface StatisticsScope extends DateRange {
  client_id?: string;
  /** A user's id, or "unassigned". */
  agent_id?: string;
}

export type ScopeParams = Partial<
  Record<"startDate" | "endDate" | "clientId" | "agentId", string>
>;

/** Missing or invalid dates select the current month. */
export function parseScopeParams(params: ScopeParams): StatisticsScope {
  const period = periodSchema
    .catch(getMonthRange(toDisplayDate(Date.now())))
    .parse({ start_date: params.startDate, end_date: params.endDate });
  return { ...period, client_id: params.clientId, agent_id: params.agentId };
}

export function toScopeParams(scope: StatisticsScope): ScopeParams {
  return {
    startDate: scope.start_date,
    endDate: scope.end_date,
    clientId: scope.client_id,
    agentId: scope.agent_id,
  };
}
