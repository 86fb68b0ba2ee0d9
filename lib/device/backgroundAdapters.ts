/** The device interfaces that reach a user who is not looking at the app. */

export interface TimedPosition {
  lat: number;
  lng: number;
  locatedAtMs: number;
}

export type LocationLimitation =
  "unsupported" | "location_denied" | "location_approximate" | "location_off";

/** Location updates, which keep the app running in the background. */
export interface LocationTask {
  /** Call it while the bundle loads, since a headless start renders nothing. */
  defineTask(runTask: (position: TimedPosition | null) => Promise<void>): void;
  requestPermission(): Promise<void>;
  /** Resolves to null when updates can run. */
  findLimitation(): Promise<LocationLimitation | null>;
  /** Works only in the foreground. A repeat restarts the updates. */
  startUpdates(): Promise<void>;
  /** Succeeds when no updates are running. */
  stopUpdates(): Promise<void>;
}

/** A lock screen shows it, so its text names no debtor or vehicle. A tap opens the app. */
export interface LocalNotification {
  /** A notification replaces the one with the same id, and sounds again. */
  id: string;
  /** An `alarm` has the hold sound and the highest urgency; a `notice` the default sound. */
  kind: "alarm" | "notice";
  title: string;
  body: string;
}

export interface NotificationService {
  requestPermission(): Promise<void>;
  /** Whether the user's settings let an `alarm` appear and sound. */
  canSoundAlarm(): Promise<boolean>;
  /** This and `removeNotification` take effect in call order, and never reject. */
  showNotification(
    notification: LocalNotification,
    delaySeconds?: number,
  ): Promise<void>;
  /** Removes a shown or delayed notification. */
  removeNotification(id: string): Promise<void>;
}

export interface BackgroundAdapters {
  locationTask: LocationTask;
  notifications: NotificationService;
  /** Loops the hold sound and a vibration, until the returned function is called. */
  startAlarm(): () => void;
  /** Keeps the screen on, until the returned function is called. */
  keepScreenAwake(): () => void;
}
