import union from "lodash/union";

import type { Assignment, Schemas } from "@/lib/api/types";
import type { TowRequest } from "@/lib/rules/towRequests";
import { listCustodyRecords } from "@/lib/rules/custody";
import { isRecoverable, isStopped } from "@/lib/rules/statusRules";
import { findOpenTowRequest } from "@/lib/rules/towRequests";
import { voidConfirmations } from "@/lib/store/pending/assignmentOperations";
import {
  appendIfAbsent,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

function changeOpenRequest(
  assignment: Assignment,
  changes: Partial<TowRequest>,
  { timestamp }: OperationContext,
): Assignment {
  const openRequest = findOpenTowRequest(assignment);
  return {
    ...assignment,
    tow_requests: assignment.tow_requests.map((request) =>
      request === openRequest
        ? { ...request, ...changes, updated_at: timestamp }
        : request,
    ),
  };
}

function returnToSpotter(
  assignment: Assignment,
  { created_by }: TowRequest,
  context: OperationContext,
): Assignment {
  if (assignment.agent_id === created_by) return assignment;
  return changeOpenRequest(
    voidConfirmations({ ...assignment, agent_id: created_by }, context),
    { state: "requested", driver_id: null, driver_sms_sent_at: null },
    context,
  );
}

export function createTowRequest(
  assignment: Assignment,
  { record_id, payload, previous_result }: Schemas["CreateTowRequestOperation"],
  context: OperationContext,
): Assignment {
  const isOpen =
    assignment.agent_id === context.user.id &&
    isRecoverable(assignment) &&
    listCustodyRecords(assignment).length === 0 &&
    !findOpenTowRequest(assignment) &&
    !previous_result;
  return {
    ...assignment,
    tow_requests: appendIfAbsent(assignment.tow_requests, {
      note: "",
      ...payload,
      ...getEvidenceFields(record_id, context),
      state: isOpen ? "requested" : "superseded",
      driver_id: null,
      declined_driver_ids: [],
      updated_at: context.timestamp,
      driver_sms_sent_at: null,
    }),
  };
}

export function updateTowRequest(
  assignment: Assignment,
  { record_id, payload }: Schemas["UpdateTowRequestOperation"],
  context: OperationContext,
): Assignment {
  const { user } = context;
  const request = findOpenTowRequest(assignment);
  if (request?.id !== record_id) return assignment;
  if (payload.action === "cancel")
    return changeOpenRequest(
      returnToSpotter(assignment, request, context),
      { state: "canceled" },
      context,
    );
  if (request.driver_id !== user.id) return assignment;
  if (payload.action === "decline")
    return changeOpenRequest(
      returnToSpotter(assignment, request, context),
      {
        declined_driver_ids: union(request.declined_driver_ids, [
          user.id,
        ]).sort(),
      },
      context,
    );
  return request.state === "dispatched"
    ? changeOpenRequest(assignment, { state: "accepted" }, context)
    : assignment;
}

/** Applies to the open request what a stop, hook, recovery or reassignment means for it. */
export function reconcileTowRequest(
  assignment: Assignment,
  previousAgentId: string | null,
  context: OperationContext,
): Assignment {
  const request = findOpenTowRequest(assignment);
  if (!request) return assignment;
  const { agent_id } = assignment;
  const spotterId = request.created_by;
  if (isStopped(assignment) || (!agent_id && previousAgentId === spotterId))
    return changeOpenRequest(assignment, { state: "superseded" }, context);
  if (listCustodyRecords(assignment).length > 0)
    return changeOpenRequest(
      context.user.id === spotterId
        ? returnToSpotter(assignment, request, context)
        : assignment,
      { state: "completed" },
      context,
    );
  const driver_id = agent_id === spotterId ? null : agent_id;
  if (driver_id === request.driver_id) return assignment;
  return changeOpenRequest(
    assignment,
    {
      state: driver_id ? "dispatched" : "requested",
      driver_id,
      driver_sms_sent_at: null,
    },
    context,
  );
}
