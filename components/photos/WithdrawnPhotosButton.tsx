import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { Button } from "@/components/ui/Button";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { getWithdrawnPhotos } from "@/lib/evidence/photoWithdrawals";
import { formatCount } from "@/lib/format/text";

export function WithdrawnPhotosButton({
  assignment,
}: AssignmentProps): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photos = getWithdrawnPhotos(useCurrentUser(), assignment);
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  return (
    <>
      <Button
        label={formatCount(photos.length, "withdrawn photo")}
        icon="eye-off"
        variant="plain"
        size="small"
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <PhotoViewer
          assignment={assignment}
          photos={photos}
          initialPhotoId={firstPhoto.id}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
