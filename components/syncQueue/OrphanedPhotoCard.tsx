import { useState, type ReactNode } from "react";

import { DraftPhotoThumbnail } from "@/components/photos/DraftPhotoThumbnail";
import { PhotoAssignmentSheet } from "@/components/syncQueue/PhotoAssignmentSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useLocalWrite } from "@/hooks/useSave";
import type { Schemas } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import type { PhotoFile } from "@/lib/store/types";

export function OrphanedPhotoCard({ photo }: { photo: PhotoFile }): ReactNode {
  const { id, payload } = photo;
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const runLocalWrite = useLocalWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const caseNumber = useOfflineState(
    ({ assignments }) =>
      payload && assignments.get(payload.assignment_id)?.case_number,
  );
  const name = joinDetails(
    payload?.photo_type === "signature" ? "Signature image" : "Photo",
    caseNumber,
  );

  function sendPhoto(sentPayload: Schemas["PhotoPayload"]): void {
    void runLocalWrite(() => session.sendOrphanedPhoto(id, sentPayload));
  }

  /** Its time and place are unknown, like those of a gallery photo without EXIF data. */
  function sendToAssignment(assignmentId: string): void {
    sendPhoto({
      assignment_id: assignmentId,
      capture_source: "gallery",
      taken_at: new Date().toISOString(),
    });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Discard this photo?",
      message: `${name}\n\nIt is erased from this phone for good.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed)
      await runLocalWrite(() => session.discardOrphanedPhoto(id));
  }

  return (
    <Card>
      <Row>
        <DraftPhotoThumbnail photo={photo} />
        <Column gap={1} fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption">
            {payload
              ? formatDateTime(payload.taken_at)
              : "Its assignment isn’t known"}
          </Text>
          {payload && !caseNumber && (
            <Text variant="caption">Its assignment isn’t in your list</Text>
          )}
        </Column>
      </Row>
      <Row gap={SPACING.small} justify="flex-end" wrap>
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${name}`}
          variant="plain"
          size="small"
          onPress={confirmDiscard}
        />
        <Button
          label={payload ? "Send" : "Choose assignment"}
          accessibilityLabel={payload ? `Send ${name}` : undefined}
          variant="secondary"
          size="small"
          onPress={() => (payload ? sendPhoto(payload) : setIsSheetOpen(true))}
        />
      </Row>
      {isSheetOpen && (
        <PhotoAssignmentSheet
          onSelect={sendToAssignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
