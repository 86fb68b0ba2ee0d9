import { defineConfig } from "@playwright/test";

import { getHeadlessShellOptions } from "@/dev/chromiumOptions";

/**
 * The server runs on the real clock. In the zone where it is now 12:xx, no test crosses
 * midnight. The sign of an Etc/GMT zone is the opposite of its UTC offset.
 */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

export default defineConfig({
  globalSetup: require.resolve("./test/e2e/support/globalSetup"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  projects: [
    {
      name: "e2e",
      testDir: "test/e2e",
      use: {
        launchOptions: getHeadlessShellOptions(),
        timezoneId: getNoonTimeZone(),
      },
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    geolocation: { latitude: 33.4152, longitude: -111.8315 },
    permissions: ["camera", "geolocation"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
