import type { AxiosInstance } from "axios";

import type { Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";

export type TeamMember = Schemas["TeamMemberRecord"];

export async function fetchTeamMembers(
  api: AxiosInstance,
): Promise<TeamMember[]> {
  const response = await api.get<Schemas["TeamResponse"]>("/team");
  return response.data.members;
}

export async function updateContactDetails(
  api: AxiosInstance,
  userId: string,
  changes: Schemas["ContactChanges"],
): Promise<void> {
  await sendWriteRequest(api, {
    method: "patch",
    url: `/team/${userId}`,
    data: changes,
  });
}

export function changeMemberRole(
  api: AxiosInstance,
  userId: string,
  request: Schemas["RoleChangeRequest"],
): Promise<Schemas["AccessChangeResponse"]> {
  return sendWriteRequest(api, {
    method: "put",
    url: `/team/${userId}/role`,
    data: request,
  });
}

export function deactivateMember(
  api: AxiosInstance,
  userId: string,
  request: Schemas["DeactivationRequest"],
): Promise<Schemas["AccessChangeResponse"]> {
  return sendWriteRequest(api, {
    method: "post",
    url: `/team/${userId}/deactivate`,
    data: request,
  });
}

export async function reactivateMember(
  api: AxiosInstance,
  userId: string,
): Promise<void> {
  await sendWriteRequest(api, {
    method: "post",
    url: `/team/${userId}/reactivate`,
  });
}

export async function revokeMemberDevices(
  api: AxiosInstance,
  userId: string,
): Promise<void> {
  await sendWriteRequest(api, {
    method: "post",
    url: `/team/${userId}/revoke-devices`,
  });
}
