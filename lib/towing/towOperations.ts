import type { Schemas, TowEvent } from "@/lib/api/types";
import type { LocationService } from "@/lib/device/adapters";
import { findPosition } from "@/lib/location/findPosition";
import type { OperationInput } from "@/lib/sync/types";

/** The agent is about to drive off, so the event is saved without a later fix. */
const TOW_LOCATION_TIMEOUT_MS = 3_000;

export type TimeAndPosition = Pick<TowEvent, "at" | "lat" | "lng">;

/** `at` is the time of the call, however long the position takes. */
export async function captureTimeAndPosition(
  locationService: LocationService,
): Promise<TimeAndPosition> {
  const at = new Date().toISOString();
  const result = await findPosition(locationService, {
    canPrompt: true,
    timeoutMs: TOW_LOCATION_TIMEOUT_MS,
  });
  return result.status === "found"
    ? { at, ...result.coordinates }
    : { at, lat: null, lng: null };
}

export function buildTowEventCreation(
  towEventId: string,
  payload: Schemas["TowEventPayload"],
): OperationInput {
  return { table: "tow_events", op: "create", record_id: towEventId, payload };
}
