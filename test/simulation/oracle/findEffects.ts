/** Finds a change in the server's records. It never consults an operation's result. */
import isEqual from "fast-deep-equal";
import omit from "lodash/omit";

import type { Assignment, OperationInput } from "@/lib/api/types";
import type { Change, ChangeLog } from "@/test/simulation/ChangeLog";
import type { Effect } from "@/test/simulation/oracle/types";
import {
  findChildUpdateEffects,
  findMarkerEffects,
} from "@/test/simulation/oracle/updateEffects";
import type { ServerView } from "@/test/simulation/ServerReader";

type Fields = Record<string, unknown>;

const TIMESTAMP_FIELD_PATTERN = /(^|_)at$/;
/** `checkRunStops` checks a list's stops. */
const UNCOMPARED_FIELDS = [
  "stops",
  "added_assignment_ids",
  "removed_assignment_ids",
  "moves",
];

/** Payload fields that a record may lack. `checkAssignments` checks `confirmation_id`. */
const UNSTORED_FIELDS_BY_TABLE: Record<string, string[]> = {
  tow_events: ["confirmation_id", "expected_vin"],
  recoveries: ["clock_offset_ms", "state_code", "time_zone"],
  release_authorizations: ["known_hold_count"],
};

/** They record no field work, so they are deleted with their assignment. */
const DELETABLE_CHILD_TABLES = [
  "assignment_confirmations",
  "assignment_addresses",
  "assignment_contacts",
];

export function getAssignmentId(input: OperationInput) {
  if (input.table === "run_lists" || input.table === "hold_alerts")
    return undefined;
  return input.table === "assignments"
    ? input.record_id
    : input.payload.assignment_id;
}

function hasPayloadValues(record: Fields, input: OperationInput) {
  if (input.op === "delete") return false;
  if (input.table === "photo_withdrawals")
    return record.withdrawal_reason === input.payload.reason;
  const fields = omit(
    input.payload,
    UNSTORED_FIELDS_BY_TABLE[input.table] ?? [],
  );
  return Object.entries(fields).every(([field, value]) =>
    TIMESTAMP_FIELD_PATTERN.test(field) && value !== null
      ? Date.parse(String(record[field])) === Date.parse(String(value))
      : UNCOMPARED_FIELDS.includes(field) ||
        isEqual(record[field], value) ||
        (field === "tow_id" && value === null),
  );
}

function findRecords(
  { table, record_id }: OperationInput,
  company: ServerView,
  assignment?: Assignment,
): Fields[] {
  function listCandidates() {
    if (table === "run_lists") return [company.runLists.get(record_id)];
    if (table === "hold_alerts") return [company.holdAlerts.get(record_id)];
    if (table === "assignments" || table === "reinstated_holds")
      return [assignment];
    if (table === "recoveries")
      return [assignment?.recovery, ...(assignment?.voided_recoveries ?? [])];
    if (table === "handovers")
      return (assignment?.handovers ?? []).map((handover) => ({
        ...assignment?.custody_events.find(({ id }) => id === handover.id),
        ...handover,
      }));
    if (table === "photo_withdrawals") return assignment?.photos ?? [];
    return assignment?.[table] ?? [];
  }
  return listCandidates().flatMap((record) =>
    record?.id === record_id ? [record] : [],
  );
}

function listSuccessors({ id }: Assignment, company: ServerView): Assignment[] {
  return [...company.assignments.values()]
    .filter(({ previous_assignment_id }) => previous_assignment_id === id)
    .flatMap((successor) => [successor, ...listSuccessors(successor, company)]);
}

function findAssignmentEffects(
  input: Extract<OperationInput, { table: "assignments" }>,
  assignment: Assignment,
  company: ServerView,
): Effect[] {
  if (input.op === "create")
    return assignment.case_number === input.payload.case_number
      ? ["applied"]
      : [];
  // A queued hold of a closed account applies to the order that has reopened it.
  if (input.op === "update")
    return [assignment, ...listSuccessors(assignment, company)].flatMap(
      (target) =>
        findMarkerEffects(
          input.payload.status_note ?? input.payload.notes,
          target,
        ),
    );
  return assignment.timeline_notes.flatMap(({ kind, entries }): Effect[] => {
    if (kind === "restored_assignment") return ["applied"];
    return kind === "conflict" && entries[0]?.field === "is_deleted"
      ? ["conflict_note"]
      : [];
  });
}

function findEffectsOnDeletedAssignment(
  { input }: Change,
  changeLog: ChangeLog,
): Effect[] {
  if (input.table === "assignments") {
    // An assignment whose creation was discarded is absent without any deletion.
    const creation = changeLog
      .listRecordChanges(input.record_id)
      .find((change) => change.input.op === "create");
    const isDeletion = input.op === "delete" && creation?.state !== "discarded";
    return [isDeletion ? "applied" : "overwritten"];
  }
  // Any other evidence prevents the deletion, or restores the assignment.
  const isDeletable =
    DELETABLE_CHILD_TABLES.includes(input.table) ||
    changeLog.hasDeletion(input.record_id);
  return isDeletable ? ["overwritten"] : [];
}

/** A deletion also ends a later caption or run list change, but never a later draft. */
function isDeletedByUser(change: Change, changeLog: ChangeLog) {
  if (change.input.table === "photos" || change.input.table === "run_lists")
    return changeLog.hasDeletion(change.input.record_id);
  return [change, ...changeLog.listLaterChanges(change)].some(
    ({ input }) => input.op === "delete",
  );
}

/**
 * Retry sends a rejected run list change or submitted report after later changes, and
 * only the first acknowledgement of an alert or withdrawal of a photo is stored.
 */
function listOverwritingChanges(change: Change, changeLog: ChangeLog) {
  if (["hold_alerts", "photo_withdrawals"].includes(change.input.table))
    return changeLog.listRecordChanges(change.input.record_id);
  if (change.input.table === "condition_reports")
    return [
      ...changeLog.listLaterChanges(change),
      ...changeLog
        .listRecordChanges(change.input.record_id)
        .filter(isRetriedSubmission),
    ];
  const retriedChanges = changeLog
    .listRecordChanges(change.input.record_id)
    .filter(
      ({ input, wasShownRejected }) =>
        input.table === "run_lists" && wasShownRejected,
    );
  return [...changeLog.listLaterChanges(change), ...retriedChanges];
}

export function findEffects(
  change: Change,
  changeLog: ChangeLog,
  company: ServerView,
): Effect[] {
  const { input } = change;
  const assignmentId = getAssignmentId(input);
  const assignment = company.assignments.get(assignmentId ?? "");
  if (assignmentId && !assignment) {
    return changeLog.hasDeletion(assignmentId)
      ? findEffectsOnDeletedAssignment(change, changeLog)
      : [];
  }
  if (input.table === "assignments")
    return findAssignmentEffects(input, assignment!, company);
  const updateEffects =
    assignment && findChildUpdateEffects(change, assignment);
  if (updateEffects) return updateEffects;

  const records = findRecords(input, company, assignment);
  if (records.length === 0)
    return isDeletedByUser(change, changeLog) ? ["overwritten"] : [];
  return records.flatMap((record): Effect[] => {
    if (input.table === "timeline_notes")
      return record.resolved_at ? ["applied"] : [];
    if (hasPayloadValues(record, input)) return ["applied"];
    const isOverwritten = listOverwritingChanges(change, changeLog).some(
      (laterChange) => hasPayloadValues(record, laterChange.input),
    );
    return isOverwritten ? ["overwritten"] : [];
  });
}

function isRetriedSubmission({ input, state, wasShownRejected }: Change) {
  return (
    wasShownRejected &&
    state !== "discarded" &&
    input.table === "condition_reports" &&
    input.op !== "delete" &&
    input.payload.state === "submitted"
  );
}
