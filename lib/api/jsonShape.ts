/** Shallow checks of parsed JSON. Checking every field would dominate a first sync. */

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

export function hasArrayFields(
  value: unknown,
  fieldNames: readonly string[],
): value is Record<string, unknown> {
  return (
    isJsonObject(value) &&
    fieldNames.every((name) => Array.isArray(value[name]))
  );
}

export function isSameJson(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (first === undefined || second === undefined) return false;
  return JSON.stringify(first) === JSON.stringify(second);
}
