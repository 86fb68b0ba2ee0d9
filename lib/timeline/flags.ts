import type { Assignment, TimelineNote } from "@/lib/api/types";
import type { OperationInput } from "@/lib/sync/types";

export function getUnresolvedFlags({
  timeline_notes,
}: Assignment): TimelineNote[] {
  return timeline_notes.filter(
    ({ is_flagged, resolved_at }) => is_flagged && resolved_at === null,
  );
}

export function buildFlagResolution({
  id,
  assignment_id,
}: TimelineNote): OperationInput {
  return {
    table: "timeline_notes",
    op: "update",
    record_id: id,
    payload: { assignment_id, is_resolved: true },
  };
}
