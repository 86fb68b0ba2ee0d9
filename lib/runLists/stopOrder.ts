/** Edits to a run list's sequence of assignment ids. */
import { MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";

export function getRemainingCapacity(stopCount: number): number {
  return MAX_STOPS_PER_RUN_LIST - stopCount;
}

/** Skips ids that are already present or exceed the limit. */
export function insertStops(
  assignmentIds: string[],
  addedIds: string[],
  index = assignmentIds.length,
): string[] {
  const newIds = addedIds
    .filter((id) => !assignmentIds.includes(id))
    .slice(0, getRemainingCapacity(assignmentIds.length));
  return [
    ...assignmentIds.slice(0, index),
    ...newIds,
    ...assignmentIds.slice(index),
  ];
}

export function removeStop(
  assignmentIds: string[],
  removedId: string,
): string[] {
  return assignmentIds.filter((id) => id !== removedId);
}

export function moveStop(
  assignmentIds: string[],
  movedId: string,
  index: number,
): string[] {
  if (!assignmentIds.includes(movedId)) return assignmentIds;
  return insertStops(removeStop(assignmentIds, movedId), [movedId], index);
}

/** `orderedIds` may predate a pull: stops removed since stay out, and added ones go last. */
export function applyStopOrder(
  assignmentIds: string[],
  orderedIds: string[],
): string[] {
  const currentIds = new Set(assignmentIds);
  return [...new Set([...orderedIds, ...assignmentIds])].filter((id) =>
    currentIds.has(id),
  );
}
