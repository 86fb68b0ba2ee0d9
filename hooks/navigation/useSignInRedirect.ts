import { useNavigationContainerRef, useRouter } from "expo-router";
import type { NavigationState } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { useSessionManager, useSessionState } from "@/context/SessionContext";
import { findMainStackState } from "@/hooks/navigation/mainStack";
import { clearPendingLink, getLinkedAssignmentId } from "@/lib/accounts/signIn";

/** The navigation state at the time that the session ended. */
interface SignedOutSnapshot {
  expiredUsername: string | null;
  stackState: NavigationState | undefined;
}

/**
 * After a sign-in, opens the assignment whose link the route guard dropped, or else
 * the screens that the same user had open when their session expired.
 */
export function useSignInRedirect(): void {
  const router = useRouter();
  const navigationRef = useNavigationContainerRef();
  const { store } = useSessionManager();
  const sessionState = useSessionState();
  const snapshotRef = useRef<SignedOutSnapshot | null>(null);

  // A store listener runs before the render that unmounts the signed-in screens.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.status !== "signed_out") return;
        snapshotRef.current = {
          expiredUsername: state.expiredUsername,
          stackState:
            previousState.status === "signed_in"
              ? findMainStackState(navigationRef.getRootState())
              : undefined,
        };
      }),
    [navigationRef, store],
  );

  useEffect(() => {
    if (sessionState.status !== "signed_in") return;
    const { username } = sessionState.session.store.getState().user;
    const snapshot = snapshotRef.current;
    const id = getLinkedAssignmentId();
    snapshotRef.current = null;
    clearPendingLink();

    if (snapshot && id) {
      router.push({ pathname: "/assignments/[id]", params: { id } });
    } else if (snapshot?.stackState && snapshot.expiredUsername === username) {
      navigationRef.reset(snapshot.stackState);
    }
    // The router now handles each link itself, which changes its state.
    return navigationRef.addListener("state", clearPendingLink);
  }, [navigationRef, router, sessionState]);
}
