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
const SORT_KEY_GETTERS: Record<SortOrder, (assignment: Assignment) => number> =
  {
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

/** Closed assignments sort last. Imported rows share a timestamp, so the case number breaks ties. */
export function sortAssignments(
  assignments: Iterable<Assignment>,
  sortOrder: SortOrder,
): Assignment[] {
  return Array.from(assignments, (assignment) => ({
    assignment,
    closedRank: Number(assignment.status === "Closed"),
    sortKey: SORT_KEY_GETTERS[sortOrder](assignment),
  }))
    .sort(
      (first, second) =>
        first.closedRank - second.closedRank ||
        first.sortKey - second.sortKey ||
        (first.assignment.case_number < second.assignment.case_number ? -1 : 1),
    )
    .map(({ assignment }) => assignment);
}
