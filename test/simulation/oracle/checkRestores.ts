import uniqBy from "lodash/uniqBy";

import type {
  Assignment,
  ReleaseAuthorization,
  Schemas,
} from "@/lib/api/types";
import type { Violation } from "@/test/simulation/oracle/types";
import type { ServerReader, ServerView } from "@/test/simulation/ServerReader";

export interface Restore {
  atMs: number;
  /** The assignments that were held, closed or deleted just before it. */
  stoppedIds: string[];
  /** Those that a hold, restriction or revocation had ended just before it. */
  endedAuthorizations: ReleaseAuthorization[];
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

/** The server confirms no handover under an authorization that had ended before a restore. */
export async function checkRestoredAuthorizations(
  restores: Restore[],
  company: ServerView,
  manager: ServerReader,
) {
  await manager.sendRequest("post", "/company/restore-review");
  const violations: Violation[] = [];
  const authorizations = uniqBy(
    restores.flatMap((restore) => restore.endedAuthorizations),
    "id",
  );
  for (const { id, assignment_id } of authorizations) {
    if (!company.assignments.has(assignment_id)) continue;
    const { state } = await manager.sendRequest<
      Schemas["ReleaseCheckResponse"]
    >("post", `/assignments/${assignment_id}/release-checks`, {
      authorization_id: id,
    });
    if (state === "valid")
      violations.push({
        kind: "revived_authorization",
        message: `assignment ${assignment_id}: authorization ${id} is valid again`,
      });
  }
  return violations;
}
