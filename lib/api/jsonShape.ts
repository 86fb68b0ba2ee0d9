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

/** Returns the objects in `list`, and none when a response has no array there. */
export function getJsonObjects<Item>(list: readonly Item[]): Item[] {
  return Array.isArray(list)
    ? list.filter((item): boolean => isJsonObject(item))
    : [];
}
