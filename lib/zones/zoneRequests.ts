/** The zone routes, and the form with which a manager edits a zone. */
import type { AxiosInstance } from "axios";
import { z } from "zod";

import { MAX_IDENTIFIER_LENGTH } from "@/constants/limits";
import type { Schemas, Zone } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export const zoneSchema = z.object({
  name: createRequiredTextSchema(
    MAX_IDENTIFIER_LENGTH,
    "Enter the zone’s name",
  ),
  agent_id: z.string().nullable(),
});
export type ZoneFormValues = z.output<typeof zoneSchema>;

export const ZONE_FIELD_ERRORS: ServerFieldError<keyof ZoneFormValues>[] = [
  {
    code: "duplicate_value",
    field: "name",
    message: "Another zone has this name",
  },
  {
    code: "validation_failed",
    field: "agent_id",
    message: "This person is no longer an active agent",
  },
];

export async function fetchZones(api: AxiosInstance): Promise<Zone[]> {
  return (await api.get<Schemas["ZonesResponse"]>("/zones")).data.zones;
}

/** Only the server can place an address that has no coordinates. */
export async function fetchAddressZone(
  api: AxiosInstance,
  request: Schemas["ZoneMatchRequest"],
): Promise<Zone | null> {
  const { data } = await api.post<Schemas["ZoneMatchResponse"]>(
    "/zones/match",
    request,
  );
  return data.zone;
}

export function createZone(
  api: AxiosInstance,
  data: Schemas["ZoneCreationRequest"],
): Promise<Zone> {
  return sendWriteRequest(api, { method: "post", url: "/zones", data });
}

export function updateZone(
  api: AxiosInstance,
  zoneId: string,
  data: Schemas["ZoneChanges"],
): Promise<Zone> {
  const url = `/zones/${zoneId}`;
  return sendWriteRequest(api, { method: "patch", url, data });
}

export function deleteZone(api: AxiosInstance, zoneId: string): Promise<void> {
  return sendWriteRequest(api, { method: "delete", url: `/zones/${zoneId}` });
}
