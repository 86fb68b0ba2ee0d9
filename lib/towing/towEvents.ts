import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  CreationInput,
  Schemas,
  TowEvent,
} from "@/lib/api/types";
import {
  getActiveTowEvent,
  getUnreportedRepossession,
} from "@/lib/assignments/towState";
import type { LocationService } from "@/lib/device/adapters";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import { findPosition } from "@/lib/location/position";
import type { OfflineState } from "@/lib/store/types";

/** Short, since the agent is about to drive. After it, the event is saved without coordinates. */
const TOW_LOCATION_TIMEOUT_MS = 3_000;

export type TimeAndPosition = Pick<TowEvent, "at" | "lat" | "lng">;

/** `at` is captured before the position lookup. */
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

/** Lets the server flag a hook that a hold or a VIN edit may have preceded. */
export function getHookContext(
  { serverClockOffsetMs }: Pick<OfflineState, "serverClockOffsetMs">,
  { vin }: Assignment,
): Pick<Schemas["TowEventPayload"], "clock_offset_ms" | "expected_vin"> {
  return { clock_offset_ms: serverClockOffsetMs, expected_vin: vin };
}

export function buildTowEventCreation(
  towEventId: string,
  payload: Schemas["TowEventPayload"],
): CreationInput<"tow_events"> {
  return { table: "tow_events", op: "create", record_id: towEventId, payload };
}

const OTHER_REASON = "Other";

export const RELEASE_REASON_OPTIONS = [
  "Hold or canceled",
  "Wrong vehicle",
  "Debtor objected",
  "Debtor paid",
  "Police request",
  OTHER_REASON,
].map((label) => ({ value: label, label }));

/** The chosen reason and the typed details become one `release_reason`. */
export const releaseSchema = z
  .object({
    reason: createRequiredTextSchema(MAX_NAME_LENGTH, "Choose a reason"),
    details: createTextSchema(MAX_NOTE_LENGTH - MAX_NAME_LENGTH),
  })
  .refine(({ reason, details }) => reason !== OTHER_REASON || details !== "", {
    path: ["details"],
    message: "Say why you released it",
  })
  .transform(({ reason, details }) => ({
    release_reason: details ? `${reason}: ${details}` : reason,
  }));

interface UrgentItems {
  /** With a tow event, and neither released nor recovered. */
  towedAssignments: Assignment[];
  /** Newest first, so that overdue notifications do not displace one that is not yet overdue. */
  unreportedAssignments: Assignment[];
}

export function findUrgentItems(assignments: Assignment[]): UrgentItems {
  return {
    towedAssignments: assignments.filter(getActiveTowEvent),
    unreportedAssignments: assignments
      .flatMap((assignment) => {
        const repossession = getUnreportedRepossession(assignment);
        return repossession
          ? { assignment, atMs: Date.parse(repossession.at) }
          : [];
      })
      .sort((first, second) => second.atMs - first.atMs)
      .map(({ assignment }) => assignment),
  };
}
