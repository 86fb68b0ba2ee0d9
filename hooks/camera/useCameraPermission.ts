import { useCameraPermissions } from "expo-camera";

import { useForegroundListener } from "@/hooks/useForegroundListener";
import { openAppSettings } from "@/lib/device/externalLinks";

interface CameraPermission {
  status: "checking" | "granted" | "denied";
  /** Opens the app's settings, where a denied permission is granted. */
  requestAccess(): void;
}

/** Prompts on mount, and reads the permission again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, , reloadPermission] = useCameraPermissions({
    request: true,
  });

  useForegroundListener(() => void reloadPermission());

  const requestAccess = (): void => void openAppSettings();
  if (!permission) return { status: "checking", requestAccess };
  return { status: permission.granted ? "granted" : "denied", requestAccess };
}
