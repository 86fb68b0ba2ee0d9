import { defineConfig } from "@playwright/test";

import baseConfig from "@/playwright.config";

export default defineConfig({
  ...baseConfig,
  metadata: { isSeeded: true },
  fullyParallel: false,
  projects: [
    {
      name: "screenshots",
      use: { deviceScaleFactor: 2, timezoneId: "America/Phoenix" },
    },
  ],
});
