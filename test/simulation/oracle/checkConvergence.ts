import isEqual from "fast-deep-equal";

import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

type Records = ReadonlyMap<string, unknown>;

const AGGREGATE_TABLES = ["assignments", "runLists", "holdAlerts"] as const;

function listDifferingIds(first: Records, second: Records) {
  return [...new Set([...first.keys(), ...second.keys()])].filter(
    (id) => !isEqual(first.get(id), second.get(id)),
  );
}

/** The phone equals the server's view for its user, in memory and in storage. */
export function checkConvergence(snapshot: UserSnapshot): Violation[] {
  const userName = snapshot.runningState.user.display_name;
  return (["runningState", "restartedState"] as const).flatMap((stateName) =>
    [...AGGREGATE_TABLES, "users" as const].flatMap((table) => {
      const [phoneRecords, serverRecords] = [
        snapshot[stateName][table],
        snapshot.server[table],
      ];
      return listDifferingIds(phoneRecords, serverRecords).map(
        (id): Violation => ({
          kind: "diverged_record",
          message: `${table} ${id} differs in ${stateName} of ${userName} (on phone: ${phoneRecords.has(id)}, on server: ${serverRecords.has(id)})`,
        }),
      );
    }),
  );
}

/** The server shows an agent exactly those of the company's records that are theirs. */
export function checkVisibility(
  { server, runningState: { user } }: UserSnapshot,
  company: ServerView,
): Violation[] {
  if (user.role === "manager") return [];
  return AGGREGATE_TABLES.flatMap((table) => {
    const ownEntries = [...company[table]].filter(
      ([, { agent_id }]) => agent_id === user.id,
    );
    return listDifferingIds(
      server[table],
      new Map<string, unknown>(ownEntries),
    ).map((id): Violation => ({
      kind: "wrong_visibility",
      message: `${table} ${id} differs between ${user.display_name} and the manager`,
    }));
  });
}
