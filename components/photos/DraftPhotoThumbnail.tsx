import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  DarkOverlay,
  DarkOverlayHeader,
} from "@/components/layout/DarkOverlay";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { THUMBNAIL_WIDTH } from "@/components/photos/PhotoThumbnail";
import { Touchable } from "@/components/ui/Touchable";
import { RADII } from "@/constants/theme";
import type { PhotoFile } from "@/lib/store/types";

/** A photo that is not queued. It opens at full size. */
export function DraftPhotoThumbnail({
  photo,
}: {
  photo: PhotoFile;
}): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const closeViewer = (): void => setIsViewerOpen(false);
  return (
    <>
      <Touchable
        accessibilityLabel="View photo"
        onPress={() => setIsViewerOpen(true)}
      >
        <PhotoImage photo={photo} style={styles.thumbnail} />
      </Touchable>
      {isViewerOpen && (
        <DarkOverlay accessibilityLabel="Photo viewer" onClose={closeViewer}>
          <DarkOverlayHeader
            title="Not saved yet"
            closeLabel="Close photo"
            onClose={closeViewer}
          />
          <PhotoImage
            photo={photo}
            size="full"
            contentFit="contain"
            style={styles.fullImage}
          />
        </DarkOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 1,
    borderRadius: RADII.cell,
  },
  fullImage: { flex: 1 },
});
