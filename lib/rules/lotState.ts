/**
 * Where a towed vehicle is kept, by the server's rules. This is the company's custody in its
 * lots; custody.ts covers who has the vehicle on the hook.
 */
import type { Assignment, CustodyEvent, User } from "@/lib/api/types";
import {
  getTowId,
  listHooksAndRecovery,
  listUnreleasedRecords,
} from "@/lib/rules/custody";
import { listHeldItems } from "@/lib/rules/property";

export interface LotPlacement {
  status: "stored" | "in_transit";
  /** Names the lot, space and keys. In transit, its lot is the destination. */
  event: CustodyEvent;
  /** The time of the first check-in, which a move or transfer keeps. */
  storedSince: string;
}

function listUnhookedTowIds(assignment: Assignment): string[] {
  const unreleasedRecords = listUnreleasedRecords(assignment);
  return listHooksAndRecovery(assignment)
    .filter((record) => !unreleasedRecords.includes(record))
    .map(getTowId);
}

/** The tows whose vehicle has left the company, from a hook or a lot. */
function getEndedTowIds(assignment: Assignment): Set<string> {
  return new Set([
    ...listUnhookedTowIds(assignment),
    ...assignment.custody_events
      .filter(({ event_type }) => event_type === "release")
      .map(({ tow_id }) => tow_id),
  ]);
}

/** A check-in or move from a phone that had missed a later event changes nothing. */
export function isEventStale(
  { status, event }: LotPlacement,
  eventType: CustodyEvent["event_type"],
  lotId: string | null,
): boolean {
  return eventType === "move" || eventType === "reversal"
    ? event.storage_lot_id !== lotId
    : eventType === "check_in" && status === "stored";
}

export function applyCustodyEvent(
  placement: LotPlacement | null,
  event: CustodyEvent,
): LotPlacement | null {
  const { event_type, storage_lot_id, at } = event;
  if (event_type === "release") return null;
  if (placement && isEventStale(placement, event_type, storage_lot_id))
    return placement;
  if (event_type === "reversal") return null;
  return {
    status: event_type === "transfer" ? "in_transit" : "stored",
    event,
    storedSince: placement?.storedSince ?? at,
  };
}

/** Null before the first check-in and after a release. */
export function findLotPlacement(assignment: Assignment): LotPlacement | null {
  if (assignment.custody_events.length === 0) return null;
  const endedTowIds = new Set(listUnhookedTowIds(assignment));
  let placement: LotPlacement | null = null;
  for (const event of assignment.custody_events) {
    if (!endedTowIds.has(event.tow_id))
      placement = applyCustodyEvent(placement, event);
    if (event.event_type === "release") endedTowIds.add(event.tow_id);
  }
  return placement;
}

/** The `tow_id` for the next custody event; null if the company has no vehicle. */
export function findLotTowId(assignment: Assignment): string | null {
  const placement = findLotPlacement(assignment);
  if (placement) return placement.event.tow_id;
  const endedTowIds = getEndedTowIds(assignment);
  return (
    listHooksAndRecovery(assignment)
      .map(getTowId)
      .findLast((towId) => !endedTowIds.has(towId)) ?? null
  );
}

/** The `tow_id` for an inventory, which may be recorded after the vehicle has left. */
export function findInventoryTowId(assignment: Assignment): string | undefined {
  return (
    findLotTowId(assignment) ??
    listHooksAndRecovery(assignment).map(getTowId).at(-1)
  );
}

/** Whether a lot has the vehicle or any of its property, which keeps a Closed order on phones. */
export function hasOpenLotStay(assignment: Assignment): boolean {
  return (
    findLotPlacement(assignment) !== null ||
    listHeldItems(assignment).length > 0
  );
}

/** Whether the vehicle that the company has, or else last had, was searched for property. */
export function isInventoryTaken(assignment: Assignment): boolean {
  if (assignment.property_inventories.length === 0) return false;
  if (findLotTowId(assignment) === null) return true;
  const endedTowIds = getEndedTowIds(assignment);
  return assignment.property_inventories.some(
    ({ tow_id }) => !endedTowIds.has(tow_id),
  );
}

/** Check-in and inventory: a manager, or the agent who towed the vehicle, in any status. */
export function canRecordLotWork(
  user: Pick<User, "id" | "role">,
  assignment: Assignment,
): boolean {
  return listHooksAndRecovery(assignment).some(
    ({ created_by }) => user.role === "manager" || created_by === user.id,
  );
}
