import type { Assignment } from "@/lib/api/types";
import type { Violation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

export interface Restore {
  atMs: number;
  /** The assignments that were held, closed or deleted just before it. */
  stoppedIds: string[];
  /** The markers of the status changes that users had made before it. */
  statusNotes: string[];
}

export function isStopped({ status }: Assignment) {
  return status === "OnHold" || status === "Closed";
}

/** Only a release that a user made after the restore makes a stopped assignment active. */
export function checkRestore(
  { atMs, stoppedIds, statusNotes }: Restore,
  company: ServerView,
): Violation[] {
  return [...company.assignments.values()].flatMap(
    (assignment): Violation[] => {
      const releases = assignment.status_events.filter(
        ({ at, from_status, to_status }) =>
          Date.parse(at) >= atMs &&
          from_status === "OnHold" &&
          to_status !== "OnHold" &&
          to_status !== "Closed",
      );
      const kind = "reactivated_assignment";
      if (releases.some(({ note }) => statusNotes.includes(note)))
        return [
          {
            kind,
            message: `a release from before the restore applied to ${assignment.id}`,
          },
        ];
      return stoppedIds.includes(assignment.id) &&
        !isStopped(assignment) &&
        releases.length === 0
        ? [
            {
              kind,
              message: `${assignment.id} was stopped, and is ${assignment.status} without a release`,
            },
          ]
        : [];
    },
  );
}
