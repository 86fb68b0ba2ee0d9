import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Pill } from "@/components/ui/Pill";
import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount } from "@/lib/format/text";
import { countMissingPhotos, getAssetPhotos } from "@/lib/rules/recoveryGate";
import { isRecoverable } from "@/lib/rules/statusRules";

/** The count toward the photos that Mark Recovered needs. It turns green once all are stored and no upload has failed. */
export function PhotoCountPill({ assignment }: AssignmentProps): ReactNode {
  const pendingCount = usePendingImportCount(assignment.id);
  const hasFailedUpload = useOfflineState(({ photoUploads }) =>
    assignment.photos.some(
      ({ id }) => photoUploads.get(id)?.upload_state === "failed",
    ),
  );
  const photoCount = getAssetPhotos(assignment).length + pendingCount;
  const hasEnoughPhotos = countMissingPhotos(assignment, photoCount) === 0;
  const label = hasEnoughPhotos
    ? formatCount(photoCount, "photo")
    : `${photoCount} of ${MIN_RECOVERY_PHOTO_COUNT} photos`;

  if (pendingCount > 0) {
    return (
      <Pill label={`${label} · saving…`} icon="hourglass" tone="warning" />
    );
  }
  return hasEnoughPhotos && !hasFailedUpload && isRecoverable(assignment) ? (
    <Pill label={label} icon="checkmark-circle" tone="success" />
  ) : (
    <Pill label={label} icon="camera" />
  );
}
