/** Parses a gallery photo's capture time and coordinates from its EXIF tags. */
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { z } from "zod";

import type { Coordinates } from "@/lib/device/adapters";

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
  // Android's picker redacts the coordinates to zero.
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  // Android's values are signed, and those of iOS are not.
  return {
    lat: Math.abs(tags.GPSLatitude) * (tags.GPSLatitudeRef === "S" ? -1 : 1),
    lng: Math.abs(tags.GPSLongitude) * (tags.GPSLongitudeRef === "W" ? -1 : 1),
  };
}
