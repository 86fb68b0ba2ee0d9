import type { Assignment } from "@/lib/api/types";
import { getUnreportedRepossession } from "@/lib/police/deadline";
import { getActiveTowEvent } from "@/lib/towing/towEvents";

interface UrgentItems {
  /** With a tow event, and neither released nor recovered. */
  towedAssignments: Assignment[];
  /** Newest first, so that old overdue notifications never hide one that can still be on time. */
  unreportedAssignments: Assignment[];
}

export function findUrgentItems(assignments: Assignment[]): UrgentItems {
  return {
    towedAssignments: assignments.filter(getActiveTowEvent),
    unreportedAssignments: assignments
      .flatMap((assignment) => {
        const repossession = getUnreportedRepossession(assignment);
        return repossession
          ? { assignment, atMs: Date.parse(repossession.at) }
          : [];
      })
      .sort((first, second) => second.atMs - first.atMs)
      .map(({ assignment }) => assignment),
  };
}
