import { Mutex } from "async-mutex";
import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { SHIFT_CYCLE_INTERVAL_MS } from "@/constants/shifts";
import type {
  LocationTask,
  TimedPosition,
} from "@/lib/device/backgroundAdapters";

const TASK_NAME = "shift-location";
/** Well below the 10 minutes after which Android stops an open event's timers. */
const OPEN_EVENT_DURATION_MS = 4 * 60_000;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: SHIFT_CYCLE_INTERVAL_MS,
  // iOS ignores `timeInterval`. Android would defer an early update by a whole interval.
  deferredUpdatesInterval: Platform.OS === "ios" ? SHIFT_CYCLE_INTERVAL_MS : 0,
  // Without these two, a parked truck gets no updates, and iOS suspends the app.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "On shift",
    notificationBody: "Checking for holds. Your office can see where you are.",
  },
};

const mutex = new Mutex();
let openEvent: { startedAtMs: number; finishEvent(): void } | null = null;

function finishOpenEvent(): void {
  openEvent?.finishEvent();
  openEvent = null;
}

/**
 * Android runs timers only while a task event is open, and destroys a headless app 2 s
 * after the last one. One event therefore stays open until a later one finishes it, so the
 * socket survives between updates and pulls continue through a gap in GPS coverage.
 */
async function keepOneEventOpen(): Promise<void> {
  if (!openEvent) {
    await new Promise<void>((finishEvent) => {
      openEvent = { startedAtMs: Date.now(), finishEvent };
    });
  } else if (Date.now() - openEvent.startedAtMs >= OPEN_EVENT_DURATION_MS) {
    finishOpenEvent();
  }
}

function toTimedPosition({
  coords,
  timestamp,
}: Location.LocationObject): TimedPosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    locatedAtMs: timestamp,
  };
}

export const locationTask: LocationTask = {
  defineTask: (runTask) =>
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => {
        // iOS reports a failed fix or a revoked permission as an event without locations.
        const location = data?.locations?.at(-1);
        return Promise.all([
          keepOneEventOpen(),
          runTask(location ? toTimedPosition(location) : null),
        ]);
      },
    ),

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async findLimitation() {
    if (isRunningInExpoGo()) return "unsupported";
    if (!(await Location.hasServicesEnabledAsync())) return "location_off";
    const { granted, android, ios } =
      await Location.getForegroundPermissionsAsync();
    if (!granted) return "location_denied";
    // Both systems update an approximate location only a few times an hour.
    return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
      ? "location_approximate"
      : null;
  },

  startUpdates: () =>
    mutex.runExclusive(() =>
      Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),
    ),

  stopUpdates: () =>
    mutex.runExclusive(async () => {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      finishOpenEvent();
    }),
};
