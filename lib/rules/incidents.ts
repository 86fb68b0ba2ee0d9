import type { Assignment, Schemas } from "@/lib/api/types";

export type Incident = Schemas["IncidentRecord"];

export function listUnresolvedIncidents({ incidents }: Assignment): Incident[] {
  return incidents.filter(({ resolved_at }) => resolved_at === null);
}

export function hasUnresolvedIncident(assignment: Assignment): boolean {
  return listUnresolvedIncidents(assignment).length > 0;
}
