import { useEffect, useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { SinglePhotoCamera } from "@/components/camera/SinglePhotoCamera";
import { Field, type BoundFieldProps } from "@/components/form/Field";
import { PhotoChooserSheet } from "@/components/photos/PhotoChooserSheet";
import { PhotoImportStatus } from "@/components/photos/PhotoImportStatus";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { InputFrame } from "@/components/ui/InputFrame";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useGalleryPicker } from "@/hooks/photos/useGalleryPicker";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, Photo } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";

interface PhotoFieldProps<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  assignment: Assignment;
  /** The caption of a photo that is captured or picked here. */
  caption: string;
}

/** The value is a photo id or null. A new photo is added to the assignment immediately. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  assignment,
  caption,
}: PhotoFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [openPicker, setOpenPicker] = useState<"camera" | "chooser" | null>(
    null,
  );
  const pickPhotos = useGalleryPicker(assignment.id);
  const photos = getAssetPhotos(assignment);
  const linkedPhoto = photos.find(({ id }) => id === value);
  // Read from the store, since `assignment` is one render late inside a sheet.
  const isPhotoDeleted = useOfflineState(
    (state) =>
      Boolean(value) &&
      state.assignments
        .get(assignment.id)
        ?.photos.every(({ id }) => id !== value),
  );

  // The server rejects a record that links a deleted photo.
  useEffect(() => {
    if (isPhotoDeleted) onChange(null);
  }, [isPhotoDeleted, onChange]);

  const closePicker = (): void => setOpenPicker(null);
  const openGallery = (): void =>
    void pickPhotos({ caption, onStored: onChange });

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      {linkedPhoto ? (
        <LinkedPhoto
          assignment={assignment}
          photo={linkedPhoto}
          onUnlink={() => onChange(null)}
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
  assignment: Assignment;
  photo: Photo;
  onUnlink(): void;
}

function LinkedPhoto({
  assignment,
  photo,
  onUnlink,
}: LinkedPhotoProps): ReactNode {
  return (
    <InputFrame
      trailing={
        <IconButton
          icon="close"
          accessibilityLabel="Remove photo"
          onPress={onUnlink}
        />
      }
    >
      <Row fill style={styles.linkedPhoto}>
        <PhotoThumbnail assignment={assignment} photoId={photo.id} />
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
