import type { Assignment, Schemas } from "@/lib/api/types";
import {
  appendIfAbsent,
  findRecord,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

export function createIncident(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateIncidentOperation"],
  context: OperationContext,
): Assignment {
  const { assignment_addresses, incidents } = assignment;
  return {
    ...assignment,
    incidents: appendIfAbsent(incidents, {
      description: "",
      lat: null,
      lng: null,
      location_text: "",
      witnesses: "",
      photo_ids: [],
      ...payload,
      ...getEvidenceFields(record_id, context),
      address_id:
        findRecord(assignment_addresses, payload.address_id)?.id ?? null,
      resolved_at: null,
      resolved_by: null,
      resolution_note: "",
    }),
  };
}

export function resolveIncident(
  assignment: Assignment,
  { record_id, payload }: Schemas["ResolveIncidentOperation"],
  { user, timestamp }: OperationContext,
): Assignment {
  return {
    ...assignment,
    incidents: assignment.incidents.map((incident) =>
      incident.id === record_id && incident.resolved_at === null
        ? {
            ...incident,
            resolved_at: timestamp,
            resolved_by: user.id,
            resolution_note: payload.resolution_note ?? "",
          }
        : incident,
    ),
  };
}
