import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  CanceledError,
} from "axios";

import { PROTOCOL_HEADERS, REQUEST_TIMEOUT_MS } from "@/constants/sync";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { SyncAdapters } from "@/lib/device/adapters";

type HttpAdapters = Pick<SyncAdapters, "apiBaseUrl" | "httpAdapter">;

export function getRequestHeaders(token?: string): Record<string, string> {
  return {
    ...PROTOCOL_HEADERS,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

/** Once `signal` aborts, no request of the client resolves. */
export function createApiClient(
  { apiBaseUrl, httpAdapter }: HttpAdapters,
  { signal, token }: { signal?: AbortSignal; token?: string } = {},
): AxiosInstance {
  const client = axios.create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: getRequestHeaders(token),
    signal,
  });
  // A request's own signal replaces the client's, so the response is checked too.
  client.interceptors.response.use((response) => {
    if (signal?.aborted) throw new CanceledError();
    return response;
  });
  client.interceptors.response.use(rejectHtmlResponse);
  return client;
}

/** A Wi-Fi login page answers 200 to any request, and no route of the API returns HTML. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers["content-type"]);
  // Flask also labels an empty 204 as text/html.
  if (response.data && contentType.startsWith("text/html")) {
    throw new AxiosError(
      `${response.config.url} returned Content-Type text/html`,
    );
  }
  return response;
}

/** Calls `listener` when the server rejects the client's token. */
export function interceptUnauthenticated(
  client: AxiosInstance,
  listener: (isDeactivated: boolean) => void,
): void {
  client.interceptors.response.use(undefined, (error: unknown) => {
    const { code, fields } = getRequestFailure(error);
    if (code === "unauthenticated") listener("active" in fields);
    throw error;
  });
}

/** Reports true after a response with status 426, and false after a successful one. */
export function interceptUpgradeRequired(
  client: AxiosInstance,
  listener: (isUpgradeRequired: boolean) => void,
): void {
  client.interceptors.response.use(
    (response) => {
      listener(false);
      return response;
    },
    (error: unknown) => {
      if (getRequestFailure(error).code === "upgrade_required") listener(true);
      throw error;
    },
  );
}
