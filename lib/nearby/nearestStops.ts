/** What one tap on Nearby adds to the current run list. */
import type { RunList } from "@/lib/api/types";
import type { RankedAssignment } from "@/lib/nearby/nearbyAssignments";
import { isRecoverable } from "@/lib/rules/statusRules";
import {
  getRemainingCapacity,
  listAssignmentIds,
} from "@/lib/runLists/runListOperations";

const MAX_NEAREST_COUNT = 10;

interface NearestStops {
  /** Those of the nearest that the list lacks and has room for, so a second tap adds none. */
  additions: RankedAssignment[];
  label: string;
}

function describeAdditions(
  nearestCount: number,
  unlistedCount: number,
  additionCount: number,
): string {
  const subject = nearestCount === 1 ? "nearest" : `nearest ${nearestCount}`;
  if (unlistedCount === 0) return "Open tonight’s list";
  if (additionCount === 0) return "Tonight’s list is full. Open it";
  return additionCount === nearestCount
    ? `Add the ${subject} to tonight`
    : `Add ${additionCount} of the ${subject} to tonight`;
}

/** Null if nothing in `candidates` may be recovered. */
export function selectNearestStops(
  candidates: RankedAssignment[],
  runList: RunList | undefined,
): NearestStops | null {
  const nearest = candidates
    .filter(({ assignment }) => isRecoverable(assignment))
    .slice(0, MAX_NEAREST_COUNT);
  if (nearest.length === 0) return null;
  const listedIds = runList ? listAssignmentIds(runList) : [];
  const unlisted = nearest.filter(
    ({ assignment }) => !listedIds.includes(assignment.id),
  );
  const additions = unlisted.slice(
    0,
    Math.max(getRemainingCapacity(listedIds.length), 0),
  );
  return {
    additions,
    label: describeAdditions(nearest.length, unlisted.length, additions.length),
  };
}
