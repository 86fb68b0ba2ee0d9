import { ADDRESS_TYPE_LABELS } from "@/lib/addresses/labels";
import type { Assignment, TimelineNote, User } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import { isPrimaryAddress } from "@/lib/rules/addresses";
import { describeFields } from "@/lib/timeline/describeFields";
import type { RecordDescription } from "@/lib/timeline/types";

/** An address that came with the assignment is part of its creation. */
export function describeAddedAddresses({
  assignment_addresses,
  created_at,
}: Assignment): RecordDescription[] {
  return assignment_addresses
    .filter((row) => !isPrimaryAddress(row) && row.created_at !== created_at)
    .map((address) => ({
      id: address.id,
      kind: "address",
      title: "Address added",
      details: [
        joinDetails(
          ADDRESS_TYPE_LABELS[address.address_type],
          address.address_text,
        ),
      ],
      authorId: address.created_by,
      serverTime: address.created_at,
    }));
}

function getEditTitle({ entries }: TimelineNote): string {
  const values = new Map(entries.map(({ field, value }) => [field, value]));
  if (values.get("address_text") === null) return "Address removed";
  if (values.get("verification_status") === "bad") return "Address marked bad";
  if (values.has("address_text") || !values.has("lat")) return "Address edited";
  return values.get("lat") === null ? "Pin removed" : "Pin set";
}

export function describeAddressEdit(
  note: TimelineNote,
  users: ReadonlyMap<string, User>,
): Pick<RecordDescription, "kind" | "title" | "details"> {
  return {
    kind: "address",
    title: getEditTitle(note),
    details: describeFields(note.entries, users),
  };
}
