/** Stands in for expo-camera. Tests control it through `fakeCamera`. */
import { act } from "@testing-library/react-native";
import { createPermissionHook, PermissionStatus } from "expo";
import type { BarcodeScanningResult, CameraViewProps } from "expo-camera";
import { Component } from "react";
import { View } from "react-native";

type Permission = "undetermined" | "granted" | "denied";

function createInitialState() {
  return {
    permission: "granted" as Permission,
    promptResult: "granted" as Permission,
    pictureCount: 0,
    captureError: null as Error | null,
  };
}

let state = createInitialState();
const mountedViews = new Set<CameraView>();

async function getCameraPermissionsAsync() {
  return {
    status: state.permission as PermissionStatus,
    granted: state.permission === "granted",
    canAskAgain: state.permission !== "denied",
    expires: "never" as const,
  };
}

async function requestCameraPermissionsAsync() {
  if (state.permission === "undetermined")
    state.permission = state.promptResult;
  return getCameraPermissionsAsync();
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermissionsAsync,
  requestMethod: requestCameraPermissionsAsync,
});

export class CameraView extends Component<CameraViewProps> {
  componentDidMount() {
    mountedViews.add(this);
    this.props.onCameraReady?.();
  }

  componentWillUnmount() {
    mountedViews.delete(this);
  }

  async takePictureAsync() {
    const { captureError } = state;
    state.captureError = null;
    if (captureError) throw captureError;
    state.pictureCount += 1;
    const uri = `file:///cache/Camera/${state.pictureCount}.jpg`;
    return { uri, width: 4032, height: 3024, format: "jpg" };
  }

  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}

export const fakeCamera = {
  /** `promptResult` is the user's answer when the permission is undetermined. */
  setPermission(permission: Permission, promptResult: Permission = "granted") {
    Object.assign(state, { permission, promptResult });
  },
  failNextCapture() {
    state.captureError = new Error("takePictureAsync failed");
  },
  async scanBarcode(data: string, type = "code39") {
    await act(async () => {
      for (const view of mountedViews) {
        view.props.onBarcodeScanned?.({ data, type } as BarcodeScanningResult);
      }
    });
  },
  resetState() {
    state = createInitialState();
  },
};
