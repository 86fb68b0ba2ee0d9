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
