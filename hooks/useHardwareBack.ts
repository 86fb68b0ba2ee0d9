import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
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
