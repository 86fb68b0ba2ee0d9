import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import { useOverlayStore } from "@/context/OverlayContext";

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const overlayStore = useOverlayStore();
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    // This listener may be newer than that of an open overlay, and so run first.
    if (overlayStore.getState().overlays.length > 0) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
