import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PhotoButton } from "@/components/photos/PhotoButton";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import type { Assignment, Photo } from "@/lib/api/types";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";

export const THUMBNAIL_WIDTH = 56;

interface PhotoThumbnailProps {
  assignment: Assignment;
  /** The photos among which `photoId` is, and through which the viewer pages. */
  photos?: Photo[];
  photoId: string | null;
}

/** A record's linked photo, unless it has been withdrawn. It opens the viewer. */
export function PhotoThumbnail({
  assignment,
  photos = getAssetPhotos(assignment),
  photoId,
}: PhotoThumbnailProps): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  return (
    <>
      <PhotoButton
        photo={photo}
        onPress={() => setIsViewerOpen(true)}
        style={styles.thumbnail}
      />
      {isViewerOpen && (
        <PhotoViewer
          assignment={assignment}
          photos={photos}
          initialPhotoId={photo.id}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_WIDTH } });
