import type { Assignment } from "@/lib/api/types";
import {
  SORT_KEY_GETTERS,
  type SortOrder,
} from "@/lib/assignmentList/sortOrders";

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

function mergeEntries(
  entries: SortEntry[],
  insertions: SortEntry[],
): SortEntry[] {
  const merged: SortEntry[] = [];
  let insertionIndex = 0;
  for (const entry of entries) {
    let insertion = insertions[insertionIndex];
    while (insertion && compareEntries(insertion, entry) < 0) {
      merged.push(insertion);
      insertion = insertions[++insertionIndex];
    }
    merged.push(entry);
  }
  return merged.concat(insertions.slice(insertionIndex));
}

/**
 * Returns `sortAssignments`, which sorts only the records that changed since its
 * last call and merges them in, so that a pulled change takes linear time.
 */
export function createAssignmentSorter(
  sortOrder: SortOrder,
): (assignments: AssignmentsById) => Assignment[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  let previousAssignments: AssignmentsById = new Map();
  let entries: SortEntry[] = [];

  return (assignments) => {
    const outdatedRecords = new Set(
      subtractRecords(previousAssignments, assignments),
    );
    const unchangedEntries = entries.filter(
      ({ assignment }) => !outdatedRecords.has(assignment),
    );
    const changedEntries = subtractRecords(assignments, previousAssignments)
      .map((assignment) => ({
        assignment,
        group: Number(assignment.status === "Closed"),
        key: getSortKey(assignment),
      }))
      .sort(compareEntries);
    entries = mergeEntries(unchangedEntries, changedEntries);
    previousAssignments = assignments;
    return entries.map(({ assignment }) => assignment);
  };
}
