export type PhotoSize = "thumbnail" | "full";

/** The key of a photo in the device's image cache. An uploaded file never changes. */
export function getPhotoCacheKey(photoId: string, size: PhotoSize): string {
  return `photo-${photoId}-${size}`;
}
