import { useId, useLayoutEffect, type PropsWithChildren } from "react";
import { Keyboard } from "react-native";

import {
  removeOverlay,
  upsertOverlay,
  useOverlayStore,
} from "@/context/OverlayContext";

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
    return () => removeOverlay(store, id);
  }, [id, store]);

  useLayoutEffect(() => {
    upsertOverlay(store, { id, isUrgent, content: children, onRequestClose });
  }, [children, id, isUrgent, onRequestClose, store]);

  return null;
}
