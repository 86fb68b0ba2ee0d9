import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useShiftState } from "@/hooks/shifts/useShiftState";

/**
 * Makes a screen reader announcement, and sounds the alarm while the caller is mounted. In
 * the background, a notification sounds instead.
 */
export function useAlertFeedback(announcement: string): void {
  const { startAlarm } = useAdapters();
  const isForeground = useShiftState((state) => state.isForeground);
  useEffect(() => {
    if (!isForeground) return;
    AccessibilityInfo.announceForAccessibility(announcement);
    return startAlarm();
  }, [announcement, isForeground, startAlarm]);
}
