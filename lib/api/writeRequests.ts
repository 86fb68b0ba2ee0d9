/** Writes outside the sync queue, whose failure must say whether they may have applied. */
import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from "axios";

import { getRequestFailure } from "@/lib/api/requestFailure";
import type { RequestFailure } from "@/lib/api/types";

const MIN_SERVER_ERROR_STATUS = 500;
/** Each of these can follow the server's commit. */
const INCONCLUSIVE_FAILURE_CODES: readonly RequestFailure["code"][] = [
  "internal_error",
  "network_error",
  "service_unavailable",
];

export class UnknownOutcomeError extends Error {}

/** Resolves to the response body. Any error but `UnknownOutcomeError` means not applied. */
export async function sendWriteRequest<Body = void>(
  api: AxiosInstance,
  config: AxiosRequestConfig,
  sendRequest: (
    config: AxiosRequestConfig,
  ) => Promise<{ data: Body }> = api.request,
): Promise<Body> {
  await requireAvailableServer(api);
  try {
    return (await sendRequest(config)).data;
  } catch (error) {
    const { code } = getRequestFailure(error);
    if (!INCONCLUSIVE_FAILURE_CODES.includes(code)) throw error;
    throw new UnknownOutcomeError(
      `${config.method} ${config.url} failed with ${code}, and may have been applied`,
      { cause: error },
    );
  }
}

/**
 * A network error does not say whether the request left the phone. Failing here instead
 * makes the usual case, no signal, certain.
 */
async function requireAvailableServer(api: AxiosInstance): Promise<void> {
  try {
    await api.get("/health");
  } catch (error) {
    // A proxy that restricts /health answers with a 4xx status.
    const status = isAxiosError(error) ? error.response?.status : undefined;
    if (status === undefined || status >= MIN_SERVER_ERROR_STATUS) throw error;
  }
}
