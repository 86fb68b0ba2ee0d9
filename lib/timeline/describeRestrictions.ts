import type { Assignment, Restriction } from "@/lib/api/types";
import { getRestrictionTitle } from "@/lib/assignments/restrictions";
import { quoteText } from "@/lib/format/text";
import type { RecordDescription } from "@/lib/timeline/types";

export function getClearanceEntryId(restrictionId: string): string {
  return `${restrictionId}:clearance`;
}

function describePlacement(
  restriction: Restriction,
  { status_events }: Assignment,
): RecordDescription {
  const { id, vin, note, is_inherited, created_by, received_at } = restriction;
  const isNoteListed = status_events.some((event) => event.note === note);
  return {
    id,
    kind: "restriction",
    title: `${getRestrictionTitle(restriction)} ${is_inherited ? "applied automatically" : "added"}`,
    details: [vin && `VIN ${vin}`, note && !isNoteListed && quoteText(note)],
    authorId: is_inherited ? null : created_by,
    serverTime: received_at,
  };
}

function describeClearance(restriction: Restriction): RecordDescription[] {
  const { id, authority, cleared_at, cleared_by } = restriction;
  if (!cleared_at) return [];
  return [
    {
      id: getClearanceEntryId(id),
      kind: "restriction_clearance",
      title: `${getRestrictionTitle(restriction)} cleared`,
      details: [`Authority: ${quoteText(authority)}`],
      authorId: cleared_by,
      serverTime: cleared_at,
    },
  ];
}

export function describeRestrictions(
  assignment: Assignment,
): RecordDescription[] {
  return assignment.assignment_restrictions.flatMap((restriction) => [
    describePlacement(restriction, assignment),
    ...describeClearance(restriction),
  ]);
}
