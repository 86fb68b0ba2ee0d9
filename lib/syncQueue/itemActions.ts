import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

import { describeFailure } from "@/lib/api/failureMessages";
import { formatCount } from "@/lib/format/text";
import type { UserSession } from "@/lib/session/types";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

/** Resets rejected items to pending. `syncNow` sends the pending ones. */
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

/** The item's failure message. Null for a pending item without an error. */
export function describeItemFailure({
  state,
  failure,
}: QueueItem): string | null {
  if (state === "unreadable")
    return "This phone can’t read it, so it wasn’t sent. Check your recent work and enter what’s missing again.";
  return failure && (state === "failed" || state === "rejected")
    ? describeFailure(failure)
    : null;
}

export function describeRetryDelay(delayMs: number): string {
  if (delayMs <= 0) return "Sending shortly";
  return delayMs < millisecondsInMinute
    ? `Next try in ${Math.ceil(delayMs / millisecondsInSecond)} sec`
    : `Next try in ${Math.ceil(delayMs / millisecondsInMinute)} min`;
}

function getSharedValue(values: (string | null)[]): string | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

/** One message for a batch, with the subject and the reason where all items share them. */
export function describeRejections(items: QueueItem[]): string {
  const [firstItem] = items;
  const subjectLabel = getSharedValue(items.map((item) => item.subjectLabel));
  const subjectPhrase = subjectLabel ? ` for ${subjectLabel}` : "";
  const reason =
    getSharedValue(items.map(describeItemFailure)) ??
    "The sync queue says why.";
  return firstItem && items.length === 1
    ? `${firstItem.title}${subjectPhrase} wasn’t accepted. ${reason}`
    : `${formatCount(items.length, "item")}${subjectPhrase} weren’t accepted. ${reason}`;
}
