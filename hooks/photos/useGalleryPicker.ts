import { useSession } from "@/context/SessionContext";
import { useImportPhoto } from "@/hooks/photos/usePhotoImports";
import { useToast } from "@/hooks/useToast";
import type { Photo } from "@/lib/api/types";
import { selectGalleryPhotos } from "@/lib/evidence/gallerySelection";

export const GALLERY_FAILURE_TOAST = {
  message:
    "Couldn’t add from your gallery. Check your phone’s free space and try again.",
  tone: "danger",
} as const;

/** Asks for exactly one photo, as a form field does. */
export interface SinglePhotoRequest {
  caption: string;
  photoType: Photo["photo_type"];
  draftKey: string;
  onStored(photoId: string): void;
}

/** Returns `pickPhotos`, which adds the user's selection to the assignment or form. */
export function useGalleryPicker(
  assignmentId: string,
): (singlePhoto?: SinglePhotoRequest) => Promise<void> {
  const { drafts } = useSession();
  const importPhoto = useImportPhoto();
  const showToast = useToast();

  return async function pickPhotos(singlePhoto) {
    try {
      const requests = await selectGalleryPhotos(
        drafts,
        {
          assignment_id: assignmentId,
          caption: singlePhoto?.caption ?? "",
          photo_type: singlePhoto?.photoType ?? "asset",
          draftKey: singlePhoto?.draftKey,
        },
        { allowsMultipleSelection: !singlePhoto },
      );
      for (const request of requests) {
        importPhoto({ ...request, onStored: singlePhoto?.onStored });
      }
    } catch (error) {
      console.warn("selectGalleryPhotos failed", error);
      showToast(GALLERY_FAILURE_TOAST);
    }
  };
}
