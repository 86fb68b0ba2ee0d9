import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { SIZES, SPACING } from "@/constants/theme";
import {
  useHasUnreviewedRestore,
  useRestoreReview,
} from "@/hooks/restores/useRestoreReview";
import { useLayout } from "@/hooks/useLayout";

/** Stays above Dispatch, also when the restored server has no assignments. */
export function RestoreBanner(): ReactNode {
  const router = useRouter();
  const hasUnreviewedRestore = useHasUnreviewedRestore();
  const { hasLargeText } = useLayout();
  if (!useRestoreReview()) return null;
  const message = hasUnreviewedRestore
    ? "Agents can’t confirm orders until you review it."
    : "This phone knows of changes that were lost.";
  return (
    <View style={styles.container}>
      <ActionBanner
        tone={hasUnreviewedRestore ? "danger" : "warning"}
        icon="server"
        title="Server restored"
        message={hasLargeText ? undefined : message}
        action={{
          label: "Review",
          accessibilityLabel: "Review the restore",
          variant: "surface",
          onPress: () => router.navigate("/restore-review"),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxTwoColumnWidth,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
  },
});
