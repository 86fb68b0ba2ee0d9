import type { Assignment, RunList } from "@/lib/api/types";
import { getRunListProgress } from "@/lib/runLists/progress";
import {
  createAssignmentFixture,
  createAttemptFixture,
  createRunListFixture,
} from "@/test/support/fixtures";

export const LIST_ID = "run-list";
/** Local times, so that the tests pass in any time zone. */
export const LIST_DATE = "2027-01-08";
export const SHIFT_TIME = "2027-01-08T22:00";

export function formatTimestamp(localTime: string) {
  return new Date(localTime).toISOString();
}

export function createAttemptAt(
  localTime: string,
  run_list_id: string | null = LIST_ID,
) {
  const at = formatTimestamp(localTime);
  return createAttemptFixture({ at, received_at: at, run_list_id });
}

export function createDatedRunList(
  assignments: Assignment[],
  overrides: Partial<RunList> = {},
): RunList {
  return createRunListFixture(
    {
      id: LIST_ID,
      agent_id: "agent",
      date: LIST_DATE,
      created_at: formatTimestamp("2027-01-07T18:00"),
      ...overrides,
    },
    assignments.map(({ id }) => id),
  );
}

export function indexById<Row extends { id: string }>(rows: Row[]) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** One stop per entry, whose key is its assignment's id. */
export function createProgress(
  stops: Record<string, Partial<Assignment>>,
  overrides: Partial<RunList> = {},
  localTime = SHIFT_TIME,
) {
  const assignments = Object.entries(stops).map(([id, fields]) =>
    createAssignmentFixture({ id, ...fields }),
  );
  return getRunListProgress(
    createDatedRunList(assignments, overrides),
    indexById(assignments),
    Date.parse(localTime),
  );
}
