import { useRef, useState, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import {
  CameraControl,
  ShutterButton,
} from "@/components/camera/CameraControls";
import { CameraDeniedState } from "@/components/camera/CameraDeniedState";
import { Viewfinder } from "@/components/camera/Viewfinder";
import {
  DarkOverlay,
  DarkOverlayHeader,
} from "@/components/layout/DarkOverlay";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { PhotoImportStatus } from "@/components/photos/PhotoImportStatus";
import { Column } from "@/components/ui/Flex";
import { COLORS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useCameraCapture } from "@/hooks/camera/useCameraCapture";
import { useCameraPermission } from "@/hooks/camera/useCameraPermission";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import type { Assignment } from "@/lib/api/types";
import { getAssetPhotos } from "@/lib/photos/assetPhotos";
import type { PhotoImportRequest } from "@/lib/photos/photoImportQueue";

interface CameraOverlayProps {
  assignment: Assignment;
  title: string;
  /** Given to the next photo. */
  caption: string;
  /** Shown opposite the title. */
  badge?: ReactNode;
  /** Shown below the viewfinder. */
  guide?: ReactNode;
  isShutterDisabled?: boolean;
  /** Highlights Done. */
  isComplete?: boolean;
  onCaptured(request: PhotoImportRequest): void;
  onOpenGallery(): void;
  /** Adds the last photo's thumbnail and Done, for a camera that takes several photos. */
  onOpenPhotos?(): void;
  onClose(): void;
}

/** The full-screen camera. It runs for as long as this is mounted. */
export function CameraOverlay({
  assignment,
  title,
  caption,
  badge,
  guide,
  isShutterDisabled = false,
  isComplete,
  onCaptured,
  onOpenGallery,
  onOpenPhotos,
  onClose,
}: CameraOverlayProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const permission = useCameraPermission();
  const isGranted = permission.status === "granted";
  // The location prompt follows the camera's.
  const { coordinates } = useDeviceLocation({ canPrompt: isGranted });
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isLeavingRef = useRef(false);
  const { cameraRef, isCapturing, takePicture, waitForCapture } =
    useCameraCapture((sourceUri, takenAt) =>
      onCaptured({
        sourceUri,
        payload: {
          assignment_id: assignment.id,
          caption,
          capture_source: "camera",
          taken_at: takenAt.toISOString(),
          ...coordinates,
        },
      }),
    );

  async function leaveCamera(navigate: () => void): Promise<void> {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    await waitForCapture();
    navigate();
  }

  const closeCamera = (): void => void leaveCamera(onClose);
  const lastPhoto = getAssetPhotos(assignment).at(-1);
  const isRunning = isGranted && isReady;
  const isLandscape = width > height;
  const controlsDirection = isLandscape ? styles.vertical : styles.horizontal;

  return (
    <DarkOverlay accessibilityLabel="Camera" onClose={closeCamera}>
      <Column gap={0} fill style={isLandscape && styles.horizontal}>
        <Column gap={0} fill>
          <DarkOverlayHeader
            title={title}
            closeLabel="Close camera"
            onClose={closeCamera}
          >
            {badge}
          </DarkOverlayHeader>
          <View style={styles.viewfinder}>
            {isGranted && (
              <Viewfinder
                cameraRef={cameraRef}
                isTorchOn={isTorchOn}
                isCapturing={isCapturing}
                onReadyChange={setIsReady}
              />
            )}
            {permission.status === "denied" && (
              <ScrollView contentContainerStyle={styles.deniedState}>
                <CameraDeniedState
                  message="Allow it in Settings to take photos. You can still add them from your gallery."
                  onRequestAccess={permission.requestAccess}
                />
              </ScrollView>
            )}
            <Column gap={SPACING.small} style={styles.notices}>
              <FieldWorkNotice assignment={assignment} />
              <PhotoImportStatus assignmentId={assignment.id} />
            </Column>
          </View>
          {isGranted && guide}
        </Column>
        <View style={[styles.controls, controlsDirection]}>
          <View style={[styles.controlGroup, controlsDirection]}>
            {onOpenPhotos && (
              <CameraControl
                label="Photos"
                icon="grid"
                onPress={() => void leaveCamera(onOpenPhotos)}
              >
                {lastPhoto && (
                  <PhotoImage photo={lastPhoto} style={styles.lastPhoto} />
                )}
              </CameraControl>
            )}
            <CameraControl
              label="Gallery"
              icon="images"
              onPress={() => void waitForCapture().then(onOpenGallery)}
            />
          </View>
          <ShutterButton
            disabled={!isRunning || isShutterDisabled}
            onPress={takePicture}
          />
          <View style={[styles.controlGroup, controlsDirection]}>
            <CameraControl
              label="Torch"
              icon="flashlight"
              role="switch"
              aria-checked={isTorchOn}
              isHighlighted={isTorchOn}
              disabled={!isRunning}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
            {onOpenPhotos && (
              <CameraControl
                label="Done"
                icon="checkmark"
                isHighlighted={isComplete}
                onPress={closeCamera}
              />
            )}
          </View>
        </View>
      </Column>
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: "row" },
  vertical: { flexDirection: "column" },
  viewfinder: {
    flex: 1,
    marginHorizontal: SPACING.small,
    borderRadius: RADII.sheet,
    overflow: "hidden",
    backgroundColor: COLORS.dark.surface,
  },
  deniedState: { flexGrow: 1 },
  notices: {
    position: "absolute",
    top: SPACING.small,
    left: SPACING.small,
    right: SPACING.small,
  },
  controls: {
    alignItems: "center",
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.screen,
  },
  controlGroup: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
  },
  lastPhoto: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLORS.dark.text,
  },
});
