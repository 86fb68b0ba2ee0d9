import type { Assignment, Schemas, User } from "@/lib/api/types";
import { listCustodyRecords } from "@/lib/rules/custody";

export type TowRequest = Schemas["TowRequestRecord"];

/** An assignment has at most one. Its author is the spotter. */
export function findOpenTowRequest({
  tow_requests,
}: Assignment): TowRequest | undefined {
  return tow_requests.find(
    ({ state }) =>
      state === "requested" || state === "dispatched" || state === "accepted",
  );
}

/** Whether the user lost the assignment by asking for a driver, or by declining to drive. */
export function hasRelinquished(
  assignment: Assignment,
  userId: string,
): boolean {
  const request = findOpenTowRequest(assignment);
  return (
    request !== undefined &&
    assignment.agent_id !== userId &&
    (request.created_by === userId ||
      request.declined_driver_ids.includes(userId))
  );
}

export function canRequestTow(user: User, assignment: Assignment): boolean {
  return (
    user.role === "agent" &&
    assignment.agent_id === user.id &&
    assignment.status === "Located" &&
    listCustodyRecords(assignment).length === 0 &&
    !findOpenTowRequest(assignment)
  );
}
