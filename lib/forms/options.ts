export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** Turns a table of labels, such as `ASSET_TYPE_LABELS`, into options in its order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  const options: Option<Value>[] = [];
  for (const value in labels) {
    options.push({ value, label: labels[value] });
  }
  return options;
}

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
