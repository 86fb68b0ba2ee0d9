/**
 * A photo's file name holds its record, apart from the caption, because AsyncStorage erases
 * itself when it cannot open. Files of version 1.0.0 are named by the photo's id alone.
 */
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import type { PhotoFile } from "@/lib/store/types";

const SEPARATOR = "_";
const FILE_SUFFIX = ".jpg";
const THUMBNAIL_SUFFIX = "-thumbnail.jpg";

const coordinateSchema = z
  .string()
  .transform((text) => (text === "" ? null : Number(text)));

const payloadSchema = z
  .tuple([
    z.string(),
    z.string().transform(Number).pipe(z.coerce.date()),
    z.enum(["asset", "signature", "property", "incident"]),
    z.enum(["camera", "gallery"]),
    coordinateSchema,
    coordinateSchema,
  ])
  .transform(
    ([assignment_id, takenAt, photo_type, capture_source, lat, lng]) => ({
      assignment_id,
      taken_at: takenAt.toISOString(),
      photo_type,
      capture_source,
      lat,
      lng,
    }),
  );

export function createPhotoFile(
  directory: string,
  id: string,
  payload: Schemas["PhotoPayload"],
): PhotoFile {
  const stem = [
    id,
    payload.assignment_id,
    Date.parse(payload.taken_at),
    payload.photo_type ?? "asset",
    payload.capture_source ?? "camera",
    payload.lat ?? "",
    payload.lng ?? "",
  ].join(SEPARATOR);
  return {
    id,
    payload,
    local_uri: `${directory}/${stem}${FILE_SUFFIX}`,
    local_thumbnail_uri: `${directory}/${stem}${THUMBNAIL_SUFFIX}`,
  };
}

/** A photo whose thumbnail was never written is its own thumbnail. */
export function parsePhotoFiles(
  directory: string,
  paths: string[],
): PhotoFile[] {
  const existingPaths = new Set(paths);
  return paths
    .filter(
      (path) => path.endsWith(FILE_SUFFIX) && !path.endsWith(THUMBNAIL_SUFFIX),
    )
    .map((path) => {
      const stem = path.slice(directory.length + 1, -FILE_SUFFIX.length);
      const [id = "", ...fields] = stem.split(SEPARATOR);
      const thumbnailPath = `${directory}/${stem}${THUMBNAIL_SUFFIX}`;
      return {
        id,
        payload: payloadSchema.safeParse(fields).data ?? null,
        local_uri: path,
        local_thumbnail_uri: existingPaths.has(thumbnailPath)
          ? thumbnailPath
          : path,
      };
    });
}
