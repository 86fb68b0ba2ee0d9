import type { ErrorCode, RequestFailure } from "@/lib/api/types";

/** The text shown under `field` when an error response with `code` names it. */
export interface ServerFieldError<FieldName extends string> {
  code: ErrorCode;
  field: FieldName;
  message: string;
}

export function findServerFieldErrors<FieldName extends string>(
  failure: RequestFailure,
  candidates: ServerFieldError<FieldName>[],
): ServerFieldError<FieldName>[] {
  return candidates.filter(
    ({ code, field }) => code === failure.code && field in failure.fields,
  );
}
