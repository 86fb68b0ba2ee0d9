import * as ImagePicker from "expo-image-picker";

import type { Schemas } from "@/lib/api/types";
import { parseExifCoordinates, parseExifTime } from "@/lib/evidence/exif";
import type { PhotoImportRequest } from "@/lib/evidence/photoImportQueue";
import type { DraftStore } from "@/lib/store/types";

/** Holds the target while the picker is open, when Android may end the process. */
const TARGET_DRAFT_KEY = "gallery_target";

type GalleryTarget = Pick<
  Schemas["PhotoPayload"],
  "assignment_id" | "caption" | "photo_type"
> &
  Pick<PhotoImportRequest, "draftKey">;

function buildImportRequest(
  { uri, exif }: ImagePicker.ImagePickerAsset,
  { draftKey, ...fields }: GalleryTarget,
): PhotoImportRequest {
  return {
    sourceUri: uri,
    draftKey,
    payload: {
      ...fields,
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
