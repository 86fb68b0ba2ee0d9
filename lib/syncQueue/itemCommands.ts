import type { UserSession } from "@/lib/session/types";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

/** Makes refused items pending again. Pending ones are sent by `syncNow`. */
export async function requeueItems(
  session: UserSession,
  items: QueueItem[],
): Promise<void> {
  for (const { source, state } of items) {
    if (source.type === "upload")
      session.retryPhotoUpload(source.upload.photo_id);
    if (source.type === "operation" && state === "rejected")
      await session.retryOperation(source.queued.operation.id);
  }
}

export async function discardItems(
  session: UserSession,
  items: QueueItem[],
): Promise<void> {
  for (const { source } of items) {
    if (source.type === "operation")
      await session.discardOperation(source.queued.operation.id);
    if (source.type === "upload")
      await session.discardPhotoUpload(source.upload.photo_id);
    if (source.type === "unreadable")
      await session.discardUnreadableOperation(source.storageKey);
  }
}
