import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AttachmentPager } from "@/components/attachments/AttachmentPager";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressBar } from "@/components/ui/Progress";
import { SPACING } from "@/constants/theme";
import { useAttachmentChanges } from "@/hooks/attachments/useAttachmentChanges";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import {
  findAttachment,
  getAttachmentDownload,
} from "@/lib/assignments/attachments";
import { describeSelection } from "@/lib/assignments/bulkUpdates";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import {
  canEditAssignment,
  isFieldWorkAllowed,
  isRemoved,
} from "@/lib/rules/statusRules";

/** On iOS, panning a zoomed page would otherwise swipe back. */
const SCREEN_OPTIONS = { gestureEnabled: false };
const SOURCES = [
  { source: "pdf", icon: "document-text", label: "Choose a PDF" },
  { source: "gallery", icon: "images", label: "Choose a photo" },
  { source: "camera", icon: "camera", label: "Take a photo" },
] as const;

/** It shows no internal text, since the agent holds it up to a debtor or an officer. */
export function AttachmentScreen({ assignment }: AssignmentProps): ReactNode {
  const shareDocument = useShareDocument();
  const canEdit = canEditAssignment(useCurrentUser(), assignment);
  const { isPending, uploadProgress, attachFile, requestRemoval } =
    useAttachmentChanges(assignment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachment = findAttachment(assignment);
  const statusText = isRemoved(assignment)
    ? "Reassigned"
    : STATUS_LABELS[assignment.status];

  return (
    <Screen
      title="Client’s order"
      headerAction={
        attachment && (
          <IconButton
            icon="share-outline"
            accessibilityLabel="Share the original file"
            onPress={() =>
              shareDocument(getAttachmentDownload(assignment, attachment))
            }
          />
        )
      }
      contentLayout="fullWidth"
      footer={
        canEdit && (
          <>
            {attachment && (
              <Button
                label="Remove"
                variant="destructiveSecondary"
                disabled={isPending}
                onPress={() => requestRemoval(attachment)}
              />
            )}
            <Button
              label={attachment ? "Replace" : "Attach the order"}
              icon="attach"
              fill
              isLoading={isPending}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Column style={styles.notices}>
        {!isFieldWorkAllowed(assignment) && (
          <Banner
            tone="danger"
            icon="hand-left"
            title={`${statusText}. Do not recover`}
          />
        )}
        {uploadProgress !== null && (
          <ProgressBar progress={uploadProgress} accessibilityLabel="Upload" />
        )}
      </Column>
      {attachment ? (
        <AttachmentPager key={attachment.id} attachment={attachment} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="document-attach"
            title="No order attached"
            message={
              canEdit
                ? "Attach the client’s PDF or a photo of it. The agent’s phone keeps a copy to show without a signal."
                : "Ask the office if you need the client’s paperwork."
            }
          />
        </ScrollContent>
      )}
      {isSheetOpen && (
        <ActionSheet
          title={attachment ? "Replace the order" : "Attach the order"}
          subtitle={describeSelection([assignment])}
          actions={SOURCES.map(({ source, ...action }) => ({
            ...action,
            onPress: () => attachFile(source),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING.screen, paddingVertical: 6 },
});
