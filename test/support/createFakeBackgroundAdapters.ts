import { EventEmitter } from "node:events";

import type {
  BackgroundAdapters,
  LocalNotification,
  LocationLimitation,
  LocationTask,
  NotificationService,
  TimedPosition,
} from "@/lib/device/backgroundAdapters";

export const SHIFT_COORDINATES = { lat: 33.4484, lng: -112.074 };

class FakeLocationTask implements LocationTask {
  limitation: LocationLimitation | null = null;
  isRunning = false;
  private runTask = async (_position: TimedPosition | null) => {};

  /** Runs the task as the system does, and resolves when it has finished. */
  emitUpdate() {
    return this.runTask({ ...SHIFT_COORDINATES, locatedAtMs: Date.now() });
  }

  defineTask(runTask: (position: TimedPosition | null) => Promise<void>) {
    this.runTask = runTask;
  }

  async requestPermission() {}

  async findLimitation() {
    return this.limitation;
  }

  async startUpdates() {
    this.isRunning = true;
  }

  async stopUpdates() {
    this.isRunning = false;
  }
}

/** Emits the id of each notification when it is shown. */
class FakeNotificationService
  extends EventEmitter
  implements NotificationService
{
  isAllowed = true;
  visible = new Map<string, LocalNotification>();
  /** When the system will show each delayed notification. */
  dueTimesMs = new Map<string, number>();
  /** One id for each time that a notification sounded. */
  soundedIds: string[] = [];

  async requestPermission() {}

  async canSoundAlarm() {
    return this.isAllowed;
  }

  async showNotification(notification: LocalNotification, delaySeconds = 0) {
    const { id } = notification;
    if (delaySeconds > 0) {
      this.dueTimesMs.set(id, Date.now() + delaySeconds * 1000);
      return;
    }
    this.visible.set(id, notification);
    this.soundedIds.push(id);
    this.emit(id);
  }

  async removeNotification(id: string) {
    this.visible.delete(id);
    this.dueTimesMs.delete(id);
  }
}

export function createFakeBackgroundAdapters() {
  const deviceState = { isAlarmOn: false, isScreenKeptAwake: false };
  const enableState = (name: keyof typeof deviceState) => {
    deviceState[name] = true;
    return () => void (deviceState[name] = false);
  };
  const adapters = {
    locationTask: new FakeLocationTask(),
    notifications: new FakeNotificationService(),
    startAlarm: () => enableState("isAlarmOn"),
    keepScreenAwake: () => enableState("isScreenKeptAwake"),
  } satisfies BackgroundAdapters;
  return { ...adapters, deviceState };
}
