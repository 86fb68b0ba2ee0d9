import { Mutex } from "async-mutex";
import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

import { ALARM_VIBRATION_PATTERN_MS } from "@/constants/shifts";
import type {
  LocalNotification,
  NotificationService,
} from "@/lib/device/backgroundAdapters";

type NotificationKind = LocalNotification["kind"];

/** Only a native build contains the file. Expo Go logs an error for a missing one. */
const ALARM_SOUND = isRunningInExpoGo() ? {} : { sound: "hold_alert.wav" };

/** Android fixes a channel's settings at its creation, so a change needs a new id. */
const CHANNELS: Record<
  NotificationKind,
  Notifications.NotificationChannelInput
> = {
  alarm: {
    name: "Holds",
    importance: Notifications.AndroidImportance.MAX,
    ...ALARM_SOUND,
    // The alarm volume applies, which muting the ringer does not change.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
  },
  notice: {
    name: "Shift updates",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
};

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const mutex = new Mutex();

function runInOrder(id: string, call: () => Promise<void>): Promise<void> {
  return mutex
    .runExclusive(call)
    .catch((error: unknown) =>
      console.warn(`Cannot update notification ${id}`, error),
    );
}

/** Resolves to the channel with the user's changes, or to null on iOS. */
function createChannel(
  kind: NotificationKind,
): Promise<Notifications.NotificationChannel | null> {
  return Notifications.setNotificationChannelAsync(kind, CHANNELS[kind]);
}

export const notificationService: NotificationService = {
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async canSoundAlarm() {
    const { granted, ios } = await Notifications.getPermissionsAsync();
    if (!granted || ios?.allowsSound === false || ios?.allowsAlert === false)
      return false;
    const channel = await createChannel("alarm");
    return (
      !channel ||
      (channel.importance >= Notifications.AndroidImportance.DEFAULT &&
        channel.sound !== null)
    );
  },

  showNotification: ({ id, kind, title, body }, delaySeconds) =>
    runInOrder(id, async () => {
      await createChannel(kind);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          ...(kind === "alarm" && ALARM_SOUND),
          // A Focus would delay any lower level until it no longer matters.
          interruptionLevel: "timeSensitive",
        },
        trigger: delaySeconds
          ? {
              type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
              seconds: delaySeconds,
              channelId: kind,
            }
          : { channelId: kind },
      });
    }),

  removeNotification: (id) =>
    runInOrder(id, async () => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    }),
};
