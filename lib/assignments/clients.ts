/** Finds clients among the synced records, which include their former names. */
import memoize from "lodash/memoize";

import type { Assignment, Client } from "@/lib/api/types";

type Clients = ReadonlyMap<string, Client>;

/** The server compares names ignoring letter case and accents. */
export const getClientKey = memoize((name: string) =>
  name
    .trim()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase(),
);

/** By name, without former names. */
export function listCurrentClients(clients: Clients): Client[] {
  return [...clients.values()]
    .filter(({ merged_into_id }) => !merged_into_id)
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** The client with `clientId`, or the one into which it was merged. */
export function findClient(
  clients: Clients,
  clientId: string,
): Client | undefined {
  return clients.get(clients.get(clientId)?.merged_into_id ?? clientId);
}

/** The client whose current or former name is `name`. */
export function findClientByName(
  clients: Clients,
  name: string,
): Client | undefined {
  const key = getClientKey(name);
  const match = [...clients.values()].find(
    (client) => getClientKey(client.name) === key,
  );
  return match && findClient(clients, match.id);
}

/** An assignment that is not synced yet has only the name. */
export function findAssignmentClient(
  clients: Clients,
  { client_id, client_name }: Assignment,
): Client | undefined {
  return (
    findClient(clients, client_id) ?? findClientByName(clients, client_name)
  );
}
