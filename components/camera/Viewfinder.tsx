import { CameraView } from "expo-camera";
import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface ViewfinderProps {
  isTorchOn: boolean;
  isCapturing: boolean;
  cameraRef: Ref<CameraView>;
  onReadyChange(isReady: boolean): void;
}

export function Viewfinder({
  isTorchOn,
  isCapturing,
  cameraRef,
  onReadyChange,
}: ViewfinderProps): ReactNode {
  const [hasMountError, setHasMountError] = useState(false);

  function handleMountError({ message }: { message: string }): void {
    console.warn(`CameraView failed to start: ${message}`);
    onReadyChange(false);
    setHasMountError(true);
  }

  if (hasMountError) {
    return (
      <EmptyState
        icon="camera-outline"
        title="The camera didn’t start"
        message="Another app may be using it. You can still add photos from your gallery."
      >
        <Button
          label="Try again"
          icon="refresh"
          onPress={() => setHasMountError(false)}
        />
      </EmptyState>
    );
  }
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      // Android's shutter animation turns the whole screen white.
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReadyChange(true)}
      onMountError={handleMountError}
      style={[styles.camera, isCapturing && styles.capturing]}
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  capturing: { opacity: 0.5 },
});
