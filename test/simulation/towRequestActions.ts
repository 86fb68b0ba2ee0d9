import {
  canRequestTow,
  findOpenTowRequest,
  type TowRequest,
} from "@/lib/rules/towRequests";
import {
  buildTowRequestCreation,
  buildTowRequestUpdate,
  isAwaitingAnswer,
} from "@/lib/towing/towRequests";
import type { Assignment } from "@/lib/api/types";
import {
  createAssignmentAction,
  createRecordAction,
} from "@/test/simulation/createRecordAction";

function listOpenRequests(assignment: Assignment): TowRequest[] {
  const request = findOpenTowRequest(assignment);
  return request ? [request] : [];
}

export const requestTow = createAssignmentAction(
  (assignment, user) => canRequestTow(user.phone.account, assignment),
  ({ id }, { user }) =>
    buildTowRequestCreation(user.generateId(), id, user.createMarker()),
);

export const answerTowRequest = createRecordAction(
  (assignment, user) =>
    listOpenRequests(assignment).filter((row) =>
      isAwaitingAnswer(row, user.id),
    ),
  (request, { user }) =>
    buildTowRequestUpdate(
      request,
      user.random.drawBoolean(0.6) ? "accept" : "decline",
    ),
);

export const cancelTowRequest = createRecordAction(
  (assignment, user) =>
    listOpenRequests(assignment).filter(
      ({ created_by }) => user.isManager || created_by === user.id,
    ),
  (request) => buildTowRequestUpdate(request, "cancel"),
);
