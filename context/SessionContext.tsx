import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useStore } from "zustand";

import { useAdapters } from "@/context/AdaptersContext";
import { useRequiredContext } from "@/context/useRequiredContext";
import { createSessionManager } from "@/lib/session/sessionManager";
import type {
  SessionManager,
  SessionState,
  UserSession,
} from "@/lib/session/types";

const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const [sessionManager] = useState(() => createSessionManager(adapters));

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => sessionManager.dispose();
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      {children}
    </SessionManagerContext>
  );
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, "SessionProvider");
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
