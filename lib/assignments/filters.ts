import { z } from "zod";

import type { Assignment, AssignmentStatus, Zone } from "@/lib/api/types";
import {
  ACTION_REQUIRED_KINDS,
  createActionRequiredPredicates,
  type ActionRequiredContext,
  type ActionRequiredKind,
} from "@/lib/assignments/actionRequired";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { getClientKey } from "@/lib/assignments/clients";
import { createOptions } from "@/lib/forms/options";

export type Circle = Pick<Zone, "lat" | "lng" | "radius_miles">;

export type AreaFilter =
  /** `zoneId` names the zone that the circle redraws. */
  | { kind: "circle"; circle: Circle; zoneId?: string }
  | { kind: "zone"; zoneId: string }
  | { kind: "unlocated"; zoneId?: undefined };

export interface ListFilters {
  status: AssignmentStatus | null;
  agentId: string | null;
  clientName: string | null;
  actionRequired: ActionRequiredKind | null;
  area: AreaFilter | null;
}

export const EMPTY_FILTERS: ListFilters = {
  status: null,
  agentId: null,
  clientName: null,
  actionRequired: null,
  area: null,
};

export const STATUS_OPTIONS = createOptions(STATUS_LABELS);

/** The route parameters of `/assignments`. A missing or invalid one is ignored. */
export const listParamsSchema = z.object({
  status: z
    .enum(STATUS_OPTIONS.map(({ value }) => value))
    .nullable()
    .catch(null),
  agentId: z.guid().nullable().catch(null),
  clientName: z.string().nullable().catch(null),
  actionRequired: z.enum(ACTION_REQUIRED_KINDS).nullable().catch(null),
  search: z.string().catch(""),
  focusSearch: z.stringbool().catch(false),
});
export type ListParams = z.output<typeof listParamsSchema>;

export function hasActiveFilter(filters: ListFilters): boolean {
  return Object.values(filters).some((value) => value !== null);
}

/** An assignment counts under the author of its recovery, or else its assignee. */
export function getAttributedAgentId({
  recovery,
  agent_id,
}: Assignment): string | null {
  return recovery?.created_by ?? agent_id;
}

/** Applies every filter but the area and the status, whose counts follow from this result. */
export function filterAssignments(
  assignments: Assignment[],
  { agentId, clientName, actionRequired }: ListFilters,
  context: ActionRequiredContext,
): Assignment[] {
  let matches = assignments;
  // An alert counts under its recipient, whoever has the assignment now.
  if (agentId && actionRequired !== "unacknowledged_hold")
    matches = matches.filter(
      (match) => getAttributedAgentId(match) === agentId,
    );
  if (clientName) {
    const clientKey = getClientKey(clientName);
    matches = matches.filter(
      ({ client_name }) => getClientKey(client_name) === clientKey,
    );
  }
  if (actionRequired)
    matches = matches.filter(
      createActionRequiredPredicates({ ...context, agentId })[actionRequired],
    );
  return matches;
}

export function filterByStatus(
  assignments: Assignment[],
  status: AssignmentStatus | null,
): Assignment[] {
  return status
    ? assignments.filter((assignment) => assignment.status === status)
    : assignments;
}

export type StatusCounts = Record<AssignmentStatus, number>;

export function countByStatus(assignments: Iterable<Assignment>): StatusCounts {
  const counts = { Open: 0, Located: 0, Recovered: 0, OnHold: 0, Closed: 0 };
  for (const { status } of assignments) counts[status] += 1;
  return counts;
}
