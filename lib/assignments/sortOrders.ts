import type { Assignment } from "@/lib/api/types";
import {
  getCreatedAtMs,
  getLastAttemptAtMs,
} from "@/lib/assignments/timestamps";
import { formatDateTime } from "@/lib/format/dates";

export const SORT_ORDER_LABELS = {
  newest: "Newest first",
  oldest: "Oldest first",
  least_recent_attempt: "Longest since an attempt",
  most_recent_attempt: "Latest attempt first",
};
export type SortOrder = keyof typeof SORT_ORDER_LABELS;
export const DEFAULT_SORT_ORDER: SortOrder = "newest";

/** Ascending keys. An assignment without attempts sorts as if attempted at the epoch. */
export const SORT_KEY_GETTERS: Record<
  SortOrder,
  (assignment: Assignment) => number
> = {
  newest: (assignment) => -getCreatedAtMs(assignment),
  oldest: getCreatedAtMs,
  least_recent_attempt: (assignment) => getLastAttemptAtMs(assignment) ?? 0,
  most_recent_attempt: (assignment) => -(getLastAttemptAtMs(assignment) ?? 0),
};

/** The value that a card is sorted by, or null in the default order. */
export function describeSortValue(
  assignment: Assignment,
  sortOrder: SortOrder,
): string | null {
  if (sortOrder === DEFAULT_SORT_ORDER) return null;
  if (sortOrder === "oldest")
    return `Added: ${formatDateTime(assignment.created_at)}`;
  const lastAttemptAtMs = getLastAttemptAtMs(assignment);
  return lastAttemptAtMs === null
    ? "No attempts yet"
    : `Last attempt: ${formatDateTime(lastAttemptAtMs)}`;
}

/** Each one shifts the array, so beyond this many a full sort is faster. */
export const MAX_SPLICE_COUNT = 500;

type AssignmentsById = ReadonlyMap<string, Assignment>;

interface SortEntry {
  assignment: Assignment;
  /** 1 for Closed, which comes last in every order, otherwise 0. */
  group: number;
  key: number;
}

/** Imported rows share a timestamp, so the case number breaks ties. */
function compareEntries(first: SortEntry, second: SortEntry): number {
  return (
    first.group - second.group ||
    first.key - second.key ||
    (first.assignment.case_number < second.assignment.case_number ? -1 : 1)
  );
}

/** The records of `first` that `second` lacks, or holds in another version. */
function subtractRecords(
  first: AssignmentsById,
  second: AssignmentsById,
): Assignment[] {
  const secondRecords = [...second.values()];
  // Most records keep their index, which is cheaper to check than their key.
  return [...first.values()].filter(
    (record, index) =>
      record !== secondRecords[index] && record !== second.get(record.id),
  );
}

/** Binary search for the first record that `isBefore` is false of. */
function findInsertionIndex(
  sortedAssignments: Assignment[],
  isBefore: (assignment: Assignment) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = sortedAssignments.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const assignment = sortedAssignments[middleIndex];
    if (assignment && isBefore(assignment)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns `sortAssignments`, which moves only the records that changed since its last call. */
export function createAssignmentSorter(
  sortOrder: SortOrder,
): (assignments: AssignmentsById) => Assignment[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  let previousAssignments: AssignmentsById = new Map();
  let sortedAssignments: Assignment[] = [];

  function createEntry(assignment: Assignment): SortEntry {
    return {
      assignment,
      group: Number(assignment.status === "Closed"),
      key: getSortKey(assignment),
    };
  }

  function sortAllRecords(assignments: AssignmentsById): Assignment[] {
    return [...assignments.values()]
      .map(createEntry)
      .sort(compareEntries)
      .map(({ assignment }) => assignment);
  }

  function spliceRecords(
    removed: Assignment[],
    added: Assignment[],
  ): Assignment[] {
    const result = [...sortedAssignments];
    for (const assignment of removed)
      result.splice(result.indexOf(assignment), 1);
    for (const entry of added.map(createEntry)) {
      const index = findInsertionIndex(
        result,
        (other) => compareEntries(createEntry(other), entry) < 0,
      );
      result.splice(index, 0, entry.assignment);
    }
    return result;
  }

  return (assignments) => {
    const removed = subtractRecords(previousAssignments, assignments);
    const added = subtractRecords(assignments, previousAssignments);
    sortedAssignments =
      removed.length + added.length > MAX_SPLICE_COUNT
        ? sortAllRecords(assignments)
        : spliceRecords(removed, added);
    previousAssignments = assignments;
    return sortedAssignments;
  };
}
