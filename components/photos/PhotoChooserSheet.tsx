import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoButton } from "@/components/photos/PhotoButton";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import type { Photo } from "@/lib/api/types";
import { formatTime } from "@/lib/format/dates";

interface PhotoChooserSheetProps {
  photos: Photo[];
  onSelect(photoId: string): void;
  onOpenGallery(): void;
  onClose(): void;
}

/** Lists the assignment's photos, newest first. It closes before it reports the selection. */
export function PhotoChooserSheet({
  photos,
  onSelect,
  onOpenGallery,
  onClose,
}: PhotoChooserSheetProps): ReactNode {
  const { hasLargeText } = useLayout();

  function selectPhoto(photoId: string): void {
    onClose();
    onSelect(photoId);
  }

  function openGallery(): void {
    onClose();
    onOpenGallery();
  }

  return (
    <Sheet
      title="Choose a photo"
      subtitle="Already on this assignment"
      onClose={onClose}
      footer={
        <Button
          label="Pick from gallery"
          icon="images"
          variant="secondary"
          fill
          onPress={openGallery}
        />
      }
    >
      <Row gap={0} align="flex-start" wrap style={styles.grid}>
        {[...photos].reverse().map((photo) => (
          <View
            key={photo.id}
            style={[styles.cell, hasLargeText && styles.wideCell]}
          >
            <PhotoButton
              photo={photo}
              onPress={() => selectPhoto(photo.id)}
              style={styles.button}
            >
              <Text variant="captionStrong" numberOfLines={1}>
                {photo.caption || formatTime(photo.taken_at)}
              </Text>
            </PhotoButton>
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.tiny },
  cell: { width: "33.3%", padding: SPACING.tiny },
  wideCell: { width: "50%" },
  button: { gap: SPACING.tiny },
});
