import type { QueuedOperation } from "@/lib/store/types";
import {
  type Change,
  type ChangeLog,
  getChangeKey,
} from "@/test/simulation/ChangeLog";
import { EventCounter } from "@/test/simulation/EventCounter";
import {
  findEffects,
  getAssignmentId,
} from "@/test/simulation/oracle/findEffects";
import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import type { ServerView } from "@/test/simulation/ServerReader";

/** Managers must learn of a rejected recovery, and of a former agent's new evidence. */
function isFlagMissing(
  { input, userId }: Change,
  { last_error }: QueuedOperation,
  company: ServerView,
) {
  const isFormerAgent =
    last_error?.code === "not_found" &&
    company.users.get(userId)?.role === "agent";
  const needsFlag =
    input.op === "create" && (input.table === "recoveries" || isFormerAgent);
  const assignment = company.assignments.get(getAssignmentId(input) ?? "");
  return (
    needsFlag &&
    last_error?.code !== "already_recovered" &&
    // The notes of a deleted assignment cannot be read.
    assignment !== undefined &&
    !assignment.timeline_notes.some(
      ({ is_flagged, source_record_id }) =>
        is_flagged && source_record_id === input.record_id,
    )
  );
}

/** Each saved change is applied exactly once, kept as a conflict note, or shown as rejected. */
export function checkChanges(
  changeLog: ChangeLog,
  snapshots: UserSnapshot[],
  company: ServerView,
  { hasRestores = false } = {},
) {
  const rejectionsByKey = new Map(
    snapshots
      .flatMap(({ restartedState }) => restartedState.queuedOperations)
      .filter(({ state, last_error }) => state === "rejected" && last_error)
      .map((queued) => [getChangeKey(queued.operation), queued]),
  );
  const violations: Violation[] = [];
  const outcomeCounter = new EventCounter();

  function classifyChange(change: Change) {
    const effects = findEffects(change, changeLog, company);
    const rejection = rejectionsByKey.get(getChangeKey(change.input));

    function reportViolation(kind: Violation["kind"]) {
      const message = `${getChangeKey(change.input)} has effects [${effects}] and rejection ${rejection?.last_error?.code}`;
      violations.push({ kind, message });
      return kind;
    }

    if (effects.length > 1) return reportViolation("duplicated_change");
    // After repeated 500s, the phone cannot know whether the server committed.
    if (rejection?.last_error?.code === "internal_error")
      return "shown_as_rejected";
    if (hasRestores && rejection) return "still_on_phone";
    if (hasRestores && effects.length === 0 && isAnswerToServer(change))
      return "subject_lost";
    if (rejection) {
      if (effects.some((effect) => effect !== "overwritten"))
        return reportViolation("applied_rejection");
      if (isFlagMissing(change, rejection, company))
        return reportViolation("missing_flag");
      return "shown_as_rejected";
    }
    if (
      isDiscardedAsUnsent(change) &&
      effects.some((effect) => effect !== "overwritten")
    )
      return reportViolation("applied_discard");
    if (effects[0]) return effects[0];
    if (change.state !== "saved") return change.state;
    return isReplacedDraft(change, changeLog) ||
      isReplacedHoldRelease(change, changeLog) ||
      (hasRestores && isReleaseOfClosedOrder(change, company)) ||
      isReleasedRecovery(change, changeLog)
      ? "overwritten"
      : reportViolation("lost_change");
  }

  const appliedCounter = new EventCounter();
  for (const change of changeLog.listChanges()) {
    const { table, op } = change.input;
    const outcome = classifyChange(change);
    outcomeCounter.incrementCount(outcome);
    // A deletion leaves no record to find.
    if (outcome === "applied" || (outcome === "overwritten" && op === "delete"))
      appliedCounter.incrementCount(`${table}.${op}`);
  }
  return {
    violations,
    outcomeCounts: outcomeCounter.counts,
    appliedCounts: appliedCounter.counts,
  };
}

/** A lost alert or flag gets a new id, and a tow request's driver is asked again. */
function isAnswerToServer({ input }: Change) {
  return (
    input.table === "hold_alerts" ||
    input.table === "timeline_notes" ||
    (input.table === "tow_requests" && input.op === "update")
  );
}

/** Discarding a photo queues its deletion, which the server may reject. */
function isDiscardedAsUnsent({ state, input }: Change) {
  return state === "discarded" && input.table !== "photos";
}

/** The user's release of the vehicle drops their rejected recovery. */
function isReleasedRecovery(change: Change, changeLog: ChangeLog) {
  if (change.input.table !== "recoveries") return false;
  const changes = changeLog.listChanges();
  return changes
    .slice(changes.indexOf(change))
    .some(
      ({ userId, input }) =>
        userId === change.userId &&
        input.table === "tow_events" &&
        input.payload.event_type === "released" &&
        getAssignmentId(input) === getAssignmentId(change.input),
    );
}

/** Retry drops a rejected draft or caption when the user has written a newer one. */
function isReplacedDraft(change: Change, changeLog: ChangeLog) {
  const { table, op } = change.input;
  const isSentWhole =
    table === "condition_reports" || (table === "photos" && op === "update");
  return (
    isSentWhole &&
    change.wasShownRejected &&
    changeLog.listLaterChanges(change).length > 0
  );
}

function getRequestedStatus({ input }: Change) {
  return input.table === "assignments" && input.op === "update"
    ? input.payload.status
    : undefined;
}

function isHold(change: Change) {
  const { table, op } = change.input;
  return (
    getRequestedStatus(change) === "OnHold" ||
    table === "voided_recoveries" ||
    (table === "assignment_restrictions" && op === "create")
  );
}

/** A later hold drops a rejected hold release, which Retry would apply over it. */
function isReplacedHoldRelease(change: Change, changeLog: ChangeLog) {
  if (getRequestedStatus(change) !== "Open") return false;
  const changes = changeLog.listChanges();
  return changes
    .slice(changes.indexOf(change))
    .some(
      (later) =>
        later.userId === change.userId &&
        isHold(later) &&
        getAssignmentId(later.input) === change.input.record_id,
    );
}

/** The app's own reinstated hold, which is in no change log, also drops a rejected release. */
function isReleaseOfClosedOrder(change: Change, company: ServerView) {
  const assignment = company.assignments.get(change.input.record_id);
  return (
    getRequestedStatus(change) === "Open" && assignment?.status === "Closed"
  );
}
