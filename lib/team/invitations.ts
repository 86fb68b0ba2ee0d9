import type { AxiosInstance } from "axios";

import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";

export type Invitation = Schemas["InvitationRecord"];

export async function fetchInvitations(
  api: AxiosInstance,
): Promise<Invitation[]> {
  const response =
    await api.get<Schemas["InvitationListResponse"]>("/invitations");
  return response.data.invitations;
}

export async function createInvitation(
  api: AxiosInstance,
  request: Schemas["InvitationRequest"],
): Promise<void> {
  await sendWriteRequest(api, {
    method: "post",
    url: "/invitations",
    data: request,
  });
}

export async function resendInvitation(
  api: AxiosInstance,
  invitationId: string,
): Promise<void> {
  await sendWriteRequest(api, {
    method: "post",
    url: `/invitations/${invitationId}/resend`,
  });
}

export async function revokeInvitation(
  api: AxiosInstance,
  invitationId: string,
): Promise<void> {
  await sendWriteRequest(api, {
    method: "delete",
    url: `/invitations/${invitationId}`,
  });
}

export function isDeliveryPending({
  email_status,
  sms_status,
}: Invitation): boolean {
  return [email_status, sms_status].includes("pending");
}

/** Null unless the last attempt on a channel failed. */
export function describeDeliveryFailure({
  email_status,
  sms_status,
}: Invitation): string | null {
  if (email_status !== "failed")
    return sms_status === "failed" ? "Text couldn’t be sent" : null;
  return sms_status === "failed"
    ? "E-mail and text couldn’t be sent"
    : "E-mail couldn’t be sent";
}

export function isExpired(
  { expires_at }: Invitation,
  serverNowMs: number,
): boolean {
  return Date.parse(expires_at) <= serverNowMs;
}

export function describeInvitationError(error: unknown): string {
  const failure = getRequestFailure(error);
  return failure.code === "not_found"
    ? "This invitation was already accepted or revoked."
    : describeFailure(failure);
}
