import { useFocusEffect } from "expo-router";
import {
  createContext,
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useSession } from "@/context/SessionContext";
import type { OfflineState } from "@/lib/store/types";

export const FocusedStateContext = createContext<StoreApi<OfflineState> | null>(
  null,
);

/**
 * Gives a screen a copy of the offline state that is updated only during focus, so that
 * no change renders it while another screen covers it. The stack's `freezeOnBlur` would
 * skip the screen directly below the top one.
 *
 * Not for a form: it can save without focus, and must do so from the current state.
 */
export function FocusedStateProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { store } = useSession();
  const focusedStore = useMemo(
    () => createStore<OfflineState>(() => store.getState()),
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      const copyState = (): void =>
        focusedStore.setState(store.getState(), true);
      copyState();
      return store.subscribe(copyState);
    }, [focusedStore, store]),
  );

  return (
    <FocusedStateContext value={focusedStore}>{children}</FocusedStateContext>
  );
}
