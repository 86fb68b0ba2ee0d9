import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "@/dev/chromiumOptions";
import baseConfig from "@/playwright.config";

const TIME_ZONE = "America/Phoenix";

// The server inherits TZ, in which the seed dates its run lists.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  ...baseConfig,
  metadata: { isSeeded: true },
  fullyParallel: false,
  projects: [
    {
      name: "screenshots",
      use: {
        launchOptions: getChromiumOptions(),
        deviceScaleFactor: 2,
        timezoneId: TIME_ZONE,
      },
    },
  ],
});
