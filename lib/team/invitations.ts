import type { AxiosInstance } from "axios";

import type { Schemas } from "@/lib/api/types";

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
