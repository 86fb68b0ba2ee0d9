import type { Assignment, AssignmentStatus } from "@/lib/api/types";

export type StatusCounts = Record<AssignmentStatus, number>;

export function countByStatus(assignments: Iterable<Assignment>): StatusCounts {
  const counts = { Open: 0, Located: 0, Recovered: 0, OnHold: 0, Closed: 0 };
  for (const { status } of assignments) counts[status] += 1;
  return counts;
}
