import * as Haptics from "expo-haptics";
import { useCallback } from "react";
import { AccessibilityInfo } from "react-native";

import { useOverlayStore, type Toast } from "@/context/OverlayContext";

/** Returns `showToast`, which also vibrates and tells the screen reader. */
export function useToast(): (toast: Toast) => void {
  const store = useOverlayStore();
  return useCallback(
    (toast) => {
      const isSuccess = (toast.tone ?? "success") === "success";
      store.setState({ toast });
      AccessibilityInfo.announceForAccessibility(
        toast.title ? `${toast.title}. ${toast.message}` : toast.message,
      );
      void Haptics.notificationAsync(
        isSuccess
          ? Haptics.NotificationFeedbackType.Success
          : Haptics.NotificationFeedbackType.Warning,
      );
    },
    [store],
  );
}
