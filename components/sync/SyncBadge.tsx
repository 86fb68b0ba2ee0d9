import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Pill, type PillProps } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import { joinDetails } from "@/lib/format/text";
import type { OfflineState } from "@/lib/store/types";
import { countPendingItems, countRejectedItems } from "@/lib/sync/queueCounts";

function selectBadge(state: OfflineState): PillProps {
  const pendingCount = countPendingItems(state);
  const rejectedCount = countRejectedItems(state);

  if (state.connectionState === "offline") {
    return {
      label: joinDetails(
        "Offline",
        pendingCount > 0 && `${pendingCount} pending`,
      ),
      tone: rejectedCount > 0 ? "danger" : "neutral",
      icon: rejectedCount > 0 ? "alert-circle" : "cloud-offline",
    };
  }
  if (rejectedCount > 0) {
    return {
      label: `${rejectedCount} rejected`,
      tone: "danger",
      icon: "alert-circle",
    };
  }
  if (pendingCount > 0) {
    return {
      label: `${pendingCount} pending`,
      tone: "warning",
      icon: "cloud-upload",
    };
  }
  if (state.connectionState === "connecting" || !state.hasCompletedFirstSync) {
    return { label: "Syncing", tone: "neutral", icon: "sync" };
  }
  return { label: "Synced", tone: "success", icon: "cloud-done" };
}

export function SyncBadge(): ReactNode {
  const router = useRouter();
  const badge = useOfflineState(useShallow(selectBadge));
  return (
    <Touchable
      accessibilityLabel={`Sync status: ${badge.label}`}
      accessibilityHint="Opens the sync queue"
      onPress={() => router.navigate("/sync-queue")}
      style={styles.target}
    >
      <Pill {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.tiny,
  },
});
