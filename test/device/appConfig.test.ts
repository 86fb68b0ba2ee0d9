import { execFileSync } from "node:child_process";

function introspectConfig(environment = {}) {
  const output = execFileSync(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      stdio: "pipe",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...environment,
      },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig();
const { manifest } = android.manifest;

test("iOS declares only the camera, photo library, foreground location and linked Core Motion", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );

  expect(usageKeys.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS uses the scene life cycle", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({
      UISceneDelegateClassName: "EXExpoAppSceneDelegate",
    }),
  ]);
});

test("iOS runs in the background only for location updates", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
});

test("iOS is entitled to time-sensitive notifications, and not to push", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

test("Android requests only the permissions in use", () => {
  const elements: { $: Record<string, string> }[] = manifest["uses-permission"];

  const permissionNames = elements
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) => element.$["android:name"]);

  expect(permissionNames.sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.CAMERA",
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_LOCATION",
    "android.permission.INTERNET",
    "android.permission.MODIFY_AUDIO_SETTINGS",
    "android.permission.VIBRATE",
  ]);
});

test("Android backup is off", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("Android's AsyncStorage limit is raised", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});

test("a release build stops on a non-HTTPS API address", () => {
  const environment = {
    NODE_ENV: "production",
    EXPO_PUBLIC_API_URL: "http://api.invalid",
  };

  expect(() => introspectConfig(environment)).toThrow(
    "EXPO_PUBLIC_API_URL must be an https:// URL",
  );
});
