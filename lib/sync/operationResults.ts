import type { RequestFailure, Schemas } from "@/lib/api/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import {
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

/** Removes completed operations, marks rejected ones, and returns what to announce. */
export async function storeOperationResults(
  { confirmed, queue, uploadQueue }: LocalDatabase,
  results: OperationResult[],
): Promise<SyncEvent[]> {
  const events: SyncEvent[] = [];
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
      events.push({ type: "rejection", queuedOperation });
    } else {
      completed.push(queued);
      if (result === "conflict") {
        confirmed.conflicts.replaceRecord({ ...queued, id });
        events.push({ type: "conflict", queuedOperation: queued });
      }
    }
  }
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
