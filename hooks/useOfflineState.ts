import { useContext } from "react";
import { useStore } from "zustand";

import { FocusedStateContext } from "@/context/FocusedStateContext";
import { useSession } from "@/context/SessionContext";
import {
  getOfflineWording,
  type OfflineWording,
} from "@/lib/api/failureMessages";
import type { User } from "@/lib/api/types";
import type { OfflineState } from "@/lib/store/types";

/**
 * Renders again only when the selected value changes. `selector` must return a
 * stored reference or a primitive; derive arrays from its result with `useMemo`.
 */
export function useOfflineState<Value>(
  selector: (state: OfflineState) => Value,
): Value {
  const { store } = useSession();
  return useStore(useContext(FocusedStateContext) ?? store, selector);
}

export function useCurrentUser(): User {
  return useOfflineState((state) => state.user);
}

export function useIsManager(): boolean {
  return useOfflineState((state) => state.user.role === "manager");
}

/** Stricter than `!useIsOffline()`: the records are current. Anything green requires it. */
export function useIsOnline(): boolean {
  return useOfflineState((state) => state.connectionState === "online");
}

export function useIsOffline(): boolean {
  return useOfflineState((state) => state.connectionState === "offline");
}

export function useOfflineWording(): OfflineWording {
  return useOfflineState((state) => getOfflineWording(state.pullFailureCode));
}
