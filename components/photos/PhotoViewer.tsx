import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  DarkOverlay,
  DarkOverlayHeader,
} from "@/components/layout/DarkOverlay";
import { CaptionSheet } from "@/components/photos/CaptionSheet";
import { PhotoDetails } from "@/components/photos/PhotoDetails";
import { PhotoPager } from "@/components/photos/PhotoPager";
import { UploadPill } from "@/components/photos/UploadStatus";
import { WithdrawalSheet } from "@/components/photos/WithdrawalSheet";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { usePhotoDeletion } from "@/hooks/photos/usePhotoDeletion";
import { useLayout } from "@/hooks/useLayout";
import { useCurrentUser } from "@/hooks/useOfflineState";
import type { Assignment, Photo } from "@/lib/api/types";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";
import { canDeletePhoto, canWithdrawPhoto } from "@/lib/rules/statusRules";

interface PhotoViewerProps {
  assignment: Assignment;
  photos?: Photo[];
  initialPhotoId: string;
  onClose(): void;
}

/** A full-screen viewer of the assignment's photos, open while mounted. */
export function PhotoViewer({
  assignment,
  photos = getAssetPhotos(assignment),
  initialPhotoId,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { isLandscape } = useLayout();
  const user = useCurrentUser();
  const deletePhoto = usePhotoDeletion(onClose);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  // Holds the photo itself, so that a pull cannot point the open sheet at another.
  const [photoToWithdraw, setPhotoToWithdraw] = useState<Photo | null>(null);
  // Falls back to the first photo when the current one is deleted on another device.
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];

  if (!photo) return null;
  const canDelete =
    !photo.withdrawn_at && canDeletePhoto(user, assignment, photo);
  return (
    <>
      <DarkOverlay accessibilityLabel="Photo viewer" onClose={onClose}>
        <DarkOverlayHeader
          title={`${index + 1} of ${photos.length}`}
          closeLabel="Close photo"
          onClose={onClose}
        >
          <UploadPill photo={photo} />
          {canDelete && (
            <IconButton
              icon="trash"
              variant="secondary"
              color="danger"
              accessibilityLabel="Delete photo"
              onPress={() => void deletePhoto(photo)}
            />
          )}
          {!canDelete && canWithdrawPhoto(user, photo) && (
            <IconButton
              icon="trash"
              variant="secondary"
              color="danger"
              accessibilityLabel="Withdraw photo"
              onPress={() => setPhotoToWithdraw(photo)}
            />
          )}
        </DarkOverlayHeader>
        <Column gap={0} fill style={isLandscape && styles.landscape}>
          <PhotoPager
            photos={photos}
            index={index}
            onIndexChange={(newIndex) =>
              setPhotoId(photos[newIndex]?.id ?? photoId)
            }
          />
          <PhotoDetails
            photo={photo}
            onEditCaption={() => setIsEditingCaption(true)}
          />
        </Column>
      </DarkOverlay>
      {photoToWithdraw && (
        <WithdrawalSheet
          photo={photoToWithdraw}
          onWithdrawn={onClose}
          onClose={() => setPhotoToWithdraw(null)}
        />
      )}
      {isEditingCaption && (
        <CaptionSheet
          photo={photo}
          assetType={assignment.asset_type}
          onClose={() => setIsEditingCaption(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ landscape: { flexDirection: "row" } });
