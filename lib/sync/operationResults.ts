import type { RequestFailure, Schemas } from "@/lib/api/types";
import { isFromOtherEpoch } from "@/lib/store/epochs";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import {
  getAggregateId,
  getAggregateTable,
  isAwaitingRecord,
  isEvidenceDeleted,
  isPhotoDeletion,
  isPossiblyApplied,
  isSuperseded,
} from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import type { SyncEvent } from "@/lib/sync/types";

export type OperationResult = Omit<Schemas["OperationResult"], "error"> & {
  error: RequestFailure | null;
};

/** The file of a photo is resent apart from its record. */
function createResend(
  { has_photo_file, ...queued }: QueuedOperation,
  previous_result: "ok" | "conflict",
): QueuedOperation {
  return {
    ...queued,
    operation: { ...queued.operation, previous_result },
    state: "pending",
    attempts: 0,
    last_error: null,
  };
}

/** If a lost aggregate came back between two batches, the later one would overtake the first. */
function listAwaitingSuccessors(
  { confirmed, epochs, queue }: LocalDatabase,
  rejected: QueuedOperation[],
  results: OperationResult[],
): QueuedOperation[] {
  const errorsByAggregateId = new Map(
    rejected
      .filter(isAwaitingRecord)
      .filter(
        ({ operation }) =>
          !confirmed[getAggregateTable(operation)].records.has(
            getAggregateId(operation),
          ),
      )
      .map(({ operation, last_error }) => [
        getAggregateId(operation),
        last_error,
      ]),
  );
  return queue.getPendingOperations().flatMap((queued): QueuedOperation[] => {
    const { operation } = queued;
    const last_error = errorsByAggregateId.get(getAggregateId(operation));
    return last_error &&
      isFromOtherEpoch(operation, epochs) &&
      !results.some(({ id }) => id === operation.id)
      ? [{ ...queued, state: "rejected", last_error }]
      : [];
  });
}

/** Removes completed operations, marks rejected ones, and returns what to announce. */
export async function storeOperationResults(
  database: LocalDatabase,
  results: OperationResult[],
): Promise<SyncEvent[]> {
  const { acknowledged, confirmed, queue, uploadQueue } = database;
  const events: SyncEvent[] = [];
  const resends: QueuedOperation[] = [];
  const completed: QueuedOperation[] = [];
  const rejected: QueuedOperation[] = [];
  for (const { id, result, error } of results) {
    // The operation may have been discarded, or answered by an overlapping push.
    const queued = queue.findOperation(id);
    if (!queued) continue;
    // An unknown result does not prove that the server has the operation, so it is kept.
    if (result !== "ok" && result !== "conflict") {
      if (queued.state === "rejected" && !isPossiblyApplied(queued)) continue;
      const queuedOperation: QueuedOperation = {
        ...queued,
        state: "rejected",
        attempts: queued.attempts + 1,
        last_error: error ?? {
          code: "invalid_request",
          message: `operation ${id} has result ${result}`,
          fields: {},
        },
      };
      rejected.push(queuedOperation);
      if (!isAwaitingRecord(queuedOperation))
        events.push({ type: "rejection", queuedOperation });
    } else {
      completed.push(queued);
      resends.push(createResend(queued, result));
      // The user has already been told of a conflict that a resend repeats.
      if (
        result === "conflict" &&
        queued.operation.previous_result !== result
      ) {
        confirmed.conflicts.replaceRecord({ ...queued, id });
        events.push({ type: "conflict", queuedOperation: queued });
      }
    }
  }
  rejected.push(...listAwaitingSuccessors(database, rejected, results));
  const superseded = [...queue.operations, ...rejected].filter(
    (queued) =>
      queued.state === "rejected" &&
      (isSuperseded(queued, completed) || isEvidenceDeleted(queued, completed)),
  );
  const removed = [...superseded, ...completed];

  // The upload is removed first, or a kill after its deletion's removal would resume it.
  for (const { operation } of completed) {
    if (isPhotoDeletion(operation))
      await uploadQueue.removeUpload(operation.record_id);
  }

  await acknowledged.appendOperations(resends, database.getServerTimeMs());
  try {
    await confirmed.saveChanges();
    await queue.replaceOperations(rejected);
    // An upload gets its own key before the operation that implies it is removed.
    await uploadQueue.saveUploads(
      completed
        .filter(({ has_photo_file }) => has_photo_file)
        .map(({ operation }) => operation.record_id),
    );
    await queue.removeOperations(removed);
  } catch (error) {
    // A full phone must still send the rest of its queue and its photos. The stored
    // operations are sent again after a restart, and get the same results.
    console.warn(
      `Cannot store the results of ${results.length} operations`,
      error,
    );
    queue.replaceInMemory(rejected);
    queue.deferRemoval(removed);
  }
  return events;
}
