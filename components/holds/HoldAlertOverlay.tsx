import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { DoNotRecoverNotice } from "@/components/holds/DoNotRecoverNotice";
import { HoldAlertCard } from "@/components/holds/HoldAlertCard";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Overlay } from "@/components/ui/Overlay";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useAlertFeedback } from "@/hooks/holds/useAlertFeedback";
import { useHoldAlerts } from "@/hooks/holds/useHoldAlerts";
import { useInputDelay } from "@/hooks/useInputDelay";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { HoldAlert } from "@/lib/api/types";
import { buildAlertBatch, describeAlertBatch } from "@/lib/towing/holdAlerts";

const MAX_CONTENT_WIDTH = 480;

/** Covers every screen, which stays mounted below it, until the agent acknowledges. */
export function HoldAlertOverlay(): ReactNode {
  const { alerts, acknowledgeAlerts } = useHoldAlerts();
  if (alerts.length === 0) return null;
  return (
    <Overlay isUrgent>
      {/* The key restarts the input delay when another alert joins the batch. */}
      <HoldAlertPanel
        key={alerts.map(({ id }) => id).join()}
        alerts={alerts}
        onAcknowledge={acknowledgeAlerts}
      />
    </Overlay>
  );
}

function HoldAlertPanel({
  alerts,
  onAcknowledge,
}: {
  alerts: HoldAlert[];
  onAcknowledge(): void;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInputDelayed = useInputDelay();
  const assignments = useOfflineState((state) => state.assignments);
  const batch = buildAlertBatch(alerts, assignments);
  const message = describeAlertBatch(batch, assignments);
  useAlertFeedback(`Do not recover. ${message}`);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label="Hold alert"
      style={[
        styles.panel,
        {
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, SPACING.screen),
        },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.column}>
        <FlatList
          data={batch}
          renderItem={({ item }) => <HoldAlertCard alert={item} />}
          ListHeaderComponent={<DoNotRecoverNotice message={message} />}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.list}
        />
        <Row gap={10} wrap style={styles.footer}>
          <CallOfficeButton variant="surface" fill disabled={isInputDelayed} />
          <Button
            label="I understand"
            fill
            disabled={isInputDelayed}
            onPress={onAcknowledge}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flex: 1, alignItems: "center", backgroundColor: colors.alert },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  list: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.gap,
  },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
}));
