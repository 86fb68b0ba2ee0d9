import { randomUUID } from "node:crypto";

import type { Incident } from "@/lib/rules/incidents";

export function createIncidentFixture(
  overrides: Partial<Incident> = {},
): Incident {
  return {
    id: randomUUID(),
    assignment_id: randomUUID(),
    created_by: randomUUID(),
    incident_type: "threat",
    description: "",
    at: "2027-01-06T06:00:00.000Z",
    received_at: "2027-01-08T06:00:00.000Z",
    lat: null,
    lng: null,
    location_text: "",
    address_id: null,
    was_on_hook: false,
    witnesses: "",
    photo_ids: [],
    resolved_at: null,
    resolved_by: null,
    resolution_note: "",
    ...overrides,
  };
}
