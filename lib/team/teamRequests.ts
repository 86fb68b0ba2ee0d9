import type { AxiosInstance } from "axios";

import type { Schemas } from "@/lib/api/types";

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
  details: Schemas["ContactDetails"],
): Promise<void> {
  await api.put(`/team/${userId}`, details);
}

/** Resolves to the number of reassigned assignments. */
export async function deactivateMember(
  api: AxiosInstance,
  userId: string,
  request: Schemas["DeactivationRequest"],
): Promise<number> {
  const response = await api.post<Schemas["DeactivationResponse"]>(
    `/team/${userId}/deactivate`,
    request,
  );
  return response.data.reassigned_count;
}

export async function reactivateMember(
  api: AxiosInstance,
  userId: string,
): Promise<void> {
  await api.post(`/team/${userId}/reactivate`);
}
