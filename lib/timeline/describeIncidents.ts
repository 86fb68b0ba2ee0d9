import { describeGps } from "@/lib/addresses/locationLabels";
import type { Assignment } from "@/lib/api/types";
import type { Incident } from "@/lib/rules/incidents";
import {
  describeIncidentLocation,
  INCIDENT_TYPE_LABELS,
} from "@/lib/evidence/incidents";
import { quoteText } from "@/lib/format/text";
import type { RecordDescription } from "@/lib/timeline/types";

export function getResolutionEntryId(incidentId: string): string {
  return `${incidentId}:resolution`;
}

function describeResolution(incident: Incident): RecordDescription[] {
  const { id, incident_type, resolved_at, resolution_note } = incident;
  if (!resolved_at) return [];
  return [
    {
      id: getResolutionEntryId(id),
      kind: "incident_resolution",
      title: `${INCIDENT_TYPE_LABELS[incident_type]} resolved`,
      details: [resolution_note && quoteText(resolution_note)],
      authorId: incident.resolved_by,
      serverTime: resolved_at,
    },
  ];
}

export function describeIncidents(assignment: Assignment): RecordDescription[] {
  return assignment.incidents.flatMap((incident): RecordDescription[] => [
    {
      id: incident.id,
      kind: "incident",
      title: `${INCIDENT_TYPE_LABELS[incident.incident_type]} reported`,
      details: [
        describeIncidentLocation(assignment, incident),
        !incident.location_text && describeGps(incident),
      ],
      authorId: incident.created_by,
      deviceTime: incident.at,
      serverTime: incident.received_at,
    },
    ...describeResolution(incident),
  ]);
}
