/** Photo labels, the camera's guided captions and the caption form. */
import { z } from "zod";

import { MAX_CAPTION_LENGTH } from "@/constants/limits";
import type { AssetType, OperationInput, Photo } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import type { PhotoUpload } from "@/lib/store/types";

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

const EXTERIOR_CAPTIONS = ["Front", "Rear", "Left side", "Right side"];
const VEHICLE_CAPTIONS = [...EXTERIOR_CAPTIONS, "Odometer", "VIN", "Interior"];

export const GUIDED_CAPTIONS: Record<AssetType, string[]> = {
  car: VEHICLE_CAPTIONS,
  truck: VEHICLE_CAPTIONS,
  motorcycle: [...EXTERIOR_CAPTIONS, "Odometer", "VIN"],
  boat: [
    "Bow",
    "Stern",
    "Port side",
    "Starboard side",
    "Engine hours",
    "Hull ID",
    "Interior",
    "Trailer",
  ],
  equipment: [...EXTERIOR_CAPTIONS, "Hour meter", "Serial plate", "Controls"],
  other: [...EXTERIOR_CAPTIONS, "Serial number"],
};

/** The first caption after `previousCaption` that has no photo, or null at the end. */
export function getNextGuidedCaption(
  assetType: AssetType,
  takenCaptions: ReadonlySet<string>,
  previousCaption?: string,
): string | null {
  const captions = GUIDED_CAPTIONS[assetType];
  const startIndex = previousCaption
    ? captions.indexOf(previousCaption) + 1
    : 0;
  return (
    captions.slice(startIndex).find((caption) => !takenCaptions.has(caption)) ??
    null
  );
}

export const captionFormSchema = z.object({
  caption: createTextSchema(MAX_CAPTION_LENGTH),
});

export function buildCaptionUpdate(
  { id, assignment_id }: Photo,
  caption: string,
): OperationInput {
  return {
    table: "photos",
    op: "update",
    record_id: id,
    payload: { assignment_id, caption },
  };
}
