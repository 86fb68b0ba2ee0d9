/**
 * Who has an assignment's vehicle, by the server's rules. A tow begins with a hook, or with a
 * recovery that has none, and has that record's id. Its other records name it in `tow_id`.
 */
import type {
  Assignment,
  PoliceNotification,
  Recovery,
  Schemas,
  TowEvent,
} from "@/lib/api/types";

/** A hook or a recovery: its author has taken the vehicle. */
export type CustodyRecord = TowEvent | Recovery;

type TowRecords = Pick<Assignment, "tow_events" | "recovery">;

export function getTowId({
  id,
  tow_id,
}: Pick<CustodyRecord, "id" | "tow_id">): string {
  return tow_id ?? id;
}

/** A record without `tow_id` belongs to every tow that began before it. */
export function isSameTow(
  { tow_id, position }: TowEvent | PoliceNotification,
  custodyRecord: CustodyRecord,
): boolean {
  return tow_id
    ? tow_id === custodyRecord.id || tow_id === custodyRecord.tow_id
    : position > custodyRecord.position;
}

export function listReleases({ tow_events }: TowRecords): TowEvent[] {
  return tow_events.filter(({ event_type }) => event_type === "released");
}

export function listHooksAndRecovery({
  tow_events,
  recovery,
}: TowRecords): CustodyRecord[] {
  const hooks = tow_events.filter(({ event_type }) => event_type === "hooked");
  return recovery ? [...hooks, recovery] : hooks;
}

/** The hooks and the recovery that no release has ended, oldest first. */
export function listUnreleasedRecords(assignment: TowRecords): CustodyRecord[] {
  // Dispatch asks this of every assignment, and most have no tow.
  if (assignment.tow_events.length === 0 && !assignment.recovery) return [];
  const releases = listReleases(assignment);
  return listHooksAndRecovery(assignment)
    .filter((record) => !releases.some((release) => isSameTow(release, record)))
    .sort((first, second) => first.position - second.position);
}

/** Custody ends with a release, or with a close after the recovery. */
export function listCustodyRecords(assignment: Assignment): CustodyRecord[] {
  const { status, recovery } = assignment;
  const records = listUnreleasedRecords(assignment);
  return recovery && status === "Closed"
    ? records.filter(({ position }) => position > recovery.position)
    : records;
}

function findOwnRecord(
  assignment: Assignment,
  userId: string,
): CustodyRecord | undefined {
  return listCustodyRecords(assignment).findLast(
    ({ created_by }) => created_by === userId,
  );
}

export function hasVehicle(assignment: Assignment, userId: string): boolean {
  return findOwnRecord(assignment, userId) !== undefined;
}

/** The user's own latest custody record, or else anyone's. */
export function findCurrentCustodyRecord(
  assignment: Assignment,
  userId: string,
): CustodyRecord | undefined {
  return (
    findOwnRecord(assignment, userId) ?? listCustodyRecords(assignment).at(-1)
  );
}

/** The `tow_id` that the server gives a release or recovery without one. */
export function findOwnTowId(
  assignment: Assignment,
  userId: string,
): string | null {
  const record = findOwnRecord(assignment, userId);
  return record ? getTowId(record) : null;
}

/** The `tow_id` for the user's next release, recovery or police notification. */
export function findCurrentTowId(
  assignment: Assignment,
  userId: string,
): string | null {
  const record = findCurrentCustodyRecord(assignment, userId);
  return record ? getTowId(record) : null;
}

/** Whether the vehicle was given back, and has not been taken again. */
export function isVehicleReleased(assignment: TowRecords): boolean {
  return (
    listReleases(assignment).length > 0 &&
    listUnreleasedRecords(assignment).length === 0
  );
}

/** After a release, only the recovery of a new hook is valid. */
export function isRecoveryReleased(
  assignment: Assignment,
  {
    record_id,
    payload,
  }: Pick<Schemas["CreateRecoveryOperation"], "record_id" | "payload">,
): boolean {
  const towId = payload.tow_id ?? record_id;
  return (
    isVehicleReleased(assignment) ||
    listReleases(assignment).some(({ tow_id }) => tow_id === towId)
  );
}
