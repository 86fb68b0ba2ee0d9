/** The form with which a vehicle is checked in, moved or transferred. */
import { z } from "zod";

import { MAX_NOTE_LENGTH, MAX_SLOT_LABEL_LENGTH } from "@/constants/limits";
import { getLotName, listActiveLots } from "@/lib/accounts/storageLots";
import type {
  Assignment,
  CreationInput,
  CustodyEvent,
  StorageLot,
} from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import {
  createTextSchema,
  pastTimestampSchema,
} from "@/lib/forms/fieldSchemas";
import { findEntryLot, getLotEntry } from "@/lib/lots/lotEntries";
import {
  findLotPlacement,
  findLotTowId,
  isEventStale,
} from "@/lib/rules/lotState";
import { getLastSubmittedReport } from "@/lib/rules/recoveryGate";

/** Parses a route parameter, which a deep link can set to anything. */
export const placementEventTypeSchema = z
  .enum(["check_in", "move", "transfer"])
  .catch("check_in");

export type PlacementEventType = z.infer<typeof placementEventTypeSchema>;

export const slotLabelSchema = createTextSchema(MAX_SLOT_LABEL_LENGTH);

export const custodyEventFormSchema = z.object({
  id: z.string(),
  storage_lot_id: z.string().nullable().pipe(z.string("Choose a lot")),
  space: slotLabelSchema,
  key_count: z.int().nullable().pipe(z.int("Choose how many keys it has")),
  /** Null means the time of saving. */
  at: pastTimestampSchema.nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

type CustodyEventFormInput = z.input<typeof custodyEventFormSchema>;

/** The lots that an event of `eventType` may name. */
export function listTargetLots(
  eventType: PlacementEventType,
  assignment: Assignment,
  lots: readonly StorageLot[],
): StorageLot[] {
  const currentLotId = findLotPlacement(assignment)?.event.storage_lot_id;
  if (eventType === "move") return lots.filter(({ id }) => id === currentLotId);
  return listActiveLots(lots).filter(
    ({ id }) => eventType === "check_in" || id !== currentLotId,
  );
}

export function createCustodyEventFormValues(
  id: string,
  assignment: Assignment,
  targetLots: StorageLot[],
): CustodyEventFormInput {
  const entry = getLotEntry(assignment);
  const lastEvent = entry.placement?.event;
  const lot =
    targetLots.length === 1 ? targetLots[0] : findEntryLot(entry, targetLots);
  const hasNoKeys = getLastSubmittedReport(assignment)?.keys_present === false;
  return {
    id,
    storage_lot_id: lot?.id ?? null,
    space:
      lastEvent && lastEvent.storage_lot_id === lot?.id ? lastEvent.space : "",
    key_count: lastEvent?.key_count ?? (hasNoKeys ? 0 : null),
    at: null,
    note: "",
  };
}

/** Says why an event that names `lotId` would no longer change where the vehicle is. */
export function describeStaleEvent(
  eventType: PlacementEventType,
  lotId: string | null,
  assignment: Assignment,
  lots: readonly StorageLot[],
): string | null {
  if (findLotTowId(assignment) === null) return "This vehicle has already left";
  const placement = findLotPlacement(assignment);
  if (!placement || !isEventStale(placement, eventType, lotId)) return null;
  const { storage_lot_id, space } = placement.event;
  const location = joinDetails(getLotName(lots, storage_lot_id), space);
  return `Already ${placement.status === "stored" ? "stored at" : "sent to"} ${location}`;
}

export function buildCustodyEventCreation(
  fields: Pick<
    CreationInput<"custody_events">["payload"],
    "assignment_id" | "event_type" | "tow_id"
  >,
  { id, at, ...values }: z.output<typeof custodyEventFormSchema>,
): CreationInput<"custody_events"> {
  return {
    table: "custody_events",
    op: "create",
    record_id: id,
    payload: { ...fields, ...values, at: at ?? new Date().toISOString() },
  };
}

export function buildCheckInReversal(
  id: string,
  { assignment_id, tow_id, storage_lot_id, space, key_count }: CustodyEvent,
): CreationInput<"custody_events"> {
  return {
    table: "custody_events",
    op: "create",
    record_id: id,
    payload: {
      assignment_id,
      tow_id,
      storage_lot_id,
      space,
      key_count,
      event_type: "reversal",
      at: new Date().toISOString(),
    },
  };
}
