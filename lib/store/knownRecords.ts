/** Compares the records that the phone knew before a restore with the restored ones. */
import difference from "lodash/difference";
import uniq from "lodash/uniq";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  OperationInput,
  RestrictionKind,
  User,
} from "@/lib/api/types";
import { isStopped } from "@/lib/rules/statusRules";
import { hasRecord } from "@/lib/store/pending/childRecords";

function getAccountKey({ client_name, client_reference }: Assignment): string {
  return JSON.stringify([client_name, client_reference]);
}

/** The lookup also finds an order that was imported again after the restore, with a new id. */
export function createAssignmentLookup(
  assignments: ReadonlyMap<string, Assignment>,
  restoredAt: string,
): (known: Assignment) => Assignment | undefined {
  const newAssignments = new Map(
    [...assignments.values()]
      .filter(
        ({ created_at }) => Date.parse(created_at) >= Date.parse(restoredAt),
      )
      .map((assignment) => [getAccountKey(assignment), assignment]),
  );
  return (known) =>
    assignments.get(known.id) ?? newAssignments.get(getAccountKey(known));
}

/** A stop that is in the restored history is not lost, even if it was released since. */
export function isStopLost(known: Assignment, current: Assignment): boolean {
  const eventId = known.status_events.at(-1)?.id ?? "";
  return isStopped(known) && !hasRecord(current.status_events, eventId);
}

export function isRecoveryLost(
  known: Assignment,
  current: Assignment,
): boolean {
  return (
    known.recovery !== null &&
    current.recovery === null &&
    !hasRecord(current.voided_recoveries, known.recovery.id)
  );
}

function getReassignmentTimeMs({ timeline_notes }: Assignment): number {
  const note = timeline_notes.findLast(({ kind }) => kind === "reassignment");
  return note ? Date.parse(note.at) : 0;
}

export function isReassignmentLost(
  known: Assignment,
  current: Assignment,
): boolean {
  return (
    known.agent_id !== current.agent_id &&
    getReassignmentTimeMs(known) > getReassignmentTimeMs(current)
  );
}

export type LostUserChange = "account" | "deactivation" | "demotion";

export function findLostUserChange(
  known: User,
  current: User | undefined,
): LostUserChange | null {
  if (!current) return known.active ? "account" : null;
  if (!current.active) return null;
  if (!known.active) return "deactivation";
  return known.role === "agent" && current.role === "manager"
    ? "demotion"
    : null;
}

/** The server derives the inherited ones again from the VIN. */
function listLostRestrictionKinds(
  known: Assignment,
  current: Assignment | undefined,
): RestrictionKind[] {
  const restrictions = current?.assignment_restrictions ?? [];
  return difference(
    uniq(
      known.assignment_restrictions
        .filter(({ id }) => !hasRecord(restrictions, id))
        .filter(({ cleared_at, is_inherited }) => !cleared_at && !is_inherited)
        .map(({ kind }) => kind),
    ),
    restrictions
      .filter(({ cleared_at }) => !cleared_at)
      .map(({ kind }) => kind),
  );
}

function describeLostStop({ status, status_events }: Assignment): string {
  const state = status === "Closed" ? "Closed" : "On hold";
  const note = status_events.at(-1)?.note ?? "";
  const characters = [...`${state} before the server was restored. ${note}`];
  return characters.slice(0, MAX_NOTE_LENGTH).join("").trim();
}

/**
 * Returns the hold that `current` lacks, if any. Without `current`, it is for an order that
 * is being added back.
 */
export function buildReinstatedHold(
  known: Assignment,
  current: Assignment | undefined,
  user: User,
): OperationInput[] {
  const restrictionKinds =
    user.role === "manager" && current?.status !== "Closed"
      ? listLostRestrictionKinds(known, current)
      : [];
  const isHoldNeeded = current
    ? isStopLost(known, current) && !isStopped(current)
    : isStopped(known);
  if (!isHoldNeeded && restrictionKinds.length === 0) return [];
  const { id } = current ?? known;
  return [
    {
      table: "reinstated_holds",
      op: "create",
      record_id: id,
      payload: {
        assignment_id: id,
        note: describeLostStop(known),
        restriction_kinds: restrictionKinds,
      },
    },
  ];
}
