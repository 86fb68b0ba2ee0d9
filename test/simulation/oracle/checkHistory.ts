import type { Assignment } from "@/lib/api/types";
import type { ChangeLog } from "@/test/simulation/ChangeLog";
import type { Violation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

/** Replays the users' own payloads in the order in which the timeline lists them. */
function computeExpectedFields(
  { id, timeline_notes, tow_requests, previous_assignment_id }: Assignment,
  changeLog: ChangeLog,
  company: ServerView,
) {
  const payloads = changeLog
    .listRecordChanges(id)
    .flatMap(({ input }) =>
      input.table === "assignments" && input.op !== "delete"
        ? [input.payload]
        : [],
    );
  const predecessor = company.assignments.get(previous_assignment_id ?? "");
  const expected = predecessor
    ? {
        agent_id: changeLog.agentIdsBySuccessorId.get(id),
        notes: predecessor.notes,
      }
    : { agent_id: payloads[0]?.agent_id, notes: "" };
  for (const { kind, entries } of timeline_notes) {
    const value = entries[0]?.value;
    if (kind === "field_edit")
      Object.assign(
        expected,
        payloads.find(({ notes }) => notes === value),
      );
    // No payload names the spotter to whom a tow request returns the assignment.
    const request = tow_requests.find(({ created_by }) => created_by === value);
    if (kind === "reassignment" && request)
      expected.agent_id = request.created_by;
  }
  return expected;
}

/** An assignment's status, agent and notes are those that its history leads to. */
export function checkHistory(
  assignment: Assignment,
  changeLog: ChangeLog,
  company: ServerView,
): Violation[] {
  const { id, status, status_events, agent_id, notes } = assignment;
  const expectedJson = JSON.stringify({
    statuses: ["Open", ...status_events.map(({ to_status }) => to_status)],
    ...computeExpectedFields(assignment, changeLog, company),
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
