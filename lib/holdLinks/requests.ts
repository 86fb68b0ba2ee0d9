import type { AxiosInstance } from "axios";

import type { Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";

export type HoldLink = Schemas["HoldLinkRecord"];

export async function fetchHoldLinks(
  api: AxiosInstance,
  clientId: string,
): Promise<HoldLink[]> {
  const { data } = await api.get<Schemas["HoldLinkListResponse"]>(
    `/clients/${clientId}/hold-links`,
  );
  return data.hold_links;
}

/** Resolves to the page's URL, which the server cannot return again. */
export async function createHoldLink(
  api: AxiosInstance,
  clientId: string,
): Promise<string> {
  const { token } = await sendWriteRequest<Schemas["HoldLinkCreationResponse"]>(
    api,
    { method: "post", url: `/clients/${clientId}/hold-links` },
  );
  return api.getUri({ url: "/hold", params: { token } });
}

export function revokeHoldLink(
  api: AxiosInstance,
  linkId: string,
): Promise<void> {
  return sendWriteRequest(api, {
    method: "delete",
    url: `/hold-links/${linkId}`,
  });
}

export function markHoldsSeen(
  api: AxiosInstance,
  holdIds: string[],
): Promise<void> {
  const data: Schemas["HoldReviewRequest"] = { hold_ids: holdIds };
  return sendWriteRequest(api, {
    method: "post",
    url: "/client-holds/review",
    data,
  });
}

export function dismissHold(api: AxiosInstance, holdId: string): Promise<void> {
  return sendWriteRequest(api, {
    method: "post",
    url: `/client-holds/${holdId}/dismiss`,
  });
}
