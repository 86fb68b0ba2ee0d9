/** Stands in for react-native-view-shot. */
import type { CaptureOptions } from "react-native-view-shot";

export const captureRef = jest.fn(
  async (_view: unknown, options?: CaptureOptions) =>
    `file:///cache/snapshot.${options?.format ?? "png"}`,
);
export const releaseCapture = jest.fn();
