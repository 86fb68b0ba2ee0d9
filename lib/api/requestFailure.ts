import { isAxiosError } from "axios";

import { isJsonObject } from "@/lib/api/jsonShape";
import type { ErrorResponse, RequestFailure } from "@/lib/api/types";

type FailureCode = RequestFailure["code"];

/**
 * Statuses that a reverse proxy answers without the API's error body. Any other
 * status without that body may come from a Wi-Fi login page, and proves nothing.
 */
const PROXY_FAILURE_CODES: Record<number, FailureCode> = {
  413: "request_too_large",
  426: "upgrade_required",
  429: "rate_limited",
  500: "internal_error",
  502: "service_unavailable",
  503: "service_unavailable",
  504: "service_unavailable",
};

const TRANSIENT_FAILURE_CODES: readonly FailureCode[] = [
  "epoch_changed",
  "internal_error",
  "network_error",
  "rate_limited",
  "server_busy",
  "service_unavailable",
  "unauthenticated",
  "upgrade_required",
];

function isErrorResponse(body: unknown): body is ErrorResponse {
  return (
    isJsonObject(body) &&
    typeof body.code === "string" &&
    typeof body.message === "string" &&
    isJsonObject(body.fields)
  );
}

export function getRequestFailure(error: unknown): RequestFailure {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (response && isErrorResponse(response.data)) return response.data;
  return {
    code: (response && PROXY_FAILURE_CODES[response.status]) ?? "network_error",
    message: error instanceof Error ? error.message : String(error),
    fields: {},
  };
}

/** Whether the same request may succeed later. */
export function isTransientFailure(failure: RequestFailure): boolean {
  return TRANSIENT_FAILURE_CODES.includes(failure.code);
}
