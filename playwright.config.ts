import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "@/dev/chromiumOptions";

export default defineConfig({
  globalSetup: "./test/e2e/support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Phoenix",
    geolocation: { latitude: 33.4152, longitude: -111.8315 },
    permissions: ["camera", "geolocation"],
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
