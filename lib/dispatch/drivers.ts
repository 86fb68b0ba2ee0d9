/** The agents whom a manager can send to a tow request. */
import sortBy from "lodash/sortBy";

import { compareUserNames, isActiveAgent } from "@/lib/accounts/users";
import { getDestination } from "@/lib/addresses/destination";
import { describeDistance } from "@/lib/addresses/labels";
import type { Assignment, User } from "@/lib/api/types";
import type { TowRequest } from "@/lib/rules/towRequests";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatTimeAgo } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { getDistanceMiles } from "@/lib/location/distance";
import { findOpenTowRequest } from "@/lib/rules/towRequests";
import type { AgentShift } from "@/lib/shifts/agentShifts";
import type { OfflineState } from "@/lib/store/types";

const NEAREST_DRIVER_COUNT = 2;

export interface DriverCandidate {
  agent: User;
  shift: AgentShift | undefined;
  /** Infinite if either position is unknown. */
  distanceMiles: number;
  distanceText: string | null;
  hasDeclined: boolean;
  /** Has another vehicle on hook, or was sent to one. */
  isBusy: boolean;
}

function listBusyAgentIds(assignments: OfflineState["assignments"]): string[] {
  return [...assignments.values()].flatMap(
    (assignment) =>
      getActiveTowEvent(assignment)?.created_by ??
      findOpenTowRequest(assignment)?.driver_id ??
      [],
  );
}

/** Reachable agents on shift go first, nearest first, and those who declined last. */
export function listDriverCandidates(
  assignment: Assignment,
  request: TowRequest,
  { users, assignments }: Pick<OfflineState, "users" | "assignments">,
  shifts: ReadonlyMap<string, AgentShift> | undefined,
): DriverCandidate[] {
  const location = getDestination(assignment)?.location ?? null;
  const busyAgentIds = listBusyAgentIds(assignments);
  const candidates = [...users.values()]
    .filter(isActiveAgent)
    .filter(({ id }) => id !== request.created_by && id !== request.driver_id)
    .sort(compareUserNames)
    .map((agent): DriverCandidate => {
      const shift = shifts?.get(agent.id);
      const position = shift?.position ?? null;
      return {
        agent,
        shift,
        distanceMiles:
          position && location
            ? getDistanceMiles(position, location)
            : Infinity,
        distanceText: describeDistance(location, position),
        hasDeclined: request.declined_driver_ids.includes(agent.id),
        isBusy: busyAgentIds.includes(agent.id),
      };
    });
  return sortBy(
    candidates,
    ({ hasDeclined }) => hasDeclined,
    ({ shift }) => !shift,
    ({ shift }) => !shift?.is_reachable,
    ({ distanceMiles }) => distanceMiles,
  );
}

function describeShift({ is_reachable, positionAgeMs }: AgentShift): string {
  return joinDetails(
    is_reachable ? "On shift" : "Unreachable",
    positionAgeMs === null ? "no position" : formatTimeAgo(0, positionAgeMs),
  );
}

/** "2.1 mi · On shift · just now" */
export function describeCandidate(
  { shift, distanceText, hasDeclined, isBusy }: DriverCandidate,
  areShiftsKnown: boolean,
): string {
  return joinDetails(
    hasDeclined && "Declined",
    isBusy && "On another tow",
    distanceText,
    shift ? describeShift(shift) : areShiftsKnown && "Off shift",
  );
}

/** "Nearest: Tess Rivera 2.1 mi, Jon Lindqvist 4.0 mi" */
export function describeNearestDrivers(candidates: DriverCandidate[]): string {
  const names = candidates
    .filter(({ shift, hasDeclined }) => shift && !hasDeclined)
    .slice(0, NEAREST_DRIVER_COUNT)
    .map(({ agent, distanceText }) =>
      [agent.display_name, distanceText].filter(Boolean).join(" "),
    );
  return names.length > 0
    ? `Nearest: ${names.join(", ")}`
    : "Nobody else is on shift";
}
