import { AppState } from "react-native";

import type { Unsubscribe } from "@/lib/device/adapters";

export function subscribeToAppState(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  // iOS reports `inactive` under a permission prompt, while the app is still visible.
  const subscription = AppState.addEventListener("change", (state) =>
    listener(state !== "background"),
  );
  // A headless start has no change event.
  if (AppState.currentState === "background") listener(false);
  return () => subscription.remove();
}
