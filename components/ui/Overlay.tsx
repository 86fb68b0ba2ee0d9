import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
} from "react";
import { BackHandler, Keyboard } from "react-native";

import { useOverlayStore } from "@/context/OverlayContext";

interface OverlayProps extends PropsWithChildren {
  /** Called by Android's back button, which never reaches the screen below. */
  onRequestClose?(): void;
  isUrgent?: boolean;
}

/**
 * Draws its children in `OverlayHost`, above every screen, while it is mounted.
 *
 * React Native's Modal is not used: iOS presents one at a time, so an open sheet
 * would hide a hold alert. The children get the host's contexts, not the screen's,
 * and their props one render late, so keep a text input's state inside them.
 */
export function Overlay({
  onRequestClose,
  isUrgent = false,
  children,
}: OverlayProps): null {
  const id = useId();
  const store = useOverlayStore();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    store.setState(({ overlays }) => ({
      overlays: [...overlays, { id, isUrgent, content: null }],
    }));
    return () =>
      store.setState(({ overlays }) => ({
        overlays: overlays.filter((overlay) => overlay.id !== id),
      }));
  }, [id, isUrgent, store]);

  useLayoutEffect(() => {
    store.setState(({ overlays }) => ({
      overlays: overlays.map((overlay) =>
        overlay.id === id ? { id, isUrgent, content: children } : overlay,
      ),
    }));
  }, [children, id, isUrgent, store]);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose?.();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return null;
}
