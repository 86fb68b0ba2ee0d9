import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import {
  CameraControl,
  ShutterButton,
} from "@/components/camera/CameraControls";
import { CameraDeniedState } from "@/components/camera/CameraDeniedState";
import { CameraLayout } from "@/components/camera/CameraLayout";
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
import type { PhotoImportRequest } from "@/lib/evidence/photoImportQueue";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";

interface CameraOverlayProps {
  assignment: Assignment;
  title: string;
  /** The caption of the next photo. */
  caption: string;
  /** Shown on the viewfinder. */
  badge?: ReactNode;
  /** Shown next to the viewfinder. */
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

/** The full-screen camera, active while mounted. */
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

  return (
    <DarkOverlay accessibilityLabel="Camera" onClose={closeCamera}>
      <CameraLayout
        header={
          <DarkOverlayHeader
            title={title}
            closeLabel="Close camera"
            onClose={closeCamera}
          />
        }
        guide={isGranted && guide}
        leadingControls={
          <>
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
          </>
        }
        shutter={
          <ShutterButton
            disabled={!isRunning || isShutterDisabled}
            onPress={takePicture}
          />
        }
        trailingControls={
          <>
            <CameraControl
              label="Light"
              accessibilityLabel="Flashlight"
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
          </>
        }
      >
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
        <View style={styles.badge}>{badge}</View>
        <Column gap={SPACING.small} style={styles.notices}>
          <FieldWorkNotice assignment={assignment} />
          <PhotoImportStatus assignmentId={assignment.id} />
        </Column>
      </CameraLayout>
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", bottom: SPACING.gap, alignSelf: "center" },
  deniedState: { flexGrow: 1 },
  notices: {
    position: "absolute",
    top: SPACING.small,
    left: SPACING.small,
    right: SPACING.small,
  },
  lastPhoto: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLORS.dark.text,
  },
});
