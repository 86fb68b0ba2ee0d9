import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ConfirmationSheet } from "@/components/root/ConfirmationSheet";
import { DownloadSheet } from "@/components/root/DownloadSheet";
import { ToastHost } from "@/components/root/ToastView";
import {
  createOverlayStore,
  IsTopLayerContext,
  OverlayContext,
  useOverlayStore,
} from "@/context/OverlayContext";

/** Draws sheets, alerts and toasts above its children. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createOverlayStore);
  const hasOverlay = useStore(store, (state) => state.overlays.length > 0);

  // BackHandler calls the latest listener first, but the latest overlay may lie
  // below an urgent one, so one listener serves them all.
  useEffect(() => {
    if (!hasOverlay) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        store.getState().overlays.at(-1)?.onRequestClose?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, [hasOverlay, store]);

  return (
    <OverlayContext value={store}>
      {/* Never flattened, so that toggling aria-hidden does not remount native views. */}
      <View style={styles.content} aria-hidden={hasOverlay} collapsable={false}>
        <IsTopLayerContext value={!hasOverlay}>{children}</IsTopLayerContext>
      </View>
      <ConfirmationSheet />
      <DownloadSheet />
      <OverlayStack />
      <ToastHost />
    </OverlayContext>
  );
}

function OverlayStack(): ReactNode {
  const overlays = useStore(useOverlayStore(), (state) => state.overlays);
  return overlays.map(({ id, content }, index) => (
    <View
      key={id}
      style={StyleSheet.absoluteFill}
      aria-hidden={index < overlays.length - 1}
      collapsable={false}
    >
      <IsTopLayerContext value={index === overlays.length - 1}>
        {content}
      </IsTopLayerContext>
    </View>
  ));
}

const styles = StyleSheet.create({ content: { flex: 1 } });
