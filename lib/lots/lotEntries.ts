/** Each towed vehicle as the Lot screen and its assignment's lot card show it. */
import { millisecondsInWeek } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Assignment, PropertyItem, StorageLot } from "@/lib/api/types";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { listUnreleasedRecords } from "@/lib/rules/custody";
import {
  findLotPlacement,
  findLotTowId,
  isInventoryTaken,
  type LotPlacement,
} from "@/lib/rules/lotState";
import { isDisposable, listHeldItems } from "@/lib/rules/property";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
import { findRecord } from "@/lib/store/pending/childRecords";

/** Past this, a Closed assignment without a check-in is taken to predate the use of the lot. */
const CLOSED_ARRIVAL_PERIOD_MS = millisecondsInWeek;

/** An `untracked` vehicle was never checked in, and is listed only by a search. */
export type LotStatus = "arriving" | "stored" | "untracked" | "released";

export interface LotEntry {
  assignment: Assignment;
  placement: LotPlacement | null;
  /** When the server received the hook or recovery. Null once the vehicle has left. */
  towedAtMs: number | null;
  heldItems: PropertyItem[];
  isInventoryTaken: boolean;
}

export const getLotEntry = memoizeByRecord(
  (assignment: Assignment): LotEntry => {
    const placement = findLotPlacement(assignment);
    const tow =
      (placement ?? findLotTowId(assignment)) &&
      listUnreleasedRecords(assignment).at(-1);
    return {
      assignment,
      placement,
      towedAtMs: tow ? Date.parse(tow.received_at) : null,
      heldItems: listHeldItems(assignment),
      isInventoryTaken: isInventoryTaken(assignment),
    };
  },
);

export function getLotStatus(
  { assignment, placement, towedAtMs }: LotEntry,
  serverNowMs: number,
): LotStatus {
  if (placement) return placement.status === "stored" ? "stored" : "arriving";
  if (towedAtMs === null) return "released";
  const isOld = serverNowMs - towedAtMs > CLOSED_ARRIVAL_PERIOD_MS;
  return assignment.status === "Closed" && isOld ? "untracked" : "arriving";
}

/** Not while the vehicle is only on the hook. */
export function isInventoryDue(entry: LotEntry, serverNowMs: number): boolean {
  if (entry.isInventoryTaken) return false;
  return (
    entry.placement !== null ||
    (entry.assignment.recovery !== null &&
      getLotStatus(entry, serverNowMs) === "arriving")
  );
}

export function isDisposalDue(entry: LotEntry, serverNowMs: number): boolean {
  return entry.heldItems.some((item) =>
    isDisposable(entry.assignment, item, serverNowMs),
  );
}

/** The vehicle's lot. Before its check-in, that is the one that its recovery names. */
export function findEntryLot(
  { placement, assignment }: LotEntry,
  lots: readonly StorageLot[],
): StorageLot | undefined {
  if (placement) return findRecord(lots, placement.event.storage_lot_id);
  const destination = assignment.recovery?.storage_destination;
  // The lot's address may have been edited since the recovery.
  const destinationName = destination?.split(", ")[0];
  return (
    lots.find(({ active, label }) => active && label === destination) ??
    lots.find(({ active, name }) => active && name === destinationName)
  );
}

/** The day of the check-in is the first. */
export function countStoredDays(
  { storedSince }: LotPlacement,
  nowMs: number,
): number {
  const dayOffset = differenceInCalendarDays(
    toDisplayDate(nowMs),
    toDisplayDate(storedSince),
  );
  return Math.max(dayOffset, 0) + 1;
}
