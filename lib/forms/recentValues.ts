const MAX_RECENT_VALUE_COUNT = 3;

/** The latest distinct, non-empty values of `field`, newest first. */
export function listRecentValues<Field extends string>(
  records: Record<NoInfer<Field> | "received_at", string>[],
  field: Field,
): string[] {
  const values = records
    .filter((record) => record[field] !== "")
    .map((record) => ({
      value: record[field],
      receivedAtMs: Date.parse(record.received_at),
    }))
    .sort((first, second) => second.receivedAtMs - first.receivedAtMs)
    .map(({ value }) => value);
  return [...new Set(values)].slice(0, MAX_RECENT_VALUE_COUNT);
}
