import { useRouter } from "expo-router";
import debounce from "lodash/debounce";
import { useEffect, useEffectEvent } from "react";

import { useSession } from "@/context/SessionContext";
import { useInterruptionCheck } from "@/hooks/syncQueue/useInterruptionCheck";
import { useToast } from "@/hooks/useToast";
import type { SyncEvent } from "@/lib/sync/types";
import {
  describeConflicts,
  describeRejections,
  describeUnanswered,
  mergeAnnouncements,
} from "@/lib/syncQueue/announcements";
import {
  createOperationItem,
  createUploadItem,
  getCorrectionPath,
  isCriticalRejection,
  type QueueItem,
} from "@/lib/syncQueue/queueItems";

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
  return events.flatMap((event) => {
    if (event.type === "upload_rejection")
      return createUploadItem(event.upload);
    return event.type === "rejection"
      ? createOperationItem(event.queuedOperation)
      : [];
  });
}

/**
 * Announces the results of saves, conflicts and rejections in a toast, whichever screen is
 * open. A duplicate case number also reopens its form, unless that would interrupt other input.
 */
export function useSyncAnnouncements(): void {
  const session = useSession();
  const router = useRouter();
  const showToast = useToast();
  const canInterrupt = useInterruptionCheck();

  const announceEvents = useEffectEvent((events: SyncEvent[]) => {
    const saveResults = events.filter((event) => event.type === "save_result");
    const acceptedMessage = saveResults.at(-1)?.acceptedMessage ?? "";
    const unanswered = saveResults.at(-1)?.unanswered ?? [];
    const conflicts = events.flatMap((event) =>
      event.type === "conflict" ? event.queuedOperation : [],
    );
    const items = listRejectedItems(events);
    const correctionPath = items.map(getCorrectionPath).find(Boolean);
    const isFormOpened = correctionPath && items.length === 1 && canInterrupt();
    const announcement = mergeAnnouncements([
      { title: acceptedMessage },
      conflicts.length > 0 && describeConflicts(conflicts),
      unanswered.length > 0 && describeUnanswered(unanswered),
      items.length > 0 && {
        // A longer toast would cover the case number field.
        message: isFormOpened
          ? "This case number is taken"
          : describeRejections(items),
      },
    ]);

    if (isFormOpened) {
      router.navigate(correctionPath);
      showToast({ ...announcement, tone: "danger" });
    } else if (items.length + conflicts.length > 0) {
      showToast({
        ...announcement,
        tone: items.length > 0 ? "danger" : "warning",
        action: {
          label: correctionPath ? "Fix" : "Review",
          onPress: () => router.navigate(correctionPath ?? "/sync-queue"),
        },
      });
    } else if (unanswered.length > 0) {
      showToast({ ...announcement, tone: "warning" });
    } else if (acceptedMessage) {
      showToast({ message: acceptedMessage });
    }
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
      if (events.every(({ type }) => type === "save_result"))
        scheduleAnnouncement.flush();
    });
    return () => {
      unsubscribe();
      scheduleAnnouncement.cancel();
    };
  }, [session]);
}
