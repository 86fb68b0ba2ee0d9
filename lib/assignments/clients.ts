/** Finds clients among the synced records, which include their former names. */
import countBy from "lodash/countBy";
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
function findAssignmentClient(
  clients: Clients,
  { client_id, client_name }: Assignment,
): Client | undefined {
  return (
    findClient(clients, client_id) ?? findClientByName(clients, client_name)
  );
}

export function listFormerNames(clients: Clients, { id }: Client): string[] {
  return [...clients.values()]
    .filter(({ merged_into_id }) => merged_into_id === id)
    .map(({ name }) => name);
}

/** The number of unclosed assignments, by client id. */
export function countClientAssignments(
  clients: Clients,
  assignments: Iterable<Assignment>,
): Record<string, number> {
  return countBy(
    [...assignments].filter(({ status }) => status !== "Closed"),
    (assignment) => findAssignmentClient(clients, assignment)?.id,
  );
}

/** The lienholder, or else the client. A lienholder has details only if it is also a client. */
export function getLegalOwner(
  clients: Clients,
  assignment: Assignment,
): Pick<Client, "name" | "address" | "phone"> {
  const { lienholder_name, client_name } = assignment;
  const owner = lienholder_name
    ? findClientByName(clients, lienholder_name)
    : findAssignmentClient(clients, assignment);
  return (
    owner ?? { name: lienholder_name || client_name, address: "", phone: null }
  );
}
