/** What this phone knew before a restore, and the server still lacks. */
import type { AxiosInstance } from "axios";
import omit from "lodash/omit";

import { isActiveAgent } from "@/lib/accounts/users";
import type { Assignment, OperationInput, User } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import {
  buildReinstatedHold,
  createAssignmentLookup,
  findLostUserChange,
  isReassignmentLost,
  isRecoveryLost,
  isStopLost,
  type LostUserChange,
} from "@/lib/store/knownRecords";
import { createEmptyChildRecords } from "@/lib/store/pending/childOperations";
import type { OfflineState } from "@/lib/store/types";

type ReviewState = Pick<
  OfflineState,
  "assignments" | "users" | "knownAssignments" | "knownUsers"
>;

export interface AssignmentPair {
  known: Assignment;
  current: Assignment;
}

export interface RestoreReview {
  missingAssignments: Assignment[];
  reinstatedHolds: AssignmentPair[];
  lostRecoveries: AssignmentPair[];
  lostReassignments: AssignmentPair[];
  lostUserChanges: { user: User; change: LostUserChange }[];
}

function isAssignable(
  agentId: string | null,
  users: OfflineState["users"],
): boolean {
  return agentId === null || isActiveAgent(users.get(agentId));
}

export function buildRestoreReview(
  { assignments, users, knownAssignments, knownUsers }: ReviewState,
  restoredAt: string,
): RestoreReview {
  const unreviewed = [...knownAssignments.values()].filter(
    ({ is_reviewed }) => !is_reviewed,
  );
  const findCurrent = createAssignmentLookup(assignments, restoredAt);
  const pairs = unreviewed.flatMap((known) => {
    const current = findCurrent(known);
    return current ? { known, current } : [];
  });
  return {
    missingAssignments: unreviewed.filter((known) => !findCurrent(known)),
    reinstatedHolds: pairs.filter(
      ({ known, current }) =>
        current.status === "OnHold" && isStopLost(known, current),
    ),
    lostRecoveries: pairs.filter(({ known, current }) =>
      isRecoveryLost(known, current),
    ),
    lostReassignments: pairs.filter(
      ({ known, current }) =>
        current.status !== "Closed" &&
        isReassignmentLost(known, current) &&
        isAssignable(known.agent_id, users),
    ),
    lostUserChanges: [...knownUsers.values()].flatMap((user) => {
      const change = findLostUserChange(user, users.get(user.id));
      return change ? { user, change } : [];
    }),
  };
}

export function hasReviewItems(review: RestoreReview): boolean {
  return Object.values(review).some((items) => items.length > 0);
}

/** The order keeps its id, so that the work that other phones hold for it applies. */
export function buildRecreation(
  known: Assignment,
  { user, users }: Pick<OfflineState, "user" | "users">,
): OperationInput[] {
  const { case_number, client_name, debtor_name, address, asset_type } = known;
  return [
    {
      table: "assignments",
      op: "create",
      record_id: known.id,
      payload: {
        // The server ignores the fields that it derives, such as `status`.
        ...omit(known, Object.keys(createEmptyChildRecords())),
        case_number,
        client_name,
        debtor_name,
        address,
        asset_type,
        agent_id: isAssignable(known.agent_id, users) ? known.agent_id : null,
      },
    },
    ...buildReinstatedHold(known, undefined, user),
  ];
}

export function buildLostReassignment({
  known,
  current,
}: AssignmentPair): OperationInput {
  return buildAssignmentUpdate(current, { agent_id: known.agent_id });
}

export async function markRestoreReviewed(api: AxiosInstance): Promise<void> {
  await sendWriteRequest(api, {
    method: "post",
    url: "/company/restore-review",
  });
}
