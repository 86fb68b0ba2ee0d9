import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImageRef } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary upright JPEG whose long edge is at most `maxEdgePx`. */
export async function encodeJpeg(
  sourceUri: string,
  maxEdgePx: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // Decoding applies the EXIF orientation, so only the decoded size names the long edge.
    sourceImage = await context.renderAsync();
    const { width, height } = sourceImage;
    if (Math.max(width, height) > maxEdgePx) {
      const size =
        width > height ? { width: maxEdgePx } : { height: maxEdgePx };
      resizedImage = await context.resize(size).renderAsync();
    }
    const { uri } = await (resizedImage ?? sourceImage).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded photo holds about 50 MB, too much to leave to the garbage collector.
    resizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}
