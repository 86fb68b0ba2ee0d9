/** An assignment's times in epoch milliseconds, parsed once per record. */
import type { Assignment } from "@/lib/api/types";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

export const getCreatedAtMs = memoizeByRecord(({ created_at }: Assignment) =>
  Date.parse(created_at),
);

/** Null without attempts. `received_at` bounds `at`, since a phone's clock may run ahead. */
export const getLastAttemptAtMs = memoizeByRecord(({ attempts }: Assignment) =>
  attempts.length === 0
    ? null
    : Math.max(
        ...attempts.map(({ at, received_at }) =>
          Math.min(Date.parse(at), Date.parse(received_at)),
        ),
      ),
);
