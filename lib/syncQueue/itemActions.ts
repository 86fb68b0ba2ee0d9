import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

import { describeFailure } from "@/lib/api/failureMessages";
import type { OperationInput } from "@/lib/api/types";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import type { UserSession } from "@/lib/session/types";
import { canDiscardOperation, isHoldRelease } from "@/lib/store/operationRules";
import type { OfflineState } from "@/lib/store/types";
import type { DiscardResult } from "@/lib/sync/types";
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

export function canDiscardItem({ source }: QueueItem): boolean {
  return source.type !== "operation" || canDiscardOperation(source.queued);
}

export async function discardItem(
  session: UserSession,
  { source }: QueueItem,
): Promise<DiscardResult> {
  if (source.type === "operation")
    return session.discardOperation(source.queued.operation.id);
  if (source.type === "upload")
    return session.discardPhotoUpload(source.upload.photo_id);
  await session.discardUnreadableOperation(source.storageKey);
  return "discarded";
}

export function isHoldReleaseItem({ source }: QueueItem): boolean {
  return source.type === "operation" && isHoldRelease(source.queued.operation);
}

/** Returns a hold for each hold release in `items`, with the note of the released hold. */
export function buildReplacementHolds(
  items: QueueItem[],
  { assignments }: OfflineState,
): OperationInput[] {
  return items.filter(isHoldReleaseItem).flatMap(({ aggregateId }) => {
    const assignment = aggregateId && assignments.get(aggregateId);
    if (!assignment) return [];
    const holdEvent = assignment.status_events
      .filter(({ to_status }) => to_status === "OnHold")
      .at(-1);
    return buildAssignmentUpdate(assignment, {
      status: "OnHold",
      status_note: holdEvent?.note ?? "",
    });
  });
}

/** The item's failure message. Null for a pending item without an error. */
export function describeItemFailure({
  state,
  failure,
}: QueueItem): string | null {
  if (state === "unreadable")
    return "This phone can’t read it, so it can’t send it. Check your recent work and enter what’s missing again.";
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
