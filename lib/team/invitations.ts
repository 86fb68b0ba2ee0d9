import type { AxiosInstance } from "axios";

import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import { formatTimeAgo } from "@/lib/format/dates";
import type { TeamMember } from "@/lib/team/teamRequests";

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
  await api.post("/invitations", request);
}

export async function resendInvitation(
  api: AxiosInstance,
  invitationId: string,
): Promise<void> {
  await api.post(`/invitations/${invitationId}/resend`);
}

export async function revokeInvitation(
  api: AxiosInstance,
  invitationId: string,
): Promise<void> {
  await api.delete(`/invitations/${invitationId}`);
}

/** "Synced 42 min ago". The time comes from a session, so sign-out clears it. */
export function describeLastSync(
  { last_sync_at }: Pick<TeamMember, "last_sync_at">,
  serverNowMs: number,
): string {
  return last_sync_at
    ? `Synced ${formatTimeAgo(last_sync_at, serverNowMs)}`
    : "Not signed in";
}

export function describeInvitationError(error: unknown): string {
  const failure = getRequestFailure(error);
  return failure.code === "not_found"
    ? "This invitation was already accepted or revoked."
    : describeFailure(failure);
}
