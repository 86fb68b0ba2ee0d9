/** Work that a member has begun, and that a change of their access would interrupt. */
import type { Assignment } from "@/lib/api/types";
import {
  getActiveTowEvent,
  getUnreportedRepossession,
} from "@/lib/assignments/towState";
import { formatTimeAgo } from "@/lib/format/dates";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";
import type { TeamMember } from "@/lib/team/teamRequests";

export interface OpenDuty {
  kind: "tow" | "police_call";
  /** Who took the vehicle, whoever the assignment belongs to now. */
  userId: string;
  caseNumber: string;
}

export function listOpenDuties(assignments: Iterable<Assignment>): OpenDuty[] {
  const duties: OpenDuty[] = [];
  for (const assignment of assignments) {
    const caseNumber = assignment.case_number;
    const towEvent = getActiveTowEvent(assignment);
    const repossession = getUnreportedRepossession(assignment);
    if (towEvent)
      duties.push({ kind: "tow", userId: towEvent.created_by, caseNumber });
    if (repossession)
      duties.push({
        kind: "police_call",
        userId: repossession.created_by,
        caseNumber,
      });
  }
  return duties;
}

/** "1 vehicle on hook · 2 police calls due", or empty. */
export function describeOpenDuties(duties: OpenDuty[]): string {
  const towCount = duties.filter(({ kind }) => kind === "tow").length;
  const callCount = duties.length - towCount;
  return joinDetails(
    towCount > 0 && `${formatCount(towCount, "vehicle")} on hook`,
    callCount > 0 && `${formatCount(callCount, "police call")} due`,
  );
}

/** "Synced 42 min ago", or "3 unsent · seen just now" */
export function describeLastSync(
  { last_sync_at, unsent_count }: TeamMember,
  serverNowMs: number,
): string {
  if (!last_sync_at) return "Not signed in";
  const timeText = formatTimeAgo(last_sync_at, serverNowMs);
  return unsent_count
    ? joinDetails(`${formatNumber(unsent_count)} unsent`, `seen ${timeText}`)
    : `Synced ${timeText}`;
}
