import { execFileSync } from "node:child_process";

import withAndroidReleaseBuild from "@/plugins/withAndroidReleaseBuild";

const APPLY_STATEMENT = 'apply from: "../../plugins/release.gradle"';

jest.mock("expo/config-plugins", () => ({
  withAppBuildGradle: (config: unknown, action: (config: unknown) => unknown) =>
    action(config),
}));

function applyPlugin(contents: string) {
  const config = { name: "", slug: "", modResults: { contents } };
  withAndroidReleaseBuild(config);
  return config.modResults.contents;
}

function getMetroCacheVersion(apiUrl: string) {
  return execFileSync(
    "node",
    ["--print", "require('./metro.config.js').cacheVersion"],
    { encoding: "utf8", env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl } },
  );
}

test("Android's release settings follow the template's, once", () => {
  const contents = applyPlugin(applyPlugin("android {}\n"));

  expect(contents).toBe(`android {}\n\n${APPLY_STATEMENT}\n`);
});

test("Metro's cache is separate for each API address", () => {
  expect(getMetroCacheVersion("https://first.invalid")).not.toBe(
    getMetroCacheVersion("https://second.invalid"),
  );
});
