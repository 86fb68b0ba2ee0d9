import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import { useOverlayStore } from "@/context/OverlayContext";

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const overlayStore = useOverlayStore();
  // `useIsFocused` would render the caller while it opens another screen.
  const navigation = useNavigation();
  const isEnabled = onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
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
