/** When and where a gallery photo was taken. The phone's present position says neither. */
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import * as ImagePicker from "expo-image-picker";
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import type { PhotoImportRequest } from "@/lib/evidence/photoImportQueue";
import type { DraftStore } from "@/lib/store/types";

const EXIF_DATE_FORMAT = "yyyy:MM:dd HH:mm:ss";

const timeTagsSchema = z.object({
  DateTimeOriginal: z.string(),
  OffsetTimeOriginal: z.string().optional(),
});

const positionTagsSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLatitudeRef: z.enum(["N", "S"]),
  GPSLongitude: z.number().min(-180).max(180),
  GPSLongitudeRef: z.enum(["E", "W"]),
});

/** A time without an offset is read in the phone's time zone. */
export function parseExifTime(exif: unknown): Date | null {
  const { data: tags } = timeTagsSchema.safeParse(exif);
  if (!tags) return null;
  const now = new Date();
  const time = tags.OffsetTimeOriginal
    ? parse(
        tags.DateTimeOriginal + tags.OffsetTimeOriginal,
        `${EXIF_DATE_FORMAT}XXX`,
        now,
      )
    : parse(tags.DateTimeOriginal, EXIF_DATE_FORMAT, now);
  return isValid(time) && time.getTime() > 0 && time <= now ? time : null;
}

export function parseExifCoordinates(exif: unknown): Coordinates | null {
  const { data: tags } = positionTagsSchema.safeParse(exif);
  // Android's picker withholds the position by zeroing it.
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  // Android's values are signed, and those of iOS are not.
  return {
    lat: Math.abs(tags.GPSLatitude) * (tags.GPSLatitudeRef === "S" ? -1 : 1),
    lng: Math.abs(tags.GPSLongitude) * (tags.GPSLongitudeRef === "W" ? -1 : 1),
  };
}

/** Holds the target while the picker is open, when Android may end the process. */
const TARGET_DRAFT_KEY = "gallery_target";

type GalleryTarget = Pick<Schemas["PhotoPayload"], "assignment_id" | "caption">;

function buildImportRequest(
  { uri, exif }: ImagePicker.ImagePickerAsset,
  target: GalleryTarget,
): PhotoImportRequest {
  return {
    sourceUri: uri,
    payload: {
      ...target,
      ...parseExifCoordinates(exif),
      capture_source: "gallery",
      taken_at: (parseExifTime(exif) ?? new Date()).toISOString(),
    },
  };
}

/** Opens the system's picker, which needs no permission. Empty when the user cancels. */
export async function selectGalleryPhotos(
  drafts: DraftStore,
  target: GalleryTarget,
  { allowsMultipleSelection }: { allowsMultipleSelection: boolean },
): Promise<PhotoImportRequest[]> {
  await drafts.saveDraft(TARGET_DRAFT_KEY, target);
  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection,
      orderedSelection: true,
      exif: true,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map((asset) => buildImportRequest(asset, target));
  } finally {
    await drafts.deleteDraft(TARGET_DRAFT_KEY);
  }
}

/** The selection that Android delivered after ending the process. It is returned once. */
export async function recoverGallerySelection(
  drafts: DraftStore,
): Promise<PhotoImportRequest[]> {
  const target = drafts.getDraft<GalleryTarget>(TARGET_DRAFT_KEY);
  if (!target) return [];
  await drafts.deleteDraft(TARGET_DRAFT_KEY);
  const result = await ImagePicker.getPendingResultAsync();
  if (result && "code" in result) {
    throw new Error(
      `getPendingResultAsync returned ${result.code}: ${result.message}`,
    );
  }
  return (result?.assets ?? []).map((asset) =>
    buildImportRequest(asset, target),
  );
}
