/** An assignment's times in epoch milliseconds, parsed once per record. */
import type { Assignment } from "@/lib/api/types";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";

export const getCreatedAtMs = memoizeByRecord(({ created_at }: Assignment) =>
  Date.parse(created_at),
);

/** `received_at` bounds `at`, since a phone's clock may run ahead. */
export function getEventTimeMs({
  at,
  received_at,
}: Record<"at" | "received_at", string>): number {
  return Math.min(Date.parse(at), Date.parse(received_at));
}

/** ISO timestamps in UTC compare as text, so only the latest is parsed. Null without any. */
export function findLatestTimeMs(
  timestamps: (string | null | undefined)[],
): number | null {
  const latestTimestamp = timestamps.reduce<string>(
    (latest, timestamp) =>
      timestamp && timestamp > latest ? timestamp : latest,
    "",
  );
  return latestTimestamp ? Date.parse(latestTimestamp) : null;
}

/** The latest `getEventTimeMs` of the attempts. Null without any. */
export const getLastAttemptAtMs = memoizeByRecord(({ attempts }: Assignment) =>
  findLatestTimeMs(
    attempts.map(({ at, received_at }) =>
      at < received_at ? at : received_at,
    ),
  ),
);
