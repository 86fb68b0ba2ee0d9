import type { Assignment, TimelineNote, VoidedRecovery } from "@/lib/api/types";
import type { Tow, Vehicle } from "@/test/simulation/Vehicle";
import type { Expectation } from "@/test/simulation/oracle/types";

export const REJECTION_FLAG_KINDS = [
  "rejected_recovery",
  "former_agent_operation",
] as const;

/** A flag counts only if it names one of `recordIds` and was unresolved at `sinceMs`. */
export function hasFlag(
  { timeline_notes }: Assignment,
  kinds: readonly TimelineNote["kind"][],
  recordIds: string[],
  sinceMs: number,
) {
  return timeline_notes.some(
    ({ is_flagged, kind, source_record_id, resolved_at }) =>
      is_flagged &&
      kinds.includes(kind) &&
      recordIds.includes(source_record_id) &&
      (resolved_at === null || Date.parse(resolved_at) > sinceMs),
  );
}

export function listRecoveries({ recovery, voided_recoveries }: Assignment) {
  return recovery ? [...voided_recoveries, recovery] : voided_recoveries;
}

export function listReleasesOf(
  record: { id: string; tow_id: string | null },
  { tow_events }: Assignment,
) {
  return tow_events.filter(
    ({ event_type, tow_id }) =>
      event_type === "released" && tow_id === (record.tow_id ?? record.id),
  );
}

/** The records that say that the company has the vehicle. A recovery always says so. */
export function listPossessionRecords(assignment: Assignment) {
  const openHooks = assignment.tow_events.filter(
    (event) =>
      event.event_type === "hooked" &&
      listReleasesOf(event, assignment).length === 0,
  );
  return assignment.recovery ? [...openHooks, assignment.recovery] : openHooks;
}

/** It is stored as unconfirmed unless its confirmation arrived first. */
function expectStoredHook(tow: Tow, assignment: Assignment): Expectation[] {
  if (!tow.hook) return [];
  const hook = assignment.tow_events.find(({ id }) => id === tow.id);
  const confirmation = assignment.assignment_confirmations.find(
    ({ id, received_at }) =>
      id === tow.hook?.confirmationId &&
      hook &&
      Date.parse(received_at) < Date.parse(hook.received_at),
  );
  const isMet = hook?.confirmation_id === (confirmation?.id ?? null);
  return [{ kind: "unstored_hook", isMet, message: `hook ${tow.id}` }];
}

/** Each record that still shows a finished tow needs a flag about that tow's release. */
function expectReleaseFlags(tow: Tow, assignment: Assignment): Expectation[] {
  const { release } = tow;
  if (!release) return [];
  return listPossessionRecords(assignment)
    .filter(({ id }) => id === tow.id || tow.recoveryIds.includes(id))
    .map(({ id, received_at }) => ({
      kind: "unflagged_return",
      message: `record ${id} outlasts release ${release.id}`,
      isMet: hasFlag(
        assignment,
        ["released_recovery", "disputed_release"],
        [id, release.id],
        Math.max(release.atMs, Date.parse(received_at)),
      ),
    }));
}

function expectOpenHook(tow: Tow, assignment: Assignment): Expectation[] {
  if (!tow.hook || tow.release) return [];
  const records = listPossessionRecords(assignment);
  const isMet = records.some(({ id }) => id === tow.id);
  return [{ kind: "unrecorded_tow", isMet, message: `hook ${tow.id}` }];
}

/** The tow of a voided recovery stays open, unless a user has recorded its release. */
function isVoidedTowRecorded(voided: VoidedRecovery, assignment: Assignment) {
  return (
    listPossessionRecords(assignment).some(
      ({ id }) => id === voided.id || id === voided.tow_id,
    ) || listReleasesOf(voided, assignment).some((row) => !row.is_implied)
  );
}

/** A stored vehicle has its recovery, or a flag about the rejection or release of it. */
function isStorageRecorded(tow: Tow, assignment: Assignment) {
  const { recovery } = assignment;
  const { recoveryIds, startedAtMs } = tow;
  const voided = assignment.voided_recoveries.find(({ id }) =>
    recoveryIds.includes(id),
  );
  if (voided) return isVoidedTowRecorded(voided, assignment);
  if (!recovery || !recoveryIds.includes(recovery.id))
    return hasFlag(assignment, REJECTION_FLAG_KINDS, recoveryIds, startedAtMs);
  return listReleasesOf(recovery, assignment).every(({ id }) =>
    hasFlag(
      assignment,
      ["released_recovery"],
      [id],
      Date.parse(recovery.received_at),
    ),
  );
}

function expectRecovery(tow: Tow, assignment: Assignment): Expectation[] {
  if (tow.recoveryIds.length === 0 || tow.release) return [];
  const isMet = isStorageRecorded(tow, assignment);
  const message = `recoveries [${tow.recoveryIds}]`;
  return [{ kind: "unrecorded_storage", isMet, message }];
}

/** A voided recovery no longer counts, and the next one has other evidence. */
function expectVoid(recoveryId: string, assignment: Assignment): Expectation {
  const { recovery, voided_recoveries } = assignment;
  const voided = voided_recoveries.find(({ id }) => id === recoveryId);
  return {
    kind: "ineffective_void",
    message: `recovery ${recoveryId}`,
    isMet:
      recovery === null ||
      (recovery.id !== recoveryId && recovery.report_id !== voided?.report_id),
  };
}

/** The record agrees with the vehicle, or a flag names the disagreement. */
export function listRecordExpectations(
  { tows, voidedRecoveryIds }: Vehicle,
  assignment: Assignment,
) {
  return tows.flatMap((tow) => [
    ...expectStoredHook(tow, assignment),
    ...expectReleaseFlags(tow, assignment),
    ...expectOpenHook(tow, assignment),
    ...expectRecovery(tow, assignment),
    ...tow.recoveryIds
      .filter((id) => voidedRecoveryIds.has(id))
      .map((id) => expectVoid(id, assignment)),
  ]);
}
