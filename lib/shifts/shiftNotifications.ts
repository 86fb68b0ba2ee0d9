import {
  SHIFT_EXPIRY_WARNING_MINUTES,
  SHIFT_WATCHDOG_MINUTES,
} from "@/constants/shifts";
import type {
  LocalNotification,
  NotificationService,
} from "@/lib/device/backgroundAdapters";

export const EXPIRY_NOTIFICATION: LocalNotification = {
  id: "shift-expiry",
  kind: "notice",
  title: `Your shift ends in ${SHIFT_EXPIRY_WARNING_MINUTES} minutes`,
  body: "Open Hookline and touch the screen to stay signed in and keep getting holds.",
};

export const SESSION_END_NOTIFICATION: LocalNotification = {
  id: "shift-end",
  kind: "notice",
  title: "Your shift has ended",
  body: "You were signed out, so holds no longer reach this phone. Sign in to start again.",
};

export const REPLACEMENT_NOTIFICATION: LocalNotification = {
  ...SESSION_END_NOTIFICATION,
  body: "You started one on another phone, or your role changed. Holds show here only while Hookline is open.",
};

export const WATCHDOG_NOTIFICATION: LocalNotification = {
  id: "shift-watchdog",
  kind: "notice",
  title: "Holds aren’t reaching you",
  body: "Hookline has stopped or has no signal. Open it before you take a vehicle.",
};

/** The system shows this notification unless a later call postpones it, even after a kill. */
export async function postponeWatchdog(
  notifications: NotificationService,
): Promise<void> {
  await Promise.all([
    notifications.removeNotification(WATCHDOG_NOTIFICATION.id),
    notifications.showNotification(
      WATCHDOG_NOTIFICATION,
      SHIFT_WATCHDOG_MINUTES * 60,
    ),
  ]);
}
