/** Derives what screens show, recomputing only the aggregates that changed. */
import type { Assignment, RunList, User } from "@/lib/api/types";
import type { ConfirmedRecords } from "@/lib/store/confirmedRecords";
import { hasEpochConflict, type Epochs } from "@/lib/store/epochs";
import type { OperationQueue } from "@/lib/store/operationQueue";
import { getAggregateId, getAggregateTable } from "@/lib/store/operationRules";
import { applyAssignmentOperation } from "@/lib/store/pending/applyAssignmentOperation";
import { applyHoldAlertOperation } from "@/lib/store/pending/holdAlertOperations";
import {
  applyRunListOperation,
  reconcileRunStops,
} from "@/lib/store/pending/runListOperations";
import type { DeviceOperationContext } from "@/lib/store/pending/types";
import { isSameRecord, type SyncedRecord } from "@/lib/store/recordTable";
import type { OfflineState, QueuedOperation } from "@/lib/store/types";

type RecordViews = Pick<
  OfflineState,
  | "user"
  | "company"
  | "users"
  | "clients"
  | "clientHolds"
  | "assignments"
  | "runLists"
  | "holdAlerts"
  | "conflicts"
  | "knownAssignments"
  | "knownUsers"
>;

/** Returns `views` itself unless the content of a record differs. */
function updateViews<Row extends SyncedRecord>(
  views: ReadonlyMap<string, Row>,
  changedIds: Iterable<string>,
  computeView: (id: string) => Row | undefined,
): ReadonlyMap<string, Row> {
  let updatedViews: Map<string, Row> | undefined;
  for (const id of changedIds) {
    const view = computeView(id);
    if (isSameRecord(views.get(id), view)) continue;
    updatedViews ??= new Map(views);
    if (view) updatedViews.set(id, view);
    else updatedViews.delete(id);
  }
  return updatedViews ?? views;
}

function groupByAggregateId(
  operations: QueuedOperation[],
): Map<string, QueuedOperation[]> {
  const groups = new Map<string, QueuedOperation[]>();
  for (const queued of operations) {
    const aggregateId = getAggregateId(queued.operation);
    const group = groups.get(aggregateId);
    if (group) group.push(queued);
    else groups.set(aggregateId, [queued]);
  }
  return groups;
}

function findRunListsWithStops(
  runLists: ReadonlyMap<string, RunList>,
  assignmentIds: Set<string>,
): RunList[] {
  if (assignmentIds.size === 0) return [];
  return [...runLists.values()].filter(({ stops }) =>
    stops.some((stop) => assignmentIds.has(stop.assignment_id)),
  );
}

/** The server still sends a reassigned assignment to the agent who has its vehicle. */
function markIfReassigned(
  assignment: Assignment | undefined,
  user: User,
): (Assignment & { is_removed?: true }) | undefined {
  return assignment && user.role === "agent" && assignment.agent_id !== user.id
    ? { ...assignment, is_removed: true }
    : assignment;
}

/** Consumes the changes that `confirmed` and `queue` have recorded. */
export function computeRecordViews(
  previous: RecordViews,
  confirmed: ConfirmedRecords,
  queue: OperationQueue,
  deviceId: string,
  epochs: Epochs,
): RecordViews {
  const user = confirmed.users.records.get(previous.user.id) ?? previous.user;
  const company = confirmed.companies.records.get(user.company_id);
  const { notFoundAssignments } = confirmed;
  const changedIds = {
    assignments: new Set([
      ...confirmed.assignments.takeChangedIds(),
      ...notFoundAssignments.takeChangedIds(),
      ...(user.role === previous.user.role ? [] : previous.assignments.keys()),
    ]),
    run_lists: confirmed.run_lists.takeChangedIds(),
    hold_alerts: confirmed.hold_alerts.takeChangedIds(),
  };
  for (const operation of queue.takeChangedOperations()) {
    changedIds[getAggregateTable(operation)].add(getAggregateId(operation));
  }
  const pendingOperations = queue
    .getPendingOperations()
    .filter(({ operation }) => !hasEpochConflict(operation, epochs));
  const operationsByAggregateId = groupByAggregateId(pendingOperations);

  function applyPendingOperations<Row>(
    records: ReadonlyMap<string, Row>,
    id: string,
    applyOperation: (
      row: Row | undefined,
      operation: QueuedOperation["operation"],
      context: DeviceOperationContext,
    ) => Row | undefined,
  ): Row | undefined {
    return (operationsByAggregateId.get(id) ?? []).reduce(
      (row, { operation, enqueued_at }) =>
        applyOperation(row, operation, {
          user,
          company,
          deviceId,
          operationId: operation.id,
          timestamp: enqueued_at,
        }),
      records.get(id),
    );
  }

  const confirmedAssignments = confirmed.assignments.records;
  const assignments = updateViews(
    previous.assignments,
    changedIds.assignments,
    (id) =>
      notFoundAssignments.records.has(id)
        ? undefined
        : markIfReassigned(
            applyPendingOperations(
              confirmedAssignments,
              id,
              applyAssignmentOperation,
            ),
            user,
          ),
  );

  // A stop depends on its assignment.
  for (const { id } of findRunListsWithStops(
    confirmed.run_lists.records,
    changedIds.assignments,
  )) {
    changedIds.run_lists.add(id);
  }
  for (const { operation } of pendingOperations) {
    if (operation.table === "run_lists" && changedIds.assignments.size > 0) {
      changedIds.run_lists.add(operation.record_id);
    }
  }
  const runLists = updateViews(
    previous.runLists,
    changedIds.run_lists,
    (id) => {
      // Stops are admitted by confirmed status, so one recovered offline stays listed.
      const runList = applyPendingOperations(
        confirmed.run_lists.records,
        id,
        (row, operation, context) =>
          applyRunListOperation(row, operation, context, confirmedAssignments),
      );
      return (
        runList &&
        reconcileRunStops(runList, assignments, (assignmentId) =>
          confirmedAssignments.has(assignmentId),
        )
      );
    },
  );

  return {
    user,
    company: company ?? null,
    users: updateViews(previous.users, confirmed.users.takeChangedIds(), (id) =>
      confirmed.users.records.get(id),
    ),
    clients: updateViews(
      previous.clients,
      confirmed.clients.takeChangedIds(),
      (id) => confirmed.clients.records.get(id),
    ),
    clientHolds: updateViews(
      previous.clientHolds,
      confirmed.client_holds.takeChangedIds(),
      (id) => confirmed.client_holds.records.get(id),
    ),
    assignments,
    runLists,
    holdAlerts: updateViews(previous.holdAlerts, changedIds.hold_alerts, (id) =>
      applyPendingOperations(
        confirmed.hold_alerts.records,
        id,
        applyHoldAlertOperation,
      ),
    ),
    knownAssignments: updateViews(
      previous.knownAssignments,
      confirmed.knownAssignments.takeChangedIds(),
      (id) => confirmed.knownAssignments.records.get(id),
    ),
    knownUsers: updateViews(
      previous.knownUsers,
      confirmed.knownUsers.takeChangedIds(),
      (id) => confirmed.knownUsers.records.get(id),
    ),
    conflicts: updateViews(
      previous.conflicts,
      confirmed.conflicts.takeChangedIds(),
      (id) => confirmed.conflicts.records.get(id),
    ),
  };
}
