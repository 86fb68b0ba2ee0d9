import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GallerySelectionRecovery } from "@/components/photos/GallerySelectionRecovery";
import { OverlayHost } from "@/components/root/OverlayHost";
import { QueryProvider } from "@/components/root/QueryProvider";
import { PhotoImportProvider } from "@/context/PhotoImportContext";
import {
  UserSessionContext,
  useSessionManager,
  useSessionState,
} from "@/context/SessionContext";

/** Provides the per-user state, which is discarded when the session ends. */
export function SignedInProviders({ children }: PropsWithChildren): ReactNode {
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  if (sessionState.status !== "signed_in") return null;

  function recordTouchActivity(): boolean {
    sessionManager.recordActivity();
    return false;
  }

  return (
    <UserSessionContext
      key={sessionState.session.token}
      value={sessionState.session}
    >
      <QueryProvider>
        <View
          style={styles.container}
          onStartShouldSetResponderCapture={recordTouchActivity}
        >
          <PhotoImportProvider>
            <OverlayHost>
              {children}
              <GallerySelectionRecovery />
            </OverlayHost>
          </PhotoImportProvider>
        </View>
      </QueryProvider>
    </UserSessionContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
