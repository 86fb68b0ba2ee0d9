import type { ReactNode } from "react";

import { Pill } from "@/components/ui/Pill";
import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import type { Assignment } from "@/lib/api/types";
import { isRecoverable } from "@/lib/assignments/statusRules";
import { formatCount } from "@/lib/format/text";
import { countMissingPhotos } from "@/lib/photos/assetPhotos";

interface PhotoCountPillProps {
  assignment: Assignment;
  photoCount: number;
}

/** The count toward the photos that Mark Recovered needs. */
export function PhotoCountPill({
  assignment,
  photoCount,
}: PhotoCountPillProps): ReactNode {
  if (countMissingPhotos(assignment, photoCount) > 0) {
    return (
      <Pill
        label={`${photoCount} of ${MIN_RECOVERY_PHOTO_COUNT} photos`}
        icon="camera"
      />
    );
  }
  const label = formatCount(photoCount, "photo");
  return isRecoverable(assignment) ? (
    <Pill label={label} icon="checkmark-circle" tone="success" />
  ) : (
    <Pill label={label} icon="camera" />
  );
}
