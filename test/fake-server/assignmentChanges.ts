/** Stores a reducer's result, with the version, conflict note and hold alert that it causes. */
import { randomUUID } from "node:crypto";

import type {
  Assignment,
  HoldAlert,
  SyncOperation,
  TimelineNote,
} from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { isRecoverable } from "@/lib/rules/statusRules";
import { applyAssignmentOperation } from "@/lib/store/pending/applyAssignmentOperation";
import {
  filterApplicableChanges,
  getLastForeignVersion,
  isDeletionStale,
} from "@/lib/store/pending/conflicts";
import { reconcileRunStops } from "@/lib/store/pending/runListOperations";
import type { DeviceOperationContext } from "@/lib/store/pending/types";
import type { FakeCompanyDatabase } from "@/test/fake-server/FakeCompanyDatabase";
import { createHoldAlertFixture } from "@/test/support/fixtures";

export interface PushContext extends DeviceOperationContext {
  database: FakeCompanyDatabase;
}

function getNextRevision(context: PushContext, assignment: Assignment) {
  return {
    version: assignment.version + 1,
    updated_at: context.timestamp,
    updated_by: context.user.id,
    updated_by_device_id: context.deviceId,
    previous_author_version: getLastForeignVersion(assignment, context),
  };
}

function listConflictingFields(
  context: PushContext,
  assignment: Assignment,
  operation: SyncOperation,
): [field: string, value: TimelineNote["entries"][number]["value"]][] {
  if (operation.table !== "assignments" || operation.op === "create") return [];
  if (operation.op === "delete")
    return isDeletionStale(assignment, operation, context)
      ? [["is_deleted", true]]
      : [];
  const changes = filterApplicableChanges(assignment, operation, context);
  return Object.entries(operation.payload).filter(
    ([field]) => !(field in changes),
  );
}

function buildConflictNote(
  context: PushContext,
  assignment: Assignment,
  operation: SyncOperation,
): TimelineNote | undefined {
  const entries = listConflictingFields(context, assignment, operation).map(
    ([field, value]) => ({ field, value, previous_value: null }),
  );
  if (entries.length === 0) return;
  return {
    id: randomUUID(),
    assignment_id: assignment.id,
    kind: "conflict",
    source_table: operation.table,
    source_record_id: operation.record_id,
    entries,
    at: context.timestamp,
    by: context.user.id,
    is_flagged: false,
    resolved_at: null,
    resolved_by: null,
  };
}

function getHoldAlertReason(
  before: Assignment,
  after: Assignment | undefined,
): HoldAlert["reason"] | undefined {
  if (!after) return "deleted";
  if (after.status === "OnHold") return "on_hold";
  if (after.status === "Closed") return "closed";
  if (after.agent_id !== before.agent_id) return "reassigned";
}

function addHoldAlertIfWithdrawn(
  { database, timestamp }: PushContext,
  before: Assignment,
  after: Assignment | undefined,
) {
  const reason = getHoldAlertReason(before, after);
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

function updateRunStops(database: FakeCompanyDatabase) {
  const { run_lists, assignments } = database.tables;
  for (const runList of run_lists.values()) {
    const updatedRunList = reconcileRunStops(runList, assignments, () => true);
    if (updatedRunList !== runList)
      database.saveAggregate("run_lists", updatedRunList);
  }
}

export function saveAssignmentChange(
  context: PushContext,
  before: Assignment,
  operation: SyncOperation,
) {
  const { database } = context;
  const after = applyAssignmentOperation(before, operation, context);
  const conflictNote = buildConflictNote(context, before, operation);
  if (after) {
    const isRevision =
      operation.table === "assignments"
        ? after !== before
        : after.status !== before.status;
    database.saveAggregate("assignments", {
      ...after,
      ...(isRevision && getNextRevision(context, before)),
      timeline_notes: after.timeline_notes.concat(conflictNote ?? []),
    });
  } else {
    database.deleteAggregate("assignments", before);
  }
  addHoldAlertIfWithdrawn(context, before, after);
  updateRunStops(database);
  return conflictNote ? "conflict" : "ok";
}
