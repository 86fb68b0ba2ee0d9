import type { Assignment } from "@/lib/api/types";
import type { ChangeLog } from "@/test/simulation/ChangeLog";
import type { Violation } from "@/test/simulation/oracle/types";

/** Replays the users' own payloads in the order in which the timeline lists them. */
function computeExpectedFields(
  { id, timeline_notes }: Assignment,
  changeLog: ChangeLog,
) {
  const [creation, ...updates] = changeLog
    .listRecordChanges(id)
    .flatMap(({ input }) =>
      input.table === "assignments" && input.op !== "delete"
        ? [input.payload]
        : [],
    );
  const expected = { agent_id: creation?.agent_id, notes: "" };
  for (const { kind, entries } of timeline_notes) {
    if (kind !== "field_edit") continue;
    Object.assign(
      expected,
      updates.find(({ notes }) => notes === entries[0]?.value),
    );
  }
  return expected;
}

/** An assignment's status, agent and notes are those that its history leads to. */
export function checkHistory(
  assignment: Assignment,
  changeLog: ChangeLog,
): Violation[] {
  const { id, status, status_events, agent_id, notes } = assignment;
  const expectedJson = JSON.stringify({
    statuses: ["Open", ...status_events.map(({ to_status }) => to_status)],
    ...computeExpectedFields(assignment, changeLog),
  });
  const actualJson = JSON.stringify({
    statuses: [...status_events.map(({ from_status }) => from_status), status],
    agent_id,
    notes,
  });
  if (actualJson === expectedJson) return [];
  const message = `assignment ${id}: expected ${expectedJson}, got ${actualJson}`;
  return [{ kind: "inconsistent_history", message }];
}
