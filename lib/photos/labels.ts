import type { Photo } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import type { PhotoUpload } from "@/lib/sync/types";

export const CAPTURE_SOURCE_LABELS: Record<Photo["capture_source"], string> = {
  camera: "Taken in Hookline",
  gallery: "From the gallery",
};

export function getPhotoLabel({ caption }: Pick<Photo, "caption">): string {
  return caption ? `Photo: ${caption}` : "Photo";
}

/** "1 failed · 2 waiting to send · 1 still to arrive"; empty when the server has every file. */
export function describeUnsentPhotos(
  photos: Photo[],
  uploads: ReadonlyMap<string, PhotoUpload>,
): string {
  const uploadStates = photos
    .filter(({ remote_id }) => remote_id === null)
    .map(({ id }) => uploads.get(id)?.upload_state);
  const failedCount = uploadStates.filter((state) => state === "failed").length;
  const otherDeviceCount = uploadStates.filter((state) => !state).length;
  const pendingCount = uploadStates.length - failedCount - otherDeviceCount;
  return joinDetails(
    failedCount > 0 && `${failedCount} failed`,
    pendingCount > 0 && `${pendingCount} waiting to send`,
    otherDeviceCount > 0 && `${otherDeviceCount} still to arrive`,
  );
}
