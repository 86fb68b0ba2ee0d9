import type { Assignment, User } from "@/lib/api/types";
import {
  countByStatus,
  type StatusCounts,
} from "@/lib/assignments/statusCounts";
import { compareUserNames } from "@/lib/users/labels";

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

/** The agents by name. A deactivated one is listed while they hold Open or Located work. */
export function listAgentWorkloads(
  assignments: Assignment[],
  users: ReadonlyMap<string, User>,
): AgentWorkload[] {
  const agents = [...users.values()]
    .filter(({ role }) => role === "agent")
    .sort(compareUserNames);
  const assignmentsByAgentId = new Map<string | null, Assignment[]>(
    agents.map(({ id }) => [id, []]),
  );
  for (const assignment of assignments) {
    assignmentsByAgentId.get(assignment.agent_id)?.push(assignment);
  }
  return agents
    .map((agent) => ({
      agent,
      statusCounts: countByStatus(assignmentsByAgentId.get(agent.id) ?? []),
    }))
    .filter(
      ({ agent, statusCounts }) =>
        agent.active || statusCounts.Open + statusCounts.Located > 0,
    );
}
