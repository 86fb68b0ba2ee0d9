/** Notifies the user of the records that need them, while the app is in the background. */
import type { StoreApi } from "zustand";

import type { TowRequest } from "@/lib/rules/towRequests";
import type {
  LocalNotification,
  NotificationService,
} from "@/lib/device/backgroundAdapters";
import type { ShiftState } from "@/lib/shifts/types";
import type { OfflineState } from "@/lib/store/types";
import { listUnacknowledgedAlerts } from "@/lib/towing/holdAlerts";
import {
  describeOwnRequest,
  getRequestRevisionKey,
  hasSpotterUpdate,
  isAwaitingAnswer,
  listOwnTowRequests,
} from "@/lib/towing/towRequests";

const MIN_ALARM_REPEAT_INTERVAL_MS = 10_000;

/** All the records of one source share one notification. */
interface NotificationSource extends Pick<LocalNotification, "id" | "kind"> {
  listRecords(state: OfflineState): { id: string }[];
  describeRecords(
    count: number,
    state: OfflineState,
  ): Pick<LocalNotification, "title" | "body">;
}

function createTowRequestSource(
  id: string,
  isListed: (request: TowRequest, userId: string) => boolean,
  body: string,
): NotificationSource {
  const listRequests = (state: OfflineState): TowRequest[] =>
    listOwnTowRequests(state)
      .map(({ request }) => request)
      .filter((request) => isListed(request, state.user.id));
  return {
    id,
    kind: "notice",
    listRecords: (state) =>
      listRequests(state).map((request) => ({
        id: getRequestRevisionKey(request),
      })),
    describeRecords: (count, state) => {
      const [request] = listRequests(state);
      const title =
        request && count === 1
          ? describeOwnRequest(request, state).title
          : `${count} truck requests`;
      return { title, body };
    },
  };
}

const NOTIFICATION_SOURCES: NotificationSource[] = [
  {
    id: "hold-alerts",
    kind: "alarm",
    listRecords: listUnacknowledgedAlerts,
    describeRecords: (count) => ({
      title: "Do not recover",
      body:
        count === 1
          ? "One of your orders was stopped. Open Hookline to see which."
          : `You have ${count} alerts about stopped orders. Open Hookline to see which.`,
    }),
  },
  createTowRequestSource(
    "tow-request-driver",
    isAwaitingAnswer,
    "Open Hookline to accept or decline.",
  ),
  createTowRequestSource(
    "tow-request-spotter",
    hasSpotterUpdate,
    "Open Hookline to follow your truck request.",
  ),
];

interface RecordNotifierOptions {
  notifications: NotificationService;
  offlineStore: StoreApi<OfflineState>;
  shiftStore: StoreApi<ShiftState>;
  signal: AbortSignal;
}

export interface RecordNotifier {
  /** Sounds each alarm again, since a notification's sound plays only once. */
  repeatAlarms(): void;
  muteRecords(recordIds: string[]): void;
}

export function startRecordNotifier({
  notifications,
  offlineStore,
  shiftStore,
  signal,
}: RecordNotifierOptions): RecordNotifier {
  const mutedIds = new Set<string>();
  // A source without an entry may have a notification from an earlier process.
  const lastUpdates = new Map<string, { ids: Set<string>; atMs: number }>();

  function listRecordIds(source: NotificationSource): string[] {
    if (shiftStore.getState().isForeground) return [];
    return source
      .listRecords(offlineStore.getState())
      .map(({ id }) => id)
      .filter((id) => !mutedIds.has(id));
  }

  function updateNotification(
    source: NotificationSource,
    canRepeat: boolean,
  ): void {
    const { id, kind } = source;
    const ids = listRecordIds(source);
    const lastUpdate = lastUpdates.get(id);
    if (ids.length === 0) {
      if (lastUpdate?.ids.size === 0) return;
      void notifications.removeNotification(id);
    } else {
      const isCurrent =
        lastUpdate &&
        ids.every((recordId) => lastUpdate.ids.has(recordId)) &&
        (!canRepeat ||
          Date.now() - lastUpdate.atMs < MIN_ALARM_REPEAT_INTERVAL_MS);
      if (isCurrent) return;
      const text = source.describeRecords(ids.length, offlineStore.getState());
      void notifications.showNotification({ id, kind, ...text });
    }
    lastUpdates.set(id, { ids: new Set(ids), atMs: Date.now() });
  }

  function updateNotifications(): void {
    for (const source of NOTIFICATION_SOURCES)
      updateNotification(source, false);
  }

  signal.addEventListener("abort", offlineStore.subscribe(updateNotifications));
  signal.addEventListener("abort", shiftStore.subscribe(updateNotifications));
  updateNotifications();

  return {
    repeatAlarms: () => {
      for (const source of NOTIFICATION_SOURCES)
        updateNotification(source, source.kind === "alarm");
    },
    muteRecords: (recordIds) => recordIds.forEach((id) => mutedIds.add(id)),
  };
}
