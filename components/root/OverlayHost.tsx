import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ConfirmationSheet } from "@/components/root/ConfirmationSheet";
import { ToastView } from "@/components/root/ToastView";
import {
  createOverlayStore,
  OverlayContext,
  useOverlayStore,
} from "@/context/OverlayContext";

/** Draws sheets, alerts and toasts above its children. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createOverlayStore);
  const hasOverlay = useStore(store, (state) => state.overlays.length > 0);
  return (
    <OverlayContext value={store}>
      {/* Never flattened, so that toggling aria-hidden does not remount native views. */}
      <View style={styles.content} aria-hidden={hasOverlay} collapsable={false}>
        {children}
      </View>
      <ConfirmationSheet />
      <OverlayStack />
      <ToastView />
    </OverlayContext>
  );
}

function OverlayStack(): ReactNode {
  const overlays = useStore(useOverlayStore(), (state) => state.overlays);
  const orderedOverlays = [
    ...overlays.filter((overlay) => !overlay.isUrgent),
    ...overlays.filter((overlay) => overlay.isUrgent),
  ];
  return orderedOverlays.map(({ id, content }, index) => {
    const isTopmost = index === orderedOverlays.length - 1;
    return (
      <View
        key={id}
        style={StyleSheet.absoluteFill}
        aria-hidden={!isTopmost}
        collapsable={false}
      >
        {content}
      </View>
    );
  });
}

const styles = StyleSheet.create({ content: { flex: 1 } });
