import type { Schemas, User } from "@/lib/api/types";
import { formatCoordinates } from "@/lib/format/text";
import { FIELD_FORMATS, type FieldFormat } from "@/lib/timeline/fieldFormats";

type FieldEntry = Schemas["TimelineNoteEntry"];

const ORDERED_FORMATS = Object.entries(FIELD_FORMATS);

function mergeCoordinates(entriesByField: Map<string, FieldEntry>): void {
  const lat = entriesByField.get("lat")?.value;
  const lng = entriesByField.get("lng")?.value;
  if (typeof lat !== "number" || typeof lng !== "number") return;
  entriesByField.delete("lat");
  entriesByField.delete("lng");
  entriesByField.set("coordinates", {
    field: "coordinates",
    value: formatCoordinates({ lat, lng }),
    previous_value: null,
  });
}

function describeEntry(
  entry: FieldEntry,
  { label, formatValue = String }: FieldFormat,
  users: ReadonlyMap<string, User>,
): string {
  const [text, previousText] = [entry.value, entry.previous_value].map(
    (value) =>
      value === null || value === "" ? null : formatValue(String(value), users),
  );
  const description = `${label}: ${text ?? "none"}`;
  return previousText ? `${description} (was ${previousText})` : description;
}

/** One line per field, such as "Colour: White (was Silver)". */
export function describeFields(
  entries: FieldEntry[],
  users: ReadonlyMap<string, User>,
): string[] {
  const entriesByField = new Map(entries.map((entry) => [entry.field, entry]));
  mergeCoordinates(entriesByField);
  return ORDERED_FORMATS.flatMap(([field, format]) => {
    const entry = entriesByField.get(field);
    return entry ? describeEntry(entry, format, users) : [];
  });
}
