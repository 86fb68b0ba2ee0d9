/** Restrictions, and the holds that a client places through its link. */
import {
  buildClearance,
  buildRestrictionCreation,
  listDistinctRestrictions,
} from "@/lib/assignments/restrictions";
import { findLotPlacement } from "@/lib/rules/lotState";
import type { Assignment } from "@/lib/api/types";
import {
  createAssignmentAction,
  createRecordAction,
} from "@/test/simulation/createRecordAction";
import type { UserAction } from "@/test/simulation/SimulatedUser";

function canHold(assignment: Assignment) {
  return (
    assignment.status !== "Closed" || findLotPlacement(assignment) !== null
  );
}

export const placeRestriction = createAssignmentAction(
  canHold,
  ({ id }, { user }) =>
    buildRestrictionCreation(user.generateId(), {
      assignment_id: id,
      kind: user.random.drawBoolean(0.5) ? "bankruptcy" : "tribal_land",
      note: user.createMarker(),
    }),
);

export const clearRestriction = createRecordAction(
  listDistinctRestrictions,
  (restriction, { user, assignment }) =>
    buildClearance(restriction, assignment, user.createMarker()),
);

/** The manager only selects the account. The request does not pass through a phone. */
export const placeLinkHold: UserAction = async (user, { assignments }) => {
  const assignment = user.random.pickItem(
    [...assignments.values()].filter(canHold),
  );
  if (assignment) await user.client.placeHold(assignment, user.createMarker());
};
