import { useEffect, useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { SinglePhotoCamera } from "@/components/camera/SinglePhotoCamera";
import {
  Field,
  useBoundField,
  type BoundFieldProps,
} from "@/components/form/Field";
import { DraftPhotoThumbnail } from "@/components/photos/DraftPhotoThumbnail";
import { PhotoChooserSheet } from "@/components/photos/PhotoChooserSheet";
import { PhotoImportStatus } from "@/components/photos/PhotoImportStatus";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { InputFrame } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useGalleryPicker } from "@/hooks/photos/useGalleryPicker";
import { usePhotoImports } from "@/hooks/photos/usePhotoImports";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, Photo, Schemas } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";
import type { DraftPhoto } from "@/lib/store/draftPhotos";
import { hasRecord } from "@/lib/store/pending/childRecords";

interface PhotoFieldProps<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  assignment: Assignment;
  /** The stored photos that the field may link. */
  photos?: Photo[];
  /** The caption of a photo that is captured or picked here. */
  caption: string;
  /** The type of such a photo. The client sees an `asset` photo. */
  photoType?: Photo["photo_type"];
  draftKey: string;
}

/** Ignores a photo that was queued just before the process was killed. */
function useDraftPhoto(
  assignment: Assignment,
  draftKey: string,
): DraftPhoto | undefined {
  // The draft store has no subscription, so the field renders again when an import ends.
  usePhotoImports(assignment.id);
  const photo = useSession().draftPhotos.findPhoto(draftKey);
  return photo && !hasRecord(assignment.photos, photo.id) ? photo : undefined;
}

/**
 * The value is a photo id or null. A new photo stays with the form's draft, and the form
 * queues `draftPhotos.buildCreations` when it is saved.
 */
export function PhotoField<Values extends FieldValues, Output>({
  assignment,
  photos = getAssetPhotos(assignment),
  caption,
  photoType = "asset",
  draftKey,
  ...props
}: PhotoFieldProps<Values, Output>): ReactNode {
  const { value, onChange, fieldProps } = useBoundField(props);
  const [openPicker, setOpenPicker] = useState<"camera" | "chooser" | null>(
    null,
  );
  const { draftPhotos } = useSession();
  const draftPhoto = useDraftPhoto(assignment, draftKey);
  const pickPhotos = useGalleryPicker(assignment.id);
  const linkedPhoto = photos.find(({ id }) => id === value);
  // Read from the store, since `assignment` is one render late inside a sheet.
  const isPhotoDeleted = useOfflineState(
    (state) =>
      Boolean(value) &&
      state.assignments
        .get(assignment.id)
        ?.photos.every(({ id }) => id !== value),
  );

  useEffect(() => {
    // The import may have finished after a restart, without this field.
    if (draftPhoto && value !== draftPhoto.id) onChange(draftPhoto.id);
    // The server rejects a record that links a deleted photo.
    if (!draftPhoto && isPhotoDeleted) onChange(null);
  }, [draftPhoto, isPhotoDeleted, onChange, value]);

  const closePicker = (): void => setOpenPicker(null);

  function openGallery(): void {
    // Stores the form's draft, since Android may end the process behind the picker.
    onChange(null);
    void pickPhotos({ caption, photoType, draftKey, onStored: onChange });
  }

  function removePhoto(): void {
    draftPhotos
      .deletePhoto(draftKey)
      .catch((error: unknown) =>
        console.warn(`Cannot delete the photo of draft ${draftKey}`, error),
      );
    onChange(null);
  }

  const shownPhoto = draftPhoto?.payload ?? linkedPhoto;
  return (
    <Field {...fieldProps}>
      {shownPhoto ? (
        <LinkedPhoto
          photo={shownPhoto}
          thumbnail={
            draftPhoto ? (
              <DraftPhotoThumbnail photo={draftPhoto} />
            ) : (
              <PhotoThumbnail
                assignment={assignment}
                photos={photos}
                photoId={value}
              />
            )
          }
          onRemove={removePhoto}
        />
      ) : (
        <Row gap={SPACING.small} wrap>
          <Button
            label="Take photo"
            icon="camera"
            variant="dashed"
            fill
            onPress={() => setOpenPicker("camera")}
          />
          <Button
            label="Choose"
            accessibilityLabel="Choose photo"
            icon="images"
            variant="dashed"
            fill
            onPress={
              photos.length > 0 ? () => setOpenPicker("chooser") : openGallery
            }
          />
        </Row>
      )}
      <PhotoImportStatus assignmentId={assignment.id} />
      {openPicker === "camera" && (
        <SinglePhotoCamera
          assignment={assignment}
          caption={caption}
          photoType={photoType}
          draftKey={draftKey}
          onStored={onChange}
          onClose={closePicker}
        />
      )}
      {openPicker === "chooser" && (
        <PhotoChooserSheet
          photos={photos}
          onSelect={onChange}
          onOpenGallery={openGallery}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}

interface LinkedPhotoProps {
  photo: Pick<Schemas["PhotoPayload"], "caption" | "taken_at">;
  thumbnail: ReactNode;
  onRemove(): void;
}

function LinkedPhoto({
  photo,
  thumbnail,
  onRemove,
}: LinkedPhotoProps): ReactNode {
  return (
    <InputFrame
      trailing={
        <IconButton
          icon="close"
          accessibilityLabel="Remove photo"
          onPress={onRemove}
        />
      }
    >
      <Row fill style={styles.linkedPhoto}>
        {thumbnail}
        <Column gap={1} fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {photo.caption || "Photo"}
          </Text>
          <Text variant="caption">{formatDateTime(photo.taken_at)}</Text>
        </Column>
      </Row>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  linkedPhoto: {
    marginLeft: SPACING.small - SPACING.card,
    paddingVertical: SPACING.small,
  },
});
