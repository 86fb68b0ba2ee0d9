import { usePathname } from "expo-router";
import { Keyboard } from "react-native";

import { useOverlayStore } from "@/context/OverlayContext";

/** Dispatch, the list, an assignment, an agent and the sync queue. */
const FORMLESS_PATH_PATTERN =
  /^\/(assignments|assignments\/(?!new$)[^/]+|agents\/[^/]+|sync-queue)?$/;

/** Returns `canInterrupt`, which is false while a form, a sheet or the keyboard is open. */
export function useInterruptionCheck(): () => boolean {
  const pathname = usePathname();
  const overlayStore = useOverlayStore();
  return function canInterrupt() {
    return (
      FORMLESS_PATH_PATTERN.test(pathname) &&
      overlayStore.getState().overlays.length === 0 &&
      !Keyboard.isVisible()
    );
  };
}
