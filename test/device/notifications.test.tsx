import * as Notifications from "expo-notifications";

import { notificationService } from "@/lib/device/notifications";

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual(
    "expo-notifications/build/NotificationChannelManager.types",
  ),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const { LOW, MAX } = Notifications.AndroidImportance;
const ALARM = { id: "holds", kind: "alarm", title: "Stop", body: "" } as const;
const scheduleNotification = jest.mocked(
  Notifications.scheduleNotificationAsync,
);

test("an alarm is time-sensitive, with its sound and a channel of maximum importance", async () => {
  await notificationService.showNotification(ALARM);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "alarm",
    expect.objectContaining({ importance: MAX, sound: "hold_alert.wav" }),
  );
  expect(scheduleNotification.mock.lastCall![0]).toMatchObject({
    identifier: "holds",
    content: { sound: "hold_alert.wav", interruptionLevel: "timeSensitive" },
    trigger: { channelId: "alarm" },
  });
});

test("a delayed notice has the default sound and a trigger of the system", async () => {
  await notificationService.showNotification({ ...ALARM, kind: "notice" }, 180);

  expect(scheduleNotification.mock.lastCall![0]).toMatchObject({
    content: { sound: true },
    trigger: { type: "timeInterval", seconds: 180, channelId: "notice" },
  });
});

test("a removal does not overtake the notification", async () => {
  void notificationService.showNotification(ALARM);
  await notificationService.removeNotification(ALARM.id);

  const { mock } = jest.mocked(Notifications.cancelScheduledNotificationAsync);
  expect(mock.invocationCallOrder[0]).toBeGreaterThan(
    scheduleNotification.mock.invocationCallOrder[0]!,
  );
});

test.each([
  [{ granted: true }, { importance: MAX, sound: "custom" }, true],
  [{ granted: true }, { importance: LOW, sound: "custom" }, false],
  [{ granted: true }, { importance: MAX, sound: null }, false],
  [{ granted: true, ios: { allowsSound: true } }, null, true],
  [{ granted: true, ios: { allowsSound: false } }, null, false],
  [{ granted: false }, null, false],
])(
  "permission %j and channel %j can sound an alarm: %s",
  async (permission, channel, expected) => {
    jest
      .mocked(Notifications.getPermissionsAsync)
      .mockResolvedValue(permission as never);
    jest
      .mocked(Notifications.setNotificationChannelAsync)
      .mockResolvedValue(channel as never);

    expect(await notificationService.canSoundAlarm()).toBe(expected);
  },
);
