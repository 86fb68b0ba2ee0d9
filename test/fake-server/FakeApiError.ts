import type { ErrorCode, ErrorResponse } from "@/lib/api/types";

const STATUSES_BY_CODE: Partial<Record<ErrorCode, number>> = {
  device_revoked: 401,
  invalid_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_too_large: 413,
  account_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Ends a request, or rejects the operation that threw it. */
export class FakeApiError extends Error {
  status: number;
  body: ErrorResponse;

  constructor(
    code: ErrorCode,
    fieldNames: string[] = [],
    extraProperties: object = {},
  ) {
    super(`request rejected with code ${code}`);
    this.status = STATUSES_BY_CODE[code] ?? 422;
    const fields = Object.fromEntries(
      fieldNames.map((name) => [name, "is invalid"]),
    );
    this.body = { code, message: this.message, fields, ...extraProperties };
  }
}

export function requireCondition(
  condition: unknown,
  code: ErrorCode,
): asserts condition {
  if (!condition) throw new FakeApiError(code);
}
