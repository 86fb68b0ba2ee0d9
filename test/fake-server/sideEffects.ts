/** What the server writes besides an operation's own change. */
import { randomUUID } from "node:crypto";

import type {
  Assignment,
  HoldAlert,
  SyncOperation,
  TimelineNote,
} from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { isRecoverable } from "@/lib/rules/statusRules";
import { getAggregateId } from "@/lib/store/operationRules";
import { reconcileRunStops } from "@/lib/store/pending/runListOperations";
import type { OperationContext } from "@/lib/store/pending/types";
import type { FakeCompanyDatabase } from "@/test/fake-server/FakeCompanyDatabase";
import { createHoldAlertFixture } from "@/test/support/fixtures";

export interface PushContext extends OperationContext {
  database: FakeCompanyDatabase;
  deviceId: string;
}

const FLAGGED_KINDS: TimelineNote["kind"][] = [
  "rejected_recovery",
  "former_agent_operation",
  "late_tow_event",
];

export function listNoteEntries(values: object): TimelineNote["entries"] {
  return Object.entries(values)
    .filter(
      ([field, value]) =>
        !/(^|_)ids?$|^received_at$/.test(field) &&
        value !== null &&
        value.length !== 0,
    )
    .map(([field, value]) => ({
      field,
      value: Array.isArray(value) ? value.length : value,
      previous_value: null,
    }));
}

export function addTimelineNote(
  { database, user, timestamp }: PushContext,
  operation: SyncOperation,
  kind: TimelineNote["kind"],
  entries = listNoteEntries("payload" in operation ? operation.payload : {}),
) {
  const assignment = database.tables.assignments.get(
    getAggregateId(operation),
  )!;
  const isFlagged = FLAGGED_KINDS.includes(kind);
  const isRepeat = assignment.timeline_notes.some(
    (note) =>
      note.kind === kind && note.source_record_id === operation.record_id,
  );
  if (isFlagged && isRepeat) return;
  const note: TimelineNote = {
    id: randomUUID(),
    assignment_id: assignment.id,
    kind,
    source_table: operation.table,
    source_record_id: operation.record_id,
    entries,
    at: timestamp,
    by: user.id,
    is_flagged: isFlagged,
    resolved_at: null,
    resolved_by: null,
  };
  database.saveAggregate("assignments", {
    ...assignment,
    timeline_notes: [...assignment.timeline_notes, note],
  });
}

function getWithdrawalReason(
  before: Assignment,
  after: Assignment | undefined,
): HoldAlert["reason"] | undefined {
  if (!after) return "deleted";
  if (after.status === "OnHold") return "on_hold";
  if (after.status === "Closed") return "closed";
  if (after.agent_id !== before.agent_id) return "reassigned";
}

export function addHoldAlertIfWithdrawn(
  { database, timestamp }: PushContext,
  before: Assignment,
  after: Assignment | undefined,
) {
  const reason = getWithdrawalReason(before, after);
  if (!reason || !before.agent_id || !isRecoverable(before)) return;
  database.saveAggregate(
    "hold_alerts",
    createHoldAlertFixture({
      agent_id: before.agent_id,
      assignment_id: before.id,
      reason,
      case_number: before.case_number,
      asset_summary: describeAsset(before),
      plate: before.plate,
      note: after?.status_events[before.status_events.length]?.note ?? "",
      created_at: timestamp,
    }),
  );
}

export function updateRunStops({ database }: PushContext) {
  for (const runList of database.tables.run_lists.values()) {
    const updatedRunList = reconcileRunStops(
      runList,
      database.tables.assignments,
      () => true,
    );
    if (updatedRunList !== runList)
      database.saveAggregate("run_lists", updatedRunList);
  }
}
