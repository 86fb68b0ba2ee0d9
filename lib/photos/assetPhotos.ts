import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import type { Assignment, Photo } from "@/lib/api/types";
import { isRecoverable } from "@/lib/assignments/statusRules";

/** Every photo but the signature images. */
export function getAssetPhotos({
  photos,
}: Pick<Assignment, "photos">): Photo[] {
  return photos.filter(({ photo_type }) => photo_type === "asset");
}

/** How many more photos Mark Recovered needs; 0 when it does not apply. */
export function countMissingPhotos(
  assignment: Assignment,
  photoCount: number,
): number {
  return isRecoverable(assignment)
    ? Math.max(0, MIN_RECOVERY_PHOTO_COUNT - photoCount)
    : 0;
}
