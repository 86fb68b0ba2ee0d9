/** Clients exist only as names on assignments. Letter case does not distinguish them. */
import type { Assignment } from "@/lib/api/types";

const MAX_SUGGESTION_COUNT = 8;

interface ClientSummary {
  name: string;
  assignmentCount: number;
}

export function getClientKey(clientName: string): string {
  return clientName.toLowerCase();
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

/** The busiest clients whose name contains `text`, until `text` is one of their names. */
export function suggestClientNames(
  clients: ClientSummary[],
  text: string,
): string[] {
  const typedName = text.trim();
  const names = clients.map(({ name }) => name);
  if (names.includes(typedName)) return [];
  const typedKey = getClientKey(typedName);
  return names
    .filter((name) => getClientKey(name).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
