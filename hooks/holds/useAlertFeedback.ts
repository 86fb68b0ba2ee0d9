import * as Haptics from "expo-haptics";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

const HAPTIC_INTERVAL_MS = 1_500;

function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

/** Tells the screen reader once, and vibrates for as long as the caller is mounted. */
export function useAlertFeedback(announcement: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    playErrorHaptic();
    const timer = setInterval(playErrorHaptic, HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [announcement]);
}
