import isEqual from "fast-deep-equal";
import maxBy from "lodash/maxBy";

import type { Assignment } from "@/lib/api/types";
import {
  listPossessionRecords,
  listReleasesOf,
} from "@/test/simulation/oracle/recordExpectations";
import { listOpenTowRequests } from "@/test/simulation/oracle/stateExpectations";
import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

type Records = ReadonlyMap<string, unknown>;

const AGGREGATE_TABLES = ["assignments", "runLists", "holdAlerts"] as const;

function listDifferingIds(first: Records, second: Records) {
  return [...new Set([...first.keys(), ...second.keys()])].filter(
    (id) => !isEqual(first.get(id), second.get(id)),
  );
}

/** The phone marks an assignment that a former agent keeps for its vehicle. */
function markRemovedAssignments({
  server,
  runningState: { user },
}: UserSnapshot) {
  return new Map(
    [...server.assignments].map(([id, assignment]) => [
      id,
      user.role === "agent" && assignment.agent_id !== user.id
        ? { ...assignment, is_removed: true }
        : assignment,
    ]),
  );
}

/** The phone equals the server's view for its user, in memory and in storage. */
export function checkConvergence(snapshot: UserSnapshot): Violation[] {
  const userName = snapshot.runningState.user.display_name;
  const expected = {
    ...snapshot.server,
    assignments: markRemovedAssignments(snapshot),
  };
  return (["runningState", "restartedState"] as const).flatMap((stateName) =>
    [...AGGREGATE_TABLES, "users" as const].flatMap((table) => {
      const [phoneRecords, serverRecords] = [
        snapshot[stateName][table],
        expected[table],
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

/** The author of the latest hook or recovery that no release or close has ended. */
function findCustodianId(assignment: Assignment) {
  const { status, recovery } = assignment;
  const lastClosedPosition =
    status === "Closed" ? (recovery?.position ?? 0) : 0;
  const records = listPossessionRecords(assignment).filter(
    (record) =>
      record.position > lastClosedPosition &&
      listReleasesOf(record, assignment).length === 0,
  );
  return maxBy(records, "position")?.created_by;
}

function isCustodianOrSpotter(assignment: Assignment, userId: string) {
  return (
    findCustodianId(assignment) === userId ||
    listOpenTowRequests(assignment).some((row) => row.created_by === userId)
  );
}

/** An agent gets exactly their own records, and those whose vehicle they have or spotted. */
export function checkVisibility(
  { server, runningState: { user } }: UserSnapshot,
  company: ServerView,
): Violation[] {
  if (user.role === "manager") return [];
  return AGGREGATE_TABLES.flatMap((table) => {
    const ownEntries = [...company[table]].filter(
      ([, record]) =>
        record.agent_id === user.id ||
        ("tow_events" in record && isCustodianOrSpotter(record, user.id)),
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
