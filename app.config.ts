import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { parseApiBaseUrl } from "./lib/device/apiBaseUrl";
import { version } from "./package.json";

const APPLICATION_ID = "com.hookline.app";
const CAMERA_PURPOSE =
  "Hookline uses the camera to photograph assets and scan VIN barcodes.";

// Validates the API URL at bundle time, so that an invalid release fails to build.
if (process.env.NODE_ENV === "production") {
  parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
}

const config: ExpoConfig = {
  name: "Hookline",
  slug: "hookline",
  scheme: "hookline",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#111111",
    },
    // The system's photo and document pickers need no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    "./plugins/withoutUnusedCapabilities.ts",
    "expo-router",
    "@react-native-community/datetimepicker",
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#ECEAE4",
        dark: {
          image: "./assets/splash-icon-dark.png",
          backgroundColor: "#121110",
        },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Hookline adds the photos you choose to an assignment.",
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Hookline records where attempts, photos and recoveries happen, and shows how far away your stops are. On shift, it also shows your office where you are and keeps holds arriving in other apps.",
        // A shift starts in the foreground, so neither platform needs "Always".
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, so App Store Connect requires this text.
        motionUsagePermission:
          "Hookline's location service can use motion activity to tell driving from standing still. Hookline does not record it.",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/icon-dark.png",
        sounds: ["./assets/hold_alert.wav"],
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "./plugins/withAndroidReleaseBuild.ts",
    "./plugins/withAsyncStorageSize.ts",
    "./plugins/withDocumentsExcludedFromBackup.ts",
  ],
};

export default config;
