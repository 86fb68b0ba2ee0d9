import type {
  OfflineState,
  PhotoUpload,
  QueuedOperation,
} from "@/lib/store/types";

type QueueState = Pick<
  OfflineState,
  "queuedOperations" | "photoUploads" | "unreadableOperationKeys"
>;

/** The server rejected the file, so only the user's Retry sends it again. */
export function isUploadRejected(upload: PhotoUpload): boolean {
  return upload.upload_state === "failed" && upload.next_retry_at_ms === null;
}

/** A photo's operations and its file share one id, and so count as one item. */
function countItems(
  operations: readonly QueuedOperation[],
  uploads: PhotoUpload[],
): number {
  return new Set([
    ...operations.map(({ operation }) =>
      operation.table === "photos" ? operation.record_id : operation.id,
    ),
    ...uploads.map(({ photo_id }) => photo_id),
  ]).size;
}

/** Everything that a sign-out would lose. */
export function countUnsentItems(state: QueueState): number {
  return (
    countItems(state.queuedOperations, [...state.photoUploads.values()]) +
    state.unreadableOperationKeys.length
  );
}

/** Items that need a user action: rejected by the server, or unreadable. */
export function countRejectedItems(state: QueueState): number {
  const operations = state.queuedOperations.filter(
    (queued) => queued.state === "rejected",
  );
  const uploads = [...state.photoUploads.values()].filter(isUploadRejected);
  return countItems(operations, uploads) + state.unreadableOperationKeys.length;
}

/** Items that will be sent automatically. */
export function countPendingItems(state: QueueState): number {
  return countUnsentItems(state) - countRejectedItems(state);
}
