import { isPhotoCreation } from "@/lib/store/operationRules";
import type { OfflineState, PhotoUpload } from "@/lib/store/types";

export type QueueState = Pick<
  OfflineState,
  "queuedOperations" | "photoUploads" | "unreadableOperationKeys"
>;

/** The server rejected the file, so only the user's Retry sends it again. */
export function isUploadRejected(upload: PhotoUpload): boolean {
  return upload.upload_state === "failed" && upload.next_retry_at_ms === null;
}

/** The uploads that are items of their own. While its record is queued, a photo is one item. */
export function listSeparateUploads({
  queuedOperations,
  photoUploads,
}: QueueState): PhotoUpload[] {
  const queuedPhotoIds = new Set(
    queuedOperations
      .filter(({ operation }) => isPhotoCreation(operation))
      .map(({ operation }) => operation.record_id),
  );
  return [...photoUploads.values()].filter(
    ({ photo_id }) => !queuedPhotoIds.has(photo_id),
  );
}

/** Items that will be sent automatically. */
export function countPendingItems(state: QueueState): number {
  return (
    state.queuedOperations.filter((queued) => queued.state === "pending")
      .length +
    listSeparateUploads(state).filter((upload) => !isUploadRejected(upload))
      .length
  );
}

/** Items that need a user action: rejected by the server, or unreadable. */
export function countRejectedItems(state: QueueState): number {
  return (
    state.queuedOperations.filter((queued) => queued.state === "rejected")
      .length +
    listSeparateUploads(state).filter(isUploadRejected).length +
    state.unreadableOperationKeys.length
  );
}

/** Everything that a sign-out would erase: operations, photos and drafts. */
export function countUnsentItems(state: OfflineState): number {
  return (
    countPendingItems(state) +
    countRejectedItems(state) +
    state.unstoredPhotoCount +
    state.orphanedPhotos.length +
    state.formDraftKeys.length
  );
}
