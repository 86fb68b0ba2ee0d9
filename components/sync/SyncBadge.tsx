import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Pill, type PillProps } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { joinDetails } from "@/lib/format/text";
import type { OfflineState } from "@/lib/store/types";
import { countPendingItems, countRejectedItems } from "@/lib/sync/queueCounts";

interface Badge extends PillProps {
  /** Replaces `label` when the header is too narrow for it and the title. */
  shortLabel?: string;
}

function selectBadge(state: OfflineState): Badge {
  const pendingCount = countPendingItems(state);
  const rejectedCount = countRejectedItems(state);

  if (state.connectionState === "offline") {
    return {
      label: joinDetails(
        "Offline",
        pendingCount > 0 && `${pendingCount} pending`,
      ),
      shortLabel: joinDetails("Offline", pendingCount > 0 && `${pendingCount}`),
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
  const reviewCount = state.conflicts.size + state.orphanedPhotos.length;
  if (reviewCount > 0) {
    return {
      label: `${reviewCount} to review`,
      tone: "warning",
      icon: "git-merge",
    };
  }
  if (pendingCount > 0) {
    return {
      label: `${pendingCount} pending`,
      tone: "warning",
      icon: "cloud-upload",
    };
  }
  if (state.connectionState === "connecting") {
    const label = state.hasCompletedFirstSync ? "Connecting" : "Syncing";
    return { label, tone: "neutral", icon: "sync" };
  }
  return { label: "Synced", tone: "success", icon: "cloud-done" };
}

export const SyncBadge = memo(function SyncBadge(): ReactNode {
  const router = useRouter();
  const { hasLargeText, hasCompactWidth } = useLayout();
  const {
    label,
    shortLabel = label,
    ...appearance
  } = useOfflineState(useShallow(selectBadge));
  const isCompact = hasLargeText || hasCompactWidth;
  return (
    <Touchable
      accessibilityLabel={`Sync status: ${label}`}
      accessibilityHint="Opens the sync queue"
      onPress={() => router.navigate("/sync-queue")}
      style={styles.target}
    >
      <Pill {...appearance} label={isCompact ? shortLabel : label} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.tiny,
  },
});
