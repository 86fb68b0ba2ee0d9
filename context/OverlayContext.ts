import { createContext, type ReactNode } from "react";
import { createStore, type StoreApi } from "zustand";

import type { Tone } from "@/constants/theme";
import { useRequiredContext } from "@/context/useRequiredContext";

export interface OverlayEntry {
  id: string;
  /** An urgent overlay stays above the others, whenever they open. */
  isUrgent: boolean;
  content: ReactNode;
}

export interface Toast {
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

/** Everything that is drawn above the screens. */
export interface OverlayState {
  overlays: OverlayEntry[];
  toast: Toast | null;
  confirmation:
    (ConfirmationPrompt & { resolve(isConfirmed: boolean): void }) | null;
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(
  null,
);

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    overlays: [],
    toast: null,
    confirmation: null,
  }));
}

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayContext, "OverlayHost");
}
