import { router } from "expo-router";
import { useEffect } from "react";

import { usePhotoImportQueue } from "@/context/PhotoImportContext";
import { useSession } from "@/context/SessionContext";
import { GALLERY_FAILURE_TOAST } from "@/hooks/photos/useGalleryPicker";
import { useToast } from "@/hooks/useToast";
import { recoverGallerySelection } from "@/lib/evidence/gallerySelection";
import { formatCount } from "@/lib/format/text";

/** Imports, once per session, the photos that were picked just before Android ended the process. */
export function GallerySelectionRecovery(): null {
  const { drafts } = useSession();
  const queue = usePhotoImportQueue();
  const showToast = useToast();

  useEffect(() => {
    async function importSelection(): Promise<void> {
      const requests = await recoverGallerySelection(drafts);
      const assignmentId = requests[0]?.payload.assignment_id;
      if (!assignmentId) return;
      for (const request of requests) queue.enqueueImport(request);
      if (requests[0]?.draftKey) {
        showToast({ message: "The photo you picked is in your unsaved form" });
        return;
      }
      showToast({
        message: `Adding the ${formatCount(requests.length, "photo")} you picked`,
        action: {
          label: "View",
          onPress: () => router.push(`/assignments/${assignmentId}/photos`),
        },
      });
    }

    importSelection().catch((error: unknown) => {
      console.warn("recoverGallerySelection failed", error);
      showToast(GALLERY_FAILURE_TOAST);
    });
  }, [drafts, queue, showToast]);

  return null;
}
