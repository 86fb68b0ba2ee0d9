import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Overlay } from "@/components/ui/Overlay";
import {
  useIsUpgradeRequired,
  useSessionManager,
} from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useIsManager, useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatCount } from "@/lib/format/text";
import { countPendingItems } from "@/lib/sync/queueCounts";

/** Covers every screen, except a hold alert, until the server accepts a request again. */
export function SignedInUpdateScreen(): ReactNode {
  if (!useIsUpgradeRequired()) return null;
  return (
    <UpdateOverlay>
      <SignedInDetails />
    </UpdateOverlay>
  );
}

export function SignedOutUpdateScreen(): ReactNode {
  const { upgradeStore } = useSessionManager();
  if (!useIsUpgradeRequired()) return null;
  const closeScreen = (): void =>
    upgradeStore.setState({ isUpgradeRequired: false });
  return (
    <UpdateOverlay onRequestClose={closeScreen}>
      <SavedWorkBanner />
      <Button
        label="Back to sign in"
        variant="secondary"
        onPress={closeScreen}
      />
    </UpdateOverlay>
  );
}

function SignedInDetails(): ReactNode {
  const isManager = useIsManager();
  const pendingCount = useOfflineState(countPendingItems);
  const { refreshing, onRefresh } = useSyncRefresh();
  return (
    <>
      {isManager ? (
        <Banner
          tone="warning"
          title="Your holds aren’t being sent"
          message="Until you update, call the agent to stop a recovery."
        />
      ) : (
        <>
          <Banner
            tone="warning"
            title="New holds can’t reach you"
            message="Until you update, call the office before you hook."
          />
          <CallOfficeButton />
        </>
      )}
      <SavedWorkBanner pendingCount={pendingCount} />
      <Button
        label="Check again"
        icon="refresh"
        variant="secondary"
        isLoading={refreshing}
        onPress={onRefresh}
      />
    </>
  );
}

function SavedWorkBanner({
  pendingCount = 0,
}: {
  pendingCount?: number;
}): ReactNode {
  const subject =
    pendingCount > 0
      ? formatCount(pendingCount, "pending item")
      : "Anything pending";
  return (
    <Banner
      tone="neutral"
      icon="checkmark-circle"
      title="Your work is safe"
      message={`${subject} will be sent after you update. Don’t delete the app first.`}
    />
  );
}

function UpdateOverlay({
  onRequestClose,
  children,
}: PropsWithChildren<{ onRequestClose?(): void }>): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Overlay onRequestClose={onRequestClose}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <SafeAreaView aria-modal style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="arrow-up-circle"
            tone="info"
            title="Update Hookline"
            message="This version no longer works with your office. Install the latest one from where you got the app."
          >
            {children}
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
