/** A tow request's operations, and what each of its users is told. */
import { millisecondsInMinute } from "date-fns/constants";
import sortBy from "lodash/sortBy";
import { z } from "zod";

import { MAX_CAPTION_LENGTH } from "@/constants/limits";
import { getUserName } from "@/lib/accounts/users";
import type { Assignment, OperationInput, Schemas } from "@/lib/api/types";
import { getEventTimeMs } from "@/lib/assignments/timestamps";
import type { TowRequest } from "@/lib/rules/towRequests";
import { formatTimeAgo } from "@/lib/format/dates";
import { joinDetails, quoteText, summarizeNames } from "@/lib/format/text";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { findOpenTowRequest } from "@/lib/rules/towRequests";
import type { OfflineState } from "@/lib/store/types";

const DRIVER_RESPONSE_TIMEOUT_MS = 2 * millisecondsInMinute;

export type TowRequestAction = Schemas["TowRequestActionPayload"]["action"];

export const TOW_REQUEST_ACTION_LABELS: Record<TowRequestAction, string> = {
  accept: "Tow accepted",
  decline: "Tow declined",
  cancel: "Truck request canceled",
};

export const TOW_REQUEST_NOTES = [
  "Needs a flatbed",
  "Needs dollies",
  "Low garage",
];

export const towRequestFormSchema = z.object({
  note: createTextSchema(MAX_CAPTION_LENGTH),
});

export function buildTowRequestCreation(
  requestId: string,
  assignment_id: string,
  note: string,
): OperationInput {
  return {
    table: "tow_requests",
    op: "create",
    record_id: requestId,
    payload: { assignment_id, at: new Date().toISOString(), note },
  };
}

export function buildTowRequestUpdate(
  { id, assignment_id }: Pick<TowRequest, "id" | "assignment_id">,
  action: TowRequestAction,
): OperationInput {
  return {
    table: "tow_requests",
    op: "update",
    record_id: id,
    payload: { assignment_id, action },
  };
}

/** Whether `operation` creates or answers the request, or chooses its driver. */
export function isRequestStep(
  operation: OperationInput,
  { id, assignment_id }: TowRequest,
): boolean {
  return operation.table === "assignments" && operation.op === "update"
    ? operation.record_id === assignment_id && "agent_id" in operation.payload
    : operation.record_id === id;
}

export interface OpenTowRequest {
  assignment: Assignment;
  request: TowRequest;
}

/** Oldest first. */
export function listOpenTowRequests(
  assignments: Assignment[],
): OpenTowRequest[] {
  const items = assignments.flatMap((assignment) => {
    const request = findOpenTowRequest(assignment);
    return request ? { assignment, request } : [];
  });
  return sortBy(items, ({ request }) => getEventTimeMs(request));
}

/** The open requests whose spotter or driver is the signed-in user. */
export function listOwnTowRequests({
  user,
  assignments,
}: Pick<OfflineState, "user" | "assignments">): OpenTowRequest[] {
  if (user.role !== "agent") return [];
  return listOpenTowRequests([...assignments.values()]).filter(({ request }) =>
    [request.created_by, request.driver_id].includes(user.id),
  );
}

export function isAwaitingAnswer(request: TowRequest, userId: string): boolean {
  return request.state === "dispatched" && request.driver_id === userId;
}

/** Whether the user is its spotter, and a driver has been asked. */
export function hasSpotterUpdate(request: TowRequest, userId: string): boolean {
  return (
    request.created_by === userId &&
    (request.driver_id !== null || request.declined_driver_ids.length > 0)
  );
}

export function needsDriver(request: TowRequest, serverNowMs: number): boolean {
  const ageMs = serverNowMs - Date.parse(request.updated_at);
  return (
    request.state === "requested" ||
    (request.state === "dispatched" && ageMs >= DRIVER_RESPONSE_TIMEOUT_MS)
  );
}

/** Changes with the request's state and driver. */
export function getRequestRevisionKey({ id, updated_at }: TowRequest): string {
  return `${id}:${updated_at}`;
}

type Users = OfflineState["users"];

export interface RequestText {
  title: string;
  message: string;
}

function describeDeclines(request: TowRequest, users: Users): string {
  const names = request.declined_driver_ids.map((id) => getUserName(users, id));
  return names.length > 0 ? `${summarizeNames(names)} declined` : "";
}

function describeForSpotter(request: TowRequest, users: Users): RequestText {
  if (!request.driver_id)
    return {
      title: "Waiting for a driver",
      message: joinDetails(
        describeDeclines(request, users),
        "The office has your request",
      ),
    };
  const name = getUserName(users, request.driver_id);
  return request.state === "accepted"
    ? { title: `${name} is coming`, message: "The order is theirs to hook" }
    : { title: `The office asked ${name} to tow it`, message: "No answer yet" };
}

function describeForDriver(request: TowRequest, users: Users): RequestText {
  return {
    title: request.state === "accepted" ? "You’re the driver" : "Truck needed",
    message: joinDetails(
      `${getUserName(users, request.created_by)} found it`,
      request.note && quoteText(request.note),
    ),
  };
}

/** For the request's spotter or driver. */
export function describeOwnRequest(
  request: TowRequest,
  { user, users }: Pick<OfflineState, "user" | "users">,
): RequestText {
  return request.created_by === user.id
    ? describeForSpotter(request, users)
    : describeForDriver(request, users);
}

export function describeRequestForManager(
  request: TowRequest,
  users: Users,
  serverNowMs: number,
): RequestText {
  const { state, driver_id, note, updated_at } = request;
  const summary = joinDetails(
    `${getUserName(users, request.created_by)} asked ${formatTimeAgo(getEventTimeMs(request), serverNowMs)}`,
    note && quoteText(note),
  );
  if (!driver_id)
    return {
      title: "Truck needed",
      message: joinDetails(summary, describeDeclines(request, users)),
    };
  const name = getUserName(users, driver_id);
  if (state === "accepted")
    return { title: `${name} is on the way`, message: summary };
  return {
    title: `${name} hasn’t answered`,
    message: joinDetails(
      `${request.driver_sms_sent_at ? "Sent and texted" : "Sent"} ${formatTimeAgo(updated_at, serverNowMs)}`,
      summary,
    ),
  };
}
