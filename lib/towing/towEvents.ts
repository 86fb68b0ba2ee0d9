import type { Assignment, TowEvent } from "@/lib/api/types";

/** The `hooked` event that no release has followed, whether or not a recovery has. */
export function getUnreleasedTowEvent({
  tow_events,
}: Pick<Assignment, "tow_events">): TowEvent | null {
  const latestEvent = tow_events.at(-1);
  return latestEvent?.event_type === "hooked" ? latestEvent : null;
}

/** The `hooked` event of an asset that is neither released nor recovered. */
export function getActiveTowEvent(
  assignment: Pick<Assignment, "tow_events" | "recovery">,
): TowEvent | null {
  return assignment.recovery ? null : getUnreleasedTowEvent(assignment);
}
