import type { Page } from "@playwright/test";

/**
 * Makes the camera detect `barcodeValue` in every frame, or nothing if it is omitted.
 * Without a detector, expo-camera's web build downloads a decoder from a CDN.
 */
export async function installFakeBarcodeDetector(
  page: Page,
  barcodeValue?: string,
) {
  const boundingBox = { x: 0, y: 0, width: 1, height: 1 };
  const barcodes = barcodeValue
    ? [{ format: "code_39", rawValue: barcodeValue, boundingBox }]
    : [];
  // expo-camera keeps its first detector, so a later call changes the prototype.
  await page.evaluate(`
    globalThis.BarcodeDetector ??= class {};
    BarcodeDetector.prototype.detect = async () => ${JSON.stringify(barcodes)};
    undefined`);
}
