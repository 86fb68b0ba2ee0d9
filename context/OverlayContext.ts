import { createContext, type ReactNode } from "react";
import { createStore, type StoreApi } from "zustand";

import type { Tone } from "@/constants/theme";
import { useRequiredContext } from "@/context/useRequiredContext";

interface OverlayEntry {
  id: string;
  /** An urgent overlay stays above the others, whenever they open. */
  isUrgent: boolean;
  content: ReactNode;
  onRequestClose?(): void;
}

export interface Toast {
  /** Shown above `message`, except in a plain success toast. */
  title?: string;
  message: string;
  /** Defaults to success. */
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export interface ConfirmationPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ActiveDownload {
  name: string;
  /** From 0 to 1, or null until the server starts to send the file. */
  progress: number | null;
  cancelDownload(): void;
}

export interface ShiftPrompt {
  /** Set when the prompt interrupted a visit to the map app. */
  openMap?(): void;
}

/** Everything that is drawn above the screens. */
interface OverlayState {
  /** From the lowest to the topmost. */
  overlays: OverlayEntry[];
  toast: Toast | null;
  /** The `ToastSlot` of the topmost screen or sheet. */
  toastSlotId: string | null;
  download: ActiveDownload | null;
  shiftPrompt: ShiftPrompt | null;
  confirmation:
    (ConfirmationPrompt & { resolve(isConfirmed: boolean): void }) | null;
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(
  null,
);

/** False for the screens, or for an overlay, while another overlay covers them. */
export const IsTopLayerContext = createContext(true);

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    overlays: [],
    toast: null,
    toastSlotId: null,
    download: null,
    shiftPrompt: null,
    confirmation: null,
  }));
}

export function upsertOverlay(
  store: StoreApi<OverlayState>,
  entry: OverlayEntry,
): void {
  const { overlays } = store.getState();
  const entries = overlays.some(({ id }) => id === entry.id)
    ? overlays.map((overlay) => (overlay.id === entry.id ? entry : overlay))
    : [...overlays, entry];
  store.setState({
    overlays: [
      ...entries.filter(({ isUrgent }) => !isUrgent),
      ...entries.filter(({ isUrgent }) => isUrgent),
    ],
  });
}

export function removeOverlay(store: StoreApi<OverlayState>, id: string): void {
  store.setState(({ overlays }) => ({
    overlays: overlays.filter((overlay) => overlay.id !== id),
  }));
}

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, "OverlayHost");
}
