/** Divides assignments among several agents. */
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";

import { isActiveAgent } from "@/lib/accounts/users";
import type { Assignment, User, Zone } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import type { Coordinates } from "@/lib/device/adapters";
import { getDistanceMiles } from "@/lib/location/distance";
import { splitPoints } from "@/lib/zones/bisection";
import { getCentroid } from "@/lib/zones/circles";
import {
  findZone,
  getAssignmentLocation,
  isOutstanding,
} from "@/lib/zones/matching";

export type DivisionMethod = "area" | "zone";
/** Agent ids by assignment id. */
export type Division = ReadonlyMap<string, string>;

/** A division never takes away a vehicle that its agent has found or is towing. */
export function getDivisionSkipReason(assignment: Assignment): string | null {
  if (!isOutstanding(assignment)) return "recovered";
  if (getActiveTowEvent(assignment)) return "on hook";
  if (assignment.status === "Located" && assignment.agent_id) return "located";
  return getAssignmentLocation(assignment) ? null : "not on the map";
}

/** Null if no assignment has a location. */
export function findAssignmentCentroid(
  assignments: Assignment[],
): Coordinates | null {
  const locations = assignments.flatMap(
    (assignment) => getAssignmentLocation(assignment) ?? [],
  );
  return locations.length > 0 ? getCentroid(locations) : null;
}

/** Each agent gets one area, near their `currentAssignments` where possible. */
export function divideByArea(
  assignments: Assignment[],
  agentIds: string[],
  currentAssignments: Assignment[],
): Division {
  const points = assignments.flatMap((assignment) => {
    const location = getAssignmentLocation(assignment);
    return location
      ? { id: assignment.id, lat: location.lat, lng: location.lng }
      : [];
  });
  const groups = splitPoints(points, agentIds.length).map((members) => ({
    members,
    centre: getCentroid(members),
  }));
  const assignmentsByAgentId = groupBy(
    currentAssignments.filter(isOutstanding),
    "agent_id",
  );
  const pairs = agentIds.flatMap((agentId) => {
    const origin = findAssignmentCentroid(assignmentsByAgentId[agentId] ?? []);
    return groups.map((group) => ({
      agentId,
      group,
      miles: origin ? getDistanceMiles(origin, group.centre) : Infinity,
    }));
  });

  const division = new Map<string, string>();
  const unmatchedAgentIds = new Set(agentIds);
  const unmatchedGroups = new Set(groups);
  for (const { agentId, group } of sortBy(pairs, "miles")) {
    if (!unmatchedAgentIds.has(agentId) || !unmatchedGroups.has(group))
      continue;
    unmatchedAgentIds.delete(agentId);
    unmatchedGroups.delete(group);
    for (const { id } of group.members) division.set(id, agentId);
  }
  return division;
}

/** Undefined if the zone has no default agent, or one who is no longer an active agent. */
export function findZoneAgent(
  zone: Zone,
  users: ReadonlyMap<string, User>,
): User | undefined {
  const user = zone.agent_id ? users.get(zone.agent_id) : undefined;
  return isActiveAgent(user) ? user : undefined;
}

export function divideByZone(
  assignments: Assignment[],
  zones: readonly Zone[],
  users: ReadonlyMap<string, User>,
): Division {
  const division = new Map<string, string>();
  for (const assignment of assignments) {
    const zone = findZone(zones, assignment);
    const agent = zone && findZoneAgent(zone, users);
    if (agent) division.set(assignment.id, agent.id);
  }
  return division;
}
