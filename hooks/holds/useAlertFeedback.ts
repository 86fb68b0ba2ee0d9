import * as Haptics from "expo-haptics";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

const HAPTIC_INTERVAL_MS = 1_500;

function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

/** Makes one screen reader announcement, and vibrates while the caller is mounted. */
export function useAlertFeedback(announcement: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    playErrorHaptic();
    const timer = setInterval(playErrorHaptic, HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [announcement]);
}
