/** Agent and client options. */
import { compareUserNames, isActiveAgent } from "@/lib/accounts/users";
import type { Assignment, Client, User } from "@/lib/api/types";
import {
  findClientByName,
  getClientKey,
  listCurrentClients,
} from "@/lib/assignments/clients";
import { formatCount } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";
import { isRecoverable } from "@/lib/rules/statusRules";

export type AgentOption = Option<string | null>;

export const UNASSIGNED_OPTION: AgentOption = {
  value: null,
  label: "Unassigned",
  description: "Decide later",
};

/** The active agents by name, each with the count of their Open and Located assignments. */
export function createAgentOptions(
  users: ReadonlyMap<string, User>,
  assignments: ReadonlyMap<string, Assignment>,
): Option<string>[] {
  const countsByAgentId = new Map<string | null, number>();
  for (const assignment of assignments.values()) {
    if (!isRecoverable(assignment)) continue;
    countsByAgentId.set(
      assignment.agent_id,
      (countsByAgentId.get(assignment.agent_id) ?? 0) + 1,
    );
  }
  return [...users.values()]
    .filter(isActiveAgent)
    .sort(compareUserNames)
    .map(({ id, display_name }) => ({
      value: id,
      label: display_name,
      description: formatCount(
        countsByAgentId.get(id) ?? 0,
        "active assignment",
      ),
    }));
}

const MAX_SUGGESTION_COUNT = 8;

interface ClientSummary {
  name: string;
  assignmentCount: number;
}

/** The client with the most assignments comes first. */
export function listClients(
  assignments: Iterable<Assignment>,
): ClientSummary[] {
  const clientsByKey = new Map<string, ClientSummary>();
  for (const { client_name } of assignments) {
    const key = getClientKey(client_name);
    const client = clientsByKey.get(key);
    if (client) client.assignmentCount += 1;
    else clientsByKey.set(key, { name: client_name, assignmentCount: 1 });
  }
  return [...clientsByKey.values()].sort(
    (first, second) => second.assignmentCount - first.assignmentCount,
  );
}

/** The active clients, the most used first, and the names that only unsynced assignments have. */
export function listSuggestedClientNames(
  clients: ReadonlyMap<string, Client>,
  assignments: Iterable<Assignment>,
): string[] {
  const usedClients = listClients(assignments).map(
    ({ name }) => findClientByName(clients, name) ?? { name, active: true },
  );
  const names = [...usedClients, ...listCurrentClients(clients)]
    .filter(({ active }) => active)
    .map(({ name }) => name);
  return [...new Set(names)];
}

/** The first of `names` that contain `text`. Empty when `text` equals one. */
export function suggestClientNames(names: string[], text: string): string[] {
  const typedName = text.trim();
  if (names.includes(typedName)) return [];
  const typedKey = getClientKey(typedName);
  return names
    .filter((name) => getClientKey(name).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
