import { CameraView } from "expo-camera";
import { useState, type ReactNode, type Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { COLORS } from "@/constants/theme";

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
      <ScrollView contentContainerStyle={styles.errorState}>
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
      </ScrollView>
    );
  }
  return (
    <>
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        // Android's shutter animation turns the whole screen white.
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => onReadyChange(true)}
        onMountError={handleMountError}
        style={styles.camera}
      />
      {isCapturing && <View style={styles.captureFeedback} />}
    </>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  errorState: { flexGrow: 1 },
  captureFeedback: {
    position: "absolute",
    inset: 0,
    backgroundColor: COLORS.dark.backdrop,
  },
});
