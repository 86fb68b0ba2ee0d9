import { useRouter } from "expo-router";
import debounce from "lodash/debounce";
import { useEffect, useEffectEvent } from "react";

import { useSession } from "@/context/SessionContext";
import { useInterruptionCheck } from "@/hooks/syncQueue/useInterruptionCheck";
import { useToast } from "@/hooks/useToast";
import type { SyncEvent } from "@/lib/sync/types";
import { describeRejections } from "@/lib/syncQueue/itemActions";
import {
  createOperationItem,
  createUploadItem,
  getCorrectionPath,
  isCriticalRejection,
  type QueueItem,
} from "@/lib/syncQueue/queueItems";
import { CONFLICT_MESSAGE } from "@/lib/timeline/describeNote";

/** After an outage the queue is pushed in several requests, whose results share one toast. */
const DEBOUNCE_DELAY_MS = 700;

/** Empty when the batch opens `RejectionAlert`, which leads to all of its items. */
function listRejectedItems(events: SyncEvent[]): QueueItem[] {
  if (
    events.some(
      (event) =>
        event.type === "rejection" &&
        isCriticalRejection(event.queuedOperation),
    )
  )
    return [];
  return events
    .filter(
      (event) =>
        event.type === "rejection" || event.type === "upload_rejection",
    )
    .map((event) =>
      event.type === "upload_rejection"
        ? createUploadItem(event.upload)
        : createOperationItem(event.queuedOperation),
    );
}

/**
 * Announces conflicts and rejections in a toast, whichever screen is open. A duplicate
 * case number also reopens its form, unless that would interrupt other input.
 */
export function useSyncAnnouncements(): void {
  const session = useSession();
  const router = useRouter();
  const showToast = useToast();
  const canInterrupt = useInterruptionCheck();

  const announceEvents = useEffectEvent((events: SyncEvent[]) => {
    const hasConflict = events.some(({ type }) => type === "conflict");
    const items = listRejectedItems(events);
    const [firstItem] = items;
    if (!firstItem) {
      if (hasConflict)
        showToast({ message: CONFLICT_MESSAGE, tone: "warning" });
      return;
    }
    const correctionPath =
      items.length === 1 ? getCorrectionPath(firstItem) : null;
    const conflictSuffix = hasConflict ? `\n\n${CONFLICT_MESSAGE}` : "";
    if (correctionPath && canInterrupt()) {
      router.navigate(correctionPath);
      // A longer toast would cover the case number field.
      showToast({
        message: `This case number is taken${conflictSuffix}`,
        tone: "danger",
      });
      return;
    }
    showToast({
      message: describeRejections(items) + conflictSuffix,
      tone: "danger",
      action: {
        label: correctionPath ? "Fix" : "Review",
        onPress: () => router.navigate(correctionPath ?? "/sync-queue"),
      },
    });
  });

  useEffect(() => {
    const events: SyncEvent[] = [];
    const scheduleAnnouncement = debounce(
      () => announceEvents(events.splice(0)),
      DEBOUNCE_DELAY_MS,
    );
    const unsubscribe = session.subscribeToSyncEvents((event) => {
      events.push(event);
      scheduleAnnouncement();
    });
    return () => {
      unsubscribe();
      scheduleAnnouncement.cancel();
    };
  }, [session]);
}
