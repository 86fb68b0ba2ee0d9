import { createContext } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/context/RuntimeContext";
import { useRequiredContext } from "@/context/useRequiredContext";
import type {
  SessionManager,
  SessionState,
  UserSession,
} from "@/lib/session/types";

export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRuntime().sessionManager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

export function useIsUpgradeRequired(): boolean {
  return useStore(
    useSessionManager().upgradeStore,
    (state) => state.isUpgradeRequired,
  );
}

/** The signed-in user's session; available on every screen behind Sign In. */
export function useSession(): UserSession {
  return useRequiredContext(UserSessionContext, "UserSessionContext");
}
