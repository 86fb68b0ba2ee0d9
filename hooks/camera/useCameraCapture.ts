import type { CameraPictureOptions, CameraView } from "expo-camera";
import * as Haptics from "expo-haptics";
import { useRef, useState, type RefObject } from "react";

import { useToast } from "@/hooks/useToast";

const PICTURE_OPTIONS: CameraPictureOptions = {
  // A haptic replaces the sound, which is audible from a distance at night.
  shutterSound: false,
  // Android would decode, rotate and encode the full bitmap before the next shot, and
  // drop the rotation when memory is short. encodeJpeg applies the EXIF orientation.
  skipProcessing: true,
};

interface CameraCapture {
  cameraRef: RefObject<CameraView | null>;
  isCapturing: boolean;
  takePicture(): void;
  /** Await it before unmounting the camera, which would cancel a capture on iOS. */
  waitForCapture(): Promise<void>;
}

/** Takes one picture at a time, since iOS rejects a capture while another is running. */
export function useCameraCapture(
  onCaptured: (uri: string, takenAt: Date) => void,
): CameraCapture {
  const showToast = useToast();
  const cameraRef = useRef<CameraView>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const captureRef = useRef<Promise<void> | null>(null);

  async function capturePicture(camera: CameraView): Promise<void> {
    const takenAt = new Date();
    try {
      const { uri } = await camera.takePictureAsync(PICTURE_OPTIONS);
      onCaptured(uri, takenAt);
    } catch (error) {
      console.warn("takePictureAsync failed", error);
      showToast({
        message:
          "That photo wasn’t taken. Check your phone’s free space and try again.",
        tone: "danger",
      });
    }
  }

  function takePicture(): void {
    if (!cameraRef.current || captureRef.current) return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    setIsCapturing(true);
    captureRef.current = capturePicture(cameraRef.current).finally(() => {
      captureRef.current = null;
      setIsCapturing(false);
    });
  }

  async function waitForCapture(): Promise<void> {
    await captureRef.current;
  }

  return { cameraRef, isCapturing, takePicture, waitForCapture };
}
