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

/** The state that belongs to one user. All of it is dropped when the session ends. */
export function SignedInProviders({ children }: PropsWithChildren): ReactNode {
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  if (sessionState.status !== "signed_in") return null;

  function observeTouch(): boolean {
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
          onStartShouldSetResponderCapture={observeTouch}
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
