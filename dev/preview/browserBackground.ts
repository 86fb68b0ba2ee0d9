/** Stand-ins for the location task, notifications and alarm. A hidden tab is the background. */
import { Asset } from "expo-asset";

import holdAlertSound from "@/assets/hold_alert.wav";
import { SHIFT_CYCLE_INTERVAL_MS } from "@/constants/shifts";
import { SHIFT_LIMITATION_STORAGE_KEY } from "@/dev/preview/storageKeys";
import type {
  BackgroundAdapters,
  LocationLimitation,
  LocationTask,
  NotificationService,
} from "@/lib/device/backgroundAdapters";

/** Downtown Mesa, among the fictional assignments. */
const FAKE_COORDINATES = { lat: 33.4152, lng: -111.8315 };
const LOCATION_LIMITATIONS: LocationLimitation[] = [
  "unsupported",
  "location_denied",
  "location_approximate",
  "location_off",
];

function getSimulatedLimitation(): string | null {
  return localStorage.getItem(SHIFT_LIMITATION_STORAGE_KEY);
}

function createLocationTask(): LocationTask {
  let runTask: Parameters<LocationTask["defineTask"]>[0] | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function emitUpdate(): void {
    if (getSimulatedLimitation() !== "no_location_updates")
      void runTask?.({ ...FAKE_COORDINATES, locatedAtMs: Date.now() });
  }

  return {
    defineTask: (task) => (runTask = task),
    requestPermission: async () => {},
    findLimitation: async () =>
      LOCATION_LIMITATIONS.find((name) => name === getSimulatedLimitation()) ??
      null,
    startUpdates: async () => {
      clearInterval(timer);
      timer = setInterval(emitUpdate, SHIFT_CYCLE_INTERVAL_MS);
      emitUpdate();
    },
    stopUpdates: async () => clearInterval(timer),
  };
}

/** Prints each notification to the console. */
function createNotificationService(): NotificationService {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    requestPermission: async () => {},
    canSoundAlarm: async () => getSimulatedLimitation() !== "notifications_off",
    showNotification: async ({ id, title, body }, delaySeconds = 0) => {
      const printNotification = (): void =>
        console.info(`Notification: ${title}. ${body}`);
      clearTimeout(timers.get(id));
      timers.set(id, setTimeout(printNotification, delaySeconds * 1000));
    },
    removeNotification: async (id) => clearTimeout(timers.get(id)),
  };
}

function startAlarm(): () => void {
  const audio = new Audio(Asset.fromModule(holdAlertSound).uri);
  audio.loop = true;
  // A browser plays nothing before the first click on the page.
  audio
    .play()
    .catch((error: unknown) => console.info("Cannot play the alarm", error));
  return () => audio.pause();
}

export const browserBackground: BackgroundAdapters = {
  locationTask: createLocationTask(),
  notifications: createNotificationService(),
  startAlarm,
  keepScreenAwake: () => () => {},
};
