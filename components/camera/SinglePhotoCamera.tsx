import type { ReactNode } from "react";

import { CameraOverlay } from "@/components/camera/CameraOverlay";
import {
  useGalleryPicker,
  type SinglePhotoRequest,
} from "@/hooks/photos/useGalleryPicker";
import {
  usePendingImportCount,
  useImportPhoto,
} from "@/hooks/photos/usePhotoImports";
import type { Assignment } from "@/lib/api/types";

interface SinglePhotoCameraProps extends SinglePhotoRequest {
  assignment: Assignment;
  onClose(): void;
}

/** Closes once its photo is stored, so that the form below cannot be saved without it. */
export function SinglePhotoCamera({
  assignment,
  caption,
  photoType,
  draftKey,
  onStored,
  onClose,
}: SinglePhotoCameraProps): ReactNode {
  const importPhoto = useImportPhoto();
  const pickPhotos = useGalleryPicker(assignment.id);
  const isStoring = usePendingImportCount(assignment.id) > 0;

  function handlePhotoStored(photoId: string): void {
    onStored(photoId);
    onClose();
  }

  return (
    <CameraOverlay
      assignment={assignment}
      title={caption || "Photo"}
      caption={caption}
      isShutterDisabled={isStoring}
      onCaptured={(request) =>
        importPhoto({
          ...request,
          payload: { ...request.payload, photo_type: photoType },
          draftKey,
          onStored: handlePhotoStored,
        })
      }
      onOpenGallery={() =>
        void pickPhotos({
          caption,
          photoType,
          draftKey,
          onStored: handlePhotoStored,
        })
      }
      onClose={onClose}
    />
  );
}
