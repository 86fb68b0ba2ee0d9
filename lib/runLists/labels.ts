/** Display text for run lists and their stops. */
import { parseISO } from "date-fns/parseISO";

import { NO_DESTINATION_TEXT } from "@/lib/addresses/labels";
import type { Assignment, RunList } from "@/lib/api/types";
import {
  describeAsset,
  splitAddress,
  STATUS_LABELS,
} from "@/lib/assignments/labels";
import { ATTEMPT_RESULT_LABELS } from "@/lib/evidence/attempts";
import { formatDay, formatTimePhrase } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/text";
import {
  isRemaining,
  isVisited,
  type ResolvedStop,
  type StopState,
} from "@/lib/runLists/progress";

export function formatRunListDate({ date }: Pick<RunList, "date">): string {
  return formatDay(parseISO(date));
}

/** "9 stops" until one is visited or held, then "6 stops left". */
export function describeRemainingStops(stops: ResolvedStop[]): string {
  const remainingCount = stops.filter(isRemaining).length;
  if (stops.length === 0) return "No stops yet";
  if (remainingCount === 0) return "No stops left";
  const countText = formatCount(remainingCount, "stop");
  return remainingCount === stops.length ? countText : `${countText} left`;
}

export function describeVisitedStops(stops: ResolvedStop[]): string {
  return `${stops.filter(isVisited).length} of ${stops.length} visited`;
}

/** "2 recovered, 5 attempted, 1 on hold", without the counts that are zero. */
export function describeOutcomes(stops: ResolvedStop[]): string {
  const countStops = (expectedState: StopState): number =>
    stops.filter(({ state }) => state === expectedState).length;
  return Object.entries({
    recovered: countStops("recovered"),
    "on hook": countStops("on_hook"),
    attempted: countStops("attempted"),
    "on hold": countStops("on_hold"),
    closed: countStops("closed"),
    "without an address": countStops("unroutable"),
  })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(", ");
}

export function getStopTitle(assignment: Assignment | undefined): string {
  return assignment ? describeAsset(assignment) : "Assignment";
}

/** The stop's outcome, or its street address while it is unvisited. */
export function describeStop({
  assignment,
  destination,
  state,
  attempt,
}: ResolvedStop): string {
  if (assignment?.recovery)
    return `Recovered ${formatTimePhrase(assignment.recovery.recovered_at)}`;
  if (state === "closed") return STATUS_LABELS.Closed;
  if (!assignment) return "Not on this phone yet";
  if (state === "on_hold") return "Do not recover";
  if (state === "on_hook") return "On hook";
  if (attempt)
    return `${ATTEMPT_RESULT_LABELS[attempt.result]} ${formatTimePhrase(attempt.at)}`;
  if (state === "attempted") return "Vehicle released";
  if (!destination) return NO_DESTINATION_TEXT;
  return destination.sighting
    ? `Seen: ${destination.title}`
    : splitAddress(destination.title).street;
}
