import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Overlay } from "@/components/ui/Overlay";
import { ProminentBanner } from "@/components/ui/ProminentBanner";
import { RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useAlertFeedback } from "@/hooks/holds/useAlertFeedback";
import { useInputDelay } from "@/hooks/useInputDelay";
import { useOfflineState } from "@/hooks/useOfflineState";
import { joinDetails } from "@/lib/format/text";
import { isPossiblyApplied } from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import { describeNextStep, getNextStep } from "@/lib/syncQueue/nextSteps";
import {
  createOperationItem,
  type QueueItem,
} from "@/lib/syncQueue/queueItems";

const MAX_DIALOG_WIDTH = 440;

interface RejectionAlertProps {
  rejections: QueuedOperation[];
  onAcknowledge(): void;
}

/**
 * Reports a rejected recovery or tow event. Backdrop taps and Android's back button do not
 * dismiss it.
 */
export function RejectionAlert({
  rejections,
  onAcknowledge,
}: RejectionAlertProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const isInputDelayed = useInputDelay();
  const subject = rejections.some(
    ({ operation }) => operation.table === "recoveries",
  )
    ? "Recovery"
    : "Hook";
  const title = `${subject} ${rejections.every(isPossiblyApplied) ? "may not be recorded" : "not accepted"}`;
  useAlertFeedback(title);

  function openSyncQueue(): void {
    onAcknowledge();
    router.navigate("/sync-queue");
  }

  return (
    <Overlay>
      <SafeAreaView
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.backdrop}
      >
        <Card style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <ProminentBanner
              tone="danger"
              icon="alert-circle"
              title={title}
              message="If you have the vehicle, call the office now. Your work is still on this phone."
            >
              <CallOfficeButton variant="surface" />
            </ProminentBanner>
            <ListCard>
              {rejections.map(createOperationItem).map((item) => (
                <RejectionRow key={item.key} item={item} />
              ))}
            </ListCard>
          </ScrollView>
          <Row gap={10} wrap>
            <Button
              label="Got it"
              variant="secondary"
              fill
              disabled={isInputDelayed}
              onPress={onAcknowledge}
            />
            <Button
              label="Review"
              fill
              disabled={isInputDelayed}
              onPress={openSyncQueue}
            />
          </Row>
        </Card>
      </SafeAreaView>
    </Overlay>
  );
}

function RejectionRow({ item }: { item: QueueItem }): ReactNode {
  const nextStep = useOfflineState((state) => getNextStep([item], state));
  return (
    <ListRow
      title={joinDetails(item.title, item.subjectLabel)}
      subtitle={describeNextStep([item], nextStep) ?? undefined}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.screen,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: RADII.sheet,
  },
  content: { gap: 10 },
}));
