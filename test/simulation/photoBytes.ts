import { JPEG_BYTES } from "@/test/support/InMemoryPhotoFileStore";

/** A JPEG that differs for each `sourceUri`. Decoders ignore bytes after the image. */
export function createPhotoBytes(sourceUri: string) {
  return Buffer.concat([JPEG_BYTES, Buffer.from(sourceUri)]);
}
