import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";

import { describeFormerAgent, isActiveAgent } from "@/lib/accounts/users";
import { getDestination } from "@/lib/addresses/destination";
import { UNLOCATED_LABEL } from "@/lib/addresses/labels";
import type { Assignment, User, Zone } from "@/lib/api/types";
import type { AreaFilter } from "@/lib/assignments/filters";
import { formatCount } from "@/lib/format/text";

const MAX_LISTED_CITY_COUNT = 3;

export function describeArea(area: AreaFilter, zones: readonly Zone[]): string {
  if (area.kind === "unlocated") return UNLOCATED_LABEL;
  if (area.kind === "zone")
    return zones.find(({ id }) => id === area.zoneId)?.name ?? "Deleted zone";
  const miles = area.circle.radius_miles;
  return miles === 0 ? "At this pin" : `Within ${formatCount(miles, "mile")}`;
}

export function describeZoneAgent(
  zone: Zone,
  users: ReadonlyMap<string, User>,
): string {
  const user = zone.agent_id ? users.get(zone.agent_id) : undefined;
  if (!user) return "No default agent";
  return isActiveAgent(user)
    ? user.display_name
    : `${user.display_name} (${describeFormerAgent(user).toLowerCase()})`;
}

/** The city of the destination, unless it cannot be placed. */
export function describeCity(assignment: Assignment): string {
  const destination = getDestination(assignment);
  return destination?.location ? destination.city : UNLOCATED_LABEL;
}

/** "Mesa, Gilbert, Tempe": the cities with the most assignments. */
export function summarizeCities(assignments: Assignment[]): string {
  const counts = countBy(assignments.map(describeCity).filter(Boolean));
  return sortBy(Object.entries(counts), ([, count]) => -count)
    .slice(0, MAX_LISTED_CITY_COUNT)
    .map(([city]) => city)
    .join(", ");
}
